import { randomUUID } from 'node:crypto';
import { addDriver, addPassenger, addTrip, addVehicle, newPhone } from '../support/records.js';
import { enlargeText, expectNothingClipped, money } from '../support/results.js';
import { expect, test } from '../support/test.js';
import { inDays, live, tapSocket } from '../support/trips.js';

const book = (app) => app.button('Book', 'احجز');
const similar = (app) => app.button('See similar trips', 'اعرض رحلات مشابهة');
const total = (app) =>
  app.page.getByRole('status').filter({ hasText: app.say('Total', 'الإجمالي') });
const stop = (app, en, ar) => app.page.getByRole('listitem').filter({ hasText: app.say(en, ar) });

function signal() {
  let resolve;
  const promise = new Promise((done) => (resolve = done));
  return { promise, resolve };
}

/** Beni Suef 20:30, Cairo at an estimated time, Tanta 23:45, Alexandria 01:15. */
async function addNightTrip(server) {
  const driver = await addDriver(server, { ratingSum: 58, ratingCount: 12 });
  const photoKeys = [randomUUID(), randomUUID(), randomUUID()];
  return addTrip(server, {
    driver,
    vehicle: await addVehicle(server, driver, { amenities: ['ac', 'wifi', 'luggage'], photoKeys }),
    originCity: 'beni-suef',
    stops: ['cairo', 'tanta'],
    destCity: 'alexandria',
    departAt: inDays(2, '20:30'),
    stopTimes: [null, inDays(2, '23:45')],
    arriveAt: inDays(3, '01:15'),
    seatsOffered: 4,
    seatPrice: '400.00',
    wholePrice: '1150.00',
    instantBook: false,
    meetingPoint: 'Railway station, east gate',
  });
}

test('a trip shows the part that the passenger rides, and what it costs them', async ({
  newApp,
  server,
}) => {
  const app = await newApp({ permissions: ['clipboard-read', 'clipboard-write'] });
  const { page } = app;
  const trip = await addNightTrip(server);
  await app.open(await addPassenger(server), `/trips/${trip.id}?origin=cairo&seats=3`);

  await expect(
    app.role('heading', 'Cairo to Alexandria', 'من القاهرة إلى الإسكندرية'),
  ).toBeVisible();
  await expect(stop(app, 'Beni Suef', 'بني سويف')).toContainText(
    app.say(/Not part of your ride.*20:30/, /خارج مشوارك.*20:30/),
  );
  await expect(stop(app, 'Cairo', 'القاهرة')).toContainText(
    app.say(/You get on here≈/, /تركب من هنا≈/),
  );
  await expect(stop(app, 'Tanta', 'طنطا')).toHaveText(app.say('Tanta23:45', 'طنطا23:45'));
  await expect(stop(app, 'You get off here', 'تنزل هنا')).toContainText(/01:15.\+1/);
  for (const [en, ar] of [
    ['Times marked ≈ are estimated', 'تقديرية حسب المسافة'],
    ['it has no set meeting point', 'فليس لها نقطة تجمع محددة'],
    ['Whole-route fare', 'أجرة الخط كاملًا'],
    ['Book by 20:30', 'احجز قبل 20:30'],
    ["Needs the driver's approval", 'بموافقة السائق'],
    ['4 seats left', 'بقيت 4 مقاعد'],
    ['costs no more than your seats', 'لا تكلفك أكثر من مقاعدك'],
    ['Toyota HiAce 2022', 'Toyota HiAce 2022'],
    ['Wi-Fi', 'واي فاي'],
    ['12 ratings', '12 تقييمًا'],
  ]) {
    await expect(app.text(en, ar)).toBeVisible();
  }
  await expect(app.text('Railway station')).toHaveCount(0);
  await expect(app.role('group', 'Per seat', 'سعر المقعد')).toContainText(money(app, '400'));
  await expect(total(app)).toContainText(money(app, '1,200'));
  await app.check('trip');

  await test.step('the gallery follows the reading direction', async () => {
    const photo = (number) =>
      page.getByRole('img', { name: app.say(`photo ${number} of 3`, `الصورة ${number} من 3`) });
    const [from, to] = app.say([300, 100], [100, 300]);
    await page.mouse.move(from, 150);
    await page.mouse.down();
    await page.mouse.move(to, 150, { steps: 6 });
    await page.mouse.up();
    await expect(photo(2)).toBeInViewport({ ratio: 0.98 });
    await app.button('Next photo', 'الصورة التالية').click();
    await expect(photo(3)).toBeInViewport({ ratio: 0.98 });
  });

  await app.role('radio', 'Whole vehicle', 'المركبة كاملة').click();
  await expect(total(app)).toContainText(money(app, '1,150'));
  await app.check('trip-fare');
  await app.button('Share', 'مشاركة').click();
  await expect(app.text('Link copied', 'تم نسخ الرابط')).toBeVisible();
  const link = new URL(await page.evaluate(() => navigator.clipboard.readText()));
  expect(link.pathname + link.search).toBe(
    `/trips/${trip.id}?origin=cairo&dest=alexandria&seats=3&private=true`,
  );

  await page.setViewportSize({ width: 320, height: 640 });
  await enlargeText(page);
  await expectNothingClipped(page);
  await stop(app, 'Tanta', 'طنطا').scrollIntoViewIfNeeded();
  await app.check('trip-large');
});

