import fc from 'fast-check';
import { compareMoney, multiplyMoney, price, subtractMoney } from './index.js';

const SEEDED = { seed: 20270111, numRuns: 300 };
const cents = fc.integer({ min: 100, max: 100_000_000 });
const amountOf = (count) => String(count).replace(/\d\d$/, '.$&');

test.each([
  ['١٬٢٥٠٫٥٠', '1250.50'],
  ['1,250.50', '1250.50'],
  [' 1250.5 ', '1250.50'],
  ['1\u202f250', '1250.00'],
  [1250.5, '1250.50'],
  ['250.', '250.00'],
  ['1', '1.00'],
  ['1,000,000', '1000000.00'],
])('the price %j is %s', (typed, amount) => {
  expect(price.parse(typed)).toBe(amount);
});

test.each([
  ['12,5', 'price_comma'],
  ['1.250,50', 'price_comma'],
  ['1,25,000', 'price_comma'],
  ['0,250', 'price_comma'],
  ['10.999', 'price_decimals'],
  [0.1 + 1.1, 'price_decimals'],
  ['-5', 'price_negative'],
  ['1e3', 'price_not_number'],
  ['12 5', 'price_not_number'],
  ['250 EGP', 'price_not_number'],
  ['', 'required'],
  ['  ', 'required'],
  ['0.99', 'too_low:1'],
  ['1000000.01', 'too_high:1000000'],
])('the price %j is refused as %s', (typed, cause) => {
  expect(price.safeParse(typed).error?.issues.map(({ message }) => message)).toEqual([cause]);
});

test.each(['en-US', 'ar-EG', 'fa-IR'])(
  'any price written as in %s reads back exactly',
  (locale) => {
    const written = new Intl.NumberFormat(locale, { minimumFractionDigits: 2 });
    fc.assert(
      fc.property(cents, (count) => price.parse(written.format(count / 100)) === amountOf(count)),
      SEEDED,
    );
  },
);

test('3 seats at 33.35 cost 100.05', () => {
  expect(multiplyMoney('33.35', 3)).toBe('100.05');
});

test('a total is what whole cents give', () => {
  fc.assert(
    fc.property(cents, fc.integer({ min: 1, max: 60 }), (count, seats) => {
      expect(multiplyMoney(amountOf(count), seats)).toBe(amountOf(count * seats));
    }),
    SEEDED,
  );
});

test('amounts subtract and compare as numbers', () => {
  expect(subtractMoney('800.10', '1')).toBe('799.10');
  expect(['100.00', '99.99', '9.00'].sort(compareMoney)).toEqual(['9.00', '99.99', '100.00']);
});
