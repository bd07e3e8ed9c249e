import { describeProblem, PROBLEMS } from '@sekka/contract';
import { formatsFor } from './format';
import { useLanguageStore } from './language';
import { useTravelText } from './text/travel';

test('seats take all six Arabic forms on an engine with no Intl.PluralRules', () => {
  const restore = jest.replaceProperty(globalThis, 'Intl', { DateTimeFormat: Intl.DateTimeFormat });
  useLanguageStore.setState({ language: 'ar' });
  const forms = [0, 1, 2, 3, 11, 100].map((count) => useTravelText.now('seats', { count }));
  restore.restore();
  expect(forms).toEqual(['لا مقاعد', 'مقعد واحد', 'مقعدان', '3 مقاعد', '11 مقعدًا', '100 مقعد']);
});

test('a value is put in as it is, whatever it holds', () => {
  useLanguageStore.setState({ language: 'en' });
  expect(useTravelText.now('fromPrice', { price: "$& $' <b>" })).toBe("from $& $' <b>");
});

test('every problem has Arabic wording', () => {
  const codes = Object.keys(PROBLEMS);
  expect(codes.filter((code) => !/[ء-ي]/.test(describeProblem(code, 'ar')))).toEqual([]);
});

test('Arabic shows full month names and Latin digits', () => {
  const format = formatsFor('ar');
  expect(format.day('2027-01-14')).toBe('الخميس 14 يناير');
  expect(format.money('1250.50', 'EGP')).toBe('1,250.50\u00a0ج.م');
  expect(formatsFor('en').money('1000000.00', 'EGP')).toBe('EGP\u00a01,000,000');
});

test('an age of two units reads as an Arabic dual, and is never in the future', () => {
  expect(formatsFor('ar').ago(new Date(Date.now() - 120_000))).toBe('منذ دقيقتين');
  expect(formatsFor('en').ago(new Date(Date.now() + 120_000))).toBe('1 second ago');
});
