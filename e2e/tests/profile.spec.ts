import sharp from 'sharp';
import { PIN } from '../support/app.js';
import { homeOf } from '../support/home.js';
import { addDriver, addPassenger, addTrip } from '../support/records.js';
import { expect, test } from '../support/test.js';

const phoneField = (app) => app.field('Mobile number', 'رقم المحمول');
const currentPin = (app) => app.field('Current PIN', 'الرقم السري الحالي');

async function changePin(app, from, to) {
  await currentPin(app).fill(from);
  await app.field('New PIN', 'الرقم السري الجديد').fill(to);
  await app.field('Repeat the PIN', 'تأكيد الرقم السري').fill(to);
  await app.button('Save', 'حفظ').click();
}

test('name, photo and role are saved, and cannot be changed offline', async ({ app, server }) => {
  const { page } = app;
  const person = await addPassenger(server);
  const me = () => server.call(person, 'GET', '/me');
  await app.open(person, '/profile');
  await app.check('profile');

  const name = app.field('Full name', 'الاسم الكامل');
  const saveName = app.button(/^Save name/, /^حفظ الاسم/);
  const longName = app.say('Salma Nabil Abdel Rahman El Sharkawy', 'سلمى نبيل عبد الرحمن الشرقاوي');
  await name.fill(' ');
  await saveName.click();
  await expect(page.getByRole('main').getByRole('alert')).toBeVisible();
  await name.fill(` ${longName} `);
  await saveName.click();
  await expect(app.text('Name saved', 'تم حفظ الاسم')).toBeVisible();
  expect((await me()).name).toBe(longName);

  const create = { width: 300, height: 300, channels: 3, background: 'teal' } as const;
  const buffer = await sharp({ create }).png().toBuffer();
  await app.button('Add a photo', 'إضافة صورة').click();
  const chooser = page.waitForEvent('filechooser');
  await app.button('Choose from your photos', 'اختيار من الصور').click();
  await (await chooser).setFiles({ name: 'me.png', mimeType: 'image/png', buffer });
  const removePhoto = app.button(/^Remove photo/, /^إزالة الصورة/);
  await expect(removePhoto).toBeEnabled();
  await expect(page.locator(`img[src*="${(await me()).photoUrl}"]`)).toBeAttached();

  const driver = app.role('radio', 'Driver', 'سائق');
  await driver.click();
  await expect(app.button(/^Driving licence/, /^رخصة القيادة/)).toBeVisible();
  await app.check('profile-driver');

  await page.context().setOffline(true);
  await name.fill('Salma');
  for (const control of [saveName, removePhoto, app.button(/^Delete account/, /^حذف الحساب/)]) {
    await expect(control).toBeDisabled();
    await expect(control).toContainText(app.say("You're offline", 'أنت غير متصل'));
  }
  await expect(driver).toBeDisabled();
  await app.check('profile-offline');
  await page.context().setOffline(false);
  await name.fill(longName);
  await removePhoto.click();
  await expect(removePhoto).toBeHidden();
  expect((await me()).photoUrl).toBeNull();

  const back = app.button('Back', 'رجوع');
  await app.button(/^Driving licence/, /^رخصة القيادة/).click();
  await expect(page).toHaveURL(/\/verification\?need=licence/);
  await back.click();
  await back.click();
  await expect(app.button('Menu', 'القائمة')).toBeVisible();
  await expect(homeOf(app).title).toBeHidden();
  await app.menu('Profile', 'حسابي');
  await app.role('radio', 'Passenger', 'راكب').click();
  await back.click();
  await expect(homeOf(app).title).toBeVisible();
});

test('a PIN is changed though its reply is lost, and wrong ones count towards five', async ({
  app,
  server,
}) => {
  const { page } = app;
  const openForm = () => app.button('Change PIN', 'تغيير الرقم السري').click();
  await app.open(await addPassenger(server), '/profile');
  await openForm();
  const loseReply = (route) => route.fetch().then(() => route.abort());
  await page.route('**/api/auth/pin', loseReply, { times: 1 });
  await changePin(app, PIN, '8051');
  await expect(app.text('could not be reached', 'تعذّر الوصول')).toBeVisible();
  await app.button('Save', 'حفظ').click();
  await expect(app.text('PIN changed', 'تم تغيير الرقم السري')).toBeVisible();

  await openForm();
  for (const left of [/4 tries/, /3 tries/, /2 tries/]) {
    await changePin(app, PIN, '6193');
    await expect(app.text(left, /الرقم السري غير صحيح/)).toBeVisible();
    await expect(currentPin(app)).toHaveValue('');
  }
  await app.check('change-pin');

  // With no server to ask, the device still knows that only two tries are left.
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  const pin = app.field('PIN', 'الرقم السري');
  await pin.fill(PIN);
  await expect(app.text('1 try left', 'بقيت محاولة واحدة')).toBeVisible();
  await pin.fill('8051');
  await expect(currentPin(app)).toBeVisible();
});

test('deleting an account asks first, cancels its trips and empties the device', async ({
  app,
  server,
}) => {
  const { page } = app;
  const [driver, rider] = [await addDriver(server), await addPassenger(server)];
  const trip = await addTrip(server, { driver });
  const order = { tripId: trip.id, seats: 1, passengerNames: [rider.name] };
  const booking = await server.call(rider, 'POST', '/bookings', order);
  const status = async () => (await server.call(rider, 'GET', `/bookings/${booking.id}`)).status;
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await app.open(driver, '/profile');
  await expect.poll(stored).toContain(driver.phone);

  const remove = app.button('Delete account', 'حذف الحساب');
  await remove.click();
  await app.check('delete-account');
  await app.button('Keep my account', 'الاحتفاظ بحسابي').click();
  await app.check('profile-end');
  expect(await status()).toBe('confirmed');

  await remove.click();
  await app.button('Delete for good', 'احذف نهائيًا').click();
  await expect(app.text('Your account was deleted', 'تم حذف حسابك')).toBeVisible();
  await expect(phoneField(app)).toBeVisible();
  await expect(app.text('Please sign in again', 'سجّل الدخول مرة أخرى')).toBeHidden();
  await app.check('deleted');
  await expect.poll(stored).not.toMatch(new RegExp(`${driver.phone.slice(1)}|Karim|Salma|token`));
  expect(await status()).toBe('cancelled');

  await app.open(rider, '/activity?tab=history');
  await expect(app.button(/Cancelled/, /ملغ|أُلغي/)).toBeVisible();
  await expect(app.text('Karim')).toHaveCount(0);
  await app.check('activity-after-deletion');
});
