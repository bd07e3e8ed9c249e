import { DAY_MS } from '@sekka/contract';
import { expiryOf } from '#server/requests/deadlines.js';
import { addDriver, addPassenger, addVehicle } from './fixtures.js';
import type { TestServer } from './server.js';

/** Quotes for two from Cairo to Alexandria in five days. An `endsAt` makes it an auction. */
export async function addRequest(server: TestServer, { passenger, endsAt = null, ...fields } = {}) {
  passenger ??= await addPassenger(server);
  const departAt = new Date(fields.departAt ?? server.clock.in(5 * DAY_MS));
  const request = await server.db.tripRequest.create({
    data: {
      passengerId: passenger.id,
      originCity: 'cairo',
      destCity: 'alexandria',
      passengers: 2,
      private: false,
      mode: endsAt ? 'auction' : 'quote',
      endsAt,
      expiresAt: expiryOf(departAt, endsAt),
      createdAt: server.clock.now(),
      ...fields,
      departAt,
    },
  });
  return { ...request, passenger };
}

/** An active offer of 800, stored without telling anyone. Adds a driver and vehicle as needed. */
export async function addOffer(server: TestServer, request, { driver, vehicle, ...fields } = {}) {
  driver ??= await addDriver(server);
  vehicle ??= await addVehicle(server, driver);
  const offer = await server.db.offer.create({
    data: {
      requestId: request.id,
      passengerId: request.passengerId,
      driverId: driver.id,
      vehicleId: vehicle.id,
      price: '800.00',
      createdAt: server.clock.now(),
      updatedAt: server.clock.now(),
      ...fields,
    },
  });
  return { ...offer, driver, vehicle };
}

/** The kinds of notification that a person has had, sorted. */
export async function heardBy(server: TestServer, person: { id: string }) {
  const rows = await server.db.notification.findMany({ where: { userId: person.id } });
  return rows.map(({ kind }) => kind).sort();
}

/** A verified driver with a vehicle, and with a saved route if one is given. */
export async function addBidder(server: TestServer, { route, ...fields } = {}) {
  const driver = await addDriver(server, fields);
  if (route) {
    const [originCity, destCity] = route;
    await server.db.driverRoute.create({
      data: { driverId: driver.id, originCity, destCity, createdAt: server.clock.now() },
    });
  }
  return { ...driver, vehicle: await addVehicle(server, driver) };
}

/** The calls of one test server, each as the person who makes it. */
export function requestCalls(server: TestServer) {
  return {
    read: (person, request) => server.api(person).get(`/requests/${request.id}`),
    cancel: (request) => server.api(request.passenger).post(`/requests/${request.id}/cancel`),
    bid: (driver, request, price, fields = {}) =>
      server
        .api(driver)
        .post(`/requests/${request.id}/offers`)
        .send({ vehicleId: driver.vehicle.id, price, ...fields }),
    withdraw: (driver, offer) => server.api(driver).post(`/offers/${offer.id}/withdraw`),
    accept: (person, offer, body?) =>
      server.api(person).post(`/offers/${offer.id}/accept`).send(body),
  };
}

/** A reply's status and code, such as `409 request_closed`. */
export async function verdict(call) {
  const { status, body } = await call;
  return [status, body.code].filter(Boolean).join(' ');
}
