import { addPerson } from '../support/records.js';
import { expect, test } from '../support/test.js';

test('a toast covers neither Back nor the form, and leaves with its screen', async ({
  app,
  server,
}) => {
  const { page } = app;
  await page.clock.install();
  await app.open(await addPerson(server), '/requests/new');
  const post = app.button('Post request', 'انشر الطلب');
  await post.waitFor();
  const toast = page
    .getByRole('status')
    .filter({ hasText: app.say('marked fields', 'راجع الحقول') });
  await post.click();
  await toast.waitFor();
  const [over, back, field] = await Promise.all(
    [toast, app.button('Back', 'رجوع'), app.button(/^From: /, /^من: /)].map((each) =>
      each.boundingBox(),
    ),
  );
  expect(over.y + over.height).toBeLessThanOrEqual(field.y);
  expect(back.x + back.width <= over.x || over.x + over.width <= back.x).toBe(true);

  // With the clock stopped, only leaving can end it.
  await page.clock.pauseAt(server.clock.in(60_000));
  await post.dispatchEvent('click');
  await toast.waitFor();
  await page.clock.runFor(1500);
  await expect(toast).toBeVisible();
  await app.button('Back', 'رجوع').dispatchEvent('click');
  await expect(toast).toBeHidden();
});
