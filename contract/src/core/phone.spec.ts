import { formatPhone, normalisePhone } from './index.js';

test.each([
  '٠١٠٠١٢٣٤٥٦٧',
  '۰۱۰۰۱۲۳۴۵۶۷',
  '010 0123-4567',
  '+20 0100 123 4567',
  '0020 100 123 4567',
  '(010) 0123.4567',
  '1001234567',
  '\u202a+20\u00a0100\u00a0123\u00a04567\u202c',
])('%j is one Egyptian number', (typed) => {
  expect(normalisePhone(typed, 'EG')).toBe('+201001234567');
});

test('a national number belongs to the region, and an international one to its own country', () => {
  expect(normalisePhone('07400 123456', 'GB')).toBe('+447400123456');
  expect(normalisePhone('+44 7400 123456', 'EG')).toBe('+447400123456');
});

test.each(['', '0100123456', '010012345678', '02 2345 6789', 'call 01001234567', '01001234567 x2'])(
  '%j is not a mobile number',
  (typed) => expect(normalisePhone(typed, 'EG')).toBeNull(),
);

test('a formatted number is spaced, and reads back as itself', () => {
  const shown = formatPhone('+201001234567');
  expect(shown).toMatch(/^\+20 \d+ \d/);
  expect(normalisePhone(shown, 'GB')).toBe('+201001234567');
});
