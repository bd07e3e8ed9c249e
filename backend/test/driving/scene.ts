import { DAY_MS, HOUR_MS } from '@sekka/contract';
import { BookingWriter } from '../../src/bookings/booking-writer.js';
import { addDriver, addPassenger, addVehicle } from '../support/fixtures.js';

/** A verified driver with a van of 14 seats, and the body of a trip that leaves in a day. */
export async function driverAtWork(server, fields = {}) {
  const driver = await addDriver(server, fields);
  const vehicle = await addVehicle(server, driver);
  const api = server.api(driver);
  const at = (hours) => server.clock.in(DAY_MS + hours * HOUR_MS).toISOString();
  const publish = (terms = {}) =>
    api.post('/trips').send({
      vehicleId: vehicle.id,
      originCity: 'cairo',
      destCity: 'alexandria',
      stops: [],
      departAt: at(0),
      arriveAt: at(3),
      seatsOffered: 10,
      seatPrice: 180,
      instantBook: true,
      ...terms,
    });
  const published = async (terms = {}) => (await publish(terms).expect(201)).body;
  return { driver, vehicle, api, at, publish, published };
}

export async function addPhoto(server, owner) {
  const data = { ownerId: owner.id, purpose: 'photo', createdAt: server.clock.now() };
  return (await server.db.storedFile.create({ data })).key;
}

export async function vehicleBody(server, owner, fields = {}) {
  const details = { type: 'car', make: 'Kia', model: 'Cerato', year: 2021, plate: 'ABC 123' };
  return { ...details, seats: 4, photoKeys: [await addPhoto(server, owner)], ...fields };
}

export function fillFleet(server, { id: _, ...vehicle }, count) {
  return server.db.vehicle.createMany({ data: Array.from({ length: count }, () => vehicle) });
}

export function book(server, passenger, trip, seats = 1) {
  const passengerNames = Array.from({ length: seats }, () => 'Salma Nabil');
  return server
    .api(passenger)
    .post('/bookings')
    .send({ tripId: trip.id, seats, passengerNames, expectedVersion: trip.version });
}

/** An offer of the vehicle for a party of six, from Cairo to Suez, and a way to accept it. */
export async function addOffer(server, vehicle, departAt, request = {}) {
  const passenger = await addPassenger(server);
  const createdAt = server.clock.now();
  const asked = await server.db.tripRequest.create({
    data: {
      passengerId: passenger.id,
      originCity: 'cairo',
      destCity: 'suez',
      departAt,
      expiresAt: departAt,
      passengers: 6,
      private: true,
      mode: 'quote',
      createdAt,
      ...request,
    },
  });
  const offer = await server.db.offer.create({
    data: {
      requestId: asked.id,
      passengerId: passenger.id,
      driverId: vehicle.ownerId,
      vehicleId: vehicle.id,
      price: 900,
      createdAt,
      updatedAt: createdAt,
    },
  });
  const accept = () =>
    server.transact(async (work) => {
      await work.tx.tripRequest.update({ where: { id: asked.id }, data: { status: 'accepted' } });
      await work.tx.offer.update({ where: { id: offer.id }, data: { status: 'accepted' } });
      const accepted = { request: asked, offer, vehicle, passenger };
      return server.get(BookingWriter).createFromOffer(work, accepted);
    });
  return { ...offer, passenger, accept };
}

export async function foundIds(server, query = {}) {
  const { body } = await server
    .api()
    .get('/trips')
    .query({ origin: 'cairo', limit: 100, ...query })
    .expect(200);
  return body.items.map(({ id }) => id);
}
