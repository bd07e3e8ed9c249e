import { jest } from '@jest/globals';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@sekka/contract';
import { TripCancellation } from '../src/publishing/trip-cancellation.js';
import { marketOf } from './account/market.js';
import { findInFiles, findInTables, liveRecords } from './account/traces.js';
import { addPerson, newPhone } from './support/fixtures.js';
import { REVIEWER_PHONE, serverForFile } from './support/server.js';
import { sendDocument, sendPhoto } from './support/uploads.js';

const server = serverForFile();
const market = marketOf(server);
const { get, post, succeeded } = market;

const remove = (person) => server.api(person).delete('/me');
const kindsTold = async (person) =>
  (await get(person, '/notifications?limit=100')).items.map(({ kind }) => kind);

async function signIn(phone) {
  await post(undefined, '/auth/otp/request', { phone });
  return post(undefined, '/auth/otp/verify', { phone, code: server.lastCode(phone) });
}

const upload = (person) => sendPhoto(server, person).then(succeeded);

/** A verified driver with a photo, a vehicle, a route and a device, made as the app makes one. */
async function enrol(phone, name, plate) {
  const { token, user } = await signIn(phone);
  const person = { token, id: user.id, name };
  await post(person, '/auth/pin', { pin: '2749', name });
  const device = { pushToken: 'push-of-zubaida', platform: 'ios', biometricsOn: true };
  await server.api(person).put('/devices').send(device).expect(204);
  const [face, van] = [await upload(person), await upload(person)];
  const profile = { photoKey: face.fileKey, activeRole: 'driver' };
  await server.api(person).patch('/me').send(profile).expect(200);

  await sendDocument(server, person, { kind: 'id_front' }).expect(201);
  await sendDocument(server, person, { kind: 'id_back' }).expect(201);
  await sendDocument(server, person, { kind: 'licence', expiresOn: '2033-05-17' }).expect(201);
  const reviewer = await addPerson(server, { phone: REVIEWER_PHONE });
  const documents = (await get(reviewer, '/review/queue')).items;
  for (const { id } of documents) await post(reviewer, `/review/documents/${id}/approve`);

  const details = { type: 'van', make: 'Toyota', model: 'HiAce', year: 2022, seats: 14 };
  const listing = { ...details, amenities: ['ac'], photoKeys: [van.fileKey] };
  const vehicle = await post(person, '/vehicles', { ...listing, plate });
  await post(person, '/vehicles', { ...listing, plate: 'SPARE 77' });
  await post(person, '/driver/routes', { originCity: 'cairo', destCity: 'alexandria' });
  const keys = [face, van, ...documents].map(({ fileKey }) => fileKey);
  return { ...person, vehicle, keys };
}

