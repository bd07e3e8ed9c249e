import { isSupportedCountry } from 'libphonenumber-js/mobile';
import { z } from 'zod';
import { type Endpoint, LIMITS, problem, text } from '../core/index.js';

export const regionProblems = {
  unknown_city: problem(422, 'This city is not known', 'هذه المدينة غير معروفة'),
  ambiguous_city: problem(422, 'More than one city has this name', 'أكثر من مدينة تحمل هذا الاسم'),
  bad_city_id: problem(
    422,
    'Use small Latin letters, digits and hyphens, such as port-said',
    'استخدم حروفًا لاتينية صغيرة وأرقامًا وشرطات، مثل port-said',
  ),
  bad_country: problem(
    422,
    'Use the two-letter code of a country with mobile numbers, such as EG',
    'استخدم رمزًا من حرفين لدولة لها أرقام محمول، مثل EG',
  ),
  bad_currency: problem(
    422,
    'Use a three-letter currency code, such as EGP',
    'استخدم رمز عملة من ثلاثة أحرف، مثل EGP',
  ),
  same_city: problem(422, 'Choose two different cities', 'اختر مدينتين مختلفتين'),
};

/** A city id, or a name that means one city. */
export const cityInput = text(LIMITS.name).min(1);

export const city = z.object({
  id: cityInput.regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'bad_city_id'),
  names: z.object({ en: cityInput, ar: cityInput }),
  aliases: z.array(cityInput).optional(),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type City = z.infer<typeof city>;

export const region = z.object({
  country: z
    .string()
    .trim()
    .toUpperCase()
    .refine((code): boolean => isSupportedCountry(code), 'bad_country'),
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'bad_currency'),
  timeZone: z.string().trim(),
  cities: z.array(city).min(2),
});
export type Region = z.infer<typeof region>;

export const regionApi = {
  region: {
    method: 'GET',
    path: '/region',
    summary: 'Country, currency, zone and cities',
    access: 'anyone',
    reply: region.extend({ demo: z.boolean(), publicUrl: z.string() }),
  },
  cities: {
    method: 'GET',
    path: '/cities',
    summary: 'Cities that match what was typed, best first',
    access: 'anyone',
    query: z.object({ q: text(LIMITS.name).default('') }),
    reply: z.object({ items: z.array(city.pick({ id: true, names: true })) }),
  },
} as const satisfies Record<string, Endpoint>;
