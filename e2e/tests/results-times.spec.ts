import { DAY_MS } from '@sekka/contract';
import { addPerson } from '../support/records.js';
import {
  addRide,
  cairoTime,
  card,
  cards,
  dayFromNow,
  dayTile,
  dayTiles,
  enlargeText,
  expectCards,
  expectNothingClipped,
  filtersChip,
  linkParams,
  searchLink,
} from '../support/results.js';
import { expect, test } from '../support/test.js';

test.slow();

test('a rider gets the times of their own stops, in the zone of their device', async ({
  app,
  newApp,
  server,
}) => {
  const [day, next] = [dayFromNow(3), dayFromNow(4)];
  const south = { destCity: 'luxor', stops: ['minya', 'asyut'] };
  await addRide(server, 'Karim', day, '22:30', {
    ...south,
    arriveAt: cairoTime(next, '08:00'),
    stopTimes: [cairoTime(next, '01:45'), null],
  });
  await addRide(server, 'Mona', next, '06:00', { ...south, minutes: 400 });
  const person = await addPerson(server);
  await app.open(person, `/search?origin=minya&dest=luxor&date=${next}`);

  await expectCards(app, ['Karim', 'Mona']);
  await expect(card(app, 'Karim')).toContainText(/01:45.*08:00/);
  await expect(card(app, 'Karim')).toContainText(
    app.say(/Whole-route fare · Book by .*, 22:30/, /أجرة الخط كاملًا · احجز قبل .*، 22:30/),
  );
  // Mona's ride looks shorter, but only by an estimate.
  await expect(card(app, 'Mona')).toContainText('≈');
  await expect(cards(app).filter({ hasText: app.say('Fastest', 'الأسرع') })).toHaveText([/Karim/]);
  await app.check('results-part-way');

  await app.visit(`/search?origin=asyut&dest=minya&date=${next}`);
  await expect(app.text('No trips found', 'لم نجد رحلات')).toBeVisible();
  await app.visit(`/search?origin=cairo&dest=luxor&date=${day}`);
  await expect(card(app, 'Karim')).toContainText(/22:30.*08:00.\+1/);

  const abroad = await newApp({ timezoneId: 'Asia/Tokyo' });
  await abroad.open(person, `/search?origin=cairo&dest=luxor&date=${next}`);
  await expectCards(abroad, ['Karim', 'Mona']);
  const inTokyo = cairoTime(day, '22:30')
    .toLocaleTimeString('en-GB', { timeZone: 'Asia/Tokyo' })
    .slice(0, 5);
  await expect(card(abroad, 'Karim')).toContainText(
    inTokyo + app.say('22:30 local', '22:30 محليًا'),
  );
  await abroad.check('results-abroad');

  // The most that a card can hold, on the least room.
  await addRide(server, 'Hany', day, '17:00', { ...south, minutes: 800, seatPrice: '1250.50' });
  await app.page.setViewportSize({ width: 320, height: 640 });
  await app.visit(`/search?origin=minya&dest=asyut&date=${day}&seats=12`);
  await expect(card(app, 'Hany')).toContainText(/≈.*≈.*≈.*\+1/);
  await enlargeText(app.page);
  await app.check('results-crowded');
  await expectNothingClipped(app.page);
});

test('the date strip keeps every day around a clock change', async ({ app, server }) => {
  const coming = Array.from({ length: 372 }, (_, days) => dayFromNow(days + 4));
  const lastOf = (month, weekday) =>
    coming.findIndex(
      (day) =>
        day.slice(5, 7) === month &&
        new Date(day).getUTCDay() === weekday &&
        Number(day.slice(8)) > (month === '04' ? 23 : 24),
    );
  const [spring, autumn] = [coming[lastOf('04', 5)], coming[lastOf('10', 4)]];
  await addRide(server, 'Karim', spring, '01:00');
  await addRide(server, 'Mona', autumn, '23:30', { departAt: `${autumn}T23:30+03:00` });
  await addRide(server, 'Hany', autumn, '23:30', { departAt: `${autumn}T23:30+02:00` });
  await app.open(await addPerson(server));

  for (const [day, drivers] of [
    [spring, ['Karim']],
    [autumn, ['Mona', 'Hany']],
  ]) {
    await app.visit(searchLink(day));
    await expectCards(app, drivers);
    await expect(dayTile(app, day)).toBeChecked();
    await expect(dayTile(app, day)).toBeInViewport({ ratio: 0.99 });
    const names = await dayTiles(app).evaluateAll((all) =>
      all.slice(1).map((tile) => tile.ariaLabel),
    );
    const numbers = names.map((name) => Number(/\d+/.exec(name)[0]));
    const at = numbers.indexOf(Number(day.slice(8)));
    expect(numbers).toEqual(
      numbers.map((_, index) => new Date(Date.parse(day) + (index - at) * DAY_MS).getUTCDate()),
    );
  }
});

test('the sliders make a window across midnight, and a trip just after it is on its own day', async ({
  app,
  server,
}) => {
  // Cairo's clocks change on Fridays, one of which has no 00:30.
  const day = [3, 4].map(dayFromNow).find((each) => new Date(each).getUTCDay() !== 5);
  await addRide(server, 'Karim', day, '00:30');
  await addRide(server, 'Mona', day, '13:00');
  await addRide(server, 'Hany', day, '23:00');
  await app.open(await addPerson(server), searchLink(day));
  await expect(card(app, 'Karim')).toContainText('00:30');

  await filtersChip(app).click();
  await app.button('Choose your own hours', 'حدّد الساعات بنفسك').click();
  // A step is half an hour.
  await app.role('slider', 'Leaving from', 'المغادرة من').fill('44');
  await app.role('slider', 'Leaving before', 'المغادرة قبل').fill('4');
  await expect(
    app.text('from 22:00 on, or before 02:00', 'من 22:00 فصاعدًا أو قبل 02:00'),
  ).toBeVisible();
  await app.button('Show 2 trips', 'اعرض رحلتين').click();
  await expectCards(app, ['Karim', 'Hany']);
  expect(linkParams(app.page)).toMatchObject({ departFrom: '22:00', departTo: '02:00' });
});
