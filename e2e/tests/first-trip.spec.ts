import { choosePhoto, queueOf, verificationOf } from '../support/documents.js';
import { drivingOf } from '../support/driving.js';
import { homeOf } from '../support/home.js';
import { addPerson, newPhone } from '../support/records.js';
import { card } from '../support/results.js';
import { REVIEWER_PHONE } from '../support/server.js';
import { expect, test } from '../support/test.js';

test('a new number becomes a verified driver, and a passenger finds their first trip', async ({
  app,
  newApp,
  server,
}) => {
  test.slow();
  await app.page.goto(server.url);
  await app.signUp(newPhone(), 'Hany Farouk');
  await app.menu('Profile', 'حسابي');
  await app.role('radio', 'Driver', 'سائق').click();
  await app.back();

  const trip = drivingOf(app);
  await app.button('New trip', 'رحلة جديدة').click();
  await app.button('Vehicle: Add a vehicle', 'المركبة: إضافة مركبة').click();
  await app.field('Make', 'الماركة').fill('Toyota');
  await app.field('Model', 'الطراز').fill('HiAce');
  await app.field('Year', 'سنة الصنع').fill('2022');
  await app.field('Passenger seats', 'مقاعد الركاب').fill('14');
  await app.field('Plate', 'رقم اللوحة').fill('ق ط ر 4821');
  await choosePhoto(app, app.button('Add a photo', 'إضافة صورة'));
  await expect(app.button('Remove photo 1', 'حذف الصورة 1')).toBeEnabled();
  await app.button('Save', 'حفظ').click();
  await expect(trip.vehicle).toContainText('4821');
  await trip.fillTrip();
  await trip.publish.click();

  const { front, back, licence, expiry, proceed, send } = verificationOf(app);
  await send(front);
  await send(back);
  await expiry.fill('2090-05-01');
  await send(licence);

  const reviewer = await newApp();
  await reviewer.open(await addPerson(server, { phone: REVIEWER_PHONE }), '/review');
  const queue = queueOf(reviewer);
  await queue.approve('front', 'الوجه');
  await queue.approve('back', 'الظهر');
  await expect(proceed).toBeHidden();
  await queue.approve('licence', 'رخصة');

  await proceed.click();
  await expect(trip.seatPrice).toHaveValue('180');
  await trip.publish.click();
  await expect(app.button('Cancel trip', 'إلغاء الرحلة')).toBeVisible();

  const passenger = await newApp();
  await passenger.open(await addPerson(server));
  const home = homeOf(passenger);
  await home.pickCity(home.from, 'cairo');
  await home.pickCity(home.to, 'alexandria');
  await home.date.click();
  await home.pickInSheet(home.sheet.getByText(app.say('Any date', 'أي يوم'), { exact: true }));
  await home.submit.click();
  await expect(card(passenger, 'Hany')).toContainText('180');
});
