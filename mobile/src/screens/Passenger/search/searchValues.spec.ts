import { CityIndex } from '@sekka/contract';
import { tidySearch, usableDate, withCity, withWholeVehicle } from './searchValues';

const TODAY = '2027-01-14';
const cities = new CityIndex([
  { id: 'cairo', names: { en: 'Cairo', ar: 'القاهرة' }, lat: 30, lon: 31 },
  { id: 'suez', names: { en: 'Suez', ar: 'السويس' }, lat: 30, lon: 32 },
]);

test.each([
  ['2027-01-13', TODAY],
  ['2027-02-30', TODAY],
  ['2028-01-16', TODAY],
  ['2028-01-15', '2028-01-15'],
  [undefined, undefined],
])('the date %s is used as %s', (date, used) => {
  expect(usableDate(date, TODAY)).toBe(used);
});

test('a linked search gets city ids, keeps its filters and loses its defaults', () => {
  const linked = { origin: 'القاهرة', dest: 'Atlantis', seats: '1', private: 'false', type: 'bus' };
  expect(tidySearch(linked, cities, TODAY)).toStrictEqual({ origin: 'cairo', type: 'bus' });
  expect(tidySearch({ origin: 'suez', dest: 'Suez', seats: '٣' }, cities, TODAY)).toStrictEqual({
    origin: 'suez',
    seats: '3',
  });
});

test("choosing the other end's city turns the route round", () => {
  const route = { origin: 'cairo', dest: 'suez' };
  expect(withCity(route, 'dest', 'cairo')).toEqual({ origin: 'suez', dest: 'cairo' });
  expect(withCity(route, 'dest', 'suez')).toEqual(route);
});

test('a price limit lasts only as long as the booking type it was set for', () => {
  expect(withWholeVehicle({ maxPrice: '200' }, false)).toEqual({ maxPrice: '200' });
  expect(withWholeVehicle({ maxPrice: '200' }, true)).toEqual({ private: 'true' });
});
