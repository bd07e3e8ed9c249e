import { latinDigits } from '../core/index.js';

// Accents, vowel signs and hamza (split off by NFKD), tatweel, and the apostrophes of Sa'id.
const UNSPOKEN = /\p{Mn}|[\u0621\u0640\u02b9-\u02bf'`‘’]/gu;
const BETWEEN_WORDS = /[^\p{L}\p{N}]+/u;

/** Each letter stands for the forms beside it, Persian and Urdu keyboards' included. */
const LETTER_FORMS = {
  ا: 'ٱ',
  ب: 'پ',
  ج: 'چگ',
  ف: 'ڤ',
  ك: 'کڪ',
  ه: 'ةھہۃە',
  ي: 'ىیېے',
  d: 'đ',
  i: 'ı',
  l: 'ł',
  o: 'ø',
  ss: 'ß',
};
const PLAIN_LETTER = new Map(
  Object.entries(LETTER_FORMS).flatMap(([plain, forms]) => [...forms].map((form) => [form, plain])),
);
const LETTER_FORM = new RegExp(`[${[...PLAIN_LETTER.keys()].join('')}]`, 'g');

const ARTICLE = /^([aei]l|le|the|ال)$/;
/** The article as it is said before a sun letter: As Suways, Ech Cheikh. */
const SUN_ARTICLE = /^[aei]([cdst]h|[dnrstz]) \1/;
const FILLER = /^(of|min|city|m[ae]din[ae]t|من|مدينه)$/;

/** A name's words, without the differences that only a keyboard makes. */
export function wordsOf(name: string): string[] {
  return latinDigits(name.replaceAll('´', ''))
    .toLowerCase()
    .normalize('NFKD')
    .replace(UNSPOKEN, '')
    .replace(LETTER_FORM, (form) => PLAIN_LETTER.get(form) ?? form)
    .split(BETWEEN_WORDS)
    .filter((word) => word !== '');
}

function isArticle(word: string, index: number, words: string[]): boolean {
  return ARTICLE.test(word) || SUN_ARTICLE.test(`${word} ${words[index + 1] ?? ''}`);
}

/** The words that tell a city apart: "6th of October City" gives 6 and october. */
export function bareWords(words: string[]): string[] {
  return words
    .map((word, index) => (isArticle(word, index, words) ? '' : word))
    .map((word) => word.replace(/^ال(?=..)/, '').replace(/^(\d+)(st|nd|rd|th)$/, '$1'))
    .filter((word) => word !== '' && !FILLER.test(word));
}

/** With and without a leading article, for when it is typed with no space after it. */
export function articleForms(words: string[]): string[][] {
  const spelled = words.map((word, index) => (isArticle(word, index, words) ? 'el' : word));
  const [first = '', ...rest] = spelled;
  const start = first === 'el' ? rest : [first.replace(/^ال(?=..)/, ''), ...rest];
  return [start, [/^[a-z]/.test(first) ? 'el' : 'ال', ...start]];
}
