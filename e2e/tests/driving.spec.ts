import { drivingOf, loseNextReply } from '../support/driving.js';
import { addDriver, addPassenger, addTrip, addVehicle } from '../support/records.js';
import { dayFromNow } from '../support/results.js';
import { expect, test } from '../support/test.js';

test('acceptance 2: Publish sends an unverified driver to Verification, and keeps the form', async ({
  app,
  server,
}) => {
  const driver = await addDriver(server, { driverStatus: 'none', activeRole: 'driver' });
  await addVehicle(server, driver);
  const form = drivingOf(app);
  await app.open(driver);
  await expect(app.button('Verify', 'وثّق الآن')).toBeVisible();
  await app.check('dashboard-unverified');

  await app.button('New trip', 'رحلة جديدة').click();
  await form.seatPrice.fill('175');
  await form.publish.click();
  await expect(app.page).toHaveURL(/verification\?need=licence/);
  await app.back();
  await expect(form.seatPrice).toHaveValue('175');
  expect(await server.db.trip.count()).toBe(0);

  await app.back();
  await app.button('Keep editing', 'متابعة التعديل').click();
  await form.saveDraft.click();
  await expect(form.refusal('This is required', 'هذا الحقل مطلوب')).toHaveCount(6);
  await app.check('trip-editor-empty');
  await form.pickVehicle();
  await form.fillTrip();
  await form.saveDraft.click();
  await expect(app.text('Only you can see', 'لا يرى هذه المسودة')).toBeVisible();
  await app.check('trip-draft');

  await server.db.user.update({ where: { id: driver.id }, data: { driverStatus: 'verified' } });
  await app.visit(new URL(app.page.url()).pathname);
  await app.button('Edit and publish', 'تعديل ونشر').click();
  await expect(form.departure).toHaveValue(form.at('08:00'));
  await form.publish.click();
  await expect(app.button('Cancel trip', 'إلغاء الرحلة')).toBeVisible();
  expect(await server.db.trip.findMany()).toMatchObject([{ status: 'published', version: 1 }]);
});

test('a licence that expires before the trip is named, and is no reason to continue', async ({
  app,
  server,
}) => {
  const driver = await addDriver(server, { licenceExpiresOn: new Date(dayFromNow(1)) });
  const { id } = await addVehicle(server, await addDriver(server));
  await addVehicle(server, driver);
  const form = drivingOf(app);
  await app.open(driver, '/driver/trip');
  await form.pickVehicle();
  await form.fillTrip();
  await form.publish.click();
  await expect(app.text('before this trip', 'قبل موعد الرحلة')).toBeVisible();
  await expect(app.button('Continue', 'متابعة')).toHaveCount(0);
  await app.check('licence-ends');
  await app.back();
  await expect(form.seatPrice).toHaveValue('180');

  await app.visit(`/driver/vehicle?id=${id}`);
  await expect(app.text('belong to another account', 'يخص حسابًا آخر')).toBeVisible();
  await app.check('not-yours');
});

test('acceptance 3: too many seats and unclear prices are named at their fields', async ({
  app,
  server,
}) => {
  const driver = await addDriver(server);
  await addVehicle(server, driver);
  const form = drivingOf(app);
  await app.open(driver, '/driver/trip');
  await form.pickVehicle();
  await expect(form.seats).toHaveValue('14');
  await form.fillTrip();
  await app.button('Add a stop', 'إضافة محطة').click();
  await form.cityBox.fill('tanta');
  await form.cityBox.press('Enter');
  await expect(form.sheet).toBeHidden();
  await app.field('Time at Tanta (optional)', 'الموعد في طنطا (اختياري)').fill(form.at('12:00'));
  await form.seats.fill('15');
  await form.publish.click();
  await expect(form.refusal('Too many seats: the vehicle has 14', 'سعة المركبة')).toBeVisible();
  await expect(form.refusal('Stop times must run in order', 'مواعيد المحطات')).toBeVisible();
  await form.vehicle.scrollIntoViewIfNeeded();
  await app.check('trip-editor-top');
  await form.seats.scrollIntoViewIfNeeded();
  await app.check('trip-editor-seats');
  await app.button('Clear: Time at Tanta', 'مسح الموعد في طنطا').click();
  await form.seats.fill('١٢');

  for (const [typed, en, ar] of [
    ['12,5', 'The comma is unclear', 'الفاصلة غير واضحة'],
    ['10.999', 'at most two decimals', 'رقمين عشريين'],
    ['-5', 'cannot be negative', 'سالبًا'],
    ['1e3', 'Use digits only', 'الأرقام فقط'],
    ['', 'This is required', 'هذا الحقل مطلوب'],
  ]) {
    await form.seatPrice.fill(typed);
    await expect(form.refusal(en, ar)).toBeVisible();
  }
  await form.seatPrice.fill('١٬٢٥٠٫٥٠');
  await app.field('Whole-vehicle price (optional)', 'سعر المركبة كاملة (اختياري)').fill('1,250.50');
  await loseNextReply(app.page, '**/api/trips');
  await form.publish.click();
  await expect(app.text('could not be reached', 'تعذّر الوصول')).toBeVisible();
  await form.publish.click();

  await app.button('Edit trip', 'تعديل الرحلة').click();
  await expect(form.seatPrice).toHaveValue('1,250.50');
  await form.seatPrice.fill(' 1250.5 ');
  await form.seats.fill('10');
  await app.button('Save changes', 'حفظ التعديلات').click();
  await expect(app.text('0 of 10 booked', 'المحجوز 0 من 10')).toBeVisible();
  await app.check('trip-published');
  expect((await server.call(driver, 'GET', '/driver/trips')).items).toMatchObject([
    { seatPrice: '1250.50', wholePrice: '1250.50', stops: ['tanta'], stopTimes: [null] },
  ]);
});

