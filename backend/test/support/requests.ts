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
