import { daysAfter, monthOf, monthsAfter, weeksOf } from './days';

test('a year of months holds each of its days once, in weeks from Saturday', () => {
  const months = Array.from({ length: 12 }, (_, index) => monthsAfter('2028-01', index));
  const days = months.flatMap((month) =>
    weeksOf(month)
      .flat()
      .filter((day) => monthOf(day) === month),
  );
  expect(new Set(days).size).toBe(366);
  expect(days).toEqual([...new Set(days)].sort());
  for (const week of months.flatMap(weeksOf)) {
    expect(week.map((day) => new Date(day).getUTCDay())).toEqual([6, 0, 1, 2, 3, 4, 5]);
  }
});

test('a month has no week without a day of its own', () => {
  expect(weeksOf('2025-02')).toHaveLength(4);
  expect(weeksOf('2027-01')).toHaveLength(6);
});

test('counting crosses the end of a year', () => {
  expect(daysAfter('2027-12-31', 1)).toBe('2028-01-01');
  expect(monthsAfter('2028-01', -1)).toBe('2027-12');
});
