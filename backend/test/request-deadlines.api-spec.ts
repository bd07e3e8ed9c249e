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
const CLOSED = '409 request_closed';

test('an auction takes no change from its end on, and tells its passenger once', async () => {
  const request = await addRequest(server, { endsAt: server.clock.in(HOUR_MS) });
  const [driver, late] = [await addBidder(server), await addBidder(server)];
  const leaving = await addOffer(server, request);
  server.clock.advance(HOUR_MS - 1);
  await server.sweep();
  await withdraw(leaving.driver, leaving).expect(200);
  const { body: offer } = await bid(driver, request, 900).expect(201);
  expect(await heardBy(server, request.passenger)).not.toContain('auction_closed');

  server.clock.advance(1);
  expect(await verdict(bid(late, request, 500))).toBe(CLOSED);
  expect(await verdict(bid(driver, request, 500))).toBe(CLOSED);
  expect(await verdict(withdraw(driver, offer))).toBe(CLOSED);
  expect((await read(driver, request)).body).toMatchObject({ status: 'open', takesOffers: false });
  await server.sweep();
  await server.sweep();
  expect(await heardBy(server, request.passenger)).toEqual([
    'auction_closed',
    'offer_received',
    'offer_withdrawn',
  ]);
  await accept(request.passenger, offer).expect(200);
});

test.each([
  ['quotes, at departure', { departs: 5, expires: 5 }],
  ['an auction, 24 h after its end', { ends: 2, departs: 100, expires: 26 }],
  ['an auction, at a departure that comes sooner', { ends: 2, departs: 10, expires: 10 }],
])('a request expires: %s', async (_, { ends, departs, expires }) => {
  const inHours = (hours) => hours && server.clock.in(hours * HOUR_MS);
  const terms = { endsAt: inHours(ends), departAt: inHours(departs) };
  const [inTime, request] = [await addRequest(server, terms), await addRequest(server, terms)];
  const [taken, offer] = [await addOffer(server, inTime), await addOffer(server, request)];
  server.clock.advance(expires * HOUR_MS - 1);
  await server.sweep();
  await accept(inTime.passenger, taken).expect(200);

  server.clock.advance(1);
  const expired = { status: 'expired', lowestBid: null, offers: [{ status: 'lost' }] };
  expect((await read(request.passenger, request)).body).toMatchObject(expired);
  expect(await verdict(accept(request.passenger, offer))).toBe(CLOSED);
  expect(await verdict(cancel(request))).toBe(CLOSED);
  await server.sweep();
  await server.sweep();
  expect((await read(offer.driver, request)).body).toMatchObject(expired);
  expect((await read(inTime.passenger, inTime)).body.status).toBe('accepted');
  expect(await heardBy(server, offer.driver)).toEqual(['request_expired']);
  expect(await heardBy(server, request.passenger)).toEqual(
    ends ? ['auction_closed', 'request_expired'] : ['request_expired'],
  );
});
