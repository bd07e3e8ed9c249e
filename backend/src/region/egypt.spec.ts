import { CityIndex, distanceKm } from '@sekka/contract';
import fc from 'fast-check';
import { packagePath } from '../common/paths.js';
import { loadRegion } from './region-file.js';

const { cities } = loadRegion(packagePath('regions/egypt.json'));
const index = new CityIndex(cities);
const resolved = (typed) => index.resolve(typed).city?.id;
const suggested = (typed) => index.suggest(typed).map(({ id }) => id);
const rows = (table) =>
  Object.entries(table).flatMap(([id, list]) => list.split('|').map((typed) => [typed, id]));
const spellings = cities.flatMap(({ id, names, aliases = [] }) =>
  [names.en, names.ar, ...aliases].map((name) => ({ id, name })),
);

describe('the region file', () => {
  test('holds 80 or more cities, with the 27 governorate capitals', () => {
    const capitals = (
      'القاهرة|الجيزة|الإسكندرية|بنها|شبين الكوم|طنطا|كفر الشيخ|دمنهور|المنصورة|دمياط|الزقازيق|' +
      'بورسعيد|الإسماعيلية|السويس|العريش|الطور|الغردقة|مرسى مطروح|الخارجة|الفيوم|بني سويف|' +
      'المنيا|أسيوط|سوهاج|قنا|الأقصر|أسوان'
    ).split('|');
    expect(cities.filter(({ names }) => capitals.includes(names.ar))).toHaveLength(27);
    expect(cities.length).toBeGreaterThanOrEqual(80);
  });

  test('puts every city in Egypt, at a place of its own', () => {
    const outside = ({ lat, lon }) => lat < 22 || lat > 31.7 || lon < 24.7 || lon > 36.9;
    const crowded = (city) => cities.some((other) => other !== city && distanceKm(city, other) < 3);
    expect(cities.filter((city) => outside(city) || crowded(city))).toEqual([]);
  });

  test('gives no two cities a name that folds to the same', () => {
    // The extra word takes each name past the exact comparison, to the looser ones.
    const clashes = spellings.filter(
      ({ id, name }) => resolved(name) !== id || resolved(`${name} city`) !== id,
    );
    expect(clashes).toEqual([]);
  });
});

test.each(
  rows({
    alexandria: 'الاسكندريه| ALEX |Iskanderiya|alexandría',
    'beni-suef': 'بنى سويف|بنی سویف|Béni Souef|Bani Sweif|benisuef|بنيسويف',
    cairo: 'القـاهرة|\u200fالقاهره|ﺍﻟﻘﺎﻫﺮﺓ|Kahira|al-Qāhirah',
    aswan: 'أَسْوان|Assouan',
    hurghada: 'غردقه|Hurgada|Hourghada',
    mansoura: 'el mansura|Elmansoura|المنصوره',
    asyut: 'Assiut|Assiout',
    'sharm-el-sheikh': 'Charm el-Cheikh|sharmelsheikh|Sharm Alshaikh|شرمالشيخ|Sharm Sheikh',
    'kafr-el-sheikh': 'کفر الشیخ|Kafrelsheikh',
    'port-said': 'Port-Saïd|بور سعيد|Bor Sa3id|Port Sa’id',
    giza: 'Guizeh|Geeza',
    qena: 'Kena',
    sohag: 'Souhaj',
    mahalla: 'Ma7alla|Al-Mehalla al-Kobra',
    '6th-of-october': '٦ أكتوبر|مدينة ٦ اكتوبر|6th October City',
    safaga: 'سفاجة',
    dahab: 'ذهب',
  }),
)('%s means %s', (typed, id) => {
  expect(resolved(typed)).toBe(id);
  expect(suggested(typed)[0]).toBe(id);
});

test.each(
  rows({
    cairo: 'Ciaro|Cai|القاهة|الق',
    alexandria: 'Alexandira|alxan|al|اسكندرة',
    luxor: 'Luxr',
    'sharm-el-sheikh': 'Sharm El Shiekh|sharm e',
    'abu-simbel': 'simbel|سمبل',
    tanta: 'طنتا',
  }),
)('%s suggests %s, and is not taken for it', (typed, id) => {
  expect(suggested(typed)[0]).toBe(id);
  expect(index.resolve(typed)).toEqual({ problem: 'unknown_city' });
});

test.each(['ال', 'el', 'city', '%', '_', '.*', 'zzzz', '', ' ', 'constructor', '🚌'])(
  '"%s" is not a city, and not every city',
  (typed) => {
    expect(index.resolve(typed)).toEqual({ problem: 'unknown_city' });
    expect(suggested(typed).length).toBeLessThanOrEqual(['ال', 'el'].includes(typed) ? 10 : 0);
  },
);

describe('for any name in the region', () => {
  const check = (property) => fc.assert(property, { seed: 20270111, numRuns: 400 });
  const spelling = fc.constantFrom(...spellings);

  test('the way it is keyed in does not change the city', () => {
    const habits = [
      (name) => name.toUpperCase(),
      (name) => ` ${name.replaceAll(' ', '  ')}\u200e`,
      (name) => name.replaceAll(' ', '-'),
      (name) => name.replaceAll(' ', ''),
      (name) => name.replaceAll('e', 'é').replaceAll('u', 'ū'),
      (name) => name.replace(/[أإ]/g, 'ا').replaceAll('ة', 'ه'),
      (name) => name.replaceAll('ي', 'ی').replaceAll('ك', 'ک'),
      (name) => name.replace(/[بسمن]/g, '$&\u064eـ'),
      (name) => name.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]),
    ];
    check(
      fc.property(spelling, fc.shuffledSubarray(habits), ({ id, name }, chosen) => {
        expect(resolved(chosen.reduce((typed, habit) => habit(typed), name))).toBe(id);
      }),
    );
  });

  test('one slip still suggests the city, and never resolves to another', () => {
    const slips = [
      (name, at) => name.slice(0, at) + name.slice(at + 1),
      (name, at) => `${name.slice(0, at)}v${name.slice(at)}`,
      (name, at) => `${name.slice(0, at)}v${name.slice(at + 1)}`,
      (name, at) => name.slice(0, at) + name[at + 1] + name[at] + name.slice(at + 2),
    ];
    const long = fc.constantFrom(...spellings.filter(({ name }) => name.length >= 6));
    check(
      fc.property(long, fc.constantFrom(...slips), fc.nat(), ({ id, name }, slip, place) => {
        const typed = slip(name, place % (name.length - 1));
        expect(suggested(typed)).toContain(id);
        expect([id, undefined]).toContain(resolved(typed));
      }),
    );
  });

  test('it stays among the suggestions from its fifth letter on', () => {
    check(
      fc.property(spelling, fc.integer({ min: 5, max: 25 }), ({ id, name }, length) => {
        expect(suggested(name.slice(0, length))).toContain(id);
      }),
    );
  });
});
