import { HttpAdapterHost } from '@nestjs/core';
import { CALLS, ENDPOINTS, routeOf, send, validCall } from './access/calls.js';
import { databaseDigest, secretsIn, setScene } from './access/scene.js';
import { serverForFile } from './support/server.js';

const server = serverForFile();

const CALLERS = ['stranger', 'newcomer', 'other', 'reviewer', 'passenger', 'driver'];

const SELF = ['self.name', 'self.phone'];
const PLATE = ['self.plate'];
const BOOKED = ['passenger.name'];

// Each caller's status, then the numbers, full names and plates that a success holds: for all, or
// by caller. The records are the passenger's and the driver's, whoever makes the call.
// prettier-ignore
const RULES = {
  //                                     stranger  other     passenger
  //                                          newcomer  reviewer  driver
  'GET /health':                        [200, 200, 200, 200, 200, 200],
  'GET /health/live':                   [200, 200, 200, 200, 200, 200],
  'GET /region':                        [200, 200, 200, 200, 200, 200],
  'GET /cities':                        [200, 200, 200, 200, 200, 200],
  'GET /trips':                         [200, 200, 200, 200, 200, 200],
  'GET /trips/page':                    [200, 200, 200, 200, 200, 200],
  'GET /trips/calendar':                [200, 200, 200, 200, 200, 200],
  'GET /trips/nearby':                  [200, 200, 200, 200, 200, 200],
  'GET /trips/popular':                 [200, 200, 200, 200, 200, 200],
  'GET /trips/:id':                     [200, 200, 200, 200, 200, 200],
  'GET /trips/:id draft':               [404, 404, 404, 404, 404, 404],

  'POST /auth/otp/request':             [200, 200, 200, 200, 200, 200],
  'POST /auth/otp/verify':              [200, 200, 200, 200, 200, 200, ['unknown.phone']],
  'POST /auth/pin':                     [401, 200, 200, 200, 200, 200, ['self.phone']],
  'POST /auth/pin/unlock':              [401, 200, 200, 200, 200, 200, SELF],
  'POST /auth/sign-out':                [401, 204, 204, 204, 204, 204],
  'PUT /devices':                       [401, 204, 204, 204, 204, 204],
  'GET /me':                            [401, 200, 200, 200, 200, 200, SELF],
  'PATCH /me':                          [401, 422, 422, 422, 422, 200, ['self.phone']],
  'DELETE /me':                         [401, 204, 204, 204, 204, 204],

  'POST /files':                        [401, 201, 201, 201, 201, 201],
  'GET /files/:key':                    [200, 200, 200, 200, 200, 200],
  'GET /files/:key document':           [404, 404, 404, 200, 200, 404],
  'GET /documents':                     [401, 200, 200, 200, 200, 200],
  'GET /review/queue':                  [401, 403, 403, 200, 403, 403, ['passenger.name']],
  'POST /documents':                    [401, 201, 201, 201, 201, 201],
  'POST /review/documents/:id/approve': [401, 403, 403, 200, 403, 403],
  'POST /review/documents/:id/reject':  [401, 403, 403, 200, 403, 403],

  'GET /vehicles':                      [401, 200, 200, 200, 200, 200, { other: PLATE, driver: PLATE }],
  'GET /vehicles/:id':                  [401, 404, 404, 404, 404, 200, PLATE],
  'POST /vehicles':                     [401, 422, 422, 422, 422, 201, PLATE],
  'PATCH /vehicles/:id':                [401, 404, 404, 404, 404, 200, PLATE],
  'DELETE /vehicles/:id':               [401, 404, 404, 404, 404, 204],

  'GET /driver/dashboard':              [401, 200, 200, 200, 200, 200],
  'GET /driver/routes':                 [401, 200, 200, 200, 200, 200],
  'POST /driver/routes':                [401, 201, 201, 201, 201, 201],
  'DELETE /driver/routes/:id':          [401, 404, 404, 404, 404, 204],
  'GET /driver/requests':               [401, 403, 200, 403, 403, 200],
  'GET /driver/trips':                  [401, 200, 200, 200, 200, 200, { driver: PLATE }],
  'GET /driver/trips/:id':              [401, 404, 404, 404, 404, 200, PLATE],
  'POST /trips':                        [401, 403, 422, 403, 403, 201, PLATE],
  'PATCH /trips/:id':                   [401, 403, 404, 403, 403, 200, PLATE],
  'POST /trips/:id/cancel':             [401, 404, 404, 404, 404, 200, PLATE],

  'POST /bookings':                     [401, 403, 201, 403, 201, 409],
  'GET /bookings/:id':                  [401, 404, 404, 404, 200, 200,
    { passenger: [...BOOKED, 'driver.phone', 'driver.plate'], driver: BOOKED }],
  'GET /bookings/:id pending':          [401, 404, 404, 404, 200, 200, BOOKED],
  'GET /bookings/:id completed':        [401, 404, 404, 404, 200, 200, BOOKED],
  'GET /trips/:id/bookings':            [401, 404, 404, 404, 404, 200, BOOKED],
  'POST /bookings/:id/accept':          [401, 404, 404, 404, 403, 200, BOOKED],
  'POST /bookings/:id/reject':          [401, 404, 404, 404, 403, 200, BOOKED],
  'POST /bookings/:id/cancel':          [401, 404, 404, 404, 200, 200, BOOKED],
  'POST /bookings/:id/rating':          [401, 404, 404, 404, 200, 403, BOOKED],

  'POST /requests':                     [401, 201, 201, 201, 201, 201],
  'GET /requests/:id':                  [401, 404, 200, 404, 200, 200],
  'PATCH /requests/:id':                [401, 404, 404, 404, 200, 404],
  'POST /requests/:id/cancel':          [401, 404, 404, 404, 200, 404],
  'POST /requests/:id/offers':          [401, 403, 422, 403, 403, 201],
  'POST /offers/:id/accept':            [401, 404, 404, 404, 200, 404, BOOKED],
  'POST /offers/:id/withdraw':          [401, 404, 404, 404, 404, 200],

  'GET /activity':                      [401, 200, 200, 200, 200, 200, { passenger: BOOKED, driver: BOOKED }],
  'GET /activity requests':             [401, 200, 200, 200, 200, 200],
  'GET /activity offers':               [401, 200, 200, 200, 200, 200],
  'GET /activity history':              [401, 200, 200, 200, 200, 200, { passenger: BOOKED, driver: BOOKED }],
  'GET /notifications':                 [401, 200, 200, 200, 200, 200],
  'POST /notifications/read':           [401, 204, 204, 204, 204, 204],
};

