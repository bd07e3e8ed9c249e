import { PREPARED, statementName } from '../database/postgres.js';
import type { SearchReader } from './search-reader.js';

export type Values = Record<string, string | number | boolean | null>;

/** A query whose one row comes back as one JSON value. */
export type Statement<Row> = (reader: SearchReader, values: Values) => Promise<Row>;

/**
 * Prepares SQL with `$name` parameters. The text never depends on a request, so each connection
 * plans it once; and one JSON value spares the driver from decoding columns.
 */
export function statement<Row>(select: string): Statement<Row> {
  const names = [...new Set(select.match(/(?<=\$)[a-z]+/gi))];
  const numbered = select.replace(/(?<=\$)[a-z]+/gi, (name) => String(names.indexOf(name) + 1));
  const sql = `${PREPARED} SELECT to_json(reply)::text AS json FROM (${numbered}) reply`;
  const query = { name: statementName({ sql }), text: sql };
  return async (reader, values) => {
    const parameters = names.map((name) => values[name]);
    return JSON.parse(await reader.json(query, parameters)) as Row;
  };
}

/** A list parameter of ids or numbers, which need no quoting beyond this. */
export function listOf(items: readonly (string | number)[]): string {
  return `{"${items.join('","')}"}`;
}

export function recordOf<Key extends string, Value>(
  keys: readonly Key[],
  valueOf: (key: Key, index: number) => Value,
): Record<Key, Value> {
  const record = {} as Record<Key, Value>;
  keys.forEach((key, index) => (record[key] = valueOf(key, index)));
  return record;
}
