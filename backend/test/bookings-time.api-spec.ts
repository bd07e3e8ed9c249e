import { randomUUID } from 'node:crypto';
import { booking as bookingSchema, DAY_MS, HOUR_MS } from '@sekka/contract';
import { BookingReader } from '../src/bookings/booking-reader.js';
import { SWEEP_BATCH } from '../src/bookings/booking-sweep.js';
import { BookingWriter } from '../src/bookings/booking-writer.js';
import { TripWriter } from '../src/trips/trip-writer.js';
import { act, book, booked, outcome, read, stock, told } from './bookings/client.js';
import { addDriver, addPassenger, addTrip, addVehicle } from './support/fixtures.js';
import { serverForFile } from './support/server.js';

const server = serverForFile();
const stored = async ({ id }) => (await server.db.booking.findUnique({ where: { id } })).status;

async function sweepJustBefore(deadline) {
  server.clock.set(new Date(deadline - 1));
  await server.sweep();
}

describe('deadlines', () => {
  test.each([
    ['after 12 hours', DAY_MS, 12 * HOUR_MS],
    ['at an earlier departure', 2 * HOUR_MS, 2 * HOUR_MS],
  ])('a pending booking is rejected %s', async (_, leavesIn, dueIn) => {
    const deadline = server.clock.in(dueIn);
    const terms = { instantBook: false, departAt: server.clock.in(leavesIn) };
    const { trip, driver, passenger, booking } = await booked(server, terms);
    await sweepJustBefore(deadline);
    expect(await read(server, passenger, booking)).toMatchObject({
      status: 'pending',
      answerBy: deadline.toISOString(),
    });
    server.clock.advance(1);
    expect((await read(server, passenger, booking)).status).toBe('rejected');
    expect(outcome(await act(server, driver, booking, 'accept'))).toBe('409 booking_settled');
    await Promise.all([server.sweep(), server.sweep()]);
    expect(await stored(booking)).toBe('rejected');
    expect((await stock(server, trip)).seatsBooked).toBe(0);
    expect(await told(server, passenger)).toEqual(['booking_expired']);
    expect(await told(server, driver)).toEqual(['booking_expired', 'booking_requested']);
  });

  test("an overdue booking's seat can be taken before the sweep has run", async () => {
    const { trip, booking } = await booked(server, { instantBook: false, seatsOffered: 1 });
    const next = await addPassenger(server);
    server.clock.advance(12 * HOUR_MS - 1);
    await book(server, next, trip).expect(409);
    server.clock.advance(1);
    await book(server, next, trip).expect(201);
    expect(await stored(booking)).toBe('rejected');
    expect(await stock(server, trip)).toEqual({ status: 'full', seatsBooked: 1, onSale: [0] });
  });

  test('departure ends booking and cancelling, and takes the trip out of search', async () => {
    const { trip, passenger, booking } = await booked(server);
    await sweepJustBefore(trip.departAt);
    const { body: last } = await book(server, passenger, trip).expect(201);
    await act(server, passenger, last, 'cancel').expect(200);
    server.clock.advance(1);
    expect(outcome(await book(server, passenger, trip))).toBe('409 booking_closed');
    expect(outcome(await act(server, passenger, booking, 'cancel'))).toBe('409 booking_departed');
    await server.sweep();
    expect(await stock(server, trip)).toEqual({ status: 'departed', seatsBooked: 1, onSale: [] });
  });

  test('a trip and its accepted booking complete 24 hours after arrival', async () => {
    const { trip, driver, passenger, booking } = await booked(server, { instantBook: false });
    await act(server, driver, booking, 'accept').expect(200);
    const shown = async () => [
      (await server.api().get(`/trips/${trip.id}`)).body.status,
      (await read(server, passenger, booking)).status,
    ];
    await sweepJustBefore(+trip.arriveAt + DAY_MS);
    expect(await shown()).toEqual(['departed', 'confirmed']);
    server.clock.advance(1);
    expect(await shown()).toEqual(['completed', 'completed']);
    expect(await read(server, passenger, booking)).not.toHaveProperty('driverPhone');
    await server.sweep();
    expect([(await stock(server, trip)).status, await stored(booking)]).toEqual([
      'completed',
      'completed',
    ]);
    expect(await told(server, passenger)).toEqual(['booking_completed', 'booking_confirmed']);
  });

  test('one sweep catches up on more than a batch', async () => {
    const { passenger, booking } = await booked(server);
    const row = await server.db.booking.findUnique({ where: { id: booking.id } });
    const copy = () => ({ ...row, id: randomUUID(), idempotencyKey: null });
    await server.db.booking.createMany({ data: Array.from({ length: SWEEP_BATCH + 5 }, copy) });
    server.clock.advance(30 * DAY_MS);
    await server.sweep();
    expect(await server.db.booking.count({ where: { status: 'confirmed' } })).toBe(0);
    expect(await told(server, passenger)).toHaveLength(SWEEP_BATCH + 7);
  });
});

