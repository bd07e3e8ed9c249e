import { Sweeper } from '../../backend/dist/sweep/sweeper.js';
import { addDriver, addPassenger, addPerson, addTrip } from '../support/records.js';
import {
  card,
  dayFromNow,
  enlargeText,
  expectNothingClipped,
  money,
  searchLink,
} from '../support/results.js';
import { expect, test } from '../support/test.js';
import { inDays, live, tapSocket } from '../support/trips.js';

const confirm = (app) => app.button('Confirm', 'تأكيد');
const message = (app) => app.button('Message driver', 'مراسلة السائق');
const name = (app, number) => app.field(`Passenger ${number}`, `الراكب ${number}`);
const moreSeats = (app) => app.button('More: Seats', 'زيادة المقاعد');
const status = (app, en, ar) =>
  app.page.getByRole('status').filter({ hasText: app.say(en, ar), visible: true });
const total = (app) => status(app, 'Total', 'الإجمالي');
const confirmed = (app) => status(app, 'You are booked', 'تم حجزك');
const soldOut = (app) => app.text('Seats no longer available', 'المقاعد لم تعد متاحة').first();

const addRide = (server, terms = {}) =>
  addTrip(server, {
    departAt: inDays(2, '08:30'),
    meetingPoint: 'Ramses station, gate 4',
    ...terms,
  });
const bookAs = (server, person, trip, passengerNames = ['Salma Nabil']) =>
  server.call(person, 'POST', '/bookings', {
    tripId: trip.id,
    seats: passengerNames.length,
    passengerNames,
  });

test("acceptance 4: two seats at 500 cost 1000 and fill the trip, in another's open results too", async ({
  app,
  newApp,
  server,
}) => {
  const trip = await addRide(server, { seatsOffered: 2, seatPrice: '500.00' });
  const other = await newApp();
  await other.open(await addPassenger(server), searchLink(dayFromNow(2)));
  await expect(card(other, 'Karim')).toContainText(app.say('2 seats left', 'بقي مقعدان'));

  await app.open(await addPassenger(server), `/trips/${trip.id}`);
  await app.button('Book', 'احجز').click();
  await moreSeats(app).click();
  await expect(moreSeats(app)).toBeDisabled();
  await expect(total(app)).toContainText(money(app, '1,000'));
  await confirm(app).click();
  await expect(app.text('This is required', 'هذا الحقل مطلوب')).toBeVisible();
  await name(app, 2).fill('عمر حسن');
  await app.check('book');

  // The booking is made, but its reply is lost.
  const keys = [];
  await app.page.route('**/api/bookings', async (route) => {
    if (keys.push(route.request().headers()['idempotency-key']) > 1) return route.continue();
    await route.fetch();
    await route.abort();
  });
  await confirm(app).click();
  await expect(app.text('you will not be booked twice', 'لن يتكرر حجزك')).toBeVisible();
  await expect(card(other, 'Karim')).toContainText(
    app.say(/Full|No seats left/, /اكتملت|لا مقاعد/),
  );
  await app.check('book-no-reply');
  await confirm(app).click();
  await expect(confirmed(app)).toBeVisible();
  expect(keys).toEqual([keys[0], keys[0]]);
  expect(await server.db.booking.count()).toBe(1);
  await expect(app.text(money(app, '1,000'))).toBeVisible();
  await expect(message(app)).toBeVisible();
  await app.check('booking-confirmed');

  await app.back();
  await expect(app.text('This trip is full.', 'اكتملت مقاعد هذه الرحلة.')).toBeVisible();
});

test('acceptance 5: of two people confirming the last seat at once, one gets it', async ({
  newApp,
  server,
}) => {
  const trip = await addRide(server, { seatsOffered: 1 });
  const apps = [await newApp(), await newApp()];
  const held = [];
  for (const app of apps) {
    await app.open(await addPassenger(server), `/trips/${trip.id}/book`);
    await app.page.route('**/api/bookings', (route) => {
      if (held.push(route) === apps.length) held.forEach((each) => each.continue());
    });
  }
  const replies = apps.map(({ page }) => page.waitForResponse('**/api/bookings'));
  await Promise.all(apps.map((app) => confirm(app).click()));
  const codes = (await Promise.all(replies)).map((reply) => reply.status());
  expect(codes.toSorted()).toEqual([201, 409]);
  const [winner, loser] = codes[0] === 201 ? apps : apps.toReversed();
  await expect(confirmed(winner)).toBeVisible();
  await expect(soldOut(loser)).toBeVisible();
  await expect(loser.button('See similar trips', 'اعرض رحلات مشابهة')).toBeVisible();
  await loser.check('book-sold-out');
  expect(await server.db.booking.count()).toBe(1);
});