test('an open trip follows every change, even one made while nobody was listening', async ({
  app,
  server,
}) => {
  const trip = await addTrip(server, {
    seatsOffered: 9,
    wholePrice: '1500.00',
    meetingPoint: 'Ramses Square',
  });
  const driver = live(server, trip);
  const socket = await tapSocket(app.page);
  socket.holdWatches();
  await app.open(await addPassenger(server), `/trips/${trip.id}?seats=2`);
  await expect(app.text('9 seats left', 'بقيت 9 مقاعد')).toBeVisible();

  await driver.takeSeats(1);
  socket.releaseWatches();
  await expect(app.text('8 seats left', 'بقيت 8 مقاعد')).toBeVisible();
  await expect(app.text('Not while seats are booked', 'غير متاحة لوجود حجوزات')).toBeVisible();

  await driver.edit({ seatPrice: '205.50', meetingPoint: 'Almaza terminal' });
  await expect(total(app)).toContainText(money(app, '411'));
  await expect(app.text('Almaza terminal')).toBeVisible();

  await test.step('a slow reply does not undo a change that overtook it', async () => {
    const [read, released] = [signal(), signal()];
    const delay = async (call) => {
      const response = await call.fetch();
      read.resolve();
      await released.promise;
      await call.fulfill({ response });
    };
    await app.page.route('**/api/trips/*', delay, { times: 1 });
    await driver.edit({ meetingPoint: 'Abbasiya' });
    await read.promise;
    await driver.takeSeats(1);
    await expect(app.text('7 seats left', 'بقيت 7 مقاعد')).toBeVisible();
    released.resolve();
    await expect(app.text('Abbasiya')).toBeVisible();
  });

  await socket.drop();
  await driver.takeSeats(2);
  await expect(app.text('7 seats left', 'بقيت 7 مقاعد')).toBeVisible();
  socket.restore();
  await expect(app.text('5 seats left', 'بقيت 5 مقاعد')).toBeVisible();

  await driver.takeSeats(4);
  await expect(app.text('does not have enough seats', 'لا تكفيك')).toBeVisible();
  await driver.takeSeats(1);
  await expect(app.text('This trip is full.', 'اكتملت مقاعد هذه الرحلة.')).toBeVisible();
  await expect(book(app)).toHaveCount(0);
  await app.check('trip-full');
  await driver.takeSeats(-2);
  await expect(book(app)).toBeEnabled();
  await driver.cancel();
  await expect(app.text('This trip was cancelled.', 'أُلغيت هذه الرحلة.')).toBeVisible();
  await similar(app).click();
  await expect(app.page).toHaveURL(/\/search\?origin=cairo&dest=alexandria&seats=2&date=\d{4}-/);
});

test('a trip link survives sign-up in another zone, and stays readable offline', async ({
  newApp,
  server,
}) => {
  const app = await newApp({ timezoneId: 'Asia/Kolkata' });
  const trip = await addNightTrip(server);
  await app.page.goto(`${server.url}/trips/${trip.id}?dest=tanta&seats=2`);
  await app.signUp(newPhone());
  const onDevice = trip.departAt.toLocaleTimeString('en-GB', {
    timeZone: 'Asia/Kolkata',
    timeStyle: 'short',
  });
  await expect(stop(app, 'Beni Suef', 'بني سويف')).toContainText(
    onDevice + app.say('20:30 local', '20:30 محليًا'),
  );
  await expect(app.text('Railway station, east gate')).toBeVisible();
  await expect(total(app)).toContainText(money(app, '800'));

  await expect.poll(() => app.saved()).toContain('east gate');
  await app.page.route('**/api/**', (call) => call.abort());
  await app.page.reload();
  await app.unlock();
  await expect(app.text(/^Last updated/, /^آخر تحديث/)).toBeVisible();
  await expect(app.text('Railway station, east gate')).toBeVisible();
  await expect(app.button(/Book.*offline/, /احجز.*غير متصل/)).toBeDisabled();
  await app.check('trip-offline');
});

test('a trip says when it is missing, off the route, your own or gone', async ({ app, server }) => {
  const driver = await addDriver(server);
  await app.open(driver, `/trips/${randomUUID()}`);
  await expect(app.role('heading', 'This trip was not found', 'لم نجد هذه الرحلة')).toBeVisible();
  await app.check('trip-missing');

  const trip = await addTrip(server, { driver });
  await app.visit(`/trips/${trip.id}?origin=aswan`);
  await expect(app.text('does not pass these cities', 'لا تمر بهذه المدن')).toBeVisible();
  await app.button('See the whole trip', 'اعرض الرحلة كاملة').click();
  await expect(app.text('This is your own trip.', 'أنت سائق هذه الرحلة.')).toBeVisible();
  await expect(book(app)).toHaveCount(0);

  await live(server, trip).edit({ departAt: server.clock.in(3000) });
  await expect(app.text('This trip has already left.', 'غادرت هذه الرحلة بالفعل.')).toBeVisible();
  await expect(similar(app)).toBeVisible();
});
