import { CityIndex } from '@sekka/contract';
import { format } from 'date-fns/format';
import { valuesFromSearch } from './requestValues';

const cities = new CityIndex([]);
const from = (search: object, now = '2027-03-01T12:20') =>
  valuesFromSearch(search, cities, new Date(now));

test("the budget is the search's price limit for the whole party", () => {
  expect(from({ seats: '3', maxPrice: '33.35' }).budget).toBe('100.05');
  expect(from({ seats: '3', maxPrice: '1500', private: 'true' }).budget).toBe('1,500');
});

test('only a single vehicle type becomes the preferred one', () => {
  expect(from({ type: 'van' }).vehicleType).toBe('van');
  expect(from({ type: 'van,bus' }).vehicleType).toBeNull();
});

test.each([
  [{ date: '2027-03-02' }, '2027-03-01T12:20', '03-02 09:00'],
  [{ date: '2027-03-02', departFrom: '18:00' }, '2027-03-01T12:20', '03-02 18:00'],
  [{ date: '2027-03-01' }, '2027-03-01T12:20', '03-01 14:00'],
  [{ date: '2027-03-01' }, '2027-03-01T23:10', '03-01 23:59'],
])('%j searched at %s leaves at %s', (search, now, leaves) => {
  expect(format(from(search, now).departAt, 'MM-dd HH:mm')).toBe(leaves);
});
