import { authApi, newPinInput, pinInput } from './index.js';

const causeOf = (schema, typed) => schema.safeParse(typed).error?.issues[0].message;

describe('a code', () => {
  const { code } = authApi.verifyCode.body.shape;

  test.each(['٤٨٢٩١٣', '482 913', '482-913', '\u200e482913\n'])('%j is 482913', (typed) => {
    expect(code.parse(typed)).toBe('482913');
  });

  test.each(['', '48291', '4829130', '48291x'])('%j is refused', (typed) => {
    expect(causeOf(code, typed)).toBe('bad_code');
  });
});

describe('a PIN', () => {
  test('set as ٢٧٤٩ is the one typed as 2749', () => {
    expect([newPinInput.parse('٢٧٤٩'), pinInput.parse('2749')]).toEqual(['2749', '2749']);
  });

  test.each(['', '274', '27491', '27a9'])('%j is not four digits', (typed) => {
    expect(causeOf(newPinInput, typed)).toBe('bad_pin');
  });

  test('is too easy exactly when its digits are alike or run by one', () => {
    const all = Array.from({ length: 10_000 }, (_, pin) => String(pin).padStart(4, '0'));
    const runsBy = (pin, step) => [1, 2, 3].every((at) => pin[at] - pin[at - 1] === step);
    const easy = all.filter((pin) => [-1, 0, 1].some((step) => runsBy(pin, step)));
    expect(all.filter((pin) => causeOf(newPinInput, pin) === 'weak_pin')).toEqual(easy);
    expect(causeOf(newPinInput, '١٢٣٤')).toBe('weak_pin');
  });

  test('that is easy may still be tried, and counts as a wrong one', () => {
    expect(pinInput.parse('1234')).toBe('1234');
  });
});
