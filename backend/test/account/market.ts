import { DAY_MS, HOUR_MS } from '@sekka/contract';
import { addDriver, addPassenger, addVehicle } from '../support/fixtures.js';
import type { TestServer } from '../support/server.js';

/** The marketplace's writes over HTTP. `get` and `post` fail unless the call succeeds. */
export function marketOf(server: TestServer) {
  const succeeded = ({ status, body }) => {
    if (status >= 300) throw new Error(`${status}: ${JSON.stringify(body)}`);
    return body;
  };
  const send = (person, path, body = {}) => server.api(person).post(path).send(body);
  const post = (person, path, body = {}) => send(person, path, body).then(succeeded);
  const route = { originCity: 'cairo', destCity: 'alexandria' };
  const bodies = {
    trip: (vehicle, days, terms = {}) => ({
      ...route,
      vehicleId: vehicle.id,
      stops: [],
      departAt: server.clock.in(days * DAY_MS),
      arriveAt: server.clock.in(days * DAY_MS + 3 * HOUR_MS),
      seatsOffered: 10,
      seatPrice: 180,
      instantBook: true,
      ...terms,
    }),
    booking: (trip, name = 'Salma Nabil') => ({
      tripId: trip.id,
      seats: 1,
      passengerNames: [name],
    }),
    request: (terms = {}) => ({
      ...route,
      departAt: server.clock.in(20 * DAY_MS),
      passengers: 1,
      private: false,
      mode: 'quote',
      ...terms,
    }),
    offer: (driver, terms = {}) => ({ vehicleId: driver.vehicle.id, price: 900, ...terms }),
  };
  return {
    bodies,
    send,
    post,
    succeeded,
    get: (person, path) => server.api(person).get(path).then(succeeded),
    passenger: (fields = {}) => addPassenger(server, fields),
    async driver(fields = {}, vehicle = {}) {
      const driver = await addDriver(server, fields);
      return { ...driver, vehicle: await addVehicle(server, driver, vehicle) };
    },
    publish: (driver, days, terms = {}) =>
      post(driver, '/trips', bodies.trip(driver.vehicle, days, terms)),
    book: (person, trip) => post(person, '/bookings', bodies.booking(trip, person.name)),
    request: (person, terms = {}) => post(person, '/requests', bodies.request(terms)),
    offer: (driver, request, terms = {}) =>
      post(driver, `/requests/${request.id}/offers`, bodies.offer(driver, terms)),
    accept: (person, offer) => post(person, `/offers/${offer.id}/accept`),
  };
}
