import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { PushChannel } from '../../backend/dist/notifications/push-channel.js';
import { choosePhoto, samplePhoto, queueOf, verificationOf } from '../support/documents.js';
import { addPerson } from '../support/records.js';
import { REVIEWER_PHONE } from '../support/server.js';
import { expect, test } from '../support/test.js';

test('documents are refused, sent, rejected, sent again and approved', async ({
  app,
  newApp,
  server,
}) => {
  test.slow();
  const person = await addPerson(server);
  await app.open(person, '/verification?need=licence');
  const { front, back, licence, expiry, proceed, photoButton, send } = verificationOf(app);
  await front.waitFor();
  await app.check('verification-empty');

  await choosePhoto(app, photoButton(front), Buffer.from('%PDF-1.7'));
  await expect(app.text('could not be read as a photo', 'تعذّرت قراءة هذا الملف')).toBeVisible();
  await app.check('photo-prompt');

  // A large, sideways photo, whose first sending fails.
  const large = await samplePhoto().resize(3000).jpeg().toBuffer();
  const tagged = await sharp(large).rotate(270).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  await app.page.route('**/api/documents', (route) => route.fulfill({ status: 503 }), { times: 1 });
  await choosePhoto(app, null, tagged);
  await app.button('Send again', 'إعادة الإرسال').click();
  await expect(front).toContainText(app.say('In review', 'قيد المراجعة'));
  const { fileKey } = await server.db.document.findFirst();
  const headers = { authorization: `Bearer ${person.token}` };
  const stored = await fetch(`${server.url}/api/files/${fileKey}`, { headers });
  expect(await sharp(await stored.arrayBuffer()).metadata()).toMatchObject({
    width: 2000,
    height: 1260,
  });

  await send(back);
  await photoButton(licence).click();
  await expect(licence).toContainText(app.say('This is required', 'هذا الحقل مطلوب'));
  await expiry.fill('2020-05-01');
  await photoButton(licence).click();
  await expect(licence).toContainText(app.say('This licence has expired', 'منتهية الصلاحية'));
  await expiry.fill('2090-05-01');
  await send(licence);
  await expect(app.text('A reviewer is checking', 'مستنداتك قيد المراجعة')).toBeVisible();

  const reviewer = await newApp();
  await reviewer.open(await addPerson(server, { phone: REVIEWER_PHONE, name: 'Laila Samir' }));
  await reviewer.menu('Review queue', 'طلبات المراجعة');
  const queue = queueOf(reviewer);
  const preview = reviewer.button('Enlarge: Identity card, front', 'تكبير: بطاقة الهوية (الوجه)');
  await expect(preview.locator('img')).toHaveAttribute('src', /^data:image\/jpeg/);
  await reviewer.check('review-queue');
  await preview.click();
  await reviewer.check('review-enlarged');
  await reviewer.button('Zoom in', 'تقريب').click();
  expect(
    (await reviewer.page.getByRole('dialog').locator('img').boundingBox()).width,
  ).toBeGreaterThan(900);
  await reviewer.button('Close', 'إغلاق').click();

  await queue.approve('front', 'الوجه');
  await queue.reject('back', 'الظهر').click();
  const reason = app.say('The number is cut off', 'الرقم غير ظاهر بالكامل');
  await reviewer.button('Reject', 'رفض').click();
  await expect(reviewer.text('This is required', 'هذا الحقل مطلوب')).toBeVisible();
  await reviewer.field('Reason', 'السبب').fill(reason);
  await reviewer.check('review-reject');
  await reviewer.button('Reject', 'رفض').click();
  await expect(back).toContainText(reason);
  await expect(app.page.getByRole('status')).toContainText(reason);
  await app.check('verification-rejected');

  await queue.approve('licence', 'رخصة');
  await expect(reviewer.text('Nothing is waiting', 'لا توجد طلبات منتظرة')).toBeVisible();
  await send(back);
  await expect(proceed).toBeHidden();
  await reviewer.button('Check again', 'تحديث').click();
  await queue.approve('back', 'الظهر');
  await proceed.waitFor();
  await app.check('verification-done');

  for (const each of [app, reviewer]) {
    const saved = await each.saved();
    expect(saved).toContain('"/me"');
    expect(saved).not.toMatch(/data:image|fileKey/);
  }
  await proceed.click();
  await expect(app.button('Notifications, unread: 4', 'الإشعارات، غير المقروءة: 4')).toBeVisible();
});

test('notifications are counted, open their records and are marked as read', async ({
  app,
  server,
}) => {
  const person = await addPerson(server);
  await app.open(person, '/review');
  await expect(app.text('Only reviewers', 'للمراجعين فقط')).toBeVisible();
  await expect
    .poll(() => server.db.device.findMany())
    .toMatchObject([{ userId: person.id, platform: 'web' }]);
  await app.back();
  await app.button('Notifications', 'الإشعارات').click();
  await expect(app.text('No notifications yet', 'لا توجد إشعارات بعد')).toBeVisible();
  await app.back();

  const refId = randomUUID();
  const params = { originCity: 'cairo', destCity: 'aswan', price: '1250.00', document: 'licence' };
  const news = [
    ['booking_confirmed', 'booking'],
    ['offer_received', 'request'],
    ['document_approved', 'document'],
    ['request_expired', 'request'],
  ].map(([kind, refType]) => ({ userId: person.id, kind, refType, refId, params }));
  await server.transact((work) => server.get(PushChannel).deliver(work, news));
  const bell = app.button('Notifications, unread: 4', 'الإشعارات، غير المقروءة: 4');
  await bell.waitFor();
  await app.check('home-bell');
  await bell.click();

  for (const [en, ar, path] of [
    [/^Booking confirmed/, /^تم تأكيد الحجز/, `/bookings/${refId}`],
    [
      /^New offer Cairo to Aswan, EGP\s1,250/,
      /^عرض جديد من القاهرة إلى أسوان/,
      `/requests/${refId}`,
    ],
    [/^Document approved/, /^تم قبول المستند/, '/verification'],
  ]) {
    await app.button(en, ar).click();
    await expect(app.page).toHaveURL(server.url + path);
    await app.back();
  }
  await expect(app.text('Unread: 1', 'غير المقروءة: 1')).toBeVisible();
  await app.check('notifications');
  await app.button('Mark all as read', 'تحديد الكل كمقروء').click();
  await app.back();
  await expect(app.button('Notifications', 'الإشعارات')).toBeVisible();
});
