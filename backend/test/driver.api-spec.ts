import { DAY_MS, HOUR_MS, MAX_SAVED_ROUTES } from '@sekka/contract';
import { RegionService } from '../src/region/region.service.js';
import { addOffer, book, driverAtWork } from './driving/scene.js';
import { addPassenger, addPerson } from './support/fixtures.js';
import { serverForFile } from './support/server.js';

const server = serverForFile();

const save = (api, originCity, destCity) =>
  api.post('/driver/routes').send({ originCity, destCity });

test('a route and its reverse are one saved route, which only its driver can remove', async () => {
  const api = server.api(await addPerson(server));
  const { body } = await save(api, 'Cairo', 'أسوان').expect(201);
  expect(body).toMatchObject({ originCity: 'cairo', destCity: 'aswan' });
  expect((await save(api, 'aswan', 'cairo')).body).toEqual(body);
  expect((await save(api, 'cairo', 'القاهرة')).body.fields).toEqual({ destCity: 'same_city' });
  const stranger = server.api(await addPerson(server));
  await stranger.delete(`/driver/routes/${body.id}`).expect(404);
  expect((await api.get('/driver/routes')).body.items).toEqual([body]);
  await api.delete(`/driver/routes/${body.id}`).expect(204);
  expect((await api.get('/driver/routes')).body.items).toEqual([]);
});

test('saved routes are bounded', async () => {
  const person = await addPerson(server);
  const ids = server.get(RegionService).region.cities.map(({ id }) => id);
  const pairs = ids.flatMap((originCity, index) =>
    ids.slice(index + 1).map((destCity) => ({ originCity, destCity })),
  );
  await server.db.driverRoute.createMany({
    data: pairs
      .slice(0, MAX_SAVED_ROUTES)
      .map((ends) => ({ ...ends, driverId: person.id, createdAt: server.clock.now() })),
  });
  const add = (ends) => server.api(person).post('/driver/routes').send(ends);
  expect((await add(pairs.at(-1)).expect(422)).body.code).toBe('too_many_routes');
  await add(pairs[0]).expect(201);
});

test('the dashboard counts as of now, and today is the day in the zone asked for', async () => {
  const { api, at, published } = await driverAtWork(server);
  // At 23:00 and 01:00 in Cairo, which are both today in UTC.
  await published({ departAt: at(-13), arriveAt: at(-12) });
  await published({ departAt: at(-11), arriveAt: at(-10) });
  await published({ departAt: at(-15), arriveAt: at(-14), draft: true });
  const asked = await published({ instantBook: false });
  await book(server, await addPassenger(server), asked).expect(201);
  await save(api, 'suez', 'cairo');
  const rival = (await driverAtWork(server)).vehicle;
  await addOffer(server, rival, at(0));
  await addOffer(server, rival, at(0), { mode: 'auction', endsAt: at(-20) });
  await addOffer(server, rival, at(0), { destCity: 'aswan' });

  const counts = async (query = {}) => (await api.get('/driver/dashboard').query(query)).body;
  expect(await counts()).toEqual({
    todayTrips: 1,
    pendingBookings: 1,
    matchingRequests: 2,
    liveAuctions: 1,
  });
  expect((await api.get(`/driver/trips/${asked.id}`)).body.pendingBookings).toBe(1);
  expect((await counts({ tz: 'UTC' })).todayTrips).toBe(2);
  expect((await counts({ tz: 'Mars/Base' })).fields).toEqual({ tz: 'bad_zone' });
  server.clock.advance(12 * HOUR_MS);
  expect(await counts()).toMatchObject({ todayTrips: 2, pendingBookings: 0, liveAuctions: 0 });
});

test("a driver's trips are paged outwards from today", async () => {
  const { api, at, published } = await driverAtWork(server);
  const ids = [];
  for (const day of [0, 1, 2, 3, 4]) {
    ids.push((await published({ departAt: at(day * 24), arriveAt: at(day * 24 + 3) })).id);
  }
  server.clock.advance(3 * DAY_MS + HOUR_MS);
  const listed = async (period, cursor?) => {
    const { body } = await api.get('/driver/trips').query({ period, cursor, limit: 2 });
    const rest = body.nextCursor ? await listed(period, body.nextCursor) : [];
    return [...body.items.map(({ id }) => id), ...rest];
  };
  expect(await listed('fromToday')).toEqual(ids.slice(2));
  expect(await listed('earlier')).toEqual([ids[1], ids[0]]);
  expect(await listed(undefined)).toEqual(ids.toReversed());
});