test('a deletion cancels what is to come, tells the others and leaves no trace', async () => {
  const phone = '+201155577799';
  const me = await enrol(phone, 'Zubaida Qenawy', 'ZQX 9157');
  const [rider, driver] = [await market.passenger(), await market.driver()];

  // On each side: a ride that will be over, one under way, and one still to come.
  const driven = [];
  const ridden = [];
  for (const days of [1, 3, 6]) {
    const meetingPoint = 'Outside the Qenawy bakery';
    driven.push(await market.book(rider, await market.publish(me, days, { meetingPoint })));
    const body = market.bodies.booking(await market.publish(driver, days), me.name);
    const call = market.send(me, '/bookings', body).set('Idempotency-Key', `my-key-${days}`);
    ridden.push(await call.then(succeeded));
  }
  await market.publish(me, 9, { draft: true, meetingPoint: 'Qenawy street' });
  server.clock.advance(3 * DAY_MS + HOUR_MS);
  await server.sweep();
  await post(me, `/bookings/${ridden[0].id}/rating`, { stars: 4 });

  const theirs = await upload(driver);
  me.keys.push((await upload(me)).fileKey);
  const pending = await market.book(rider, await market.publish(me, 8, { instantBook: false }));
  const note = { notes: `Call Zubaida on ${phone}` };
  const message = { message: `I am Zubaida, plate ZQX 9157, ${phone}` };
  const myRequest = await market.request(me, note);
  const theirOffer = await market.offer(driver, myRequest);
  const theirRequest = await market.request(rider);
  await market.offer(me, theirRequest, message);
  const agreed = [
    await market.accept(rider, await market.offer(me, await market.request(rider), message)),
    await market.accept(me, await market.offer(driver, await market.request(me, note))),
  ];

  const words = [phone.slice(3), 'Zubaida', 'Qenawy', 'ZQX', 'SPARE', 'push-of-', 'my-key-'];
  const secrets = [...words, '2033-05-17', ...me.keys];
  const before = await findInTables(server, secrets);
  expect(secrets.filter((text) => !before.some((hit) => hit.endsWith(text)))).toEqual([]);
  expect(before).toContain('bookings: ZQX');
  expect(findInFiles(server, secrets).length).toBeGreaterThanOrEqual(me.keys.length);
  const { socket } = await server.socket(me);
  const closed = new Promise((resolve) => socket.once('disconnect', resolve));

  await remove(me).expect(204);

  await closed;
  await server.api(me).get('/me').expect(401);
  expect(await findInTables(server, secrets)).toEqual([]);
  expect(findInFiles(server, secrets)).toEqual([]);
  expect(server.logLines.filter((line) => /Zubaida|ZQX/.test(line))).toEqual([]);
  for (const key of me.keys) await server.api().get(`/files/${key}`).expect(404);
  await server.api().get(`/files/${theirs.fileKey}`).expect(200);

  const statuses = (person, bookings) =>
    Promise.all(bookings.map(async ({ id }) => (await get(person, `/bookings/${id}`)).status));
  const expected = ['completed', 'confirmed', 'cancelled', 'cancelled'];
  expect(await statuses(rider, [...driven, pending])).toEqual(expected);
  expect(await statuses(driver, [...ridden, agreed[1]])).toEqual(expected);
  expect(await statuses(rider, [agreed[0]])).toEqual(['cancelled']);
  expect((await get(undefined, `/trips/${ridden[2].tripId}`)).seatsLeft).toBe(10);
  const found = (await get(undefined, '/trips?origin=cairo&dest=alexandria')).items;
  expect(found.map((trip) => trip.driver.id)).toEqual([driver.id]);
  expect((await get(rider, `/requests/${theirRequest.id}`)).status).toBe('open');
  expect((await server.db.offer.findUnique({ where: { id: theirOffer.id } })).status).toBe('lost');
  expect(await kindsTold(rider)).toEqual(
    expect.arrayContaining(['trip_cancelled', 'booking_cancelled']),
  );
  expect(await kindsTold(driver)).toEqual(
    expect.arrayContaining(['request_cancelled', 'booking_cancelled']),
  );
  expect((await get(rider, `/bookings/${driven[0].id}`)).passengerNames).toEqual([rider.name]);
  expect((await get(driver, '/me')).ratingAvg).toBe(4);

  server.clock.advance(2 * DAY_MS);
  await server.sweep();
  expect(await statuses(rider, [driven[1]])).toEqual(['completed']);
  expect(await statuses(driver, [ridden[1]])).toEqual(['completed']);
  expect(await liveRecords(server, me)).toEqual([]);
  expect((await get(rider, '/activity?tab=history')).items).toHaveLength(5);
}, 60_000);

test('the number signs up again as a new person, within the same code limits', async () => {
  const phone = newPhone();
  const first = await signIn(phone);
  await remove(first).expect(204);
  const refused = await market.send(undefined, '/auth/otp/request', { phone }).expect(429);
  expect(refused.body.code).toBe('code_too_soon');

  server.clock.advance(MINUTE_MS);
  const second = await signIn(phone);
  expect(second).toMatchObject({ isNew: true, user: { name: '', idStatus: 'none' } });
  expect(second.user.id).not.toBe(first.user.id);
  await remove(first).expect(401);
  await server.api(second).get('/me').expect(200);
});

test('the sweep finishes a deletion that was cut short', async () => {
  const driver = await market.driver({}, { plate: 'CUT 1234' });
  const rider = await market.passenger();
  const booking = await market.book(rider, await market.publish(driver, 2));
  const cut = jest.spyOn(server.get(TripCancellation), 'cancel');
  cut.mockRejectedValue(new Error('The server died here'));
  await remove(driver).expect(500);
  await server.api(driver).get('/me').expect(401);
  expect(await liveRecords(server, driver)).not.toEqual([]);

  await server.restart();
  await server.sweep();
  expect(await liveRecords(server, driver)).toEqual([]);
  expect(await findInTables(server, ['CUT 1234'])).toEqual([]);
  expect((await get(rider, `/bookings/${booking.id}`)).status).toBe('cancelled');
  expect((await kindsTold(rider)).filter((kind) => kind === 'trip_cancelled')).toHaveLength(1);
  expect(await server.db.user.count({ where: { erasing: true } })).toBe(0);
}, 60_000);
