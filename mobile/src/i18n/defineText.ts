import type { Language } from '@sekka/contract';
import { I18n, useMakePlural as withPluralRule } from 'i18n-js';
import { ar as arabicPlural } from 'make-plural';
import { useLanguage, useLanguageStore } from './language';

type EnglishEntry = string | { zero?: string; one: string; other: string };
type ArabicPlural = Record<'zero' | 'one' | 'two' | 'few' | 'many' | 'other', string>;
type ArabicOf<English> = {
  [Key in keyof English]: English[Key] extends string ? string : ArabicPlural;
};

export type Translate<Key> = (key: Key, values?: Record<string, string | number>) => string;

/** A hook that gives the translator. `now` is the same translator for code outside a component. */
export type TextHook<Key> = (() => Translate<Key>) & { now: Translate<Key> };

// Hermes has no Intl.PluralRules.
const arabicRule = withPluralRule({ pluralizer: arabicPlural });

/**
 * One feature's strings. The types make Arabic cover every English key, with all six plural forms.
 * A value is written `%{name}`, and `count` picks the form.
 */
export function defineText<English extends Record<string, EnglishEntry>>(
  en: English,
  ar: ArabicOf<English>,
): TextHook<keyof English & string> {
  const i18n = new I18n({ en, ar });
  i18n.pluralization.register('ar', arabicRule);
  const translators: Record<Language, Translate<string>> = {
    en: (key, values) => i18n.t(key, { ...values, locale: 'en' }),
    ar: (key, values) => i18n.t(key, { ...values, locale: 'ar' }),
  };
  const useText = (): Translate<string> => translators[useLanguage()];
  const now: Translate<string> = (key, values) =>
    translators[useLanguageStore.getState().language](key, values);
  return Object.assign(useText, { now });
}
