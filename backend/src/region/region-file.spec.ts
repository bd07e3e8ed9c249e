import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { loadRegion } from './region-file.js';

const folder = mkdtempSync(join(tmpdir(), 'sekka-region-'));
afterAll(() => rmSync(folder, { recursive: true }));

const amman = { id: 'amman', names: { en: 'Amman', ar: 'عمّان' }, lat: 31.95, lon: 35.93 };
const irbid = { id: 'irbid', names: { en: 'Irbid', ar: 'إربد' }, lat: 32.56, lon: 35.85 };
const jordan = { country: 'JO', currency: 'JOD', timeZone: 'Asia/Amman', cities: [amman, irbid] };
const json = (changes = {}) => JSON.stringify({ ...jordan, ...changes }, null, 2);
const second = (changes) => json({ cities: [amman, { ...irbid, ...changes }] });

function load(content) {
  writeFileSync(join(folder, 'region.json'), content);
  return loadRegion(join(folder, 'region.json'));
}

test.each([
  ['as Windows saves it', `\ufeff${json().replaceAll('\n', '\r\n')}`],
  ['in other letter case', json({ country: 'jo', currency: 'jod ', timeZone: ' asia/amman' })],
  ['with padded names', second({ names: { en: ' Irbid ', ar: 'إربد\u00a0' } })],
])('a file %s reads the same', (_, content) => {
  expect(load(content)).toEqual(jordan);
});

test.each([
  [json({ country: 'UK' }), /at country, use the two-letter code .* such as EG\.$/],
  [json({ currency: 'دينار' }), /at currency, use a three-letter/],
  [json({ timeZone: 'Amman' }), /timeZone is not an IANA zone/],
  [second({ id: 'Irbid City' }), /at cities\.1\.id, use small Latin letters/],
  [second({ id: 'amman' }), /two cities have the id "amman"/],
  [second({ lat: '32.56' }), /at cities\.1\.lat, write a number, without quotes/],
  [second({ lon: undefined, lng: 35.85 }), /at cities\.1\.lon, this is required/],
  [Buffer.from(`\ufeff${json()}`, 'utf16le'), /must be JSON in UTF-8/],
])('a faulty file is refused with its cause (%#)', (content, cause) => {
  expect(() => load(content)).toThrow(cause);
});
