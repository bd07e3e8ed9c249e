import { homeOf } from '../support/home.js';
import { addPerson, addTrip, newPhone } from '../support/records.js';
import { dayFromNow, enlargeText, expectNothingClipped } from '../support/results.js';
import { expect, test } from '../support/test.js';

const noonIn = (days) => `${dayFromNow(days)}T10:00:00Z`;
const query = (app) => Object.fromEntries(new URL(app.page.url()).searchParams);
const nextMonth = (app) => app.button('Next month', 'الشهر التالي');

test('acceptance 1: a new number gets an account, and Search with no trips', async ({
  app,
  server,
}) => {
  const home = homeOf(app);
  const phone = newPhone();
  await app.page.goto(server.url);
  await app.signUp(phone);
  await expect(home.title).toBeVisible();
  await expect(app.text('No trips yet', 'لا توجد رحلات بعد')).toBeVisible();
  expect(await server.db.user.findMany()).toMatchObject([{ phone, name: 'Salma Nabil' }]);

  await home.submit.click();
  await expect(app.page.getByRole('alert')).toHaveText(
    app.say(/Choose where from/, /اختر مدينة المغادرة/),
  );
  await app.check('home-empty');
  await home.pickCity(home.to, 'Luxor');
  await expect(app.page.getByRole('alert')).toBeHidden();
});

test('the pickers work offline, in either language', async ({ app, server }) => {
  const home = homeOf(app);
  const group = (en, ar) => app.role('group', en, ar).getByRole('button');
  await app.open(await addPerson(server));
  await app.page.context().setOffline(true);
  await expect(app.text("You're offline.", 'أنت غير متصل.')).toBeVisible();

  await home.from.click();
  await expect(home.cityBox).toBeFocused();
  await expect(group('Popular', 'الأكثر طلبًا').first()).toContainText(
    app.say('Cairoالقاهرة', 'القاهرةCairo'),
  );
  await expect(group('All cities', 'كل المدن').nth(79)).toBeAttached();
  await home.cityBox.fill('zzzz');
  await home.cityBox.press('Enter');
  await expect(app.text('No city matches', 'لا توجد مدينة باسم')).toBeVisible();
  await app.check('city-no-match');
  await app.button('Show all cities', 'اعرض كل المدن').click();
  await expect(home.cityBox).toHaveValue('');
  await home.cityBox.fill(app.say('الاسكندريه', ' ALEX '));
  await home.pickInSheet(group('Matches', 'النتائج').first());
  await expect(home.from).toContainText(app.say('Alexandria', 'الإسكندرية'));
  await expect(app.text('as soon as you are back online', 'فور عودة الاتصال')).toBeVisible();
  await home.pickCity(home.to, 'Hurgada');
  await expect(home.to).toContainText(app.say('Hurghada', 'الغردقة'));

  // The same city at both ends turns the route round.
  await home.to.click();
  const recent = group('Recent', 'اخترتها مؤخرًا');
  await expect(recent).toHaveText([/Hurghada/, /Alexandria/]);
  await app.check('city-picker');
  await home.pickInSheet(recent.last());
  await expect(home.from).toContainText(app.say('Hurghada', 'الغردقة'));
  await expect(home.to).toContainText(app.say('Alexandria', 'الإسكندرية'));
  await home.to.click();
  await home.pickInSheet(home.sheet.getByRole('button', { name: app.say('Anywhere', 'أي مدينة') }));
  await expect(home.to).toContainText(app.say('Anywhere', 'أي مدينة'));

  await home.date.click();
  await expect(app.text('Prices need a connection', 'الأسعار تحتاج إلى اتصال')).toBeVisible();
  await home.pickInSheet(home.day(dayFromNow(0)));
  await expect(home.date).toContainText(app.say('Today', 'اليوم'));
});

