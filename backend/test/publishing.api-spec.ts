import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, ownTrip } from '@sekka/contract';
import { addOffer, book, driverAtWork, foundIds } from './driving/scene.js';
import { addPassenger, addVehicle } from './support/fixtures.js';
import { serverForFile } from './support/server.js';

const server = serverForFile();

const refusal = ({ status, body }) => [status, body.fields ?? body.code];

test('a trip published with city names and typed prices is found at once', async () => {
  const { at, published } = await driverAtWork(server);
  const trip = await published({
    originCity: 'القاهرة',
    destCity: ' ALEXANDRIA ',
    stops: ['Tanta', 'damanhur'],
    stopTimes: [at(1), null],
    seatPrice: '١٬٢٥٠٫٥٠',
    meetingPoint: ' Ramses ',
  });
  expect(ownTrip.strict().parse(trip)).toMatchObject({
    originCity: 'cairo',
    destCity: 'alexandria',
    stopTimes: [at(1), null],
    seatPrice: '1250.50',
    wholePrice: null,
    meetingPoint: 'Ramses',
    status: 'published',
  });
  expect(await foundIds(server, { origin: 'tanta' })).toEqual([trip.id]);
});

test('acceptance 2: an unverified driver is refused before anything else, but may draft', async () => {
  const { api, publish, published } = await driverAtWork(server, { driverStatus: 'pending' });
  const blocked = [403, 'verification_required'];
  expect(refusal(await publish())).toEqual(blocked);
  expect(refusal(await api.post('/trips').send({}))).toEqual(blocked);
  const draft = await published({ draft: true });
  const edit = (changes) => api.patch(`/trips/${draft.id}`).send(changes);
  await edit({ seatPrice: 200 }).expect(200);
  expect(refusal(await edit({ draft: false, seatPrice: 'x' }))).toEqual(blocked);
});

test("the licence must last to the travel day, in the region's zone", async () => {
  const licenceExpiresOn = new Date('2027-01-12');
  const { api, at, publish, published } = await driverAtWork(server, { licenceExpiresOn });
  await publish({ departAt: at(12), arriveAt: at(14), seatsOffered: 15 }).expect(403);
  const trip = await published({ departAt: at(11), arriveAt: at(14) });
  await api
    .patch(`/trips/${trip.id}`)
    .send({ departAt: at(12) })
    .expect(403);
});

test('acceptance 3: 15 seats in a vehicle of 14 are too many', async () => {
  const { publish } = await driverAtWork(server);
  const { body } = await publish({ seatsOffered: 15 }).expect(422);
  expect(body).toMatchObject({
    code: 'too_many_seats',
    fields: { seatsOffered: 'too_many_seats:14' },
  });
  await publish({ seatsOffered: 14 }).expect(201);
});

test('each bad term is refused at its field', async () => {
  const { at, publish } = await driverAtWork(server);
  const other = await driverAtWork(server);
  const stops = ['tanta', 'damanhur'];
  for (const [terms, fields] of [
    [{ departAt: at(-24) }, { departAt: 'departure_past' }],
    [{ departAt: at(9000), arriveAt: at(9003) }, { departAt: 'departure_too_far' }],
    [{ arriveAt: at(0) }, { arriveAt: 'arrival_before_departure' }],
    [{ arriveAt: at(7 * 24 + 0.01) }, { arriveAt: 'trip_too_long' }],
    [{ destCity: 'Cairo' }, { destCity: 'same_city' }],
    [{ stops: ['zzzz'] }, { 'stops.0': 'unknown_city' }],
    [{ stops: ['tanta', 'طنطا'] }, { 'stops.1': 'repeated_city' }],
    [{ stops: ['alexandria'] }, { 'stops.0': 'repeated_city' }],
    [{ stops, stopTimes: [at(2), at(1)] }, { 'stopTimes.1': 'stop_time_order' }],
    [{ stops, stopTimes: [at(3), at(1)] }, { 'stopTimes.0': 'stop_time_order' }],
    [{ stops, stopTimes: [at(1)] }, { stopTimes: 'stop_times_count' }],
    [{ vehicleId: other.vehicle.id }, { vehicleId: 'unknown_vehicle' }],
    [{ wholePrice: '12,5' }, { wholePrice: 'price_comma' }],
    [
      { arriveAt: at(-1), seatsOffered: 61 },
      { arriveAt: 'arrival_before_departure', seatsOffered: 'too_many_seats:14' },
    ],
  ]) {
    expect(refusal(await publish(terms))).toEqual([422, fields]);
  }
});

