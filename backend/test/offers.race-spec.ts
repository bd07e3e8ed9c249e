import { HOUR_MS } from '@sekka/contract';
import {
  addBidder,
  addOffer,
  addRequest,
  heardBy,
  requestCalls,
  verdict,
} from './support/requests.js';
import { serverForFile } from './support/server.js';

const server = serverForFile();
const { read, bid, withdraw, accept, cancel } = requestCalls(server);
const ROUNDS = [1, 2, 3, 4, 5, 6];
const CLOSED = '409 request_closed';
const times = (count, make) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));
const bookingsOf = (request) =>
  server.db.booking.findMany({ where: { offer: { requestId: request.id } } });

test('of equal bids that arrive together, one is taken', async () => {
  const request = await addRequest(server, { endsAt: server.clock.in(HOUR_MS) });
  const drivers = await times(8, () => addBidder(server));
  for (const round of ROUNDS) {
    const replies = await Promise.all(drivers.map((driver) => bid(driver, request, 800 - round)));
    const refusals = replies.filter(({ ok }) => !ok).map(({ body }) => body.maxPrice);
    expect(refusals).toEqual(Array(7).fill(`${799 - round}.00`));
  }
});

test("a driver's parallel quotes leave one offer", async () => {
  const [request, driver] = [await addRequest(server), await addBidder(server)];
  await times(6, (index) => bid(driver, request, 500 + index));
  expect((await read(driver, request)).body.offers).toMatchObject([{ version: 6 }]);
});

test('parallel accepts of one offer give one booking', async () => {
  const request = await addRequest(server);
  const offer = await addOffer(server, request);
  const replies = await times(6, () => accept(request.passenger, offer).expect(200));
  const [booking] = await bookingsOf(request);
  expect(replies.map(({ body }) => body.id)).toEqual(Array(6).fill(booking.id));
  expect(await heardBy(server, offer.driver)).toEqual(['offer_accepted']);
});

test('of parallel accepts of different offers, one books', async () => {
  const request = await addRequest(server);
  const offers = await times(5, () => addOffer(server, request));
  const verdicts = await Promise.all(
    offers.map((offer) => verdict(accept(request.passenger, offer))),
  );
  expect(verdicts.sort()).toEqual(['200', ...Array(4).fill(CLOSED)]);
  expect(await bookingsOf(request)).toHaveLength(1);
});

test('a vehicle offered to several parties for the same time is booked by one', async () => {
  const driver = await addBidder(server);
  const requests = await times(4, () => addRequest(server));
  const offers = await times(4, (i) =>
    addOffer(server, requests[i], { driver, vehicle: driver.vehicle }),
  );
  const verdicts = await times(4, (i) => verdict(accept(requests[i].passenger, offers[i])));
  expect(verdicts.sort()).toEqual(['200', ...Array(3).fill('409 vehicle_busy')]);
});

test.each([
  ['a withdrawal', (driver, offer) => withdraw(driver, offer), '409 offer_unavailable'],
  ['a new price', (driver, _, request) => bid(driver, request, 950), '409 terms_changed'],
  ['a cancellation', (_, __, request) => cancel(request), CLOSED],
])('an accept against %s has one clean outcome', async (_, rival, refusal) => {
  for (const round of ROUNDS) {
    const [request, driver] = [await addRequest(server), await addBidder(server)];
    const offer = await addOffer(server, request, { driver, vehicle: driver.vehicle });
    const calls = [
      accept(request.passenger, offer, { expectedVersion: 1 }),
      rival(driver, offer, request),
    ];
    // Each side has its turn at starting first.
    const order = (pair) => (round % 2 ? pair : pair.toReversed());
    const verdicts = order(await Promise.all(order(calls).map(verdict)));
    const totals = (await bookingsOf(request)).map(({ total }) => total.toFixed(2));
    expect([
      ['200', CLOSED, '800.00'],
      [refusal, '200'],
    ]).toContainEqual([...verdicts, ...totals]);
  }
});

test('parallel sweeps expire more than a batch, and tell each person once', async () => {
  const first = await addRequest(server, { departAt: server.clock.in(HOUR_MS) });
  const { passenger, departAt } = first;
  await times(119, () => addRequest(server, { passenger, departAt }));
  server.clock.set(departAt);
  await times(2, () => server.sweep());
  expect(await heardBy(server, passenger)).toEqual(Array(120).fill('request_expired'));
});
