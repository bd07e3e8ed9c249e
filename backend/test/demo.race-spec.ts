import { DAY_MS } from '@sekka/contract';
import { inconsistentTrips, SMALL_DEMO } from './support/demo.js';
import { TestServer } from './support/server.js';
import { createStorage } from './support/storage.js';

const servers = [1, 2, 3].map(
  () => new TestServer({ ...SMALL_DEMO, APP_SECRET: 'shared by the servers' }),
);
const [first, second, alone] = servers;

afterAll(async () => {
  await second.stop();
  await Promise.all([first.remove(), alone.remove()]);
});

test('two servers that start and top up together add what one would', async () => {
  first.storage = second.storage = await createStorage();
  await Promise.all(servers.map((server) => server.start()));
  for (const server of servers) server.clock.advance(3 * DAY_MS);
  await Promise.all(servers.map((server) => server.sweep()));

  for (const table of ['trip', 'booking', 'user', 'vehicle', 'storedFile', 'driverRoute']) {
    expect(await first.db[table].count()).toBe(await alone.db[table].count());
  }
  expect(await inconsistentTrips(first)).toEqual([]);
});