test('acceptance 9: Message driver appears once the driver accepts, and opens WhatsApp', async ({
  newApp,
  server,
}) => {
  const driver = await addDriver(server, { phone: '+201001234567' });
  const trip = await addRide(server, { driver, instantBook: false, wholePrice: '2000.00' });
  const [app, driverApp] = [
    await newApp({ permissions: ['clipboard-read', 'clipboard-write'] }),
    await newApp(),
  ];
  const { page } = app;
  await page.addInitScript(() => {
    window.opened = [];
    // The second tab is blocked.
    window.open = (url) => (window.opened.push(url) === 1 ? {} : null);
  });
  await app.open(await addPassenger(server), `/trips/${trip.id}/book`);
  await app.role('radio', 'Whole vehicle', 'المركبة كاملة').click();
  await expect(total(app)).toContainText(money(app, '2,000'));
  await confirm(app).click();
  await expect(status(app, 'Your seats are held', 'مقاعدك محفوظة')).toBeVisible();
  await expect(message(app)).toHaveCount(0);
  await expect(app.text(trip.vehicle.plate)).toHaveCount(0);
  await app.check('booking-pending');

  await driverApp.open(driver, new URL(page.url()).pathname);
  await driverApp.check('booking-to-answer');
  await driverApp.page.getByRole('button', { name: app.say(/^Accept/, /^قبول/) }).click();
  await message(app).click();
  expect(await page.evaluate(() => window.opened)).toEqual(['https://wa.me/201001234567']);
  await expect(app.text(trip.vehicle.plate)).toBeVisible();
  await expect(app.text(driver.phone)).toHaveCount(0);
  await message(app).click();
  await app.check('booking-copy');
  await app.button('Copy the number', 'نسخ الرقم').click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(driver.phone);

  await app.button('Cancel booking', 'إلغاء الحجز').click();
  await app.inDialog('Cancel booking', 'إلغاء الحجز').click();
  await expect(status(driverApp, 'was cancelled', 'أُلغي هذا الحجز')).toBeVisible();
  await expect(message(app)).toHaveCount(0);
});

test('verification and changed terms come before any booking, and lose nothing typed', async ({
  app,
  server,
}) => {
  const trip = await addRide(server, { stops: ['tanta'] });
  const person = await addPerson(server);
  const socket = await tapSocket(app.page);
  await app.open(person, `/trips/${trip.id}/book?origin=tanta&seats=3`);
  await name(app, 2).fill('Omar Hassan');
  await name(app, 3).fill('Mona Adel');
  await app.check('book-unverified');
  await confirm(app).click();
  await expect(app.page).toHaveURL(/verification/);
  await server.db.user.update({ where: { id: person.id }, data: { idStatus: 'verified' } });
  await app.back();

  const agree = app.button('Continue with the new terms', 'المتابعة بالتفاصيل الجديدة');
  await live(server, trip).edit({
    seatPrice: '250.00',
    departAt: inDays(2, '07:00'),
    stopTimes: [null],
  });
  await expect(app.text(/EGP.250 \(was EGP.180\)/, /250.ج\.م \(بدلًا من 180/)).toBeVisible();
  await expect(confirm(app)).toBeDisabled();
  await app.check('book-changed');
  await agree.click();

  // This change is not heard of until the server refuses the booking.
  await socket.drop();
  await live(server, trip).edit({ seatPrice: '33.35' });
  await confirm(app).click();
  await agree.click();
  expect(await server.db.booking.count()).toBe(0);
  await expect(total(app)).toContainText(money(app, '100.05'));
  await confirm(app).click();
  await expect(confirmed(app)).toBeVisible();
  expect(await server.db.booking.findMany()).toMatchObject([
    { originCity: 'tanta', passengerNames: ['Salma Nabil', 'Omar Hassan', 'Mona Adel'] },
  ]);
});

test("a completed booking is rated once, and outlives its driver's account", async ({
  newApp,
  server,
}) => {
  const app = await newApp({ viewport: { width: 320, height: 640 } });
  const [trip, passenger] = [await addRide(server), await addPassenger(server)];
  const { id } = await bookAs(server, passenger, trip);
  await app.open(passenger, `/bookings/${id}`);
  await expect(confirmed(app)).toBeVisible();
  await server.db.booking.update({ where: { id }, data: { dueAt: new Date() } });
  await server.get(Sweeper).run();
  await app.role('radio', '4 stars', '4 نجوم').click();
  await app.check('booking-rate');
  await app.button('Send rating', 'إرسال التقييم').click();
  await expect(app.text('4 out of 5', '4 من 5')).toBeVisible();
  await expect(app.page.getByRole('radio')).toHaveCount(0);
  expect((await server.call(passenger, 'GET', `/trips/${trip.id}`)).driver.ratingAvg).toBe(4);

  await server.call(trip.driver, 'DELETE', '/me');
  await app.visit(`/bookings/${id}`);
  await expect(app.text('Deleted account', 'حساب محذوف')).toBeVisible();
  await app.check('booking-driver-gone');
  await enlargeText(app.page);
  await expectNothingClipped(app.page);
});

test("a driver answers bookings from the trip's list", async ({ app, server }) => {
  const trip = await addRide(server, { instantBook: false });
  await app.open(trip.driver, `/driver/trips/${trip.id}`);
  await expect(app.text('No bookings yet', 'لا حجوزات بعد')).toBeVisible();
  await bookAs(server, await addPassenger(server), trip, ['Omar Hassan', 'منى عادل']);
  await bookAs(server, await addPassenger(server), trip, ['Nour Samir']);
  const answer = (en, ar, who) =>
    app.page.getByRole('button', { name: new RegExp(`^${app.say(en, ar)}: .${who}`) });
  await answer('Accept', 'قبول', 'Omar').click();
  await expect(app.text('Confirmed', 'مؤكد')).toBeVisible();
  await app.check('trip-bookings');
  await answer('Reject', 'رفض', 'Nour').click();
  await app.button('Reject', 'رفض').click();
  await expect(app.text(/^Rejected$/, /^مرفوض$/)).toBeVisible();
  expect((await server.call(trip.driver, 'GET', `/trips/${trip.id}`)).seatsLeft).toBe(12);
});
