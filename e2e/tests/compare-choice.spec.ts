import { addPassenger, addTrip } from '../support/records.js';
import {
  addRide,
  card,
  cards,
  dayFromNow,
  dayTile,
  expectCards,
  searchLink,
} from '../support/results.js';
import { expect, test } from '../support/test.js';
import { live, tapSocket } from '../support/trips.js';

const tick = (app, driver) => card(app, driver).getByRole('checkbox');

test('a choice lasts across days and restarts, holds three, and keeps to its route', async ({
  app,
  server,
}) => {
  const [day, nextDay] = [dayFromNow(2), dayFromNow(3)];
  await addRide(server, 'Amr', day, '08:00');
  await addRide(server, 'Basma', day, '09:00');
  await addRide(server, 'Dina', nextDay, '10:00');
  await addRide(server, 'Emad', nextDay, '11:00');
  await addTrip(server, { destCity: 'suez' });
  await app.open(await addPassenger(server), searchLink(day, '&seats=2'));

  await tick(app, 'Amr').click();
  await expect(app.text('Pick another', 'اختر أخرى')).toBeVisible();
  await tick(app, 'Basma').click();
  await dayTile(app, nextDay).click();
  await tick(app, 'Dina').click();
  await tick(app, 'Emad').click();
  await expect(app.text('up to three trips', 'ثلاث رحلات على الأكثر')).toBeVisible();
  await expect(tick(app, 'Emad')).not.toBeChecked();
  await app.check('compare-choice');

  await app.visit('/search?origin=cairo&dest=suez');
  await expect(cards(app)).toHaveCount(1);
  await expect(app.button('Clear the selection', 'مسح الاختيار')).toHaveCount(0);

  await app.visit(searchLink(nextDay, '&seats=2&sort=price'));
  await app.button('Compare', 'قارن').click();
  await expect(app.page.getByRole('columnheader')).toContainText(['08:00', '09:00', '10:00']);
  await app.button(/^Remove the 10:00/, /^أزل رحلة 10:00/).click();
  await app.back();
  await expect(tick(app, 'Dina')).not.toBeChecked();
  await expect(app.text('2 trips selected', 'اخترت رحلتين')).toBeVisible();
  await app.button('Clear the selection', 'مسح الاختيار').click();
  await expect(app.button('Compare', 'قارن')).toHaveCount(0);
});

test('results catch up in place, and open a trip with no answer from the server', async ({
  app,
  server,
}) => {
  const day = dayFromNow(2);
  const amr = live(server, await addRide(server, 'Amr', day, '08:00', { seatPrice: '100.00' }));
  const basma = live(server, await addRide(server, 'Basma', day, '09:00', { seatPrice: '200.00' }));
  const dina = live(server, await addRide(server, 'Dina', day, '10:00', { seatPrice: '300.00' }));
  const socket = await tapSocket(app.page);
  socket.holdWatches();
  await app.open(await addPassenger(server), searchLink(day, '&sort=price'));
  await expectCards(app, ['Amr', 'Basma', 'Dina']);

  await basma.takeSeats(5);
  socket.releaseWatches();
  await expect(card(app, 'Basma')).toContainText(app.say('9 seats left', 'بقيت 9 مقاعد'));

  await socket.drop();
  await amr.cancel();
  await dina.edit({ seatPrice: '150.00', meetingPoint: 'Almaza terminal' });
  socket.restore();
  await expect(card(app, 'Amr')).toContainText(app.say('Cancelled', 'أُلغيت'));
  await expect(card(app, 'Dina')).toContainText(app.say('Cheapest', 'الأرخص'));
  await expectCards(app, ['Amr', 'Basma', 'Dina']);

  await basma.edit({ destCity: 'suez' });
  await expect(card(app, 'Basma')).toContainText(app.say('Cancelled', 'أُلغيت'));

  await app.page.context().setOffline(true);
  await card(app, 'Dina').getByRole('button').click();
  await expect(app.text('Almaza terminal')).toBeVisible();
  await expect(app.page.getByRole('listitem')).toContainText(['10:00', '13:00']);
  await expect(app.button(/Book.*offline/, /احجز.*غير متصل/)).toBeDisabled();
  await app.back();

  await card(app, 'Amr').getByRole('button').click();
  await app.button('See similar trips', 'اعرض رحلات مشابهة').click();
  await expect(app.page).toHaveURL(/\/search\?.*sort=price/);
});

test.describe('on the sample market', () => {
  test.use({ market: 'sample' });

  test('a passenger reads a trip with its photos, and compares it from there', async ({
    app,
    server,
  }) => {
    test.slow();
    await app.open(await addPassenger(server), searchLink(dayFromNow(2), '&seats=2'));
    await cards(app).nth(0).getByRole('checkbox').click();
    await cards(app).nth(1).getByRole('checkbox').click();
    await cards(app).nth(2).getByRole('button').click();
    const photo = app.page.getByRole('img', { name: app.say('photo 1 of', 'الصورة 1 من') });
    await expect
      .poll(() => photo.locator('img').evaluate((image) => image.naturalWidth))
      .toBeGreaterThan(0);
    await app.check('sample-trip');
    await app.page.getByRole('checkbox').click();
    await app.text('Verified driver', 'سائق موثّق').scrollIntoViewIfNeeded();
    await app.check('sample-trip-end');
    await app.button('Compare', 'قارن').click();
    await expect(app.button(/^Book the/, /^احجز رحلة/)).toHaveCount(3);
    await app.check('sample-compare');
    await app.page.getByRole('row').last().scrollIntoViewIfNeeded();
    await app.check('sample-compare-end');
  });
});
