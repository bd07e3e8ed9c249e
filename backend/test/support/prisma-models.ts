import { readdirSync, readFileSync } from 'node:fs';
import { packagePath } from '../../src/common/paths.js';

const SQL_TYPES = {
  String: 'text',
  Int: 'integer',
  BigInt: 'bigint',
  Float: 'double precision',
  Boolean: 'boolean',
  Json: 'jsonb',
  Bytes: 'bytea',
  DateTime: 'timestamp(3) without time zone',
  Decimal: 'numeric',
  Timestamptz: 'timestamp() with time zone',
};

function blocks(kind: string) {
  const folder = packagePath('prisma/models');
  const source = readdirSync(folder)
    .map((file) => readFileSync(`${folder}/${file}`, 'utf8').replace(/\/\/.*/g, ''))
    .join('\n');
  const found = source.matchAll(new RegExp(`^${kind} (\\w+) \\{([^]*?)^\\}`, 'gm'));
  return [...found].map(([, name, body]) => ({ name, body }));
}

export function modelEnums() {
  return Object.fromEntries(blocks('enum').map(({ name, body }) => [name, body.match(/\w+/g)]));
}

function sqlType(type: string, attributes: string) {
  const [, native, size] = /@db\.(\w+)(\(.*?\))?/.exec(attributes) ?? [];
  if (!native) return SQL_TYPES[type] ?? `"${type}"`;
  const name = SQL_TYPES[native] ?? native.toLowerCase();
  const sized = size?.replaceAll(' ', '') ?? '';
  return name.includes('()') ? name.replace('()', sized) : name + sized;
}

/** What the Prisma models expect, as `table.column type [NOT NULL]` in PostgreSQL's words. */
export function modelColumns() {
  const models = blocks('model');
  return models.flatMap(({ name, body }) => {
    const table = /@@map\("(\w+)"\)/.exec(body)?.[1] ?? name;
    return [...body.matchAll(/^ +(\w+) +(\w+)(\[\]|\?)?(.*)/gm)]
      .filter(([, , type]) => !models.some((model) => model.name === type))
      .map(([, column, type, mark, attributes]) => {
        const suffix = { '?': '', '[]': '[] NOT NULL' }[mark] ?? ' NOT NULL';
        return `${table}.${column} ${sqlType(type, attributes)}${suffix}`;
      });
  });
}
