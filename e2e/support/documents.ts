import { expect } from '@playwright/test';
import sharp from 'sharp';
import { drawCard } from '../../backend/dist/demo/sample-documents.js';

export const samplePhoto = () => sharp(drawCard());

/** Presses `button`, and answers the photo prompt with these bytes under the name of a JPEG. */
export async function choosePhoto(app, button, bytes?: Buffer) {
  const buffer = bytes ?? (await samplePhoto().jpeg().toBuffer());
  await button?.click();
  const chooser = app.page.waitForEvent('filechooser');
  await app.button('Choose from your photos', 'اختيار من الصور').click();
  await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

export function verificationOf(app) {
  const card = (en, ar) => app.role('group', en, ar);
  const photoButton = (on) =>
    on.getByRole('button', {
      name: app.say(/^(Add|Replace) photo/, /^(إضافة صورة|استبدال الصورة)/),
    });
  return {
    front: card('Identity card, front', 'بطاقة الهوية (الوجه)'),
    back: card('Identity card, back', 'بطاقة الهوية (الظهر)'),
    licence: card('Driving licence', 'رخصة القيادة'),
    expiry: app.field('Expiry date', 'تاريخ الانتهاء'),
    proceed: app.button('Continue', 'متابعة'),
    photoButton,
    async send(on, bytes?: Buffer) {
      await choosePhoto(app, photoButton(on), bytes);
      await expect(on).toContainText(app.say('In review', 'قيد المراجعة'));
    },
  };
}

export function queueOf(app) {
  const button = (verb, document) =>
    app.page.getByRole('button', { name: new RegExp(`^${verb}: .*${document}`) });
  const approve = (en, ar) => button(app.say('Approve', 'قبول'), app.say(en, ar));
  return {
    reject: (en, ar) => button(app.say('Reject', 'رفض'), app.say(en, ar)),
    async approve(en, ar) {
      await approve(en, ar).click();
      await app.button('Approve', 'قبول').click();
      await expect(approve(en, ar)).toHaveCount(0);
    },
  };
}
