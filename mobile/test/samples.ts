import { randomUUID } from 'node:crypto';
import { z } from 'zod';

const HOUR_MS = 3_600_000;
const inHours = (hours) => new Date(Date.now() + hours * HOUR_MS).toISOString();

export const ID = randomUUID();
export const TOMORROW = inHours(24).slice(0, 10);

/** Fields whose type alone does not say what they may hold. */
const BY_NAME = {
  country: 'EG',
  currency: 'EGP',
  timeZone: 'Africa/Cairo',
  publicUrl: 'https://sekka.example',
  cities: [
    { id: 'cairo', names: { en: 'Cairo', ar: 'القاهرة' }, lat: 30.04, lon: 31.24 },
    { id: 'tanta', names: { en: 'Tanta', ar: 'طنطا' }, lat: 30.79, lon: 31 },
    { id: 'alexandria', names: { en: 'Alexandria', ar: 'الإسكندرية' }, lat: 31.2, lon: 29.92 },
  ],
  origin: 'cairo',
  originCity: 'cairo',
  from: 'cairo',
  dest: 'alexandria',
  destCity: 'alexandria',
  to: 'alexandria',
  city: 'tanta',
  stops: ['tanta'],
  calls: ['cairo', 'tanta', 'alexandria'].map((city, index) => ({
    city,
    at: inHours(24 + index),
    estimated: index === 1,
    offset: 120,
  })),
  arriveAt: inHours(26),
  alightAt: inHours(26),
  serverTime: inHours(0),
  createdAt: inHours(-1),
  phone: '+201001234567',
  driverPhone: '+201001234568',
  roles: ['passenger', 'driver', 'reviewer'],
  idStatus: 'verified',
  driverStatus: 'verified',
  nextCursor: null,
};

const BY_FORMAT = {
  uuid: randomUUID,
  date: () => TOMORROW,
  'date-time': () => inHours(24),
};

// Without ids, rows are told apart by fields that are the same in every sample.
const hasIds = (schema) => schema.properties?.id || schema.oneOf?.every(hasIds);

/** `turn` picks among a field's choices, so that a list shows each status and kind. */
function fill(schema, turn, name?) {
  if (name in BY_NAME) return BY_NAME[name];
  if ('const' in schema) return schema.const;
  if (schema.enum) return schema.enum[turn % schema.enum.length];
  if (schema.oneOf) return fill(schema.oneOf[turn % schema.oneOf.length], turn);
  if (schema.anyOf) return fill(schema.anyOf[0], turn);
  switch ([schema.type].flat()[0]) {
    case 'object': {
      const fields = schema.properties
        ? Object.entries(schema.properties)
        : (schema.propertyNames.enum ?? []).map((key) => [key, schema.additionalProperties]);
      return Object.fromEntries(fields.map(([key, field]) => [key, fill(field, turn, key)]));
    }
    case 'array':
      return (hasIds(schema.items) || schema.items.enum ? [0, 1, 2] : [0]).map((at) =>
        fill(schema.items, turn + at),
      );
    case 'boolean':
      return turn % 2 === 1;
    case 'string':
      return BY_FORMAT[schema.format]?.() ?? (schema.pattern ? '150.00' : `Sample ${turn}`);
    default:
      return 3;
  }
}

/** A value with every field of a contract schema filled in, which the schema has accepted. */
export function sampleOf(schema, turn) {
  return schema.parse(fill(z.toJSONSchema(schema, { io: 'input' }), turn));
}
