import { randomUUID } from 'node:crypto';
import { DAY_MS, ownVehicle } from '@sekka/contract';
import {
  addOffer,
  addPhoto,
  driverAtWork,
  fillFleet,
  foundIds,
  vehicleBody,
} from './driving/scene.js';
import { addPerson } from './support/fixtures.js';
import { serverForFile } from './support/server.js';

const server = serverForFile();

test('anyone signed in adds a vehicle as they type it, and only they can reach it', async () => {
  const owner = await addPerson(server);
  const typed = { plate: '  ق  ط هـ ٤٨٢١ ', year: '٢٠٢١', amenities: ['wifi', 'ac', 'wifi'] };
  const api = server.api(owner);
  const { body } = await api
    .post('/vehicles')
    .send(await vehicleBody(server, owner, typed))
    .expect(201);
  expect(ownVehicle.strict().parse(body)).toMatchObject({
    plate: 'ق ط ه 4821',
    year: 2021,
    amenities: ['ac', 'wifi'],
  });
  const path = `/vehicles/${body.id}`;
  const stranger = server.api(await addPerson(server));
  await stranger.get(path).expect(404);
  await stranger.patch(path).send({ seats: 2 }).expect(404);
  await stranger.delete(path).expect(404);
  expect((await stranger.get('/vehicles')).body.items).toEqual([]);

  await api.patch(path).send({ plate: 'abc 12' }).expect(200);
  expect((await api.get('/vehicles')).body.items).toEqual([{ ...body, plate: 'ABC 12' }]);
});

test('each bad detail is refused at its field', async () => {
  const owner = await addPerson(server);
  const body = await vehicleBody(server, owner);
  for (const [field, value, problem] of [
    ['photoKeys', [], 'too_few:1'],
    ['photoKeys', Array.from({ length: 9 }, () => randomUUID()), 'too_many:8'],
    ['photoKeys', [await addPhoto(server, await addPerson(server))], 'unknown_photo'],
    ['seats', 61, 'too_high:60'],
    ['year', 2029, 'too_high:2028'],
    ['plate', ' - ', 'bad_plate'],
    ['make', ' ', 'required:1'],
  ]) {
    const reply = await server
      .api(owner)
      .post('/vehicles')
      .send({ ...body, [field]: value });
    expect([reply.status, reply.body.fields]).toEqual([422, { [field]: problem }]);
  }
});

test('a form sent again saves over its first vehicle', async () => {
  const owner = await addPerson(server);
  const api = server.api(owner);
  const body = await vehicleBody(server, owner, { formKey: randomUUID() });
  const first = await api.post('/vehicles').send(body).expect(201);
  await api
    .post('/vehicles')
    .send({ ...body, seats: 3 })
    .expect(201);
  expect((await api.get('/vehicles')).body.items).toEqual([{ ...first.body, seats: 3 }]);
});

test('an account holds 500 vehicles, and removing one makes room', async () => {
  const { driver, vehicle, api } = await driverAtWork(server);
  await fillFleet(server, vehicle, 499);
  const body = await vehicleBody(server, driver);
  expect((await api.post('/vehicles').send(body).expect(422)).body.code).toBe('too_many_vehicles');
  await api.delete(`/vehicles/${vehicle.id}`).expect(204);
  await api.post('/vehicles').send(body).expect(201);
});

test('a coming trip holds its vehicle and seats; a past one keeps it for history', async () => {
  const { vehicle, api, publish, published } = await driverAtWork(server);
  const path = `/vehicles/${vehicle.id}`;
  const trip = await published();
  expect((await api.delete(path).expect(409)).body.code).toBe('vehicle_in_use');
  const shrunk = await api.patch(path).send({ seats: 9 }).expect(409);
  expect(shrunk.body.fields).toEqual({ seats: 'seats_promised:10' });
  await api.patch(path).send({ seats: 10 }).expect(200);

  server.clock.advance(2 * DAY_MS);
  await api.delete(path).expect(204);
  expect((await api.get('/vehicles')).body.items).toEqual([]);
  const past = await api.get(`/driver/trips/${trip.id}`).expect(200);
  expect(past.body.vehicle).toMatchObject({ model: 'HiAce', active: false });
  expect((await publish().expect(422)).body.fields).toEqual({ vehicleId: 'unknown_vehicle' });
});

test('an active offer, and then its booking, hold the seats of the party', async () => {
  const { vehicle, api, at } = await driverAtWork(server);
  const path = `/vehicles/${vehicle.id}`;
  const offer = await addOffer(server, vehicle, at(0));
  const isHeld = async () => {
    await api.delete(path).expect(409);
    const shrunk = await api.patch(path).send({ seats: 5 }).expect(409);
    expect(shrunk.body.fields).toEqual({ seats: 'seats_promised:6' });
  };
  await isHeld();
  await offer.accept();
  await isHeld();
  server.clock.advance(DAY_MS);
  await api.delete(path).expect(204);
});

test('a real change raises the versions of its trips and offers, and reaches search', async () => {
  const { vehicle, api, at, published } = await driverAtWork(server);
  const trip = await published();
  const offer = await addOffer(server, vehicle, at(9));
  const versionsAfter = async (changes) => {
    await api.patch(`/vehicles/${vehicle.id}`).send(changes).expect(200);
    return [
      (await api.get(`/trips/${trip.id}`)).body.version,
      (await server.db.offer.findUnique({ where: { id: offer.id } })).version,
    ];
  };
  expect(await versionsAfter({ type: 'van', amenities: ['ac'] })).toEqual([1, 1]);
  expect(await versionsAfter({ type: 'bus' })).toEqual([2, 2]);
  expect(await foundIds(server, { type: 'bus' })).toEqual([trip.id]);
});
