import { addPerson } from '../support/records.js';
import {
  addRide,
  card,
  cards,
  dayFromNow,
  dayTile,
  expectCards,
  linkParams,
  money,
  searchLink,
} from '../support/results.js';
import { expect, test } from '../support/test.js';
import { live } from '../support/trips.js';

test.slow();

const searchOf = (date) => (url) =>
  url.pathname === '/api/trips' && url.searchParams.get('date') === date;

test('a long list pages, and Back keeps its filters and its place', async ({ app, server }) => {
  const { page } = app;
  const day = dayFromNow(3);
  for (let nth = 10; nth < 55; nth += 1)
    await addRide(server, `Driver${nth}`, day, `09:${nth}`, { seatPrice: `${300 - nth}.00` });
  await app.open(await addPerson(server), searchLink(day, '&amenities=ac'));
  await expect(card(app, 'Driver10')).toBeVisible();
  // The cheapest trip is on the last page.
  await expect(app.text('Cheapest', /^الأرخص$/)).toHaveCount(0);

  const scrollTo = async (driver) => {
    await page.mouse.move(200, 500);
    await expect(async () => {
      await page.mouse.wheel(0, 400);
      await expect(card(app, driver)).toBeInViewport({ timeout: 100 });
    }).toPass({ intervals: [0] });
    await card(app, driver).scrollIntoViewIfNeeded();
    await page.waitForTimeout(500);
  };
  await scrollTo('Driver36');
  expect(await cards(app).count()).toBeLessThan(20);
  const place = await card(app, 'Driver36').boundingBox();
  await card(app, 'Driver36').getByRole('button').click();
  await expect(page).toHaveURL(/\/trips\//);
  await expect(cards(app)).toHaveCount(0);
  await page.waitForTimeout(500);
  await app.back();
  await expect.poll(() => card(app, 'Driver36').boundingBox()).toEqual(place);
  expect(linkParams(page)).toMatchObject({ date: day, amenities: 'ac' });
  await expect(dayTile(app, day)).toBeInViewport({ ratio: 0.99 });

  await scrollTo('Driver54');
  await expect(card(app, 'Driver54')).toContainText(app.say('Cheapest', 'الأرخص'));
});

test('a search is a link to share, and a bad one names its fault', async ({ newApp, server }) => {
  const day = dayFromNow(3);
  await addRide(server, 'Karim', day, '07:30');
  await addRide(server, 'Mona', day, '09:00', { vehicle: { type: 'car', seats: 4 } });
  const app = await newApp({ permissions: ['clipboard-read', 'clipboard-write'] });
  const person = await addPerson(server);
  await app.open(person, `/search?origin=القاهره&dest=ALEX&date=${day}&seats=٢&instant=false`);
  await app.role('checkbox', 'Car 1', 'سيارة 1').click();
  await expectCards(app, ['Mona']);
  await app.button('Share', 'مشاركة').click();
  await expect(app.text('Link copied', 'تم نسخ الرابط')).toBeVisible();
  const link = new URL(await app.page.evaluate(() => navigator.clipboard.readText()));
  expect(Object.fromEntries(link.searchParams)).toEqual({
    origin: 'cairo',
    dest: 'alexandria',
    date: day,
    seats: '2',
    type: 'car',
  });

  const friend = await newApp();
  await friend.open(await addPerson(server), link.pathname + link.search);
  await expectCards(friend, ['Mona']);
  await expect(card(friend, 'Mona')).toContainText(money(app, 360));

  await app.visit(searchLink('2027-02-30', '&type=car&maxPrice=12,5'));
  await expect(app.page.getByRole('alert')).toContainText(
    app.say(
      ['Price limit: The comma is unclear', 'Date: Enter a real date'],
      ['حد السعر: الفاصلة غير واضحة', 'التاريخ: أدخل تاريخًا صحيحًا'],
    ),
  );
  await app.check('results-bad-link');
  await app.button('Show trips without it', 'تجاهله واعرض الرحلات').click();
  await expectCards(app, ['Mona']);

  await app.visit(`/search?origin=zzzz&dest=alexandria&date=${day}`);
  await expect(
    app.text('From: This city is not known', 'مدينة المغادرة: هذه المدينة غير معروفة'),
  ).toBeVisible();
  await app.button('Show trips', 'اعرض الرحلات').click();
  await expectCards(app, ['Karim', 'Mona']);
});

test('a failing, slow or offline search never shows the wrong trips', async ({ app, server }) => {
  const { page } = app;
  const [day, slow, fast, unseen] = [3, 6, 9, 12].map(dayFromNow);
  await addRide(server, 'Karim', day, '07:30');
  await addRide(server, 'Mona', slow, '07:30');
  await addRide(server, 'Hany', fast, '07:30');
  const failing = searchOf(day);
  await page.route(failing, (route) =>
    route.fulfill({ status: 500, json: { code: 'internal', message: '' } }),
  );
  await app.open(await addPerson(server), searchLink(day));
  await expect(app.text('This could not be loaded', 'تعذّر التحميل')).toBeVisible();
  await expect(app.text('No trips found', 'لم نجد رحلات')).toHaveCount(0);
  await app.check('results-failed');
  await page.unroute(failing);
  await app.button('Retry', 'إعادة المحاولة').click();
  await expectCards(app, ['Karim']);

  const held = [];
  await page.route(searchOf(slow), (route) => held.push(route));
  await dayTile(app, slow).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await expect(cards(app)).toHaveCount(0);
  if (process.env.SHOTS)
    await page.screenshot({ path: `${process.env.SHOTS}/results-loading-${app.language}.png` });
  await dayTile(app, fast).click();
  await expectCards(app, ['Hany']);
  expect(held).toHaveLength(1);
  await held[0].fulfill({ response: await held[0].fetch() });
  await page.waitForTimeout(500);
  await expectCards(app, ['Hany']);

  await page.context().setOffline(true);
  await dayTile(app, unseen).click();
  await expect(app.text('This will load as soon as', 'سنحمّل البيانات')).toBeVisible();
  await expect(cards(app)).toHaveCount(0);
  await dayTile(app, day).click();
  await expectCards(app, ['Karim']);
  await expect(app.text(/Last updated .* ago/, /آخر تحديث منذ/)).toBeVisible();
  await app.check('results-offline');
  await page.context().setOffline(false);
  await expect(app.text(/Last updated/, /آخر تحديث/)).toBeHidden();
});

test('a search that gets no answer times out, and Retry finds the trips', async ({
  app,
  server,
}) => {
  const day = dayFromNow(3);
  await addRide(server, 'Karim', day, '07:30');
  await app.page.route(searchOf(day), () => {}, { times: 1 });
  await app.open(await addPerson(server), searchLink(day));
  await expect(app.text('took too long', 'تأخر الخادم')).toBeVisible({ timeout: 45_000 });
  await expect(app.text('No trips found', 'لم نجد رحلات')).toHaveCount(0);
  await app.button('Retry', 'إعادة المحاولة').click();
  await expectCards(app, ['Karim']);
});

test('seats, prices and cancellations arrive live, and no card moves', async ({ app, server }) => {
  const day = dayFromNow(3);
  const car = { vehicle: { type: 'car', seats: 4 }, wholePrice: '200.00' };
  const karim = await addRide(server, 'Karim', day, '07:30', { ...car, seatPrice: '100.00' });
  const mona = await addRide(server, 'Mona', day, '09:00', { seatPrice: '150.00' });
  const hany = await addRide(server, 'Hany', day, '11:00', { seatPrice: '300.00', minutes: 150 });
  await app.open(await addPerson(server), searchLink(day, '&seats=2&sort=price'));
  await expectCards(app, ['Karim', 'Mona', 'Hany']);
  const places = () =>
    Promise.all(['Karim', 'Mona', 'Hany'].map((name) => card(app, name).boundingBox()));
  await app.page.waitForTimeout(500);
  const before = await places();

  await live(server, karim).takeSeats(2);
  await expect(card(app, 'Karim')).toContainText(app.say('2 seats left', 'بقي مقعدان'));
  await live(server, karim).takeSeats(2);
  await expect(card(app, 'Karim')).toContainText(app.say('Full', 'اكتملت المقاعد'));
  await expect(card(app, 'Mona')).toContainText(app.say('Cheapest', 'الأرخص'));

  await live(server, hany).edit({ seatPrice: '120.00' });
  await expect(card(app, 'Hany')).toContainText(money(app, 240));
  await expect(card(app, 'Hany')).toContainText(app.say('Cheapest', 'الأرخص'));
  await expect(dayTile(app, day)).toContainText('120');

  await live(server, mona).cancel();
  await expect(card(app, 'Mona')).toContainText(app.say('Cancelled', 'أُلغيت'));
  await expect(app.text('1 trip, EGP 120 a seat', 'رحلة واحدة، 120 ج.م للمقعد')).toBeVisible();
  await expect(app.role('checkbox', 'Van 1', 'ميكروباص 1')).toBeVisible();
  expect(await places()).toEqual(before);
  await card(app, 'Hany').getByRole('checkbox').click();
  await app.check('results-live');
});
