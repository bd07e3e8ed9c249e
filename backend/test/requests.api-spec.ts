import { DAY_MS, HOUR_MS, MAX_OPEN_REQUESTS, MINUTE_MS, requestDetail } from '@sekka/contract';
import { countMatchingRequests } from '../src/requests/matching.js';
import { RequestClosing } from '../src/requests/request-closing.js';
import { RequestReader } from '../src/requests/request-reader.js';
import { addDriver, addPerson } from './support/fixtures.js';
import {
  addBidder,
  addOffer,
  addRequest,
  heardBy,
  requestCalls,
  verdict,
} from './support/requests.js';
import { serverForFile, START } from './support/server.js';

const server = serverForFile();
const { read, bid, cancel } = requestCalls(server);
const after = (ms) => new Date(Date.parse(START) + ms).toISOString();
const post = (person, fields = {}) =>
  server
    .api(person)
    .post('/requests')
    .send({
      originCity: 'cairo',
      destCity: 'الاسكندريه',
      departAt: after(5 * DAY_MS),
      passengers: 2,
      private: false,
      mode: 'quote',
      ...fields,
    });

describe('posting', () => {
  test('needs no verification, and takes input as people type it', async () => {
    const fields = { passengers: '٣', budget: '١٬٢٥٠٫٥', notes: ' Two bags ', vehicleType: 'van' };
    const { body } = await post(await addPerson(server), fields).expect(201);
    expect(requestDetail.strict().parse(body)).toMatchObject({
      destCity: 'alexandria',
      passengers: 3,
      budget: '1250.50',
      notes: 'Two bags',
      status: 'open',
      offers: [],
      lowestBid: null,
      serverTime: START,
    });
  });

  const auction = (ms) => ({ mode: 'auction', endsAt: after(ms) });
  test.each([
    [auction(HOUR_MS - 5000), after(HOUR_MS - 5000)],
    [auction(72 * HOUR_MS), after(72 * HOUR_MS)],
    [{ mode: 'auction', auctionHours: 1, departAt: after(HOUR_MS) }, after(HOUR_MS)],
  ])('takes %j', async (fields, endsAt) => {
    expect((await post(await addPerson(server), fields).expect(201)).body.endsAt).toBe(endsAt);
  });

  test.each([
    [auction(59 * MINUTE_MS), { endsAt: 'auction_length' }],
    [auction(72 * HOUR_MS + MINUTE_MS), { endsAt: 'auction_length' }],
    [
      { ...auction(3 * HOUR_MS), departAt: after(2 * HOUR_MS) },
      { endsAt: 'auction_past_departure' },
    ],
    [{ ...auction(HOUR_MS), auctionHours: 1 }, { auctionHours: 'auction_end_twice' }],
    [{ mode: 'auction', auctionHours: 73 }, { auctionHours: 'too_high:72' }],
    [{ mode: 'auction' }, { endsAt: 'required' }],
    [{ endsAt: after(2 * HOUR_MS) }, { endsAt: 'auction_only' }],
    [{ departAt: START }, { departAt: 'departure_past' }],
    [{ destCity: 'Cairo' }, { destCity: 'same_city' }],
    [{ budget: '12,5' }, { budget: 'price_comma' }],
  ])('refuses %j', async (fields, problems) => {
    expect((await post(await addPerson(server), fields).expect(422)).body.fields).toEqual(problems);
  });

  test('stops at the limit of open requests, even in parallel', async () => {
    const passenger = await addPerson(server);
    for (let count = 2; count < MAX_OPEN_REQUESTS; count += 1)
      await addRequest(server, { passenger });
    const verdicts = await Promise.all([1, 2, 3, 4].map(() => verdict(post(passenger))));
    const full = '409 too_many_open_requests';
    expect(verdicts.sort()).toEqual(['201', '201', full, full]);
  });
});

test('a request is read by its passenger, its bidders, and verified drivers while open', async () => {
  const request = await addRequest(server);
  const [own, rival] = [
    await addOffer(server, request),
    await addOffer(server, request, { price: 700 }),
  ];
  const onlooker = await addDriver(server);
  const asPassenger = await read(request.passenger, request).expect(200);
  expect(asPassenger.body.offers.map(({ price }) => price)).toEqual(['700.00', '800.00']);
  const asDriver = await read(own.driver, request).expect(200);
  expect(asDriver.body).toMatchObject({
    offers: [{ id: own.id }],
    lowestBid: null,
    offerCount: null,
  });
  expect(asDriver.text).not.toContain(rival.driverId);
  expect(asPassenger.text + asDriver.text).not.toMatch(/\+20|plate|ق ط ر/);
  await read(await addPerson(server), request).expect(404);
  await read(onlooker, request).expect(200);
  await server.api(onlooker).post(`/requests/${request.id}/cancel`).expect(404);

  await cancel(request).expect(200);
  await cancel(request).expect(200);
  await read(onlooker, request).expect(404);
  expect((await read(own.driver, request)).body).toMatchObject({
    status: 'cancelled',
    offers: [{ status: 'lost' }],
  });
  expect(await heardBy(server, own.driver)).toEqual(['request_cancelled']);
});

