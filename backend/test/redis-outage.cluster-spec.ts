import { Redis } from 'ioredis';
import { startPostgres, startRedis } from '../../scripts/services.js';
import { book } from './bookings/client.js';
import { addCrowd, startSeeder } from './faults/scene.js';
import { addPerson } from './support/fixtures.js';
import { eventually, processLauncher } from './support/process.js';

const launch = processLauncher(afterAll);

let postgres, redis, seeder, crowd, env, first, second;

beforeAll(async () => {
  [postgres, redis] = await Promise.all([startPostgres(), startRedis()]);
  await redis.stop();
  seeder = await startSeeder({ DATABASE_URL: postgres.url });
  crowd = await addCrowd(seeder);
  env = { ...seeder.shared, REDIS_URL: redis.url, RATE_LIMITS: 'on' };
  [first, second] = await Promise.all([launch(env).ready(), launch(env).ready()]);
}, 180_000);
afterAll(async () => {
  await seeder?.remove();
  await Promise.all([postgres?.remove(), redis?.remove()]);
});

async function askRedis(...command: [string, ...string[]]) {
  const client = new Redis(redis.url);
  return client.call(...command).finally(() => client.disconnect());
}

/** Nothing here may wait for Redis, which does not come back until this has ended. */
async function expectToWorkAlone() {
  const [[passenger], [trip]] = [crowd.passengers, crowd.trips];
  const driver = await first.socket(trip.driver);
  await driver.watch([]);
  const { body } = await book(first, passenger, trip).expect(201);
  expect(await driver.received()).toContainEqual(
    expect.objectContaining({ type: 'booking.created', bookingId: body.id }),
  );

  const leaving = await addPerson(seeder);
  const { socket, watch } = await first.socket(leaving);
  await watch([]);
  await first.api(leaving).post('/auth/sign-out').expect(204);
  await eventually(() => socket.disconnected, 5000);
}

async function expectSharingToResume() {
  await redis.start();
  // Each server has a connection for limits, one that publishes and one that listens.
  await eventually(async () => {
    const clients = await askRedis('client', 'list');
    return clients.match(/^id=/gm).length === 7 && clients.match(/ psub=1 /g)?.length === 2;
  });
  await Promise.all([first, second].map((server) => server.api().get('/health').expect(200)));
  // What could not be sent was dropped: a queue of it would grow for as long as the outage lasts.
  expect(await askRedis('info', 'commandstats')).not.toContain('cmdstat_publish');

  const [[, passenger], [trip]] = [crowd.passengers, crowd.trips];
  const driver = await second.socket(trip.driver);
  await driver.watch([]);
  await eventually(async () => {
    await book(first, passenger, trip).expect(201);
    const heard = (await driver.received()).some(({ type }) => type === 'booking.created');
    return heard && (await askRedis('exists', `limit:account:${passenger.id}`)) === 1;
  });
}

test('servers that start without Redis work alone, and share once it is there', async () => {
  await expectToWorkAlone();
  await expectSharingToResume();
});

test('the same when Redis is killed', async () => {
  await redis.stop('SIGKILL');
  await expectToWorkAlone();
  await expectSharingToResume();
});

test('the same when Redis stops answering', async () => {
  redis.freeze();
  await expectToWorkAlone();
  await first.printed(/(Socket timeout)/);
  await redis.stop('SIGKILL');
  await expectSharingToResume();
});

test('a password that Redis refuses stops the start with one sentence', async () => {
  const url = Object.assign(new URL(redis.url), { username: 'sekka', password: 'hunter22' });
  const server = launch({ ...env, REDIS_URL: url.href });
  expect(await server.exited).toBe(1);
  expect(server.stderr).toMatch(/^Redis at REDIS_URL refuses this server: WRONGPASS[^\n]+\.\n$/);
  expect(server.stderr + server.stdout).not.toContain('hunter22');
});

test('neither server has crashed, and both shut down cleanly while Redis is silent', async () => {
  redis.freeze();
  for (const server of [first, second])
    expect([await server.stop(), server.stderr]).toEqual([0, '']);
});
