import { expect } from '@playwright/test';
import { DAY_MS } from '@sekka/contract';

/** The day in Cairo, this many days from today. */
export function dayFromToday(count) {
  const today = new Date().toLocaleDateString('en-CA', { timeZone: 'Africa/Cairo' });
  return new Date(Date.parse(today) + count * DAY_MS).toISOString().slice(0, 10);
}

/** The passenger's home screen and its pickers. */
export function homeOf(app) {
  const field = (en, ar) => app.button(new RegExp(`^${en}: `), new RegExp(`^${ar}: `));
  const sheet = app.page.getByRole('dialog');
  const cityBox = app.field('City', 'المدينة');
  return {
    title: app.role('heading', 'Where to?', 'إلى أين؟'),
    from: field('From', 'من'),
    to: field('To', 'إلى'),
    date: field('Date', 'التاريخ'),
    submit: app.button('Show trips', 'اعرض الرحلات'),
    sheet,
    cityBox,
    /** A day of the month that is showing. */
    day: (day) =>
      sheet.getByRole('button', { name: new RegExp(`^\\S+ ${Number(day.slice(-2))} `) }),
    async pickCity(end, typed) {
      await end.click();
      await cityBox.fill(typed);
      await cityBox.press('Enter');
      await expect(sheet).toBeHidden();
    },
    async pickInSheet(button) {
      await button.click();
      await expect(sheet).toBeHidden();
    },
  };
}

/** Visible words that are cut short, or that leave the screen outside a strip that scrolls. */
export function clippedText(page) {
  return page.evaluate(() => {
    const scrollsSideways = (box) =>
      box !== null &&
      (getComputedStyle(box).overflowX === 'auto' || scrollsSideways(box.parentElement));
    return [...document.querySelectorAll('#root *')]
      .filter((box) => box.checkVisibility() && box.firstChild?.nodeType === Node.TEXT_NODE)
      .filter((box) => {
        const { left, right } = box.getBoundingClientRect();
        const outside = left < 0 || right > innerWidth;
        return box.scrollWidth > box.clientWidth + 1 || (outside && !scrollsSideways(box));
      })
      .map((box) => box.textContent);
  });
}
