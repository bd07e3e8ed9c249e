import { DAY_MS, HOUR_MS, MINUTE_MS } from '@sekka/contract';
import { addBidder, addOffer, addRequest, heardBy } from '../../backend/test/support/requests.js';
import { addPassenger, addPerson } from '../support/records.js';
import { expect, test } from '../support/test.js';

const offersOf = (app) => app.page.getByRole('article').filter({ visible: true });
const priced = (...prices) => prices.map((price) => new RegExp(price));

test('acceptance 6: an empty search opens Post Request filled in', async ({ app, server }) => {
  const passenger = await addPerson(server);
  const date = server.clock
    .in(5 * DAY_MS)
    .toISOString()
    .slice(0, 10);
  await app.open(
    passenger,
    `/search?origin=cairo&dest=aswan&date=${date}&seats=3&type=van&maxPrice=400`,
  );
  await app.button('Post a request', 'انشر طلبًا').click();
  await expect(app.button('From: Cairo', 'من: القاهرة')).toBeVisible();
  await expect(app.button('To: Aswan', 'إلى: أسوان')).toBeVisible();
  await expect(app.field('Departure', 'المغادرة')).toHaveValue(`${date}T09:00`);
  await expect(app.role('radio', 'Van', 'ميكروباص')).toBeChecked();
  const budget = app.field('Total budget (optional)', 'الميزانية الإجمالية (اختياري)');
  await expect(budget).toHaveValue('1,200');
  await app.check('post-request');

  await app.role('radio', 'Auction', 'مزاد').click();
  const hours = app.field('Auction length in hours (1 to 72)', 'مدة المزاد بالساعات (من 1 إلى 72)');
  const post = app.button('Post request', 'انشر الطلب');
  await hours.fill('73');
  await app.field('Notes (optional)', 'ملاحظات (اختياري)').fill('Two large bags');
  await post.click();
  await expect(app.text('The most allowed is 72', 'أعلى قيمة مسموح بها 72')).toBeVisible();
  await app.check('post-request-refused');
  await hours.fill('٢');
  await post.click();
  await expect(app.page.getByRole('timer')).toHaveText(/01:5\d:/);
  expect(await server.db.tripRequest.findMany()).toMatchObject([
    { destCity: 'aswan', passengers: 3, vehicleType: 'van', notes: 'Two large bags' },
  ]);

  await app.button('Change budget', 'تعديل الميزانية').click();
  await budget.fill('١٥٠٠');
  await app.check('request-waiting');
  await app.button('Save', 'حفظ').click();
  await expect(app.text('1,500')).toBeVisible();
  await app.button('Cancel request', 'إلغاء الطلب').click();
  await app.inDialog('Cancel request', 'إلغاء الطلب').click();
  await expect(app.text('This request was cancelled.', 'أُلغي هذا الطلب.')).toBeVisible();
});

test('acceptance 7: 800 is refused and 799 taken, live for the passenger', async ({
  app,
  newApp,
  server,
}) => {
  const driver = await addBidder(server, { name: 'Mona Zaki', route: ['alexandria', 'cairo'] });
  const bidder = await newApp();
  await bidder.open(driver, '/driver/requests');
  await expect(bidder.text('No matching requests', 'لا طلبات مطابقة')).toBeVisible();
  await bidder.check('matching-empty');

  const [passenger, rival] = [await addPassenger(server), await addBidder(server)];
  const { id } = await server.call(passenger, 'POST', '/requests', {
    originCity: 'cairo',
    destCity: 'alexandria',
    departAt: server.clock.in(2 * DAY_MS),
    passengers: 2,
    budget: 750,
    mode: 'auction',
    auctionHours: 3,
  });
  const rivalBids = (price) =>
    server.call(rival, 'POST', `/requests/${id}/offers`, { vehicleId: rival.vehicle.id, price });
  await rivalBids(800);
  await app.open(passenger, `/requests/${id}`);
  await expect(offersOf(app)).toHaveText(priced(800));
  const row = bidder.page.getByRole('button', { name: /800/ });
  await row.waitFor();
  await bidder.check('matching');
  await row.click();

  const price = bidder.field('Total price for the party', 'السعر الإجمالي لكل الركاب');
  const send = bidder.button('Send offer', 'أرسل العرض');
  await price.fill('800');
  await bidder.button(/^Vehicle: /, /^المركبة: /).click();
  await bidder.page.getByRole('radio', { name: /HiAce/ }).click();
  await bidder.field('Message (optional)', 'رسالة (اختياري)').fill('Door to door');
  await send.click();
  await expect(bidder.text('Bid 799 or less', 'قدّم 799 أو أقل').first()).toBeVisible();
  await bidder.check('bid-refused');
  await price.fill('799');
  await send.click();
  await expect(bidder.text('Your bid is the lowest.', 'عرضك هو الأقل.')).toBeVisible();
  await expect(offersOf(app)).toHaveText(priced(799, 800));
  await app.check('auction');

  await rivalBids(760);
  await expect(bidder.text('You were outbid.', 'هناك عرض أقل من عرضك.')).toBeVisible();
  await expect(offersOf(app)).toHaveText(priced(760, 799));
  await expect(bidder.page.getByRole('timer')).toBeInViewport();
  await bidder.check('outbid');
  await bidder.button('Withdraw offer', 'سحب العرض').click();
  await bidder.inDialog('Withdraw offer', 'سحب العرض').click();
  await expect(offersOf(app)).toHaveText(priced(760));
});

