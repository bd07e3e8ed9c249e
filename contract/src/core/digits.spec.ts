import { latinDigits, wholeNumber } from './index.js';

test.each([
  ['٠١٢٣٤٥٦٧٨٩', '0123456789'],
  ['۰۱۲۳۴۵۶۷۸۹', '0123456789'],
  ['４８２', '482'],
  ['\u200f\u2066٤8۲\u2069 ', '482'],
  ['باص ٧', 'باص 7'],
])('%j reads as %j', (typed, read) => {
  expect(latinDigits(typed)).toBe(read);
});

describe('a whole number', () => {
  const seats = wholeNumber(1, 60);

  test.each([14, '14', ' ١٤ ', '014'])('%j is 14', (typed) => {
    expect(seats.parse(typed)).toBe(14);
  });

  test.each([
    ['', 'required'],
    ['1.5', 'not_whole_number'],
    ['1e1', 'not_whole_number'],
    ['0x10', 'not_whole_number'],
    ['0', 'too_low:1'],
    ['٦١', 'too_high:60'],
  ])('%j is refused as %s', (typed, cause) => {
    expect(seats.safeParse(typed).error?.issues[0].message).toBe(cause);
  });
});
