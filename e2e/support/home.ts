import { expect } from '@playwright/test';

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
