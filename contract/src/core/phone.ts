import {
  type CountryCode,
  getCountryCallingCode,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/mobile';
import { latinDigits } from './digits.js';

/** A mobile number in E.164, or null. One without a country code belongs to `country`. */
export function normalisePhone(typed: string, country: string): string | null {
  const parsed = parsePhoneNumberFromString(latinDigits(typed), {
    defaultCountry: country as CountryCode,
    extract: false,
  });
  return parsed?.isValid() && !parsed.ext ? parsed.number : null;
}

/** `+201001234567` as people read it. */
export function formatPhone(e164: string): string {
  return parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
}

export function callingCode(country: string): string {
  return `+${getCountryCallingCode(country as CountryCode)}`;
}

/** A form's two fields as one number. A number that brings its own country code keeps it. */
export function phoneFromParts(prefix: string, typed: string, country: string): string | null {
  const number = latinDigits(typed);
  const code = `+${latinDigits(prefix).replace(/^(\+|00)/, '')}`;
  const standsAlone = /^(\+|00)/.test(number) || code === callingCode(country);
  return normalisePhone(standsAlone ? number : `${code} ${number}`, country);
}
