import { CityIndex } from './city-index.js';

const city = (id, en, ar, aliases = []) => ({ id, names: { en, ar }, aliases, lat: 0, lon: 0 });
const index = new CityIndex([
  city('tripoli-port', 'Tripoli Port', 'ميناء طرابلس'),
  city('tripoli', 'Tripoli', 'طرابلس'),
  city('tripoli-lb', 'Tripoli', 'طرابلس الشام'),
  city('el-jadida', 'El Jadida', 'الجديدة', ['Mazagan', 'Fès']),
  city('fes', 'Fès', 'فاس'),
  city('chefchaouen', 'Chefchaouen', 'شفشاون'),
  city('oujda', 'Oujda', 'وجدة'),
  city('ksar', 'Ksar el-Kébir', 'القصر الكبير'),
]);
const resolved = (typed) => index.resolve(typed).city?.id ?? index.resolve(typed).problem;
const suggested = (typed) => index.suggest(typed).map(({ id }) => id);

test.each([
  ['Shefshawen', 'chefchaouen'],
  ['Wujdah', 'oujda'],
  ['al-Gadida', 'el-jadida'],
  ['جديده', 'el-jadida'],
  ['Qsar al Kabir', 'ksar'],
  ['ksarkebir', 'ksar'],
  ['قصر کبیر', 'ksar'],
  ['TRIPOLI-LB', 'tripoli-lb'],
])('the rules need no aliases in another region: %s', (typed, id) => {
  expect(resolved(typed)).toBe(id);
});

test('two equal matches are ambiguous, and an id settles it', () => {
  expect(resolved('Tripoli')).toBe('ambiguous_city');
  expect(resolved('tripoli')).toBe('tripoli');
});

test('an exact name beats a longer one, and a name beats an alias', () => {
  expect(resolved('طرابلس')).toBe('tripoli');
  expect(resolved('Fes')).toBe('fes');
  expect(suggested('طرابلس')).toEqual(['tripoli', 'tripoli-lb', 'tripoli-port']);
});

test('the order of the region breaks ties', () => {
  expect(suggested('trip')).toEqual(['tripoli-port', 'tripoli', 'tripoli-lb']);
});
