import { booking as bookingSchema, DAY_MS, HOUR_MS } from '@sekka/contract';
import { TripWriter } from '../src/trips/trip-writer.js';
import { act, book, booked, outcome, read, stock, told } from './bookings/client.js';
import { addPassenger, addPerson, addTrip } from './support/fixtures.js';
import { serverForFile } from './support/server.js';

const server = serverForFile();

describe('booking', () => {
  test('the last two seats at 500 cost 1000 and fill the trip; cancelling reopens it once', async () => {
    const { trip, passenger, driver, booking } = await booked(
      server,
      { seatsOffered: 2, seatPrice: '500.00' },
      { seats: 2 },
    );
    expect(bookingSchema.strict().parse(booking)).toMatchObject({
      total: '1000.00',
      currency: 'EGP',
      status: 'confirmed',
      role: 'passenger',
    });
    expect(await stock(server, trip)).toEqual({ status: 'full', seatsBooked: 2, onSale: [0] });
    await book(server, await addPassenger(server), trip).expect(409, {
      code: 'seats_unavailable',
      message: 'Seats no longer available',
    });

    expect(outcome(await act(server, passenger, booking, 'cancel'))).toBe('200 cancelled');
    expect(outcome(await act(server, driver, booking, 'cancel'))).toBe('409 booking_settled');
    expect(await stock(server, trip)).toEqual({ status: 'published', seatsBooked: 0, onSale: [2] });
    expect(await told(server, driver)).toEqual(['booking_cancelled', 'booking_made']);
    expect(await told(server, passenger)).toEqual(['booking_confirmed']);
  });

  test('3 seats at 33.35 cost 100.05', async () => {
    const { booking } = await booked(server, { seatPrice: '33.35' }, { seats: '٣' });
    expect(booking.total).toBe('100.05');
  });

  test('a whole vehicle holds and releases every seat, and needs them all free', async () => {
    const whole = { seats: 2, private: true };
    const { trip, passenger, booking } = await booked(server, { wholePrice: '1999.50' }, whole);
    expect(booking).toMatchObject({ seats: 2, private: true, total: '1999.50' });
    expect(await stock(server, trip)).toEqual({ status: 'full', seatsBooked: 14, onSale: [0] });
    await act(server, passenger, booking, 'cancel').expect(200);
    const tooMany = await book(server, passenger, trip, { ...whole, seats: 15 });
    expect(outcome(tooMany)).toBe('409 seats_unavailable');
    await book(server, passenger, trip).expect(201);
    expect(outcome(await book(server, passenger, trip, whole))).toBe('409 seats_unavailable');
    expect((await stock(server, trip)).seatsBooked).toBe(1);
  });

  test("it holds the passenger's own leg, and the vehicle as it was", async () => {
    const stopAt = server.clock.in(DAY_MS + HOUR_MS).toISOString();
    const terms = {
      stops: ['tanta', 'damanhur'],
      stopTimes: [stopAt, null],
      meetingPoint: 'Gate 4',
    };
    const { trip, passenger, booking } = await booked(server, terms, {
      origin: 'طنطا',
      dest: 'damanhur',
    });
    await server.db.vehicle.update({
      where: { id: trip.vehicleId },
      data: { make: 'Ford', plate: '1' },
    });
    expect(await read(server, passenger, booking)).toMatchObject({
      originCity: 'tanta',
      destCity: 'damanhur',
      boardAt: stopAt,
      boardEstimated: false,
      alightEstimated: true,
      departAt: trip.departAt.toISOString(),
      meetingPoint: null,
      total: '180.00',
      vehicle: { make: 'Toyota', plate: trip.vehicle.plate },
    });
  });

  test('bad input names its field and books nothing', async () => {
    const [trip, passenger] = [await addTrip(server), await addPassenger(server)];
    for (const [body, fields, key] of [
      [{ seats: 0 }, { seats: 'too_low:1' }],
      [{ seats: 1.5 }, { seats: 'not_whole_number' }],
      [{ passengerNames: [] }, { passengerNames: 'too_few:1' }],
      [{ passengerNames: ['  '] }, { 'passengerNames.0': 'required:1' }],
      [{ passengerNames: ['A', 'B'] }, { passengerNames: 'too_many_names' }],
      [{ private: true }, { private: 'whole_not_offered' }],
      [{ origin: 'aswan' }, { origin: 'not_on_route' }],
      [{ dest: 'atlantis' }, { dest: 'unknown_city' }],
      [{}, { 'Idempotency-Key': 'too_long:200' }, 'k'.repeat(201)],
    ]) {
      expect((await book(server, passenger, trip, body, key).expect(422)).body.fields).toEqual(
        fields,
      );
    }
    expect((await stock(server, trip)).seatsBooked).toBe(0);
  });

  test('it needs a verified passenger, and a trip on sale by another, licensed driver', async () => {
    const [trip, passenger] = [await addTrip(server), await addPassenger(server)];
    const attempt = async (person, at = trip) => outcome(await book(server, person, at));
    expect(await attempt(undefined)).toBe('401 unauthenticated');
    expect(await attempt(await addPerson(server))).toBe('403 verification_required');
    expect(await attempt(trip.driver)).toBe('409 own_trip');
    expect(await attempt(passenger, await addTrip(server, { status: 'draft' }))).toBe(
      '404 not_found',
    );
    expect(await attempt(passenger, await addTrip(server, { status: 'cancelled' }))).toBe(
      '409 booking_closed',
    );
    for (const [data, expected] of [
      [{ licenceExpiresOn: new Date(trip.travelDay - DAY_MS) }, '409 booking_closed'],
      [{ licenceExpiresOn: trip.travelDay }, '201 confirmed'],
      [{ driverStatus: 'rejected' }, '409 booking_closed'],
    ]) {
      await server.db.user.update({ where: { id: trip.driverId }, data });
      expect(await attempt(passenger)).toBe(expected);
    }
  });

  test('changed terms book nothing', async () => {
    const [trip, passenger] = [await addTrip(server), await addPassenger(server)];
    await server.transact((work) => server.get(TripWriter).vehicleChanged(work, trip.vehicleId));
    expect(outcome(await book(server, passenger, trip, { expectedVersion: 1 }))).toBe(
      '409 terms_changed',
    );
    expect((await stock(server, trip)).seatsBooked).toBe(0);
    await book(server, passenger, trip, { expectedVersion: 2 }).expect(201);
  });

  test.each([14, 2])('a repeated key books once on a trip of %i seats', async (seatsOffered) => {
    const [trip, passenger] = [await addTrip(server, { seatsOffered }), await addPassenger(server)];
    const send = (body) => book(server, passenger, trip, body, 'key');
    const replies = await Promise.all(
      Array.from({ length: 8 }, () => send({ seats: 2 }).expect(201)),
    );
    expect(new Set(replies.map(({ body }) => body.id)).size).toBe(1);
    expect(outcome(await send({ seats: 3 }))).toBe('422 idempotency_key_reused');
    expect((await stock(server, trip)).seatsBooked).toBe(2);
    expect(await told(server, trip.driver)).toEqual(['booking_made']);

    const another = await book(
      server,
      await addPassenger(server),
      await addTrip(server),
      {},
      'key',
    );
    expect(another.body.id).not.toBe(replies[0].body.id);
    expect(another.status).toBe(201);
    server.clock.set(trip.departAt);
    await send({ seats: 2 }).expect(201, replies[0].body);
  });
});

