import { createHash } from 'node:crypto';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

export const PIN = '2749';

/** One person's browser. Names are given in both languages, and the project picks one. */
export class App {
  constructor(
    readonly page: Page,
    readonly server,
    public language: 'en' | 'ar',
  ) {}

  say(en, ar) {
    return this.language === 'ar' ? ar : en;
  }

  role(role, en, ar = en) {
    return this.page.getByRole(role, { name: this.say(en, ar), exact: true });
  }

  button(en, ar = en) {
    return this.role('button', en, ar);
  }

  /** Screens under the top one stay in the page, hidden. */
  text(en, ar = en) {
    return this.page.getByText(this.say(en, ar)).filter({ visible: true });
  }

  field(en, ar = en) {
    return this.page.getByLabel(this.say(en, ar), { exact: true }).filter({ visible: true });
  }

  back() {
    return this.button('Back', 'رجوع').click();
  }

  /** A button of the open dialog, whose name the screen beneath may use too. */
  inDialog(en, ar = en) {
    return this.page
      .getByRole('dialog')
      .getByRole('button', { name: this.say(en, ar), exact: true });
  }

  /** What the device has saved of the server's data. */
  saved() {
    return this.page.evaluate(() => localStorage.getItem('sekka.cache') ?? '');
  }

  /** A cold start at `path`, on a device where `person` signed in earlier. */
  async open(person, path = '/') {
    await this.server.call(person, 'POST', '/auth/pin', { pin: PIN, currentPin: PIN });
    const verifier = {
      salt: 'salt',
      hash: createHash('sha256').update(`salt:${PIN}`).digest('hex'),
    };
    const session = { token: person.token, verifier, wrongPins: 0, biometricsOn: false };
    await this.page.goto(`${this.server.url}/api/health/live`);
    await this.page.evaluate(
      (items) => Object.entries(items).forEach(([key, value]) => localStorage.setItem(key, value)),
      { 'sekka.session': JSON.stringify(session), 'sekka.language': this.language },
    );
    await this.visit(path);
  }

  /** Another cold start on the same device. */
  async visit(path) {
    await this.page.goto(this.server.url + path);
    await this.unlock();
  }

  async unlock() {
    const pin = this.field('PIN', 'الرقم السري');
    await pin.fill(PIN);
    await expect(pin).toBeHidden();
  }

  /** From Welcome to the end of the code step. */
  async enterCode(phone) {
    await this.button('English', 'العربية').click();
    await this.field('Mobile number', 'رقم المحمول').fill(phone.replace('+20', '0'));
    await this.button('Send code', 'أرسل الرمز').click();
    const code = this.field('Code', 'الرمز');
    await code.waitFor();
    await code.fill(this.server.lastCode(phone));
  }

  /** From Welcome to Home, as a number that has no account. */
  async signUp(phone, name = 'Salma Nabil') {
    await this.enterCode(phone);
    await this.field('Full name', 'الاسم الكامل').fill(name);
    await this.field('New PIN', 'الرقم السري الجديد').fill(PIN);
    await this.field('Repeat the PIN', 'تأكيد الرقم السري').fill(PIN);
    await this.button('Continue', 'متابعة').click();
  }

  async menu(en, ar) {
    await this.button('Menu', 'القائمة').click();
    await this.page
      .getByRole('dialog')
      .getByRole('button', { name: this.say(en, ar) })
      .click();
  }

  /** No serious accessibility finding. With SHOTS set to a folder, it also saves a picture there. */
  async check(name) {
    await expect(this.page.getByRole('progressbar')).toHaveCount(0);
    // Lets a sheet or the drawer finish sliding.
    await this.page.waitForTimeout(350);
    if (process.env.SHOTS) {
      await this.page.screenshot({ path: `${process.env.SHOTS}/${name}-${this.language}.png` });
    }
    const { violations } = await new AxeBuilder({ page: this.page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();
    const serious = violations.filter(
      ({ impact }) => impact === 'serious' || impact === 'critical',
    );
    expect(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`)).toEqual([]);
  }
}
