import Big from 'big.js';
import { z } from 'zod';
import { latinDigits } from './digits.js';

export const MIN_PRICE = 1;
export const MAX_PRICE = 1_000_000;

/** An amount going out: a string with two decimals. */
export const money = z.string().regex(/^\d+\.\d\d$/);

function priceProblem(typed: string): string | null {
  if (typed === '') return 'required';
  if (/^[-−]\d/.test(typed)) return 'price_negative';
  if (!/^\d[\d,]*(\.\d*)?$/.test(typed)) {
    return /^[\d.]+,\d+$/.test(typed) ? 'price_comma' : 'price_not_number';
  }
  if (typed.includes(',') && !/^[1-9]\d{0,2}(,\d{3})+(\.|$)/.test(typed)) return 'price_comma';
  if (/\.\d{3}/.test(typed)) return 'price_decimals';
  const amount = new Big(typed.replaceAll(',', ''));
  if (amount.lt(MIN_PRICE)) return `too_low:${MIN_PRICE}`;
  return amount.gt(MAX_PRICE) ? `too_high:${MAX_PRICE}` : null;
}

/** A price as a number or as people type it. An unclear one is refused, never guessed. */
export const price = z.union([z.number(), z.string().max(30)]).transform((value, context) => {
  const typed = latinDigits(String(value))
    .replace(/[٬،]/g, ',')
    .replaceAll('٫', '.')
    .replace(/(?<=\d) (?=\d{3}\b)/g, ',');
  const refusal = priceProblem(typed);
  if (refusal === null) return new Big(typed.replaceAll(',', '')).toFixed(2);
  context.addIssue(refusal);
  return z.NEVER;
});

export function multiplyMoney(amount: string, count: number): string {
  return new Big(amount).times(count).toFixed(2);
}

export function subtractMoney(amount: string, less: string): string {
  return new Big(amount).minus(less).toFixed(2);
}

/** Negative, zero or positive, like any comparator. */
export function compareMoney(a: string, b: string): number {
  return new Big(a).cmp(b);
}
