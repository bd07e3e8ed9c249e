import { DAY_MS } from '@sekka/contract';
import { expect } from '@playwright/test';
import { addDriver, addTrip, addVehicle } from './records.js';

const CAIRO = 'Africa/Cairo';

export function dayFromNow(days) {
  const today = new Date().toLocaleDateString('en-CA', { timeZone: CAIRO });
  return new Date(Date.parse(today) + days * DAY_MS).toISOString().slice(0, 10);
}

/** The instant at which Cairo's clocks show that time. */
export function cairoTime(day, time) {
  return ['+02:00', '+03:00']
    .map((offset) => new Date(`${day}T${time}${offset}`))
    .find((at) => at.toLocaleTimeString('en-GB', { timeZone: CAIRO }).startsWith(time));
}

/** A trip known by its driver's name, leaving at a Cairo time. */
export async function addRide(
  server,
  name,
  day,
  time,
  { minutes = 180, vehicle = {}, rating = {}, ...terms } = {},
) {
  const driver = await addDriver(server, { name, ...rating });
  const departAt = cairoTime(day, time);
  return addTrip(server, {
    driver,
    vehicle: await addVehicle(server, driver, vehicle),
    departAt,
    arriveAt: departAt.getTime() + minutes * 60_000,
    ...terms,
  });
}

export const cards = (app) => app.page.getByTestId('trip-card').filter({ visible: true });
export const card = (app, driver) => cards(app).filter({ hasText: driver });
export const filtersChip = (app) =>
  app.page.getByRole('button', { name: app.say(/^Filters/, /^تصفية/) });
export const dayTiles = (app) =>
  app.role('radiogroup', 'Day of travel', 'يوم السفر').getByRole('radio');

/** Top to bottom on the screen, as a recycling list keeps no order in the page. */
export async function expectCards(app, drivers) {
  const shown = () =>
    cards(app).evaluateAll((all) =>
      all
        .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
        .map((each) => each.textContent),
    );
  await expect.poll(shown).toEqual(drivers.map((name) => expect.stringContaining(name)));
}

/** As a phone's large-text setting does: all text, present and to come, grows by 30%. */
export function enlargeText(page) {
  return page.evaluate(() => {
    const done = new WeakSet();
    const enlarge = () => {
      for (const text of document.querySelectorAll('body [dir]')) {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(text);
        if (done.has(text) || !fontFamily.startsWith('Cairo')) continue;
        done.add(text);
        text.style.fontSize = `${parseFloat(fontSize) * 1.3}px`;
        text.style.lineHeight = `${parseFloat(lineHeight) * 1.3}px`;
      }
    };
    enlarge();
    new MutationObserver(enlarge).observe(document.body, { childList: true, subtree: true });
  });
}

/** No text is cut, split inside a word, outside its control, or off the screen unless it scrolls there. */
export async function expectNothingClipped(page) {
  const clipped = await page.evaluate(() => {
    const scrollsSideways = (node) =>
      !!node &&
      (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));
    const splitsAWord = (node) =>
      [...node.data.matchAll(/[\p{L}\d]+/gu)].some((word) => {
        const range = new Range();
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        return new Set([...range.getClientRects()].map(({ top }) => Math.round(top))).size > 1;
      });
    return [...document.querySelectorAll('body [dir]')]
      .filter(
        (text) =>
          text.firstChild instanceof Text && text.checkVisibility({ visibilityProperty: true }),
      )
      .filter((text) => {
        const { left, right } = text.getBoundingClientRect();
        const frame = text
          .closest('button, [role=checkbox], [role=radio]')
          ?.getBoundingClientRect();
        return (
          text.scrollWidth > text.clientWidth + 1 ||
          splitsAWord(text.firstChild) ||
          (frame && (left < frame.left - 1 || right > frame.right + 1)) ||
          (!scrollsSideways(text) && (left < 0 || right > innerWidth))
        );
      })
      .map((text) => text.textContent);
  });
  expect.soft(clipped).toEqual([]);
}

export const searchLink = (date, rest = '') =>
  `/search?origin=cairo&dest=alexandria&date=${date}${rest}`;
export const linkParams = (page) => Object.fromEntries(new URL(page.url()).searchParams);
export const money = (app, amount) => app.say(`EGP\u00a0${amount}`, `${amount}\u00a0ج.م`);

/** A control whose name starts with these words. */
export const named = (app, role, en, ar) =>
  app.page.getByRole(role, { name: new RegExp(`^${app.say(en, ar)}`) }).last();

/** The tile of a day in the date strip. */
export function dayTile(app, day) {
  const part = (options) =>
    new Date(day).toLocaleDateString(app.say('en-US', 'ar-u-nu-latn'), {
      timeZone: 'UTC',
      ...options,
    });
  const name = ` ${part({ day: 'numeric' })} ${part({ month: app.say('short', 'long') })}`;
  return app
    .role('radiogroup', 'Day of travel', 'يوم السفر')
    .getByRole('radio', { name: new RegExp(name) });
}
