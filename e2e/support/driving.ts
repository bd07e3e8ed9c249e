import { choosePhoto } from './documents.js';
import { homeOf } from './home.js';
import { dayFromNow } from './results.js';

/** The driver's forms. */
export function drivingOf(app) {
  const home = homeOf(app);
  const editor = {
    ...home,
    vehicle: app.button(/^Vehicle: /, /^المركبة: /),
    departure: app.field('Departure', 'المغادرة'),
    arrival: app.field('Expected arrival', 'الوصول المتوقع'),
    seats: app.field('Seats offered', 'المقاعد المعروضة'),
    seatPrice: app.field('Seat price', 'سعر المقعد'),
    publish: app.button('Publish trip', 'نشر الرحلة'),
    saveDraft: app.button('Save draft', 'حفظ كمسودة'),
    /** A time three days from now, as a date field takes it. */
    at: (time) => `${dayFromNow(3)}T${time}`,
    refusal: (en, ar) =>
      app.page
        .getByRole('main')
        .getByRole('alert')
        .filter({ hasText: app.say(en, ar) }),

    async pickVehicle() {
      await app.button('Vehicle: Choose a vehicle', 'المركبة: اختر مركبة').click();
      await home.pickInSheet(home.sheet.getByRole('radio').first());
    },

    /** Cairo to Alexandria, at 180 a seat. */
    async fillTrip() {
      await home.pickCity(home.from, 'cairo');
      await home.pickCity(home.to, 'alexandria');
      await editor.departure.fill(editor.at('08:00'));
      await editor.arrival.fill(editor.at('11:00'));
      await editor.seatPrice.fill('180');
    },

    async addPhoto(number) {
      await choosePhoto(app, app.button('Add a photo', 'إضافة صورة'));
      await app.button(`Remove photo ${number}`, `حذف الصورة ${number}`).waitFor();
    },
  };
  return editor;
}

/** The next call reaches the server, but its reply never reaches the page. */
export function loseNextReply(page, url) {
  return page.route(
    url,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}