describe('for other features', () => {
  test('a booking from an offer completes 24 hours after its departure', async () => {
    const [passenger, driver] = [await addPassenger(server), await addDriver(server)];
    const vehicle = await addVehicle(server, driver);
    const [createdAt, departAt] = [server.clock.now(), server.clock.in(DAY_MS)];
    const request = await server.db.tripRequest.create({
      data: {
        passengerId: passenger.id,
        originCity: 'cairo',
        destCity: 'suez',
        departAt,
        passengers: 3,
        private: true,
        mode: 'quote',
        expiresAt: departAt,
        createdAt,
      },
    });
    const offer = await server.db.offer.create({
      data: {
        requestId: request.id,
        passengerId: passenger.id,
        driverId: driver.id,
        vehicleId: vehicle.id,
        price: '799.50',
        createdAt,
        updatedAt: createdAt,
      },
    });
    const booking = await server.transact((work) =>
      server.get(BookingWriter).createFromOffer(work, { request, offer, vehicle, passenger }),
    );
    expect(booking).toMatchObject({
      status: 'confirmed',
      seats: 3,
      total: '799.50',
      alightAt: null,
    });
    expect(await server.get(BookingReader).forOffer(passenger.id, offer.id)).toEqual(booking);
    await sweepJustBefore(+departAt + DAY_MS);
    expect(await stored(booking)).toBe('confirmed');
    server.clock.advance(1);
    await server.sweep();
    expect(await stored(booking)).toBe('completed');
  });

  test('cancelling a trip cancels only its live bookings', async () => {
    const { trip, passenger, booking } = await booked(server);
    await act(server, passenger, booking, 'cancel');
    const { body: live } = await book(server, passenger, trip, { seats: 3 });
    await server.transact(async (work) =>
      server
        .get(BookingWriter)
        .cancelForTrips(work, await server.get(TripWriter).lock(work, trip.id)),
    );
    expect(await stored(live)).toBe('cancelled');
    expect((await stock(server, trip)).seatsBooked).toBe(0);
    expect(
      (await told(server, passenger)).filter((kind) => kind === 'trip_cancelled'),
    ).toHaveLength(1);
  });

  test("all of a person's coming bookings are cancelled, on both sides", async () => {
    const { driver: person, passenger, booking: driven } = await booked(server);
    const [later, soon] = [
      await addTrip(server),
      await addTrip(server, { departAt: server.clock.in(HOUR_MS) }),
    ];
    const [ridden, left] = [
      (await book(server, person, later)).body,
      (await book(server, person, soon)).body,
    ];
    server.clock.advance(HOUR_MS);
    await server.transact((work) => server.get(BookingWriter).cancelAllOf(work, person.id));
    expect(await Promise.all([driven, ridden, left].map(stored))).toEqual([
      'cancelled',
      'cancelled',
      'confirmed',
    ]);
    expect((await stock(server, later)).seatsBooked).toBe(0);
    expect(await told(server, passenger)).toContain('booking_cancelled');
    expect(await told(server, later.driver)).toContain('booking_cancelled');
    expect(await told(server, person)).not.toContain('booking_cancelled');
  });

  test('the lists page through both sides, and follow the clock without the sweep', async () => {
    const person = await addDriver(server);
    const ids = [];
    for (const days of [1, 2, 3, 4, 5, 6]) {
      const drives = days % 2 === 0;
      const trip = await addTrip(server, {
        departAt: server.clock.in(days * DAY_MS),
        driver: drives ? person : undefined,
      });
      ids.push((await book(server, drives ? await addPassenger(server) : person, trip)).body.id);
    }
    await act(server, person, { id: ids[4] }, 'cancel').expect(200);
    server.clock.advance(3.5 * DAY_MS);
    const list = async (tab, cursor?) => {
      const page = await server.get(BookingReader).list(person.id, tab, { limit: 2, cursor });
      const items = page.items.map(
        (item) => `${ids.indexOf(bookingSchema.parse(item).id)} ${item.role}`,
      );
      return page.nextCursor ? [...items, ...(await list(tab, page.nextCursor))] : items;
    };
    expect(await list('upcoming')).toEqual(['2 passenger', '3 driver', '5 driver']);
    expect(await list('history')).toEqual(['4 passenger', '1 driver', '0 passenger']);
  });
});
