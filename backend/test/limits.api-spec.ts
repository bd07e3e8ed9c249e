import { RATE_LIMITS, RateLimits } from '../src/limits/rate-limits.js';
import { addPerson, newPhone } from './support/fixtures.js';
import { serverForFile } from './support/server.js';
import { openSocket } from './support/socket.js';

const server = serverForFile({ RATE_LIMITS: 'on' });

const via = (address) => ({ 'x-forwarded-for': address });
const regionFrom = (address) => server.api().get('/region').set(via(address));

function restartWith(env) {
  Object.assign(server.env, { RATE_LIMITS: 'on', TRUST_PROXY: 'off' }, env);
  return server.restart();
}

async function leaveOneCall(name, key) {
  for (let call = 1; call < RATE_LIMITS[name].points; call += 1) {
    await server.get(RateLimits).spend(name, key);
  }
}

test('by default a forwarded address is not believed', async () => {
  await leaveOneCall('address', '127.0.0.1');
  await regionFrom('192.0.2.1').expect(200);
  const reply = await regionFrom('192.0.2.2').expect(429);
  expect(reply.body.code).toBe('rate_limited');
  expect(reply.get('retry-after')).toBe(String(reply.body.retryAfter));
});

describe('behind a trusted proxy', () => {
  beforeAll(() => restartWith({ TRUST_PROXY: 'loopback' }));

  test('each address has its own limit, whatever it claims to forward', async () => {
    await leaveOneCall('address', '192.0.2.1');
    await regionFrom('192.0.2.1').expect(200);
    await regionFrom('192.0.2.9, 192.0.2.1').expect(429);
    await regionFrom('192.0.2.2').expect(200);
  });

  test('an IPv6 network counts as one address', async () => {
    await leaveOneCall('address', '2001:db8:0:7::1');
    await regionFrom('2001:db8:0:7::2').expect(200);
    await regionFrom('2001:0DB8::7:1:2:3:4').expect(429);
    await regionFrom('2001:db8:0:8::1').expect(200);
  });

  test('socket handshakes count, even those without a session', async () => {
    const shake = (address) => openSocket(server.url, { token: 'none' }, via(address));
    await leaveOneCall('address', '192.0.2.3');
    await expect(shake('192.0.2.3')).rejects.toThrow('unauthenticated');
    await expect(shake('192.0.2.3')).rejects.toThrow('rate_limited');
    await expect(shake('192.0.2.4')).rejects.toThrow('unauthenticated');
  });

  test("an account's limit follows it from address to address", async () => {
    const person = await addPerson(server);
    await leaveOneCall('account', person.id);
    await server.api(person).get('/me').set(via('192.0.2.5')).expect(200);
    await server.api(person).get('/me').set(via('192.0.2.6')).expect(429);
    await server
      .api(await addPerson(server))
      .get('/me')
      .set(via('192.0.2.6'))
      .expect(200);
  });

  test('one address cannot send codes to number after number', async () => {
    const send = () =>
      server.api().post('/auth/otp/request').set(via('192.0.2.7')).send({ phone: newPhone() });
    await leaveOneCall('smsByAddress', '192.0.2.7');
    await send().expect(200);
    expect((await send().expect(429)).body.code).toBe('rate_limited');
  });
});

test('RATE_LIMITS=off lifts them', async () => {
  await restartWith({ RATE_LIMITS: 'off' });
  await leaveOneCall('address', '127.0.0.1');
  await regionFrom('192.0.2.1').expect(200);
  await regionFrom('192.0.2.1').expect(200);
});