describe('answering', () => {
  const asked = () => booked(server, { instantBook: false, seatsOffered: 1 });

  test('only the driver accepts, and a stranger sees nothing', async () => {
    const { trip, driver, passenger, booking } = await asked();
    const stranger = await addPassenger(server);
    expect(await stock(server, trip)).toEqual({ status: 'full', seatsBooked: 1, onSale: [0] });
    await server.api(stranger).get(`/bookings/${booking.id}`).expect(404);
    await server.api(passenger).get(`/trips/${trip.id}/bookings`).expect(404);
    for (const action of ['accept', 'reject', 'cancel', 'rating']) {
      await act(server, stranger, booking, action, { stars: 5 }).expect(404);
    }
    await act(server, passenger, booking, 'accept').expect(403);
    await act(server, passenger, booking, 'reject').expect(403);
    expect(outcome(await act(server, driver, booking, 'accept'))).toBe('200 confirmed');
    expect(outcome(await act(server, driver, booking, 'reject'))).toBe('409 booking_settled');
    expect(outcome(await act(server, driver, booking, 'cancel'))).toBe('200 cancelled');
    expect(await told(server, passenger)).toEqual(['booking_cancelled', 'booking_confirmed']);
    expect(await told(server, driver)).toEqual(['booking_requested']);
  });

  test('a driver who has lost verification can reject but not accept', async () => {
    const { trip, driver, passenger, booking } = await asked();
    await server.db.user.update({ where: { id: driver.id }, data: { driverStatus: 'rejected' } });
    expect(outcome(await act(server, driver, booking, 'accept'))).toBe('403 verification_required');
    expect(outcome(await act(server, driver, booking, 'reject'))).toBe('200 rejected');
    expect(await stock(server, trip)).toMatchObject({ status: 'published', seatsBooked: 0 });
    expect(await told(server, passenger)).toEqual(['booking_rejected']);
  });

  test("the number and the plate reach only a confirmed booking's passenger, by one call", async () => {
    const trip = await addTrip(server, { instantBook: false });
    const { driver, vehicle } = trip;
    const people = [await addPassenger(server), driver, await addPassenger(server)];
    const [passenger] = people;
    const sockets = await Promise.all(people.map((person) => server.socket(person)));
    const { body: booking } = await book(server, passenger, trip);
    const seen = [booking, await read(server, passenger, booking)];
    seen.push(
      (await act(server, driver, booking, 'accept')).body,
      await read(server, driver, booking),
    );
    seen.push((await server.api(driver).get(`/trips/${trip.id}/bookings`).expect(200)).body);
    expect(await read(server, passenger, booking)).toMatchObject({
      driverPhone: driver.phone,
      vehicle: { plate: vehicle.plate },
    });
    seen.push(
      (await act(server, passenger, booking, 'cancel')).body,
      await read(server, passenger, booking),
    );

    const events = await Promise.all(sockets.map(({ received }) => received()));
    sockets.forEach(({ socket }) => socket.close());
    const statuses = events.map((each) => each.flatMap(({ booking }) => booking?.status ?? []));
    const all = ['pending', 'confirmed', 'cancelled'];
    expect(statuses).toEqual([all, all, []]);
    const everything = JSON.stringify([seen, events]);
    for (const secret of [driver.phone, passenger.phone, vehicle.plate]) {
      expect(everything).not.toContain(secret.slice(1));
    }
  });
});

test("a completed booking is rated once, which moves the driver's average", async () => {
  const { trip, driver, passenger, booking } = await booked(server);
  const { body: second } = await book(server, passenger, trip);
  const rate = async (person, which, stars) =>
    outcome(await act(server, person, which, 'rating', { stars }));
  expect(await rate(passenger, booking, 5)).toBe('409 booking_not_completed');
  server.clock.advance(3 * DAY_MS);
  expect(await rate(driver, booking, 5)).toBe('403 forbidden');
  expect(await rate(passenger, booking, 6)).toBe('422 too_high');
  const twice = await Promise.all([rate(passenger, booking, 5), rate(passenger, booking, 5)]);
  expect(twice.sort()).toEqual(['200 completed', '409 already_rated']);
  await rate(passenger, second, 2);
  const { body } = await server.api().get(`/trips/${trip.id}`);
  expect(body.driver).toMatchObject({ ratingAvg: 3.5, ratingCount: 2 });
});
