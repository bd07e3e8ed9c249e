import { randomUUID } from 'node:crypto';
import { addDriver, addPassenger, addTrip, addVehicle } from '../support/records.js';
import { enlargeText, expectNothingClipped } from '../support/results.js';
import { expect, test } from '../support/test.js';
import { inDays, live, tapSocket } from '../support/trips.js';

const linkTo = (trips) =>
  `/compare?seats=2&trips=${trips.map(({ id }) => `${id}~cairo~alexandria`).join()}`;

function cells(app, en, ar) {
  const header = app.role('rowheader', en, ar);
  return app.page.getByRole('row').filter({ has: header }).getByRole('cell');
}

/** Which columns of a row carry its mark. */
async function expectMarked(row, mark, marked) {
  await expect
    .poll(async () => (await row.allTextContents()).map((text) => text.includes(mark)))
    .toEqual(marked);
}

/** A cheap bus, a van boarded at a stop whose estimate is the shortest, and a car a day later. */
async function addRivals(server) {
  const add = async (person, car, terms) => {
    const driver = await addDriver(server, person);
    return addTrip(server, { driver, vehicle: await addVehicle(server, driver, car), ...terms });
  };
  return [
    await add(
      { ratingSum: 141, ratingCount: 30 },
      { type: 'bus', make: 'MCV', model: '600', seats: 21, amenities: ['ac', 'usb', 'toilet'] },
      { departAt: inDays(2, '07:30'), arriveAt: inDays(2, '11:00'), meetingPoint: 'Ramses Square' },
    ),
    await add(
      { name: 'Mona Samy', ratingSum: 39, ratingCount: 8 },
      {},
      {
        originCity: 'beni-suef',
        stops: ['cairo'],
        departAt: inDays(2, '09:00'),
        arriveAt: inDays(2, '12:15'),
        seatPrice: '220.00',
        instantBook: false,
      },
    ),
    await add(
      { name: 'Youssef Ali' },
      { type: 'car', make: 'Kia', model: 'Cerato', seats: 3, amenities: ['ac', 'luggage'] },
      {
        departAt: inDays(3, '22:45'),
        arriveAt: inDays(4, '01:15'),
        seatPrice: '625.25',
        wholePrice: '1100.00',
      },
    ),
  ];
}

test('a compare link sets three trips side by side and marks the best of each row', async ({
  app,
  server,
}) => {
  const trips = await addRivals(server);
  await app.open(await addPassenger(server), linkTo(trips));
  const totals = cells(app, 'Total for 2 seats', 'الإجمالي لمقعدين');
  const takes = cells(app, 'Takes', 'المدة');
  const fastest = app.say('Fastest', 'الأسرع');

  await expect(totals).toContainText(['360', '440', '1,250.50']);
  await expectMarked(totals, app.say('Cheapest', 'الأرخص'), [true, false, false]);
  await expect(cells(app, 'Leaves', 'المغادرة')).toContainText(['07:30', /≈.*09:00/, '22:45']);
  await expect(cells(app, 'Arrives', 'الوصول')).toContainText(['11:00', '12:15', '+1']);
  await expect(cells(app, 'Date', 'التاريخ')).toHaveCount(3);
  await expectMarked(takes, fastest, [false, false, false]);
  await expectMarked(cells(app, 'Stops', 'المحطات'), app.say('Fewest', 'الأقل'), [
    false,
    false,
    false,
  ]);
  await expectMarked(cells(app, 'Driver', 'السائق'), app.say('Top rated', 'الأعلى'), [
    false,
    true,
    false,
  ]);
  await expectMarked(cells(app, 'Booking', 'الحجز'), app.say('No wait', 'بلا انتظار'), [
    true,
    false,
    true,
  ]);
  await expect(app.button(/^Book the/, /^احجز رحلة/)).toHaveCount(3);
  await app.check('compare');

  await app.page.setViewportSize({ width: 320, height: 640 });
  await enlargeText(app.page);
  await expectNothingClipped(app.page);
  await app.check('compare-large');
  await cells(app, 'Booking', 'الحجز').first().scrollIntoViewIfNeeded();
  await expect(app.page.getByRole('columnheader').first()).toBeInViewport();
  await app.check('compare-large-end');

  await app.button(/^Remove .* Van/, /^أزل .* ميكروباص/).click();
  await expect(app.role('heading', 'Compare 2 trips', 'مقارنة رحلتين')).toBeVisible();
  await expect(app.page).not.toHaveURL(new RegExp(trips[1].id));
  await expectMarked(takes, fastest, [false, true]);
  await app.button('Open the 22:45 Car', 'افتح رحلة 22:45، سيارة').click();
  await expect(app.page).toHaveURL(
    new RegExp(`/trips/${trips[2].id}\\?origin=cairo&dest=alexandria&seats=2`),
  );
});

test('compared trips change live, and the marks move with them', async ({ app, server }) => {
  const trips = await addRivals(server);
  const [bus, van, car] = trips.map((trip) => live(server, trip));
  const socket = await tapSocket(app.page);
  await app.open(await addPassenger(server), linkTo(trips));
  const totals = cells(app, 'Total for 2 seats', 'الإجمالي لمقعدين');
  const seats = cells(app, 'Seats left', 'المقاعد المتبقية');
  const cheapest = app.say('Cheapest', 'الأرخص');
  await expect(seats).toHaveText([/^21/, '14', '3']);

  await van.takeSeats(5);
  await expect(seats).toHaveText([/^21/, '9', '3']);
  await car.edit({ seatPrice: '150.00' });
  await expect(totals).toContainText(['360', '440', '300']);
  await expectMarked(totals, cheapest, [false, false, true]);

  await socket.drop();
  await car.takeSeats(3);
  socket.restore();
  await expect(app.page.getByRole('alert')).toHaveText([app.say('Full', 'اكتملت المقاعد')]);
  await expectMarked(totals, cheapest, [true, false, false]);
  await bus.cancel();
  await expect(app.page.getByRole('alert').first()).toHaveText(app.say('Cancelled', 'أُلغيت'));
  await expect(app.button(/^Book the/, /^احجز رحلة/)).toHaveCount(1);
  await app.check('compare-gone');

  await app.page.context().setOffline(true);
  await expect(app.text(/^Last updated/, /^آخر تحديث/)).toBeVisible();
  await expect(app.button(/Book.*offline/, /احجز.*غير متصل/)).toBeDisabled();
  await app.check('compare-offline');
});

test('a damaged compare link shows what it can', async ({ app, server }) => {
  const trip = await addTrip(server);
  await app.open(
    await addPassenger(server),
    linkTo([trip, { id: randomUUID() }, { id: 'cut-sho' }]),
  );
  await expect(app.text('Not found', 'غير موجودة')).toHaveCount(2);
  await live(server, trip).takeSeats(2);
  await expect(cells(app, 'Seats left', 'المقاعد المتبقية')).toHaveText(['12', '–', '–']);
  await app.check('compare-damaged');
  await app.visit('/compare');
  await expect(app.role('heading', 'Nothing to compare', 'لا رحلات للمقارنة')).toBeVisible();
});
