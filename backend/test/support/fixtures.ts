// The browser tests use these too, so `#server` is the source under Jest and the build elsewhere.
import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@sekka/contract';
import { Sessions } from '#server/auth/sessions.js';
import { TripWriter } from '#server/trips/trip-writer.js';
import type { TestServer } from './server.js';

let serial = 0;

export function newPhone() {
  serial += 1;
  return `+2012${String(serial).padStart(8, '0')}`;
}

/** A signed-in person with no verification. */
export function addPerson(server: TestServer, fields = {}) {
  return server.transact(async (work) => {
    const user = await work.tx.user.create({
      data: { phone: newPhone(), name: 'Salma Nabil', createdAt: server.clock.now(), ...fields },
    });
    return { ...user, token: await server.get(Sessions).start(work, user.id) };
  });
}

export function addPassenger(server: TestServer, fields = {}) {
  return addPerson(server, { idStatus: 'verified', ...fields });
}

export function addDriver(server: TestServer, fields = {}) {
  return addPassenger(server, {
    name: 'Karim Adel',
    isDriver: true,
    driverStatus: 'verified',
    licenceExpiresOn: new Date('2035-01-01'),
    ...fields,
  });
}

/** Its photo key names no stored file. */
export function addVehicle(server: TestServer, owner: { id: string }, fields = {}) {
  return server.db.vehicle.create({
    data: {
      ownerId: owner.id,
      type: 'van',
      make: 'Toyota',
      model: 'HiAce',
      year: 2022,
      plate: 'ق ط ر 4821',
      seats: 14,
      amenities: ['ac'],
      photoKeys: [randomUUID()],
      createdAt: server.clock.now(),
      ...fields,
    },
  });
}

/** Cairo to Alexandria a day from now, unless told otherwise. Adds a driver and vehicle as needed. */
export async function addTrip(server: TestServer, { driver, vehicle, ...terms } = {}) {
  driver ??= await addDriver(server);
  vehicle ??= await addVehicle(server, driver);
  const departAt = new Date(terms.departAt ?? server.clock.in(DAY_MS));
  const [trip] = await server.transact((work) =>
    server.get(TripWriter).create(work, [
      {
        driverId: driver.id,
        vehicleId: vehicle.id,
        originCity: 'cairo',
        destCity: 'alexandria',
        stops: [],
        seatsOffered: vehicle.seats,
        seatPrice: '180.00',
        wholePrice: null,
        instantBook: true,
        meetingPoint: null,
        status: 'published',
        ...terms,
        stopTimes: (terms.stopTimes ?? []).map((time) => time && new Date(time)),
        departAt,
        arriveAt: new Date(terms.arriveAt ?? departAt.getTime() + 3 * HOUR_MS),
      },
    ]),
  );
  return { ...trip, driver, vehicle };
}
