import { randomUUID } from 'node:crypto';
import { addPassenger, addTrip } from '../support/fixtures.js';

export function book(server, person, trip, body = {}, key?: string) {
  const call = server.api(person).post('/bookings');
  if (key !== undefined) call.set('Idempotency-Key', key);
  return call.send({ tripId: trip.id, seats: 1, passengerNames: ['Salma Nabil'], ...body });
}

export const act = (server, person, booking, action, body?) =>
  server.api(person).post(`/bookings/${booking.id}/${action}`).send(body);

export const read = async (server, person, booking) =>
  (await server.api(person).get(`/bookings/${booking.id}`).expect(200)).body;

export const outcome = ({ status, body }) => `${status} ${body.code ?? body.status}`;

/** A new trip with one booking on it. */
export async function booked(server, terms = {}, body = {}) {
  const trip = await addTrip(server, terms);
  const passenger = await addPassenger(server);
  const { body: booking } = await book(server, passenger, trip, body, randomUUID()).expect(201);
  return { trip, driver: trip.driver, passenger, booking };
}

/** As stored, in the trip's row and in its search rows. */
export async function stock(server, { id }) {
  const { status, seatsBooked } = await server.db.trip.findUnique({ where: { id } });
  const rows = await server.db.$queryRaw`
    SELECT DISTINCT "seatsLeft"::int FROM trip_legs WHERE "tripId" = ${id}::uuid`;
  return { status, seatsBooked, onSale: rows.map(({ seatsLeft }) => seatsLeft) };
}

export async function told(server, { id }) {
  const rows = await server.db.notification.findMany({ where: { userId: id } });
  return rows.map(({ kind }) => kind).sort();
}
