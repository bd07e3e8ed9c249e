import { randomUUID } from 'node:crypto';
import { book, driverAtWork, fillFleet, vehicleBody } from './driving/scene.js';
import { addPassenger } from './support/fixtures.js';
import { serverForFile } from './support/server.js';

const server = serverForFile();
const ROUNDS = 10;

const together = (count, send) => Promise.all(Array.from({ length: count }, (_, n) => send(n)));
const statuses = (replies) => replies.map(({ status }) => status).sort();

test('parallel publishes of one vehicle give one trip', async () => {
  const { publish } = await driverAtWork(server);
  expect(statuses(await together(6, () => publish()))).toEqual([201, 409, 409, 409, 409, 409]);
});

test('parallel taps on one form all give the same trip', async () => {
  const { published } = await driverAtWork(server);
  const formKey = randomUUID();
  const trips = await together(6, () => published({ formKey }));
  expect(new Set(trips.map(({ id }) => id)).size).toBe(1);
});

test('of an edit and a booking, exactly one goes through', async () => {
  const passenger = await addPassenger(server);
  for (let round = 0; round < ROUNDS; round += 1) {
    const { api, published } = await driverAtWork(server);
    const trip = await published();
    const [edit, booking] = await Promise.all([
      api.patch(`/trips/${trip.id}`).send({ seatPrice: 500, seatsOffered: 1 }),
      book(server, passenger, trip, 2),
    ]);
    const now = (await api.get(`/driver/trips/${trip.id}`)).body;
    expect([
      [200, 409, '500.00', 0],
      [409, 201, '180.00', 2],
    ]).toContainEqual([edit.status, booking.status, now.seatPrice, now.seatsBooked]);
  }
});

test('a vehicle is never removed or shrunk under a trip that is being published', async () => {
  for (let round = 0; round < ROUNDS; round += 1) {
    const { vehicle, api, publish } = await driverAtWork(server);
    const path = `/vehicles/${vehicle.id}`;
    const rival = round % 2 ? api.delete(path) : api.patch(path).send({ seats: 4 });
    const [trip, change] = await Promise.all([publish(), rival]);
    expect([
      [201, 409],
      [422, round % 2 ? 204 : 200],
    ]).toContainEqual([trip.status, change.status]);
  }
});

test('parallel creates stop at 500 vehicles', async () => {
  const { driver, vehicle, api } = await driverAtWork(server);
  await fillFleet(server, vehicle, 497);
  const body = await vehicleBody(server, driver);
  const replies = await together(6, () => api.post('/vehicles').send(body));
  expect(statuses(replies)).toEqual([201, 201, 422, 422, 422, 422]);
});

test('a route saved both ways at once is saved once', async () => {
  const { api } = await driverAtWork(server);
  const ends = ['cairo', 'suez'];
  await together(6, (n) =>
    api
      .post('/driver/routes')
      .send({ originCity: ends[n % 2], destCity: ends[1 - (n % 2)] })
      .expect(201),
  );
  expect((await api.get('/driver/routes')).body.items).toHaveLength(1);
});
