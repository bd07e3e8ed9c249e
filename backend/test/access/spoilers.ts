import fc from 'fast-check';

/** JSON texts that no field of any body takes. */
export const BAD_JSON = [
  '"a\\u0000b"',
  '"a\\ud800b"',
  `"${'9'.repeat(5000)}"`,
  '1e308',
  '-1e999',
  '{"not":null}',
  '{"toString":1,"length":1e9}',
  '[[["x"]]]',
];

/** Query values, as they stand in a URL, that no parameter but free text takes. */
export const BAD_TEXT = ['%00', '%ED%A0%80', '%E0%A4%A', '1e308', '-1', '9'.repeat(5000)];

const cursorOf = (...key) => Buffer.from(key.join('|')).toString('base64url');
const NIL = '00000000-0000-0000-0000-000000000000';

// These get through some field's first check, and so reach the rules and the database behind it.
const NEAR_MISSES = [
  ...['', ' ', '%', "'", '\\', '\u200b', '🚌', 'İ', '__proto__', 'constructor', 'true', 'null'],
  ...['0', '60', '2147483648', '9007199254740991', '1000000', '0.01', '١٢', '24:00', '00:00'],
  ...['2000-01-01', '2100-12-31', '2027-02-29', '0000-01-01T00:00:00Z'],
  ...['2000-01-01T00:00:00+23:59', '2100-12-31T23:59:59.999999999-23:59'],
  ...['cairo', 'aswan', 'Pacific/Kiritimati', 'Etc/GMT+12', '+05:30', NIL],
  cursorOf('2100-12-31T23:59:59.999-23:59', NIL),
  cursorOf('2000-01-01T00:00:00Z', NIL),
  cursorOf('price', '9'.repeat(15), '9'.repeat(15), NIL),
];

export const oddText = fc.oneof(
  { arbitrary: fc.constantFrom(...NEAR_MISSES), weight: 4 },
  { arbitrary: fc.string({ unit: 'binary' }), weight: 1 },
);

export const oddJson = fc
  .oneof(
    { arbitrary: oddText, weight: 4 },
    {
      arbitrary: fc.constantFrom(null, true, 0, 0.5, 2 ** 31, 2 ** 53, { polluted: 1 }),
      weight: 2,
    },
    { arbitrary: fc.array(oddText, { maxLength: 3 }), weight: 1 },
    { arbitrary: fc.jsonValue({ maxDepth: 3 }), weight: 1 },
  )
  .map((value) => JSON.stringify(value));

/** The steps to each field of a body, and to each item of its lists. */
export function pathsIn(body: object) {
  return Object.entries(body).flatMap(([field, value]) => [
    [field],
    ...(Array.isArray(value) ? value.map((_, index) => [field, index]) : []),
  ]);
}

/** The body as JSON, with this text in place of one value. */
export function withValue(body: object, [field, index]: (string | number)[], json: string) {
  const value = index === undefined ? '<here>' : body[field].with(index, '<here>');
  return JSON.stringify({ ...body, [field]: value }).replace('"<here>"', () => json);
}
