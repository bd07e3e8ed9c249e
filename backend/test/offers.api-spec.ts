import { HOUR_MS, MINUTE_MS, offer as offerSchema } from '@sekka/contract';
import { addPerson, addTrip, addVehicle } from './support/fixtures.js';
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
const { read, bid, withdraw, accept } = requestCalls(server);
const addAuction = () => addRequest(server, { endsAt: server.clock.in(HOUR_MS) });

describe('offering', () => {
  test('needs a verified driver, a valid licence, and a vehicle of theirs that seats the party', async () => {
    const request = await addRequest(server, { passengers: 5 });
    const [driver, other] = [await addBidder(server), await addBidder(server)];
    const small = await addVehicle(server, driver, { seats: 4 });
    for (const lack of [
      { driverStatus: 'pending' },
      { idStatus: 'none' },
      { licenceExpiresOn: server.clock.in(48 * HOUR_MS) },
    ]) {
      const unfit = await addBidder(server, lack);
      expect(await verdict(bid(unfit, request, 500))).toBe('403 verification_required');
    }
    const inVehicle = ({ id }) => verdict(bid(driver, request, 500, { vehicleId: id }));
    expect(await inVehicle(small)).toBe('422 vehicle_too_small');
    expect(await inVehicle(other.vehicle)).toBe('422 unknown_vehicle');
    const own = await addRequest(server, { passenger: driver });
    expect(await verdict(bid(driver, own, 500))).toBe('403 own_request');
  });

  test('a quote is revised in place, up or down, and can be withdrawn and made again', async () => {
    const [request, driver] = [await addRequest(server), await addBidder(server)];
    const { body: first } = await bid(driver, request, '٥٠٠', { message: 'Hello' }).expect(201);
    expect(offerSchema.strict().parse(first)).toMatchObject({ price: '500.00', version: 1 });
    for (let sending = 0; sending < 2; sending += 1) {
      const { body } = await bid(driver, request, 650).expect(200);
      expect(body).toMatchObject({ id: first.id, price: '650.00', version: 2 });
    }
    await withdraw(await addBidder(server), first).expect(404);
    expect((await withdraw(driver, first).expect(200)).body.status).toBe('withdrawn');
    await withdraw(driver, first).expect(200);
    expect(await heardBy(server, request.passenger)).toEqual([
      'offer_received',
      'offer_revised',
      'offer_withdrawn',
    ]);
    expect((await bid(driver, request, 650).expect(201)).body.version).toBe(3);
  });

  test('a bid must be 1 below the lowest active one, and the next rules once that is withdrawn', async () => {
    const request = await addAuction();
    const [first, second] = [await addBidder(server), await addBidder(server)];
    await bid(first, request, 800).expect(201);
    for (const price of [800, 799.01]) {
      expect((await bid(second, request, price).expect(422)).body).toMatchObject({
        code: 'bid_too_high',
        maxPrice: '799.00',
        message: expect.stringContaining('Bid 799 or less'),
      });
    }
    const { body: lowest } = await bid(second, request, 799).expect(201);
    await bid(second, request, 799).expect(422);
    await bid(second, request, 600).expect(200);
    expect(await heardBy(server, first)).toEqual(['outbid']);
    expect(await heardBy(server, second)).toEqual([]);
    await withdraw(second, lowest);
    expect((await read(second, request)).body.lowestBid).toBe('800.00');
    await bid(second, request, 799).expect(201);
    await bid(first, request, 1.5).expect(200);
    expect(await verdict(bid(second, request, 1))).toBe('422 bid_floor_reached');
  });

  test('a bid reaches the passenger whole, and rivals and watchers only as a hint', async () => {
    const request = await addAuction();
    const { driver: rival } = await addOffer(server, request);
    const [driver, watcher] = [await addBidder(server), await addBidder(server)];
    const people = [request.passenger, rival, watcher, await addPerson(server)];
    const sockets = await Promise.all(people.map((person) => server.socket(person)));
    const [ofPassenger, ofRival, ofWatcher, ofStranger] = sockets;
    const watch = ({ socket }, requestId) => socket.emitWithAck('watchRequest', { requestId });
    expect(await watch(ofWatcher, request.id)).toEqual({ ok: true });
    expect(await watch(ofStranger, request.id)).toEqual({ ok: false, code: 'not_found' });

    const { body: offer } = await bid(driver, request, 700).expect(201);
    const hint = { type: 'request.updated', requestId: request.id };
    expect(await ofPassenger.received()).toContainEqual({ ...hint, type: 'offer.created', offer });
    expect(await ofRival.received()).toContainEqual(hint);
    expect(JSON.stringify(await ofRival.received())).not.toContain(driver.id);
    await watch(ofWatcher, null);
    await bid(driver, request, 600).expect(200);
    expect(await ofWatcher.received()).toEqual([hint]);
    expect(await ofStranger.received()).toEqual([]);
    for (const { socket } of sockets) socket.close();
  });
});

