import { homeOf } from '../support/home.js';
import { addPerson, newPhone } from '../support/records.js';
import { addRide, cards, dayFromNow, filtersChip } from '../support/results.js';
import { expect, test } from '../support/test.js';

/** The Latin words that the page shows, or gives to a screen reader. */
function latinWords(page) {
  return page.evaluate(() => {
    const names = [...document.querySelectorAll('[aria-label]')].map((each) => each.ariaLabel);
    return [...new Set([document.body.innerText, ...names].join(' ').match(/[A-Za-z]+/g))];
  });
}

/** A recycling list keeps no order in the page. */
function cardsFromTop(app) {
  return cards(app).evaluateAll((all) =>
    all
      .map((card, index) => ({ index, text: card.textContent, y: card.getBoundingClientRect().y }))
      .sort((a, b) => a.y - b.y),
  );
}

function cairoClock(instant) {
  return new Date(instant).toLocaleTimeString('en-GB', {
    timeZone: 'Africa/Cairo',
    timeStyle: 'short',
  });
}

async function sideOf(control) {
  const { x } = await control.boundingBox();
  return x < control.page().viewportSize().width / 2 ? 'left' : 'right';
}

test('acceptance 10: Arabic mirrors the layout, names everything and lasts', async ({
  app,
  server,
}) => {
  const { page } = app;
  await addRide(server, 'كريم عادل', dayFromNow(2), '09:00', {
    stops: ['tanta'],
    stopTimes: [null],
  });
  app.language = 'en';
  await app.open(await addPerson(server, { name: 'سلمى نبيل' }));
  expect(await sideOf(app.button('Menu'))).toBe('left');
  await app.menu('Profile');
  await app.role('radio', 'العربية').click();

  app.language = 'ar';
  const back = app.button('Back', 'رجوع');
  const menu = app.button('Menu', 'القائمة');
  await expect(app.role('heading', 'Profile', 'حسابي')).toBeVisible();
  expect(await sideOf(back)).toBe('right');
  // Each language is offered by its own name.
  expect(await latinWords(page)).toEqual(['English']);
  await app.check('switched-profile');

  await back.click();
  const popular = app.button(/this week/, /هذا الأسبوع/);
  await expect(popular).toBeVisible();
  expect(await sideOf(menu)).toBe('right');
  expect(await latinWords(page)).toEqual([]);

  await menu.click();
  await app.check('switched-drawer');
  const drawer = await page
    .getByRole('dialog')
    .getByRole('button', { name: 'حسابي' })
    .boundingBox();
  expect(drawer.x).toBeGreaterThan(page.viewportSize().width - drawer.x - drawer.width);
  expect(await latinWords(page)).toEqual([]);
  await app.button('Close', 'إغلاق').click();

  await popular.click();
  await expect(cards(app)).toHaveCount(1);
  await app.check('switched-results');
  expect(await sideOf(back)).toBe('right');
  expect(await latinWords(page)).toEqual([]);

  await app.visit('/');
  await expect(homeOf(app).title).toBeVisible();
  expect(await sideOf(menu)).toBe('right');
});

test.describe('on the sample marketplace', () => {
  test.use({ market: 'sample' });

  test('a new number signs in, searches, filters, sorts and opens a trip', async ({
    app,
    server,
  }) => {
    const { page } = app;
    const home = homeOf(app);
    await page.goto(server.url);
    await app.signUp(newPhone());
    await home.pickCity(home.from, app.say('Cairo', 'القاهره'));
    await home.pickCity(home.to, app.say('Alex', 'اسكندرية'));
    await home.date.click();
    await home.pickInSheet(app.button('Tomorrow', 'غدًا'));
    await home.submit.click();
    await expect(cards(app).first()).toBeVisible();

    const search = `origin=cairo&dest=alexandria&date=${dayFromNow(1)}`;
    const { types } = (await server.call(null, 'GET', `/trips?${search}`)).facets;
    const [type, name] =
      types.van.count > types.bus.count
        ? ['van', app.say(/^Van/, /^ميكروباص/)]
        : ['bus', app.say(/^Bus/, /^أتوبيس/)];
    await filtersChip(app).click();
    await home.sheet.getByRole('checkbox', { name }).click();
    await home.pickInSheet(home.sheet.getByRole('button', { name: app.say(/^Show /, /^اعرض /) }));
    await app.button(/^Sort by/, /^الترتيب حسب/).click();
    await home.pickInSheet(home.sheet.getByRole('radio', { name: app.say(/^Price/, /^السعر/) }));

    const { items } = await server.call(null, 'GET', `/trips?${search}&type=${type}&sort=price`);
    const [cheapest, next] = items;
    await expect
      .poll(async () => (await cardsFromTop(app)).slice(0, 2).map(({ text }) => text))
      .toEqual([cheapest, next].map(({ leg }) => expect.stringContaining(cairoClock(leg.boardAt))));
    await app.check('journey-results');

    const [top] = await cardsFromTop(app);
    await cards(app).nth(top.index).getByRole('button').first().click();
    await page.waitForURL(new RegExp(`/trips/${cheapest.id}`));
    await expect(app.button('Book', 'احجز')).toBeVisible();
    await expect(app.text(cheapest.vehicle.model).first()).toBeVisible();
    await app.check('journey-trip');
  });
});
