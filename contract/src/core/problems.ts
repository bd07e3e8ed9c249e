import { z } from 'zod';

/** Something the server or a form can refuse, worded once for both languages. */
export interface Problem {
  status: number;
  en: string;
  ar: string;
}

export function problem(status: number, en: string, ar: string): Problem {
  return { status, en, ar };
}

export const coreProblems = {
  malformed: problem(400, 'The request could not be read', 'تعذّرت قراءة الطلب'),
  unauthenticated: problem(401, 'Please sign in again', 'سجّل الدخول مرة أخرى'),
  forbidden: problem(403, 'Your account cannot do this', 'هذا الإجراء غير متاح لحسابك'),
  verification_required: problem(403, 'Verify your account first', 'وثّق حسابك أولًا'),
  not_found: problem(404, 'This could not be found', 'لم نعثر على هذا العنصر'),
  terms_changed: problem(
    409,
    'The driver changed the terms. Check them and try again',
    'غيّر السائق التفاصيل. راجعها ثم حاول مرة أخرى',
  ),
  too_large: problem(413, 'This is too large to send', 'الحجم أكبر من المسموح به'),
  rate_limited: problem(
    429,
    'Too many requests. Try again shortly',
    'طلبات كثيرة. حاول مرة أخرى بعد قليل',
  ),
  internal: problem(500, 'Something went wrong on our side', 'حدث خطأ من جانبنا'),
  unavailable: problem(
    503,
    'The service is unavailable. Try again shortly',
    'الخدمة غير متاحة الآن. حاول بعد قليل',
  ),

  required: problem(422, 'This is required', 'هذا الحقل مطلوب'),
  invalid: problem(422, 'This value is not valid', 'هذه القيمة غير صالحة'),
  unknown_field: problem(422, 'This field is not accepted here', 'هذا الحقل غير مقبول هنا'),
  too_long: problem(422, 'Use at most {limit} characters', 'الحد الأقصى لعدد الأحرف {limit}'),
  too_many: problem(422, 'Choose at most {limit}', 'الحد الأقصى {limit}'),
  too_few: problem(422, 'Add at least {limit}', 'أضف {limit} على الأقل'),
  too_high: problem(422, 'The most allowed is {limit}', 'أعلى قيمة مسموح بها {limit}'),
  too_low: problem(422, 'The least allowed is {limit}', 'أقل قيمة مسموح بها {limit}'),
  bad_characters: problem(422, 'Remove the hidden characters', 'احذف الرموز غير المرئية'),
  not_whole_number: problem(422, 'Enter a whole number', 'أدخل عددًا صحيحًا'),
  bad_date: problem(
    422,
    'Enter a real date from 2000 to 2100',
    'أدخل تاريخًا صحيحًا بين عامي 2000 و2100',
  ),
  bad_time: problem(422, 'Enter a time such as 07:30', 'أدخل وقتًا مثل 07:30'),
  bad_zone: problem(422, 'This time zone is not known', 'المنطقة الزمنية غير معروفة'),
  bad_cursor: problem(422, 'This page marker cannot be read', 'تعذّرت قراءة مؤشر الصفحة'),
  bad_phone: problem(422, 'Enter a valid mobile number', 'أدخل رقم هاتف محمول صحيحًا'),
  departure_past: problem(422, 'The departure is in the past', 'موعد المغادرة قد مضى'),
  departure_too_far: problem(
    422,
    'The departure is more than a year ahead',
    'موعد المغادرة بعد أكثر من سنة',
  ),
  price_not_number: problem(
    422,
    'Use digits only, such as 250 or 250.50',
    'استخدم الأرقام فقط، مثل 250 أو 250.50',
  ),
  price_comma: problem(
    422,
    'The comma is unclear. Use a dot for decimals, such as 12.50',
    'الفاصلة غير واضحة. استخدم النقطة للكسور، مثل 12.50',
  ),
  price_decimals: problem(422, 'Use at most two decimals', 'استخدم رقمين عشريين على الأكثر'),
  price_negative: problem(422, 'A price cannot be negative', 'لا يمكن أن يكون السعر سالبًا'),
};

const BY_ORIGIN: Record<string, { over: string; under: string }> = {
  string: { over: 'too_long', under: 'required' },
  array: { over: 'too_many', under: 'too_few' },
};

// Every issue's message is a problem code, with ":limit" where its wording names one,
// so the server and the app's forms word the same issue the same way.
z.config({
  customError: (issue): string => {
    switch (issue.code) {
      case 'too_big':
        return `${BY_ORIGIN[issue.origin]?.over ?? 'too_high'}:${issue.maximum}`;
      case 'too_small':
        return `${BY_ORIGIN[issue.origin]?.under ?? 'too_low'}:${issue.minimum}`;
      case 'unrecognized_keys':
        return 'unknown_field';
      default:
        return issue.input === undefined || issue.input === null ? 'required' : 'invalid';
    }
  },
});

export const errorBody = z.looseObject({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  retryAfter: z.number().optional(),
});
export type ErrorBody = z.infer<typeof errorBody>;