test('a vehicle is busy during its trips and booked offers, and no longer', async () => {
  const { driver, vehicle, api, at, publish, published } = await driverAtWork(server);
  const during = (from, to, terms) => publish({ departAt: at(from), arriveAt: at(to), ...terms });
  const busy = [409, { vehicleId: 'vehicle_busy' }];
  const first = await published();
  expect(refusal(await during(2, 5))).toEqual(busy);
  expect(refusal(await during(-1, 4))).toEqual(busy);
  await during(3, 5).expect(201);
  await during(0, 3, { vehicleId: (await addVehicle(server, driver)).id }).expect(201);

  const draft = await published({ draft: true });
  const publishDraft = () => api.patch(`/trips/${draft.id}`).send({ draft: false });
  expect(refusal(await publishDraft())).toEqual(busy);
  await api.post(`/trips/${first.id}/cancel`).expect(200);
  await publishDraft().expect(200);

  await (await addOffer(server, vehicle, at(10))).accept();
  expect(refusal(await during(9, 11))).toEqual(busy);
  await during(8, 10).expect(201);
  // The booked ride to Suez takes over an hour, and under two.
  expect(refusal(await during(11, 13))).toEqual(busy);
  await during(12, 12 + 7 * 24).expect(201);
});

test('a draft is private until it is published, and when it is cancelled', async () => {
  const { api, published } = await driverAtWork(server);
  const stranger = (await driverAtWork(server)).api;
  const [kept, dropped] = [await published({ draft: true }), await published({ draft: true })];
  await api.post(`/trips/${dropped.id}/cancel`).expect(200);
  for (const { id } of [kept, dropped]) {
    await stranger.get(`/trips/${id}`).expect(404);
    await stranger.get(`/driver/trips/${id}`).expect(404);
    await stranger.patch(`/trips/${id}`).send({ draft: false }).expect(404);
    await stranger.post(`/trips/${id}/cancel`).expect(404);
  }
  expect(await foundIds(server)).not.toContain(kept.id);
  await api.patch(`/trips/${kept.id}`).send({ draft: false }).expect(200);
  expect(await foundIds(server)).toContain(kept.id);
  const back = await api.patch(`/trips/${kept.id}`).send({ draft: true });
  expect(refusal(back)).toEqual([409, 'already_published']);
});

test('an edit is partial, is checked as a whole, and raises the version only for a change', async () => {
  const { api, at, published } = await driverAtWork(server);
  const trip = await published({ stops: ['tanta'], stopTimes: [at(1)], wholePrice: 1500 });
  const edit = (changes) => api.patch(`/trips/${trip.id}`).send(changes);
  expect((await edit({ seatPrice: '180.00', originCity: 'Cairo' })).body).toEqual(trip);
  expect((await edit({ seatPrice: 200 })).body).toEqual({
    ...trip,
    seatPrice: '200.00',
    version: 2,
  });
  const late = await edit({ departAt: at(2) });
  expect(refusal(late)).toEqual([422, { 'stopTimes.0': 'stop_time_order' }]);
  expect((await edit({ stops: ['banha', 'tanta'], wholePrice: null })).body).toMatchObject({
    stopTimes: [null, at(1)],
    wholePrice: null,
    version: 3,
  });
  server.clock.advance(DAY_MS);
  expect(refusal(await edit({ departAt: at(0) }))).toEqual([409, 'trip_over']);
  expect(refusal(await api.post(`/trips/${trip.id}/cancel`))).toEqual([409, 'trip_over']);
});

test('a pending booking blocks edits until its 12 hours pass, with or without a sweep', async () => {
  const { api, published } = await driverAtWork(server);
  const trip = await published({ instantBook: false });
  await book(server, await addPassenger(server), trip, 8).expect(201);
  const edit = () => api.patch(`/trips/${trip.id}`).send({ seatsOffered: 4 });
  expect(refusal(await edit())).toEqual([409, 'trip_has_bookings']);
  server.clock.advance(12 * HOUR_MS);
  expect((await edit().expect(200)).body).toMatchObject({ seatsBooked: 0, seatsLeft: 4 });
});

test('cancelling takes the trip off sale with its bookings, and can be repeated', async () => {
  const { api, published } = await driverAtWork(server);
  const trip = await published();
  const passenger = await addPassenger(server);
  const booking = (await book(server, passenger, trip, 2).expect(201)).body;
  const cancel = async () => (await api.post(`/trips/${trip.id}/cancel`).expect(200)).body;
  const cancelled = await cancel();
  expect(cancelled.status).toBe('cancelled');
  expect(await cancel()).toEqual(cancelled);
  expect(await foundIds(server)).not.toContain(trip.id);
  const seen = await server.api(passenger).get(`/bookings/${booking.id}`);
  expect(seen.body.status).toBe('cancelled');
  expect(await server.db.notification.count({ where: { userId: passenger.id } })).toBeGreaterThan(
    0,
  );
});

test('a form sent again gives its first trip, corrected, even once it is booked', async () => {
  const { api, published } = await driverAtWork(server);
  const formKey = randomUUID();
  const draft = await published({ formKey, draft: true });
  const trip = await published({ formKey, seatPrice: 190 });
  expect(trip).toMatchObject({ id: draft.id, status: 'published', seatPrice: '190.00' });
  await book(server, await addPassenger(server), trip).expect(201);
  expect((await published({ formKey, seatPrice: 190 })).id).toBe(trip.id);
  expect((await api.get('/driver/trips')).body.items).toHaveLength(1);
  expect((await (await driverAtWork(server)).published({ formKey })).id).not.toBe(trip.id);
});
