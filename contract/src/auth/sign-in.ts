import { z } from 'zod';
import { type Endpoint, LANGUAGES, latinDigits, problem, text } from '../core/index.js';
import { personName, user } from './user.js';

export const CODE_LENGTH = 6;
export const CODE_RESEND_SECONDS = 60;
export const PIN_LENGTH = 4;
export const MAX_TRIES = 5;

export const authProblems = {
  bad_code: problem(422, 'Enter the 6 digits of the code', 'أدخل أرقام الرمز الستة'),
  wrong_code: problem(422, 'That code is wrong or has expired', 'الرمز غير صحيح أو انتهت صلاحيته'),
  code_locked: problem(429, 'Too many wrong codes', 'أدخلت رمزًا خاطئًا مرات كثيرة'),
  code_too_soon: problem(429, 'A code was sent just now', 'أرسلنا رمزًا قبل قليل'),
  code_limit: problem(429, 'Too many codes were sent', 'طلبت رموزًا كثيرة'),
  sms_failed: problem(503, 'The code could not be sent', 'تعذّر إرسال الرمز'),
  bad_pin: problem(422, 'A PIN has 4 digits', 'الرقم السري مكوّن من 4 أرقام'),
  weak_pin: problem(
    422,
    'Too easy to guess. Avoid PINs like 0000 or 1234',
    'يسهل تخمينه. تجنّب أرقامًا مثل 0000 أو 1234',
  ),
  wrong_pin: problem(422, 'That PIN is wrong', 'الرقم السري غير صحيح'),
  pin_not_set: problem(409, 'Set a PIN first', 'اختر رقمًا سريًا أولًا'),
  pin_locked: problem(
    401,
    'Too many wrong PINs. Sign in again with a code',
    'أدخلت رقمًا سريًا خاطئًا مرات كثيرة. سجّل الدخول برمز جديد',
  ),
};

function digitString(length: number, refusal: string): z.ZodType<string, string> {
  return z
    .string()
    .max(40)
    .transform((typed) => latinDigits(typed).replace(/[\s-]/g, ''))
    .pipe(z.string().regex(new RegExp(`^\\d{${length}}$`), refusal));
}

function isEasyToGuess(pin: string): boolean {
  return /^(\d)\1+$/.test(pin) || '0123456789'.includes(pin) || '9876543210'.includes(pin);
}

export const pinInput = digitString(PIN_LENGTH, 'bad_pin');
export const newPinInput = pinInput.refine((pin) => !isEasyToGuess(pin), 'weak_pin');
const phoneInput = text(40).min(1);

export const authApi = {
  requestCode: {
    method: 'POST',
    path: '/auth/otp/request',
    summary: 'Send a sign-in code by SMS',
    access: 'anyone',
    body: z.object({ phone: phoneInput, language: z.enum(LANGUAGES).default('en') }),
    reply: z.object({ resendAfter: z.number() }),
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/otp/verify',
    summary: 'Trade a code for a session',
    access: 'anyone',
    body: z.object({
      phone: phoneInput,
      code: digitString(CODE_LENGTH, 'bad_code'),
      language: z.enum(LANGUAGES).optional(),
    }),
    reply: z.object({ token: z.string(), user, isNew: z.boolean() }),
  },
  setPin: {
    method: 'POST',
    path: '/auth/pin',
    summary: "Set or change this session's PIN",
    access: 'member',
    body: z.object({
      pin: newPinInput,
      name: personName.optional(),
      currentPin: pinInput.optional(),
    }),
    reply: user,
  },
  unlock: {
    method: 'POST',
    path: '/auth/pin/unlock',
    summary: "Check this session's PIN",
    access: 'member',
    body: z.object({ pin: pinInput }),
    reply: user,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End this session and its sockets',
    access: 'member',
  },
  registerDevice: {
    method: 'PUT',
    path: '/devices',
    summary: "Record this session's device",
    access: 'member',
    body: z.object({
      pushToken: text(500).min(1),
      platform: text(20).min(1),
      biometricsOn: z.boolean(),
    }),
  },
} as const satisfies Record<string, Endpoint>;