test('the month view prices each day for the party, and outlives a failure', async ({
  app,
  server,
}) => {
  const home = homeOf(app);
  const month = dayFromNow(32 - Number(dayFromNow(0).slice(-2))).slice(0, 7);
  const on = (day) => `${month}-${day}T10:00:00Z`;
  await addTrip(server, { departAt: on(10), seatPrice: '180.00', wholePrice: '2100.00' });
  await addTrip(server, { departAt: on(10), seatPrice: '240.00' });
  await addTrip(server, { departAt: on(11), seatPrice: '150.50' });
  await addTrip(server, { departAt: on(12), seatPrice: '90.00', seatsOffered: 1 });
  await app.open(await addPerson(server));
  await home.pickCity(home.from, 'Cairo');
  await app.button('More: Seats', 'زيادة المقاعد').click();

  await app.page.route('**/trips/calendar*', (call) => call.fulfill({ status: 500, json: {} }));
  await home.date.click();
  await expect(app.button('Previous month', 'الشهر السابق')).toBeDisabled();
  await nextMonth(app).click();
  await expect(app.text('Prices could not be loaded', 'تعذّر تحميل الأسعار')).toBeVisible();
  await expect(home.day('10')).toBeEnabled();
  await app.page.unrouteAll();
  await app.button('Retry', 'إعادة المحاولة').click();
  await expect(home.day('10')).toHaveAccessibleName(
    app.say(/2 trips, from EGP.180$/, /رحلتان، من 180.ج\.م$/),
  );
  await expect(home.day('11')).toHaveAccessibleName(
    app.say(/150\.50, Cheapest$/, /150\.50.*الأرخص$/),
  );
  await expect(home.day('12')).toHaveAccessibleName(app.say(/No trips$/, /لا رحلات$/));
  await home.pickInSheet(home.day('10'));

  await app.role('radio', 'Whole vehicle', 'المركبة كاملة').click();
  await home.date.click();
  await expect(home.day('10')).toContainText('2,100');
  await home.pickInSheet(home.day('11'));
  await home.submit.click();
  await expect
    .poll(() => query(app))
    .toEqual({ origin: 'cairo', date: `${month}-11`, seats: '2', private: 'true' });
});

test('a month with a clock change has each day once, and a past date becomes today', async ({
  app,
  server,
}) => {
  const home = homeOf(app);
  await app.page.clock.setFixedTime('2027-04-29T21:30:00Z');
  await app.open(await addPerson(server));
  await home.date.click();
  const days = home.sheet.getByRole('button', { name: app.say(/ April/, / أبريل/) });
  await expect(days).toHaveText(Array.from({ length: 30 }, (_, index) => String(index + 1)));
  await expect(home.day('28')).toBeDisabled();
  // Cairo's clocks skip this day's midnight.
  await expect(home.day('30')).toHaveAccessibleName(app.say(/^Friday/, /^الجمعة/));
  await home.pickInSheet(home.day('30'));
  await expect(home.date).toContainText(app.say('Tomorrow', 'غدًا'));

  await app.page.clock.setFixedTime('2027-05-03T10:00:00Z');
  await app.visit('/');
  await expect(home.date).toContainText(app.say('Today', 'اليوم'));
  await home.date.click();
  for (let months = 0; months < 12; months += 1) await nextMonth(app).click();
  await expect(nextMonth(app)).toBeDisabled();
  await expect(home.day('03')).toBeEnabled();
  await expect(home.day('04')).toBeDisabled();
});

test('Home offers popular routes, and remembers searches across a restart', async ({
  app,
  server,
}) => {
  const home = homeOf(app);
  await addTrip(server, { departAt: noonIn(2), seatPrice: '210.00' });
  await addTrip(server, { departAt: noonIn(3), seatPrice: '165.00' });
  await addTrip(server, { departAt: noonIn(2), originCity: 'luxor', destCity: 'aswan' });
  await app.page.route('**/trips/popular*', (call) => call.fulfill({ status: 500, json: {} }));
  await app.open(await addPerson(server));
  await expect(app.text('This could not be loaded', 'تعذّر التحميل')).toBeVisible();
  await app.page.unrouteAll();
  await app.button('Retry', 'إعادة المحاولة').click();
  const popular = app.button(/this week/, /هذا الأسبوع/);
  await expect(popular).toHaveText(
    app.say(
      [/Cairo.*Alexandria2 trips.*165/, /Luxor.*Aswan1 trip.*180/],
      [/القاهرة.*الإسكندريةرحلتان.*165/, /الأقصر.*أسوانرحلة واحدة.*180/],
    ),
  );
  await popular.last().click();
  await expect.poll(() => query(app)).toEqual({ origin: 'luxor', dest: 'aswan' });
  await app.back();
  await expect(app.text('Popular from Luxor', 'أشهر الوجهات من الأقصر')).toBeVisible();
  await expect(popular).toHaveCount(1);

  await app.button('Swap the cities', 'تبديل المدينتين').click();
  await expect(app.text('No trips leave Aswan', 'لا رحلات من أسوان')).toBeVisible();
  await expect(popular).toHaveCount(2);
  await app.button('More: Seats', 'زيادة المقاعد').click();
  await app.role('radio', 'Whole vehicle', 'المركبة كاملة').click();
  await home.submit.click();
  await app.page.waitForURL(/origin=aswan/);

  await app.visit('/');
  await expect(home.from).toContainText(app.say('Aswan', 'أسوان'));
  await expect(app.role('group', 'Seats', 'المقاعد')).toContainText('2');
  await expect(app.role('radio', 'Whole vehicle', 'المركبة كاملة')).toBeChecked();
  await app.button(/^Luxor to Aswan, Any date, 1 seat$/, /^من الأقصر إلى أسوان، أي يوم/).click();
  await expect.poll(() => query(app)).toEqual({ origin: 'luxor', dest: 'aswan' });
  await app.back();
  const removers = app.button(/^Remove /, /^حذف البحث/);
  await expect(removers).toHaveCount(2);
  await removers.first().click();
  await expect(removers).toHaveAccessibleName(app.say(/Aswan to Luxor/, /من أسوان إلى الأقصر/));
  await app.button('Clear recent searches', 'مسح سجل البحث').click();
  await expect(app.role('group', 'Recent searches', 'بحثت عنها مؤخرًا')).toBeHidden();
});

