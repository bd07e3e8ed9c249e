import { z } from 'zod';
import type { Language } from '../core/index.js';
import { documentKind } from '../verification/index.js';

type Wording = Record<Language, readonly [title: string, body: string]>;

/** `{route}`, `{price}`, `{document}` and `{reason}` come from a notification's values. */
const WORDING = {
  booking_requested: {
    en: ['New booking to answer', '{route}, {price}. Accept or reject it.'],
    ar: ['حجز جديد ينتظر ردك', '{route}، {price}. اقبله أو ارفضه.'],
  },
  booking_made: { en: ['New booking', '{route}, {price}.'], ar: ['حجز جديد', '{route}، {price}.'] },
  booking_confirmed: {
    en: ['Booking confirmed', '{route}. You can now message the driver.'],
    ar: ['تم تأكيد الحجز', '{route}. يمكنك الآن مراسلة السائق.'],
  },
  booking_rejected: {
    en: ['Booking rejected', '{route}. The driver could not take it.'],
    ar: ['رُفض الحجز', '{route}. اعتذر السائق عن قبوله.'],
  },
  booking_expired: {
    en: ['Booking not answered', '{route}. It was not accepted in time.'],
    ar: ['انتهت مهلة الحجز', '{route}. لم يُقبل الحجز في الوقت المحدد.'],
  },
  booking_cancelled: { en: ['Booking cancelled', '{route}.'], ar: ['أُلغي الحجز', '{route}.'] },
  booking_completed: {
    en: ['How was your trip?', '{route}. Rate your driver.'],
    ar: ['كيف كانت رحلتك؟', '{route}. قيّم السائق.'],
  },
  trip_cancelled: {
    en: ['Trip cancelled', '{route}. The driver cancelled it, and your booking with it.'],
    ar: ['أُلغيت الرحلة', '{route}. ألغى السائق الرحلة، فأُلغي حجزك.'],
  },
  document_approved: {
    en: ['Document approved', '{document}.'],
    ar: ['تم قبول المستند', '{document}.'],
  },
  document_rejected: {
    en: ['Document rejected', '{document}: {reason}'],
    ar: ['رُفض المستند', '{document}: {reason}'],
  },
  request_matched: {
    en: ['New request on your route', '{route}. Send an offer.'],
    ar: ['طلب جديد على خط سيرك', '{route}. قدّم عرضك.'],
  },
  request_cancelled: {
    en: ['Request cancelled', '{route}. The passenger cancelled it.'],
    ar: ['أُلغي الطلب', '{route}. ألغى الراكب طلبه.'],
  },
  request_expired: {
    en: ['Request expired', '{route}. No offer was accepted in time.'],
    ar: ['انتهت صلاحية الطلب', '{route}. لم يُقبل أي عرض في الوقت المحدد.'],
  },
  budget_changed: {
    en: ['Budget changed', '{route}. It is now {price}.'],
    ar: ['تغيّرت الميزانية', '{route}. أصبحت {price}.'],
  },
  offer_received: { en: ['New offer', '{route}, {price}.'], ar: ['عرض جديد', '{route}، {price}.'] },
  offer_revised: {
    en: ['Offer changed', '{route}, now {price}.'],
    ar: ['تم تعديل عرض', '{route}، أصبح {price}.'],
  },
  offer_withdrawn: { en: ['Offer withdrawn', '{route}.'], ar: ['سُحب عرض', '{route}.'] },
  offer_accepted: {
    en: ['Your offer was accepted', '{route}, {price}.'],
    ar: ['تم قبول عرضك', '{route}، {price}.'],
  },
  offer_lost: {
    en: ['Another offer was chosen', '{route}.'],
    ar: ['اختار الراكب عرضًا آخر', '{route}.'],
  },
  outbid: {
    en: ['You were outbid', '{route}. The lowest bid is now {price}.'],
    ar: ['هناك عرض أقل من عرضك', '{route}. أقل عرض الآن {price}.'],
  },
  auction_closed: {
    en: ['Your auction has ended', '{route}. Open it to see the bids.'],
    ar: ['انتهى مزادك', '{route}. افتحه لترى العروض.'],
  },
} satisfies Record<string, Wording>;

export type NotificationKind = keyof typeof WORDING;
export const notificationKind = z.enum(Object.keys(WORDING) as NotificationKind[]);

export const DOCUMENT_NAMES = {
  id_front: { en: 'Identity card, front', ar: 'بطاقة الهوية (الوجه)' },
  id_back: { en: 'Identity card, back', ar: 'بطاقة الهوية (الظهر)' },
  licence: { en: 'Driving licence', ar: 'رخصة القيادة' },
};

/** They name no person, so that a deleted account leaves no trace in other people's lists. */
export const notificationParams = z
  .object({
    originCity: z.string(),
    destCity: z.string(),
    price: z.string(),
    document: documentKind,
    reason: z.string(),
  })
  .partial();
export type NotificationParams = z.infer<typeof notificationParams>;

export interface Naming {
  cityName(id: string): string;
  money(amount: string): string;
}

export function describeNotification(
  { kind, params }: { kind: NotificationKind; params: NotificationParams },
  language: Language,
  { cityName, money }: Naming,
): { title: string; body: string } {
  const [from, to] = [params.originCity, params.destCity].map((city) => city && cityName(city));
  const values: Record<string, string | undefined> = {
    route: language === 'ar' ? `من ${from} إلى ${to}` : `${from} to ${to}`,
    price: params.price && money(params.price),
    document: params.document && DOCUMENT_NAMES[params.document][language],
    reason: params.reason,
  };
  const [title, body] = WORDING[kind][language];
  return { title, body: body.replace(/\{(\w+)\}/g, (_, name: string) => values[name] ?? '') };
}
