import { addPerson } from '../support/records.js';
import {
  addRide,
  card,
  cards,
  dayFromNow,
  dayTile,
  dayTiles,
  expectCards,
  filtersChip,
  linkParams,
  money,
  named,
  searchLink,
} from '../support/results.js';
import { expect, test } from '../support/test.js';

test.slow();

async function addMarket(server, day) {
  await addRide(server, 'Karim', day, '07:30', {
    minutes: 210,
    stops: ['tanta'],
    seatPrice: '100.00',
    vehicle: { type: 'bus', seats: 45, amenities: ['ac', 'wifi', 'toilet'] },
    rating: { ratingSum: 47, ratingCount: 10 },
  });
  await addRide(server, 'Mona', day, '13:00', {
    seatPrice: '220.00',
    seatsOffered: 2,
    instantBook: false,
  });
  await addRide(server, 'Youssef', day, '22:45', {
    minutes: 150,
    seatPrice: '400.00',
    wholePrice: '750.00',
    vehicle: { type: 'car', seats: 4, amenities: ['ac', 'wifi'] },
  });
}

test('cards tell the trips apart, and sort and the date strip change the list', async ({
  app,
  server,
}) => {
  const { page } = app;
  const [day, next, far] = [dayFromNow(3), dayFromNow(4), dayFromNow(20)];
  await addMarket(server, day);
  await addRide(server, 'Hany', next, '09:00', { seatPrice: '90.00' });
  await addRide(server, 'Samir', far, '09:00');
  await addRide(server, 'Nadia', day, '09:00', { originCity: 'giza', seatPrice: '70.00' });
  const prefetched = page.waitForResponse(
    (reply) => reply.url().includes('/trips?') && reply.url().includes(`date=${next}`),
  );
  await app.open(await addPerson(server), searchLink(day, '&seats=2'));

  await expectCards(app, ['Karim', 'Mona', 'Youssef']);
  await expect(
    app.text('3 trips, EGP 100 to 400 a seat', '3 رحلات، من 100 إلى 400 ج.م للمقعد'),
  ).toBeVisible();
  const facts = {
    Karim: app.say(
      [
        'Cheapest',
        'Bus',
        'Instant',
        '07:30',
        '11:00',
        '3 h 30',
        '1 stop',
        '4.7',
        'EGP 100',
        'EGP 200 for 2',
        '45 seats left',
      ],
      [
        'الأرخص',
        'أتوبيس',
        'حجز فوري',
        '07:30',
        '11:00',
        '3 س 30 د',
        'محطة واحدة',
        '4.7',
        '100 ج.م',
        '200 ج.م لمقعدين',
        'بقي 45 مقعدًا',
      ],
    ),
    Mona: app.say(['Direct', 'New', '2 seats left'], ['مباشرة', 'جديد', 'بقي مقعدان']),
    Youssef: app.say(
      ['Fastest', '+1', 'The whole vehicle costs no more: EGP 750'],
      ['الأسرع', '+1', 'المركبة كاملة لا تكلفك أكثر: 750 ج.م'],
    ),
  };
  for (const [driver, texts] of Object.entries(facts))
    for (const text of texts) await expect(card(app, driver)).toContainText(text);
  await expect(card(app, 'Mona')).not.toContainText(/Cheapest|Fastest|Instant|الأرخص|الأسرع|فوري/);
  await expect(app.role('img', 'Verified driver', 'سائق موثّق')).toHaveCount(3);

  await test.step('the arrow points at the destination', async () => {
    const parts = app
      .role('heading', 'Cairo to Alexandria', 'من القاهرة إلى الإسكندرية')
      .locator('> *');
    const [from, arrow, to] = await parts.evaluateAll((all) =>
      all.map((part) => ({
        x: part.getBoundingClientRect().x,
        faces: new DOMMatrix(getComputedStyle(part).transform).a,
      })),
    );
    expect([Math.sign(arrow.x - from.x), Math.sign(to.x - arrow.x), arrow.faces]).toEqual(
      Array(3).fill(app.say(1, -1)),
    );
  });
  await expect(dayTile(app, next)).toHaveAccessibleName(/90.*(cheapest|أرخص)/);
  await expect(dayTile(app, day)).toHaveAccessibleName(/100(.ج\.م)?$/);
  await app.check('results-cards');

  await named(app, 'button', 'Sort by', 'الترتيب').click();
  await app.check('results-sort');
  await named(app, 'radio', 'Duration', 'المدة').click();
  await expectCards(app, ['Youssef', 'Mona', 'Karim']);
  await prefetched;
  await named(app, 'button', 'Sort by', 'الترتيب').click();
  await named(app, 'radio', 'Price', 'السعر').click();
  await expectCards(app, ['Karim', 'Mona', 'Youssef']);

  await dayTile(app, far).click();
  await expectCards(app, ['Samir']);
  await expect(cards(app)).not.toContainText(/Cheapest|Fastest|الأرخص|الأسرع/);
  await app.button('Prices by month', 'أسعار الشهر').click();
  await app.button('Any date', 'أي يوم').click();
  await expect(dayTiles(app).first()).toBeChecked();
  await expect(dayTiles(app).first()).toBeInViewport({ ratio: 0.99 });
  await expect(card(app, 'Hany')).toContainText(
    new RegExp(` ${Number(next.slice(8))} \\p{L}+\\s*09:00`, 'u'),
  );
  await app.check('results-any-date');

  await dayTile(app, day).click();
  const nearby = named(app, 'button', 'Leave from Giza', 'اركب من الجيزة');
  await expect(nearby).toContainText(money(app, 70));
  await nearby.scrollIntoViewIfNeeded();
  await app.check('results-nearby');
  await nearby.click();
  await expectCards(app, ['Nadia']);

  await page.getByRole('button', { name: app.say('Edit search', 'تعديل البحث') }).click();
  await app.check('results-edit');
  await app.button('Swap the cities', 'تبديل المدينتين').click();
  await app.button('Show trips', 'اعرض الرحلات').click();
  await expect
    .poll(() => linkParams(page))
    .toEqual({ origin: 'alexandria', dest: 'giza', date: day, seats: '2', sort: 'price' });
});