describe('accepting', () => {
  test('makes one confirmed booking, loses the other offers and tells every driver', async () => {
    const request = await addAuction();
    const offers = [];
    for (const price of [900, 850, 800]) offers.push(await addOffer(server, request, { price }));
    const [loser, winner, other] = offers;
    await accept(winner.driver, winner).expect(404);
    const { body: booking } = await accept(request.passenger, winner).expect(200);
    expect(booking).toMatchObject({
      status: 'confirmed',
      total: '850.00',
      seats: 2,
      offerId: winner.id,
    });
    expect((await accept(request.passenger, winner).expect(200)).body).toEqual(booking);
    expect(await verdict(accept(request.passenger, loser))).toBe('409 request_closed');
    expect(await verdict(withdraw(winner.driver, winner))).toBe('409 request_closed');
    expect((await read(request.passenger, request)).body).toMatchObject({
      status: 'accepted',
      bookingId: booking.id,
      offers: [{ status: 'lost' }, { status: 'accepted' }, { status: 'lost' }],
    });
    expect((await read(loser.driver, request)).body).toMatchObject({
      bookingId: null,
      lowestBid: null,
    });
    expect(await heardBy(server, winner.driver)).toEqual(['offer_accepted']);
    for (const { driver } of [loser, other])
      expect(await heardBy(server, driver)).toEqual(['offer_lost']);
  });

  const change = (table, id, data) => server.db[table].update({ where: { id }, data });
  const tripFrom = (minutes) => (offer, request) =>
    addTrip(server, {
      driver: offer.driver,
      vehicle: offer.vehicle,
      departAt: request.departAt.getTime() + minutes * MINUTE_MS,
    });
  const bookedEarlier =
    (minutes) =>
    async ({ driver, vehicle }, { departAt }) => {
      const earlier = await addRequest(server, {
        departAt: departAt.getTime() - minutes * MINUTE_MS,
      });
      await accept(earlier.passenger, await addOffer(server, earlier, { driver, vehicle })).expect(
        200,
      );
    };

  test('books a vehicle whose earlier ride is over', async () => {
    const request = await addRequest(server);
    const offer = await addOffer(server, request);
    await bookedEarlier(180)(offer, request);
    await accept(request.passenger, offer).expect(200);
  });

  test.each([
    [
      'the passenger is not verified',
      '403 verification_required',
      (o) => change('user', o.passengerId, { idStatus: 'pending' }),
    ],
    ['the offer was revised', '409 terms_changed', (o) => change('offer', o.id, { version: 2 })],
    ['it was withdrawn', '409 offer_unavailable', (o) => withdraw(o.driver, o)],
    [
      'the licence runs out first',
      '409 offer_unavailable',
      (o) => change('user', o.driverId, { licenceExpiresOn: server.clock.now() }),
    ],
    [
      'the vehicle was removed',
      '409 offer_unavailable',
      (o) => change('vehicle', o.vehicleId, { active: false }),
    ],
    [
      'the vehicle lost seats',
      '409 offer_unavailable',
      (o) => change('vehicle', o.vehicleId, { seats: 1 }),
    ],
    ['the vehicle is on a trip', '409 vehicle_busy', tripFrom(-60)],
    ['the vehicle leaves on a trip before it could arrive', '409 vehicle_busy', tripFrom(60)],
    ['the vehicle is on an earlier booked ride', '409 vehicle_busy', bookedEarlier(60)],
  ])('books nothing when %s', async (_, refusal, spoil) => {
    const request = await addRequest(server);
    const offer = await addOffer(server, request);
    await spoil(offer, request);
    expect(await verdict(accept(request.passenger, offer, { expectedVersion: 1 }))).toBe(refusal);
    expect((await read(request.passenger, request)).body).toMatchObject({
      status: 'open',
      bookingId: null,
    });
  });
});