test('the form edits a search in place, and keeps its filters', async ({ app, server }) => {
  const sheets = app.page.getByRole('dialog');
  const inSheet = (en, ar) => sheets.getByRole('button', { name: app.say(en, ar) });
  await app.open(await addPerson(server), '/search?origin=Cairo&dest=suez&type=bus&sort=price');
  await app.button(/Edit search/, /تعديل البحث/).click();
  await inSheet(/^To: Suez/, /^إلى: السويس/).click();
  await homeOf(app).cityBox.fill('Tanta');
  await homeOf(app).cityBox.press('Enter');
  await expect(sheets).toHaveCount(1);
  await inSheet(/^Date: /, /^التاريخ: /).click();
  await inSheet(/^Tomorrow$/, /^غدًا$/).click();
  await expect(sheets).toHaveCount(1);
  await app.check('edit-search');
  await inSheet('Show trips', 'اعرض الرحلات').click();
  await expect
    .poll(() => query(app))
    .toEqual({ origin: 'cairo', dest: 'tanta', date: dayFromNow(1), type: 'bus', sort: 'price' });

  await app.back();
  await expect(homeOf(app).to).toContainText(app.say('Tanta', 'طنطا'));
  await homeOf(app).submit.click();
  await expect
    .poll(() => query(app))
    .toEqual({ origin: 'cairo', dest: 'tanta', date: dayFromNow(1) });
});

test.describe('on the sample marketplace', () => {
  test.use({ market: 'sample' });

  test('Home and its pickers fit a phone, down to 320 px with large text', async ({
    app,
    server,
  }) => {
    const home = homeOf(app);
    await app.open(await addPerson(server));
    await app
      .button(/this week/, /هذا الأسبوع/)
      .first()
      .click();
    await app.back();
    await home.pickCity(home.from, 'Cairo');
    await home.pickCity(home.to, 'Sharm');
    await home.date.click();
    await home.pickInSheet(app.button('Tomorrow', 'غدًا'));
    await home.date.click();
    await expect(home.sheet).toContainText(app.say('Lowest price a seat', 'أقل سعر للمقعد'));
    await app.check('date-picker');
    await home.pickInSheet(app.button('Tomorrow', 'غدًا'));
    await home.submit.click();
    await app.back();
    await app.check('home');

    await app.page.setViewportSize({ width: 320, height: 568 });
    await home.date.click();
    await app.check('date-picker-320');
    await expectNothingClipped(app.page);
    await nextMonth(app).click();
    await home.pickInSheet(home.day('24'));
    await home.pickCity(home.from, 'El Mahalla');
    await app.check('home-320');
    await home.pickCity(home.from, 'Cairo');
    await enlargeText(app.page);
    await app.check('home-large');
    await home.from.click();
    await app.check('city-picker-large');
    await expectNothingClipped(app.page);
    await home.pickInSheet(app.button('Close', 'إغلاق').and(home.sheet.getByRole('button')));
    await home.date.click();
    await app.button('Previous month', 'الشهر السابق').click();
    await app.check('date-picker-large');
    await expectNothingClipped(app.page);
  });
});
