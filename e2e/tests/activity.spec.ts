import { DAY_MS } from '@sekka/contract';
import { homeOf } from '../support/home.js';
import { addDriver, addPassenger, addTrip, addVehicle } from '../support/records.js';
import { expect, test } from '../support/test.js';

const rows = (app) => app.button(/EGP/, /ج\.م/);

async function bookTrip(server, person, terms = {}) {
  const trip = await addTrip(server, terms);
  const order = { tripId: trip.id, seats: 1, passengerNames: [person.name] };
  return { ...(await server.call(person, 'POST', '/bookings', order)), trip };
}

test('each tab says how to fill it, fills live, and opens its items', async ({ app, server }) => {
  const { page } = app;
  const [person, driver] = [await addPassenger(server), await addDriver(server)];
  const tabs = {
    upcoming: app.role('tab', 'Upcoming', 'القادمة'),
    requests: app.role('tab', 'Requests', 'الطلبات'),
    offers: app.role('tab', 'Offers', 'العروض'),
    history: app.role('tab', 'History', 'السجل'),
  };
  const back = app.button('Back', 'رجوع');
  await app.open(person, '/activity?tab=requests');
  await expect(tabs.requests).toHaveAttribute('aria-selected', 'true');
  await app.check('activity-empty');
  await app.button('Post a request', 'انشر طلبًا').click();
  await expect(page).toHaveURL(/\/requests\/new/);
  await back.click();

  const request = await server.call(person, 'POST', '/requests', {
    originCity: 'cairo',
    destCity: 'sharm el sheikh',
    departAt: server.clock.in(5 * DAY_MS),
    passengers: 3,
    budget: 2500,
    mode: 'quote',
  });
  const offer = { vehicleId: (await addVehicle(server, driver)).id, price: 2400 };
  await server.call(driver, 'POST', `/requests/${request.id}/offers`, offer);
  const coming = await bookTrip(server, person);
  await bookTrip(server, person, {
    destCity: 'hurghada',
    departAt: server.clock.in(3 * DAY_MS),
    instantBook: false,
  });
  const dropped = await bookTrip(server, person, { destCity: 'luxor' });
  await server.call(person, 'POST', `/bookings/${dropped.id}/cancel`);

  for (const [tab, count, opens] of [
    ['offers', 1, `/requests/${request.id}`],
    ['requests', 1, `/requests/${request.id}`],
    ['history', 1, `/bookings/${dropped.id}`],
    ['upcoming', 2, `/bookings/${coming.id}`],
  ]) {
    await tabs[tab].click();
    await expect(page).toHaveURL(`${server.url}/activity?tab=${tab}`);
    await expect(rows(app)).toHaveCount(count);
    await app.check(`activity-${tab}`);
    await rows(app).first().click();
    await expect(page).toHaveURL(server.url + opens);
    await back.click();
  }
  await page.setViewportSize({ width: 320, height: 568 });
  await app.check('activity-narrow');
});

test('acceptance 11: offline, My Activity shows its bookings and Book is disabled', async ({
  app,
  server,
}) => {
  const { page } = app;
  const person = await addPassenger(server);
  const other = await addTrip(server);
  await app.open(person, `/trips/${other.id}`);
  await expect(app.button('Book', 'احجز')).toBeEnabled();

  // More than the cache keeps of other records, the oldest first, and My Activity is never opened.
  const stored = () => app.saved();
  const next = await bookTrip(server, person, { destCity: 'luxor' });
  await expect.poll(stored).toContain(next.trip.driver.phone);
  let last;
  for (let days = 2; days <= 16; days += 1) {
    last = await bookTrip(server, person, { departAt: server.clock.in(days * DAY_MS) });
  }
  await expect.poll(stored).toContain(last.trip.driver.phone);

  // A cold start two months later. A phone holds the app itself, so only the API is cut off.
  await page.goto(`${server.url}/api/health/live`);
  await page.evaluate((age) => {
    const cache = JSON.parse(localStorage.getItem('sekka.cache'));
    localStorage.setItem('sekka.cache', JSON.stringify({ ...cache, timestamp: Date.now() - age }));
  }, 60 * DAY_MS);
  await page.route('**/api/**', (route) => route.abort());
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await app.visit('/');
  await expect(homeOf(app).title).toBeVisible();
  await app.menu('My activity', 'نشاطي');
  await expect(app.text("You're offline.", 'أنت غير متصل.')).toBeVisible();
  await expect(rows(app).nth(2)).toBeVisible();
  await app.check('activity-offline');

  await app.button(/Luxor/, /الأقصر/).click();
  await expect(app.text(/4821/)).toBeVisible();
  await expect(app.button(/^Message driver/, /^مراسلة السائق/)).toBeEnabled();
  await app.check('booking-offline');

  await app.visit(`/trips/${other.id}`);
  await expect(app.button(/Book.*You're offline/, /احجز.*أنت غير متصل/)).toBeDisabled();
});
