import { HOUR_MS } from '@sekka/contract';
import { Dice } from '../src/demo/dice.js';
import { TripWriter } from '../src/trips/trip-writer.js';
import { act, book, outcome, stock } from './bookings/client.js';
import { addPassenger, addTrip } from './support/fixtures.js';
import { serverForFile } from './support/server.js';

const server = serverForFile();
const times = (count, make) => Promise.all(Array.from({ length: count }, (_, n) => make(n)));

function tally(outcomes: string[]) {
  const counts = {};
  for (const each of outcomes) counts[each] = (counts[each] ?? 0) + 1;
  return counts;
}

test('200 people racing for one seat give one booking', async () => {
  const trip = await addTrip(server, { seatsOffered: 1 });
  const people = await times(200, () => addPassenger(server));
  const replies = await Promise.all(people.map((person) => book(server, person, trip)));
  expect(tally(replies.map(outcome))).toEqual({ '201 confirmed': 1, '409 seats_unavailable': 199 });
  expect(await stock(server, trip)).toEqual({ status: 'full', seatsBooked: 1, onSale: [0] });
  expect(await server.db.booking.count({ where: { tripId: trip.id } })).toBe(1);
}, 60_000);

test('one key sent to several trips at once books one of them', async () => {
  const [person, trips] = [await addPassenger(server), await times(6, () => addTrip(server))];
  const replies = await Promise.all(trips.map((trip) => book(server, person, trip, {}, 'key')));
  expect(tally(replies.map(outcome))).toEqual({
    '201 confirmed': 1,
    '422 idempotency_key_reused': 5,
  });
});

test('a booking that waits out a change of vehicle keeps the new one', async () => {
  const [trip, person] = [await addTrip(server), await addPassenger(server)];
  const waiting = () => server.db.$queryRaw`
    SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  let reply;
  await server.transact(async (work) => {
    await work.tx.vehicle.update({ where: { id: trip.vehicleId }, data: { make: 'Ford' } });
    await server.get(TripWriter).vehicleChanged(work, trip.vehicleId);
    reply = Promise.resolve(book(server, person, trip));
    while ((await waiting()).length === 0);
  });
  expect((await reply).body.vehicle.make).toBe('Ford');
});

/** Trips whose seats, status or search rows disagree with their bookings. */
const discrepancies = () => server.db.$queryRaw`
  SELECT t.id FROM trips t
  WHERE t."seatsBooked" <> (
      SELECT coalesce(sum("seatsHeld"), 0) FROM bookings
      WHERE "tripId" = t.id AND status IN ('pending', 'confirmed', 'completed'))
    OR EXISTS (
      SELECT FROM trip_legs WHERE "tripId" = t.id
        AND (t.status NOT IN ('published', 'full') OR "seatsLeft" <> t."seatsOffered" - t."seatsBooked"))
    OR EXISTS (
      SELECT FROM bookings b WHERE "tripId" = t.id AND b.status IN ('pending', 'confirmed')
        AND (t.status = 'cancelled' OR NOT b.private AND b.total <> b.seats * t."seatPrice"))`;

test.each(['first', 'second', 'third'])(
  'the %s random parallel mix keeps the seats true',
  async (seed) => {
    const dice = new Dice(seed);
    const pick = (items) => items[dice.whole(0, items.length - 1)];
    const people = await times(10, () => addPassenger(server));
    const trips = await times(6, (n) =>
      addTrip(server, {
        seatsOffered: 4,
        wholePrice: '600.00',
        stops: ['tanta'],
        instantBook: n % 3 === 0,
        departAt: server.clock.in((30 + 8 * n) * HOUR_MS),
      }),
    );
    const made = [];
    const sell = async () => {
      const [person, trip] = [pick(people), pick(trips)];
      const body = { seats: dice.whole(1, 3), private: dice.whole(0, 7) === 0 };
      const reply = await book(server, person, trip, body, `key ${dice.whole(0, 200)}`);
      if (reply.status === 201) made.push({ booking: reply.body, person, driver: trip.driver });
      return reply;
    };
    const change = (action, side) => () => {
      const one = pick(made.slice(-8));
      return one ? act(server, one[side], one.booking, action) : sell();
    };
    const edit = () => {
      const { id, driver } = pick(trips);
      const terms = { seatsOffered: dice.whole(2, 6), seatPrice: dice.whole(100, 300) };
      return server.api(driver).patch(`/trips/${id}`).send(terms);
    };
    const sweep = () => server.sweep().then(() => ({ status: 200, body: {} }));
    const moves = [
      ...['book', 'book', 'book'].map((name) => [name, sell]),
      ['cancel', change('cancel', 'person')],
      ['cancel', change('cancel', 'driver')],
      ['accept', change('accept', 'driver')],
      ['reject', change('reject', 'driver')],
      ['edit', edit],
      ['sweep', sweep],
    ];
    const lastRound = [
      ['drop', () => server.api(trips[5].driver).post(`/trips/${trips[5].id}/cancel`)],
      ['leave', () => server.api(people[0]).delete('/me')],
      ['leave', () => server.api(trips[4].driver).delete('/me')],
    ];

    const outcomes = [];
    for (let round = 1; round <= 12; round += 1) {
      const chosen = Array.from({ length: 24 }, () => pick(moves));
      if (round === 12) chosen.splice(8, 0, ...lastRound);
      outcomes.push(
        ...(await Promise.all(
          chosen.map(async ([name, move]) => `${name} ${(await move()).status}`),
        )),
      );
      expect(await discrepancies()).toEqual([]);
      server.clock.advance(4 * HOUR_MS);
    }
    expect(outcomes.filter((each) => / 5\d\d$/.test(each))).toEqual([]);
    expect(outcomes).toEqual(
      expect.arrayContaining(['book 201', 'book 409', 'cancel 200', 'edit 200', 'drop 200']),
    );
    expect(server.logLines.filter((line) => /deadlock/i.test(line))).toEqual([]);
  },
  60_000,
);