test('the budget goes up and down while open, tells the bidders, and caps nothing', async () => {
  const request = await addRequest(server, { budget: 500 });
  const driver = await addBidder(server);
  const patch = (person, body) => server.api(person).patch(`/requests/${request.id}`).send(body);
  await bid(driver, request, 900).expect(201);
  for (const budget of ['700.00', '700.00', '400.00', null]) {
    expect((await patch(request.passenger, { budget }).expect(200)).body.budget).toBe(budget);
  }
  expect(await heardBy(server, driver)).toEqual(['budget_changed', 'budget_changed']);
  await patch(driver, { budget: 1000 }).expect(404);
  await patch(request.passenger, { budget: 1, passengers: 9 }).expect(422);
  await cancel(request);
  expect(await verdict(patch(request.passenger, { budget: 5 }))).toBe('409 request_closed');
});

test('saved routes match in either direction, in the list, its counts and the news', async () => {
  const driver = await addBidder(server, { route: ['luxor', 'aswan'] });
  const back = { originCity: 'aswan', destCity: 'luxor' };
  await server.db.driverRoute.create({ data: { ...back, driverId: driver.id, createdAt: START } });
  const oneWay = await addBidder(server, { route: ['luxor', 'aswan'] });
  const unverified = await addBidder(server, {
    route: ['aswan', 'luxor'],
    driverStatus: 'pending',
  });
  const socket = await server.socket(oneWay);
  const passenger = await addPerson(server);
  const ids = [];
  for (const fields of [
    { ...back, departAt: after(DAY_MS), mode: 'auction', auctionHours: 1 },
    { originCity: 'luxor', destCity: 'aswan', departAt: after(2 * DAY_MS) },
    { ...back, departAt: after(2 * DAY_MS) },
  ]) {
    ids.push((await post(passenger, fields).expect(201)).body.id);
  }
  await post(passenger).expect(201);
  expect(await heardBy(server, oneWay)).toEqual(Array(3).fill('request_matched'));
  expect(await socket.received()).toContainEqual({ type: 'request.created', requestId: ids[0] });
  socket.socket.close();
  await post(driver, back).expect(201);
  expect(await heardBy(server, driver)).toHaveLength(3);
  expect(await heardBy(server, unverified)).toEqual([]);
  await server.api(unverified).get('/driver/requests').expect(403);

  const page = async (cursor?) =>
    (await server.api(driver).get('/driver/requests').query({ limit: 2, cursor }).expect(200)).body;
  const first = await page();
  const second = await page(first.nextCursor);
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(ids);
  expect(second.nextCursor).toBeNull();
  const counts = () => countMatchingRequests(server.db, driver.id, server.clock.now());
  expect(await counts()).toEqual({ matchingRequests: 3, liveAuctions: 1 });
  server.clock.advance(HOUR_MS);
  expect(await counts()).toEqual({ matchingRequests: 2, liveAuctions: 0 });
});

describe('someone who is on both sides', () => {
  async function bothSides() {
    const person = await addDriver(server);
    const own = await addRequest(server, { passenger: person });
    const other = await addRequest(server, { endsAt: server.clock.in(HOUR_MS) });
    const received = await addOffer(server, own);
    server.clock.advance(1000);
    return {
      person,
      own,
      other,
      received,
      sent: await addOffer(server, other, { driver: person }),
    };
  }

  test('lists their requests, and their offers received and sent', async () => {
    const { person, own, received, sent } = await bothSides();
    const reader = server.get(RequestReader);
    expect((await reader.listOwn(person.id, { limit: 5 })).items).toMatchObject([
      { id: own.id, offerCount: 1, lowestBid: '800.00' },
    ]);
    const first = await reader.listOffers(person.id, { limit: 1 });
    expect(first.items).toMatchObject([{ id: sent.id, side: 'driver' }]);
    expect(
      await reader.listOffers(person.id, { limit: 1, cursor: first.nextCursor }),
    ).toMatchObject({
      items: [{ id: received.id, side: 'passenger', request: { originCity: 'cairo' } }],
      nextCursor: null,
    });
  });

  test("has all of it closed with their account, even after an auction's end", async () => {
    const { person, own, other, received } = await bothSides();
    server.clock.advance(2 * HOUR_MS);
    await server.transact((work) => server.get(RequestClosing).closeAllOf(work, person.id));
    expect((await read(received.driver, own)).body.status).toBe('cancelled');
    expect((await read(other.passenger, other)).body.offers).toMatchObject([
      { status: 'withdrawn' },
    ]);
    expect(await heardBy(server, received.driver)).toEqual(['request_cancelled']);
    expect(await heardBy(server, other.passenger)).toContain('offer_withdrawn');
  });
});
