import { setTimeout as pause } from 'node:timers/promises';
import { marketOf } from './account/market.js';
import { findInTables, liveRecords } from './account/traces.js';
import { serverForFile } from './support/server.js';

const server = serverForFile();
const market = marketOf(server);
const { bodies, send } = market;

/** A driver who also travels, with records that the others can act on. */
async function trader(name: string) {
  const person = await market.driver({ name }, { plate: `${name} 1` });
  return {
    ...person,
    instant: await market.publish(person, 1, { meetingPoint: name }),
    asking: await market.publish(person, 2, { instantBook: false }),
    requests: [await market.request(person, { notes: name }), await market.request(person)],
  };
}

/** Sets the scene, and gives the calls by which `one` deals with `other`. */
async function dealings(one, other) {
  const pending = await market.book(other, one.asking);
  const booked = await market.book(one, other.instant);
  const offer = await market.offer(other, one.requests[0], { message: other.name });
  const bid = bodies.offer(one, { message: one.name });
  return [
    () => send(one, '/bookings', bodies.booking(other.instant, one.name)),
    () => send(one, `/offers/${offer.id}/accept`),
    () => send(one, `/requests/${other.requests[1].id}/offers`, bid),
    () => send(one, `/bookings/${pending.id}/accept`),
    () => send(one, '/bookings', bodies.booking(other.asking, one.name)),
    () => send(one, `/bookings/${booked.id}/cancel`),
  ];
}

function ownWrites(person) {
  const { name } = person;
  return [
    () => send(person, '/trips', bodies.trip(person.vehicle, 5, { meetingPoint: name })),
    () => send(person, '/requests', bodies.request({ notes: name })),
    () => send(person, '/driver/routes', { originCity: 'cairo', destCity: 'alexandria' }),
    () => server.api(person).patch('/me').send({ name }),
  ];
}

test.each([0, 1, 2, 3, 4, 5, 6, 7])(
  'two people delete themselves while all book, bid and accept (round %i)',
  async (round) => {
    const people = await Promise.all(
      ['Ann', 'Ben', 'Cat'].map((name) => trader(`${name}-${round}`)),
    );
    const leavers = people.slice(0, 2);
    const calls = leavers.flatMap(ownWrites);
    for (const one of people) {
      for (const other of people) if (one !== other) calls.push(...(await dealings(one, other)));
    }

    // Each round spreads the calls differently around the deletions.
    const replies = calls.map((call, index) => pause((index * (7 + round * 6)) % 300).then(call));
    const deletions = [...leavers, leavers[0]].map((person) =>
      pause(round * 15).then(() => server.api(person).delete('/me')),
    );
    const sweep = pause(60).then(() => server.sweep());
    const [answers, [ann, ben, annAgain]] = await Promise.all([
      Promise.all(replies),
      Promise.all(deletions),
      sweep,
    ]);

    expect(server.logLines.filter((line) => JSON.parse(line).level >= 50)).toEqual([]);
    expect(answers.filter(({ status }) => status >= 500)).toEqual([]);
    expect(answers.some(({ status }) => status < 300)).toBe(true);
    expect([Math.min(ann.status, annAgain.status), ben.status]).toEqual([204, 204]);
    for (const person of leavers) expect(await liveRecords(server, person)).toEqual([]);
    const names = people.map(({ name }) => name);
    expect(await findInTables(server, names.slice(0, 2))).toEqual([]);
    expect(await findInTables(server, names.slice(2))).not.toEqual([]);
    const stayer = { driverId: people[2].id };
    const trips = await server.db.trip.findMany({ where: stayer });
    expect(trips.map(({ seatsBooked }) => seatsBooked)).toEqual([0, 0]);
  },
  60_000,
);