test('a driver adds a first vehicle from the trip editor, then edits and removes it', async ({
  app,
  server,
}) => {
  const driver = await addDriver(server);
  const form = drivingOf(app);
  const save = app.button('Save', 'حفظ');
  await app.open(driver, '/driver/trip');
  await app.button('Vehicle: Add a vehicle', 'المركبة: إضافة مركبة').click();
  await app.field('Make', 'الماركة').fill('Toyota');
  await app.field('Model', 'الطراز').fill('HiAce');
  await app.field('Year', 'سنة الصنع').fill('٢٠٢٢');
  await app.field('Passenger seats', 'مقاعد الركاب').fill('14');
  await app.field('Plate', 'رقم اللوحة').fill('ق ط ر ٤٨٢١');
  await app.role('checkbox', 'Wi-Fi', 'واي فاي').click();
  await save.click();
  await expect(form.refusal('Add at least 1', 'أضف 1 على الأقل')).toBeVisible();
  await form.addPhoto(1);
  await form.addPhoto(2);
  await app.check('vehicle-editor');
  await save.click();
  await expect(form.vehicle).toContainText('4821');
  await form.vehicle.click();
  await app.check('vehicle-sheet');

  await app.visit('/driver/vehicles');
  const row = app.button(/Toyota HiAce 2022/);
  await expect(row).toBeVisible();
  await app.check('vehicles');
  await row.click();
  await app.button('Remove photo 1', 'حذف الصورة 1').click();
  await app.field('Passenger seats', 'مقاعد الركاب').fill('12');
  await save.click();
  await expect(row).toContainText('12');
  expect(await server.db.vehicle.findMany()).toMatchObject([
    { amenities: ['wifi'], photoKeys: [expect.any(String)] },
  ]);
  await row.click();
  await app.field('Make', 'الماركة').fill('Unsaved');
  await app.button('Remove vehicle', 'حذف المركبة').click();
  await app.button('Remove', 'حذف').click();
  await expect(app.text('No vehicles yet', 'لا مركبات بعد')).toBeVisible();
});

test('the dashboard follows bookings live, and leads to trips and saved routes', async ({
  app,
  server,
}) => {
  const driver = await addDriver(server, { activeRole: 'driver' });
  const trip = await addTrip(server, { driver, instantBook: false });
  await addTrip(server, { driver, destCity: 'suez', status: 'draft' });
  const form = drivingOf(app);
  const back = app.button('Back', 'رجوع');
  const pending = (count) => app.button(`Pending bookings: ${count}`, `حجوزات تنتظر ردك: ${count}`);
  await app.open(driver);
  await expect(pending(0)).toBeVisible();
  const order = { tripId: trip.id, seats: 1, passengerNames: ['Salma Nabil'] };
  await server.call(await addPassenger(server), 'POST', '/bookings', order);
  await expect(pending(1)).toBeVisible();
  await app.check('dashboard');

  await pending(1).click();
  const row = app.button(/Awaiting your answer: 1/, /بانتظار ردك: 1/);
  await expect(row).toBeVisible();
  await app.check('trips');
  await row.click();
  await expect(app.button('Edit trip', 'تعديل الرحلة')).toBeDisabled();
  await expect(app.text('Salma')).toBeVisible();
  await app.check('trip-booked');
  await app.button('Cancel trip', 'إلغاء الرحلة').click();
  await app.button('Yes, cancel it', 'نعم، ألغِها').click();
  await expect(app.text('Trip cancelled', 'تم إلغاء الرحلة')).toBeVisible();
  await back.click();
  await app.button(/Draft/, /مسودة$/).click();
  await app.button('Delete draft', 'حذف المسودة').click();
  await app.button('Delete', 'حذف').click();
  await expect(app.role('heading', 'Trips', 'الرحلات')).toBeVisible();
  await expect(app.text('Suez', 'السويس')).toBeHidden();
  await back.click();
  await expect(pending(0)).toBeVisible();

  await app.button('Saved routes', 'المسارات المحفوظة').click();
  await form.pickCity(form.from, 'cairo');
  await form.pickCity(form.to, 'aswan');
  await app.button('Save route', 'حفظ المسار').click();
  const remove = app.button(/^Remove the route from Cairo/, /^حذف المسار من القاهرة/);
  await expect(remove).toBeVisible();
  await app.check('routes');
  await remove.click();
  await expect(app.text('No saved routes', 'لا مسارات محفوظة')).toBeVisible();
});
