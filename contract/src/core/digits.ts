const EASTERN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const DIRECTION_MARKS = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;

/** Arabic, Persian and full-width digits as Latin ones, without the marks that pasting adds. */
export function latinDigits(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(DIRECTION_MARKS, '')
    .replace(EASTERN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .trim();
}
