import { startPostgres, startRedis } from '../../scripts/services.js';
import { RATE_LIMITS } from '../src/limits/rate-limits.js';
import { newPhone } from './support/fixtures.js';
import { eventually, processLauncher } from './support/process.js';
import { storageForFile } from './support/storage.js';

const launch = processLauncher(afterAll);
const newStorage = storageForFile();

let postgres, redis, first, second;

beforeAll(async () => {
  postgres = await startPostgres();
  redis = await startRedis();
  const shared = { DATABASE_URL: postgres.url, REDIS_URL: redis.url, TRUST_PROXY: 'loopback' };
  const env = { ...(await newStorage()), ...shared };
  [first, second] = await Promise.all([launch(env).ready(), launch(env).ready()]);
});
afterAll(() => Promise.all([postgres?.remove(), redis?.remove()]));

test('a sign-out on one server closes the socket on another', async () => {
  const person = await first.signIn(newPhone());
  const { socket, watch } = await second.socket(person);
  await watch([]);
  await first.api(person).post('/auth/sign-out').expect(204);
  await eventually(() => socket.disconnected, 5000);
  await second.api(person).get('/me').expect(401);
});

test('the servers share one rate limit', async () => {
  const send = (server) =>
    server
      .api()
      .post('/auth/otp/request')
      .set('x-forwarded-for', '192.0.2.1')
      .send({ phone: newPhone() });
  for (let call = 0; call < RATE_LIMITS.smsByAddress.points; call += 1)
    await send(first).expect(200);
  await send(second).expect(429);
});

test('without the database calls get 503, and they work again when it returns', async () => {
  const person = await first.signIn(newPhone());
  await postgres.stop();
  for (const call of [
    () => first.api().get('/health'),
    () => first.api(person).get('/me'),
    () => first.api().post('/auth/otp/request').send({ phone: newPhone() }),
  ]) {
    expect((await call().expect(503)).body.code).toBe('unavailable');
  }
  await first.api().get('/health/live').expect(200);
  await expect(first.socket(person)).rejects.toThrow('unavailable');
  await postgres.start();
  await first.api(person).get('/me').expect(200);
});

test('without Redis a sign-out still closes sockets on both, and a shutdown is clean', async () => {
  await redis.stop();
  const person = await first.signIn(newPhone());
  const [near, far] = [await first.socket(person), await second.socket(person)];
  await Promise.all([near.watch([]), far.watch([])]);
  await first.api(person).post('/auth/sign-out').expect(204);
  await eventually(() => near.socket.disconnected, 5000);
  await eventually(() => far.socket.disconnected);
  expect([await first.stop(), first.stderr]).toEqual([0, '']);
  await redis.start();
  expect([await second.stop(), second.stderr]).toEqual([0, '']);
});
