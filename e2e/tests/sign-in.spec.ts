import { addPerson, newPhone } from '../support/records.js';
import { expect, test } from '../support/test.js';

const home = (app) => app.button('Menu', 'القائمة');
const pinField = (app) => app.field('PIN', 'الرقم السري');
const phoneField = (app) => app.field('Mobile number', 'رقم المحمول');

async function enterWrongPin(app) {
  await expect(pinField(app)).toHaveValue('');
  await pinField(app).fill('1111');
}

test('signing up names each mistake and keeps what was typed', async ({ app, server }) => {
  await app.page.goto(server.url);
  await app.button('English', 'العربية').waitFor();
  await app.check('welcome');
  await app.button('English', 'العربية').click();
  await phoneField(app).fill('0100');
  await app.button('Send code', 'أرسل الرمز').click();
  await expect(app.text('Enter a valid mobile number', 'أدخل رقم هاتف محمول صحيحًا')).toBeVisible();
  await expect(phoneField(app)).toHaveValue('0100');
  await app.check('phone');

  await phoneField(app).fill('٠١٠٠١٢٣٤٥٦٧');
  await app.button('Send code', 'أرسل الرمز').click();
  await expect(app.text('\u2066+20 10 01234567\u2069')).toBeVisible();
  await expect(app.button(/New code in \d+ s/, /رمز جديد بعد \d+/)).toBeDisabled();
  const code = server.lastCode('+201001234567');
  await app.field('Code', 'الرمز').fill(code === '000000' ? '000001' : '000000');
  await expect(app.text('4 tries left', 'بقيت 4 محاولات')).toBeVisible();
  await app.check('code');

  await app.field('Code', 'الرمز').fill(code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]));
  await app.field('New PIN', 'الرقم السري الجديد').fill('١٢٣٤');
  await app.field('Repeat the PIN', 'تأكيد الرقم السري').fill('2749');
  await app.button('Continue', 'متابعة').click();
  await expect(app.page.getByRole('alert')).toHaveText(
    app.say([/required/, /Too easy/, /not the same/], [/مطلوب/, /يسهل تخمينه/, /غير متطابقين/]),
  );
  await app.check('set-pin');
  await app.field('Full name', 'الاسم الكامل').fill('Salma Nabil');
  await app.field('New PIN', 'الرقم السري الجديد').fill('٢٧٤٩');
  await app.button('Continue', 'متابعة').click();
  await expect(home(app)).toBeVisible();

  await app.visit('/');
  await expect(home(app)).toBeVisible();
});

test('a returning person on a new device sets a PIN and is not asked for a name', async ({
  app,
  server,
}) => {
  const person = await addPerson(server);
  await app.page.goto(server.url);
  await app.enterCode(person.phone);
  await expect(app.role('heading', 'Set a PIN', 'اختر رقمًا سريًا')).toBeVisible();
  await expect(app.field('Full name', 'الاسم الكامل')).toBeHidden();
});

test('acceptance 12: five wrong PINs sign the person out', async ({ app, server }) => {
  await app.open(await addPerson(server));
  await app.page.reload();
  for (let tries = 0; tries < 4; tries += 1) await enterWrongPin(app);
  await expect(app.text('1 try left', 'بقيت محاولة واحدة')).toBeVisible();
  await app.check('unlock');
  await enterWrongPin(app);
  await expect(app.text('Too many wrong PINs', 'رقمًا سريًا خاطئًا مرات كثيرة')).toBeVisible();
  expect(await server.db.session.count()).toBe(0);
  await app.page.reload();
  await expect(phoneField(app)).toBeVisible();
});

test('unlock works offline, where wrong PINs count across restarts', async ({ app, server }) => {
  await app.open(await addPerson(server));
  await expect.poll(() => app.saved()).toContain('/region');
  await app.page.route('**/api/**', (call) => call.abort());
  await app.visit('/');
  await expect(home(app)).toBeVisible();
  await expect(app.text("You're offline.", 'أنت غير متصل.')).toBeVisible();
  for (let tries = 0; tries < 5; tries += 1) {
    await app.page.reload();
    await enterWrongPin(app);
    await expect(app.text(/left|Too many/, /بقيت|مرات كثيرة/)).toBeVisible();
  }
  await expect(app.button(/Send code.*offline/, /أرسل الرمز.*غير متصل/)).toBeDisabled();
  await app.page.unrouteAll();
  await expect(app.button('Send code', 'أرسل الرمز')).toBeEnabled();
});

test('the offline banner follows the network', async ({ app, server }) => {
  await app.open(await addPerson(server));
  const banner = app.text("You're offline.", 'أنت غير متصل.');
  await app.page.context().setOffline(true);
  await expect(banner).toBeVisible();
  await app.page.context().setOffline(false);
  await expect(banner).toBeHidden();
});

test('a link survives sign-up, and signing out leaves nothing of the person', async ({
  app,
  server,
}) => {
  const phone = newPhone();
  await app.page.goto(`${server.url}/profile`);
  await app.signUp(phone);
  await expect(app.role('heading', 'Profile', 'حسابي')).toBeVisible();
  const stored = () => app.page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).toContain(phone);
  await app.button('Sign out', 'تسجيل الخروج').click();
  await app.check('sign-out');
  await app.page.getByRole('dialog').getByRole('button').first().click();
  await expect(phoneField(app)).toBeVisible();
  await expect(app.page).toHaveURL(`${server.url}/`);
  await expect.poll(stored).not.toMatch(new RegExp(`${phone.slice(1)}|Salma|token`));
  expect(await server.db.session.count()).toBe(0);
});

test('a session that ends on the server ends in the app', async ({ app, server }) => {
  const person = await addPerson(server);
  await app.open(person);
  await server.call(person, 'POST', '/auth/sign-out');
  await expect(app.text('Please sign in again', 'سجّل الدخول مرة أخرى')).toBeVisible();
});