test('filters count as they change, and an empty search offers ways on', async ({
  app,
  server,
}) => {
  const { page } = app;
  const day = dayFromNow(3);
  await addMarket(server, day);
  await addRide(server, 'Hany', dayFromNow(5), '09:00', { seatPrice: '60.00' });
  await addRide(server, 'Nadia', day, '09:00', { originCity: 'giza', seatPrice: '70.00' });
  await app.open(await addPerson(server), searchLink(day));
  const showing = (count) =>
    app.button(
      ...[
        ['No trips match', 'لا رحلات مطابقة'],
        ['Show 1 trip', 'اعرض رحلة واحدة'],
        ['Show 2 trips', 'اعرض رحلتين'],
        ['Show 3 trips', 'اعرض 3 رحلات'],
      ][count],
    );

  await app.role('checkbox', 'Van 1', 'ميكروباص 1').click();
  await expectCards(app, ['Mona']);
  await expect(dayTile(app, day)).toContainText('220');

  await filtersChip(app).click();
  const tile = (en, ar) =>
    page.getByRole('dialog').getByRole('checkbox', { name: app.say(en, ar) });
  await expect(tile('Car', 'سيارة')).toContainText(money(app, 400));
  await expect(tile('SUV', 'دفع رباعي')).toBeDisabled();
  await tile('Bus', 'أتوبيس').click();
  await expect(showing(2)).toBeVisible();
  await tile('Morning', 'صباحًا').click();
  await expect(showing(1)).toBeVisible();
  await app.check('results-filters');
  await app.button('Clear all', 'مسح الكل').click();
  await expect(showing(3)).toBeVisible();

  const price = app.role('slider', 'Price a seat', 'سعر المقعد');
  await price.press(app.say('ArrowLeft', 'ArrowRight'));
  await expect(price).toHaveAttribute('aria-valuetext', /375/);
  await expect(showing(2)).toBeVisible();
  await app.button('Choose your own hours', 'حدّد الساعات بنفسك').click();
  await app.role('slider', 'Leaving from', 'المغادرة من').fill('16');
  await expect(showing(1)).toBeVisible();
  await app.role('slider', 'Leaving before', 'المغادرة قبل').fill('46');
  await price.press('End');
  await expect(showing(2)).toBeVisible();
  await tile('Wi-Fi 1', 'واي فاي 1').click();
  await tile('Instant booking only', 'الحجز الفوري فقط').click();
  await app.check('results-filters-more');
  await showing(1).click();
  await expectCards(app, ['Youssef']);
  expect(linkParams(page)).toMatchObject({
    departFrom: '08:00',
    departTo: '23:00',
    amenities: 'wifi',
    instant: 'true',
  });
  await app.check('results-chips');
  await app.button('Remove filter: 08:00 to 23:00', 'إزالة التصفية: 08:00 إلى 23:00').click();
  await expectCards(app, ['Karim', 'Youssef']);

  await app.visit(searchLink(day, '&maxPrice=80'));
  await expect(app.text('No trips found', 'لم نجد رحلات')).toBeVisible();
  await expect(named(app, 'button', 'Leave from Giza', 'اركب من الجيزة')).toContainText(
    money(app, 70),
  );
  await expect(named(app, 'button', 'Remove the price limit', 'أزل حد السعر')).toContainText(
    app.say('3 trips from EGP 100', '3 رحلات من 100 ج.م'),
  );
  await expect(app.button('Post a request', 'انشر طلبًا')).toBeInViewport();
  await app.check('results-empty');
  await named(app, 'button', 'Go on', 'سافر يوم').click();
  await expectCards(app, ['Hany']);
  await dayTile(app, day).click();
  await named(app, 'button', 'Remove the price limit', 'أزل حد السعر').click();
  await expectCards(app, ['Karim', 'Mona', 'Youssef']);

  await app.visit(searchLink(day, '&private=true&type=bus'));
  await named(app, 'button', 'Take seats', 'احجز مقاعد').click();
  await expectCards(app, ['Karim']);
});
