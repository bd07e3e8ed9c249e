import { expect, test } from '../support/test.js';
import { addPerson } from '../support/records.js';
import {
  cards,
  dayFromNow,
  expectNothingClipped,
  filtersChip,
  enlargeText,
} from '../support/results.js';

test.use({ market: 'sample' });

test('the sample market fits a 320 px phone, with large text too', async ({ app, server }) => {
  test.slow();
  const { page } = app;
  const date = dayFromNow(2);
  const look = async (name) => {
    await app.check(`results-${name}`);
    await expectNothingClipped(page);
  };
  const lookAtAll = async (size) => {
    await expect(cards(app).first()).toBeVisible();
    await look(`${size}-list`);
    await filtersChip(app).click();
    await look(`${size}-filters`);
    await app.button('Choose your own hours', 'حدّد الساعات بنفسك').click();
    await page.getByRole('slider').last().scrollIntoViewIfNeeded();
    await look(`${size}-sliders`);
    await page
      .getByRole('dialog')
      .getByRole('button', { name: app.say('Close', 'إغلاق') })
      .click();
    await expect(page.getByRole('dialog')).toBeHidden();
  };

  await app.open(
    await addPerson(server),
    `/search?origin=cairo&dest=alexandria&date=${date}&seats=2&sort=price`,
  );
  await lookAtAll('sample');

  await page.setViewportSize({ width: 320, height: 640 });
  await app.visit('/search?origin=minya&seats=4&amenities=ac');
  await expect(cards(app).first()).toBeVisible();
  await look('narrow');
  await enlargeText(page);
  await lookAtAll('large');

  await app.visit(
    `/search?origin=cairo&dest=sharm-el-sheikh&date=${date}&private=true&maxPrice=10`,
  );
  await enlargeText(page);
  await expect(app.text('No trips found', 'لم نجد رحلات')).toBeVisible();
  await look('large-empty');
});