test('acceptance 8: accepting one of three offers books it and loses the others', async ({
  app,
  server,
}) => {
  const passenger = await addPerson(server);
  const request = await addRequest(server, { passenger, budget: 850 });
  const offers = [];
  for (const [price, name] of [
    [900, 'Hany Lotfy'],
    [850, 'محمد سليم'],
    [800, 'Dina Ragab'],
  ]) {
    const driver = await addBidder(server, { name, ratingSum: 47, ratingCount: 10 });
    offers.push(await addOffer(server, request, { price, driver, vehicle: driver.vehicle }));
  }
  const chosen = offers[1];
  await app.open(passenger, `/requests/${request.id}`);
  await expect(offersOf(app)).toHaveText(priced(800, 850, 900));
  await app.check('quotes');
  const choose = () => offersOf(app).nth(1).getByRole('button').click();
  const agree = () => app.inDialog('Accept and book', 'اقبل واحجز').click();

  await choose();
  await agree();
  await expect(app.page).toHaveURL(/verification/);
  await server.db.user.update({ where: { id: passenger.id }, data: { idStatus: 'verified' } });
  await app.back();

  await choose();
  const revised = { vehicleId: chosen.vehicleId, price: 870 };
  await server.call(chosen.driver, 'POST', `/requests/${request.id}/offers`, revised);
  await agree();
  await expect(app.text('The driver changed the terms', 'غيّر السائق التفاصيل')).toBeVisible();
  await expect(offersOf(app)).toHaveText(priced(800, 870, 900));

  await choose();
  await agree();
  await expect(app.page).toHaveURL(/bookings\//);
  expect(await server.db.booking.findMany()).toMatchObject([
    { offerId: chosen.id, status: 'confirmed' },
  ]);
  await app.back();
  const [lost, accepted] = app.say([/Lost/, /Accepted/], [/لم يُقبل/, /مقبول/]);
  await expect(offersOf(app)).toHaveText([lost, accepted, lost]);
  await app.check('accepted');
  expect(await Promise.all(offers.map(({ driver }) => heardBy(server, driver)))).toEqual([
    ['offer_lost'],
    ['offer_accepted'],
    ['offer_lost'],
  ]);
});

test("an onlooking driver follows the bids, on the server's time", async ({ app, server }) => {
  const request = await addRequest(server, { endsAt: server.clock.in(HOUR_MS) });
  const [onlooker, rival] = [await addBidder(server), await addBidder(server)];
  let endsAt;
  const endIn = (ms) => {
    endsAt = server.clock.in(ms);
    return server.db.tripRequest.update({ where: { id: request.id }, data: { endsAt } });
  };
  const rivalBids = (price) =>
    server.call(rival, 'POST', `/requests/${request.id}/offers`, {
      vehicleId: rival.vehicle.id,
      price,
    });
  const countdownError = async () => {
    const shown = /\d\d:\d\d:\d\d/.exec(await app.page.getByRole('timer').textContent());
    return Math.abs(Date.parse(`1970-01-01T${shown}Z`) - (endsAt - Date.now()));
  };
  await app.page.clock.setSystemTime(server.clock.in(5 * MINUTE_MS));
  await app.open(onlooker, `/requests/${request.id}`);
  await expect(app.text('No bids yet', 'لا عروض بعد')).toBeVisible();
  await endIn(MINUTE_MS);
  await rivalBids(640);
  await expect(app.text(/640/)).toBeVisible();
  await expect.poll(countdownError).toBeLessThan(10_000);

  // The saved copy counts on from where it was.
  await endIn(3 * MINUTE_MS);
  await rivalBids(620);
  await expect.poll(() => app.saved()).toContain('620.00');
  await app.page.route('**/api/requests/*', (route) => route.abort());
  await app.visit(`/requests/${request.id}`);
  await expect.poll(countdownError).toBeLessThan(10_000);
  await app.page.unrouteAll();

  await endIn(8000);
  await rivalBids(600);
  await expect(app.text('Bidding has ended.', 'انتهى المزاد.')).toBeVisible();
  await expect(app.button('Send offer', 'أرسل العرض')).toBeHidden();
  await app.check('auction-ended');
  await server.call(request.passenger, 'POST', `/requests/${request.id}/cancel`);
  await expect(app.text('This request is not available', 'هذا الطلب غير متاح')).toBeVisible();
});
