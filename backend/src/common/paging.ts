import { id, instant, type Page, type PageQuery } from '@sekka/contract';
import { z } from 'zod';
import { ApiError } from './api-error.js';

/** A cursor holds the sort key of a page's last row, so new rows shift nothing. */
export function encodeCursor(key: readonly string[]): string {
  return Buffer.from(key.join('|')).toString('base64url');
}

export function decodeCursor<Key>(cursor: string, key: z.ZodType<Key>): Key {
  const parsed = key.safeParse(Buffer.from(cursor, 'base64url').toString().split('|'));
  if (!parsed.success) throw ApiError.atFields({ cursor: 'bad_cursor' });
  return parsed.data;
}

const timeAndId = z.tuple([instant, id]);

type Direction = 'asc' | 'desc';

export interface TimePaging<Field extends string> {
  /** To be ANDed with the list's own condition. */
  after: object;
  /** Spread into `findMany`. */
  window: { orderBy: Record<string, Direction>[]; take: number };
  page<Row extends Record<Field, Date> & { id: string }, Item>(
    rows: Row[],
    present: (row: Row) => Item,
  ): Page<Item>;
}

/** Keyset paging of a Prisma list ordered by one timestamp, then by id. */
export function pageByTime<Field extends string>(
  field: Field,
  direction: Direction,
  { cursor, limit }: PageQuery,
): TimePaging<Field> {
  const [beyond, from] = direction === 'asc' ? ['gt', 'gte'] : ['lt', 'lte'];
  const key = cursor === undefined ? null : decodeCursor(cursor, timeAndId);
  return {
    after: key
      ? {
          [field]: { [from]: key[0] },
          OR: [{ [field]: { [beyond]: key[0] } }, { id: { [beyond]: key[1] } }],
        }
      : {},
    window: { orderBy: [{ [field]: direction }, { id: direction }], take: limit + 1 },
    page: (rows, present) => {
      const last = rows.length > limit ? rows[limit - 1] : undefined;
      return {
        items: rows.slice(0, limit).map(present),
        nextCursor: last ? encodeCursor([last[field].toISOString(), last.id]) : null,
      };
    },
  };
}