test('the table has every route that the server serves', () => {
  const { stack } = server.get(HttpAdapterHost).httpAdapter.getInstance().router;
  const served = stack
    .flatMap(({ route }) => route?.stack.map(({ method }) => `${method} ${route.path}`) ?? [])
    // OpenAPI's own pages, which hold no data.
    .filter((route) => !route.startsWith('get /api/docs'))
    .map((route) => route.replace(/^(\w+) \/api/, (_, method) => `${method.toUpperCase()} `));
  expect(new Set(Object.keys(RULES).map(routeOf))).toEqual(new Set(served));
  expect(Object.keys(RULES).sort()).toEqual(Object.keys(CALLS).sort());
});

function expectOnlyOwnRecords(body, caller, scene) {
  for (const item of body.items ?? []) {
    // An offer names its driver, but not the passenger who received it.
    const received = item.kind === 'offer' && caller === 'passenger';
    expect(JSON.stringify(item)).toContain(received ? '"side":"passenger"' : scene[caller].id);
  }
  // A rival's offer is the passenger's alone to see.
  if (caller !== 'passenger') expect(JSON.stringify(body)).not.toContain(scene.rival.id);
}

test.each(Object.keys(RULES))('%s', async (name) => {
  const { reply, access } = ENDPOINTS[routeOf(name)];
  // Other scenes' documents would fill the reviewer's queue.
  await server.db.document.deleteMany();
  const allowed = RULES[name][CALLERS.length] ?? [];
  const [expected, actual] = [{}, {}];
  let scene;
  for (const [column, caller] of CALLERS.entries()) {
    scene ??= await setScene(server);
    const call = { ...(await validCall(name, scene)), person: scene[caller] };
    const before = await databaseDigest(server);
    const { status, body } = await send(server, call);
    const changed = (await databaseDigest(server)) !== before;
    const secrets = secretsIn(Buffer.isBuffer(body) ? null : body, scene);
    actual[caller] = { status, secrets };

    const due = RULES[name][column];
    const shown = due >= 400 ? [] : Array.isArray(allowed) ? allowed : (allowed[caller] ?? []);
    expected[caller] = { status: due, secrets: shown.map((s) => s.replace('self', caller)).sort() };

    if (status >= 400 || call.method === 'GET') expect([caller, changed]).toEqual([caller, false]);
    if (status < 300 && reply) {
      // Parsing drops what the contract does not name, so an extra field shows as a difference.
      expect(body).toEqual(reply.parse(body));
      if (access === 'member' && name !== 'GET /driver/requests')
        expectOnlyOwnRecords(body, caller, scene);
    }
    if (changed) scene = undefined;
  }
  expect(actual).toEqual(expected);
});

test("marking notifications as read reaches nobody else's", async () => {
  const scene = await setScene(server);
  await scene.confirmed();
  const { market, passenger, other } = scene;
  const { items, unread } = await market.get(passenger, '/notifications');
  await market.post(other, '/notifications/read', { ids: items.map(({ id }) => id) });
  await market.post(other, '/notifications/read');
  expect(unread).toBeGreaterThan(0);
  expect(await market.get(passenger, '/notifications')).toMatchObject({ unread });
});
