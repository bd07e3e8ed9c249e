import { TripWriter } from '../src/trips/trip-writer.js';
import { ask } from './search/client.js';
import { addDriver, addTrip, addVehicle } from './support/fixtures.js';
import { serverForFile } from './support/server.js';

const server = serverForFile();

/** Resolves once a transaction waits for another's lock, or `done` settles without having to. */
async function blockedOr(done: Promise<unknown>) {
  let settled = false;
  void done.finally(() => (settled = true));
  const waiting = () => server.db.$queryRaw`
    SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  while (!settled && (await waiting()).length === 0);
}

test('a trip published while its driver loses verification is not found', async () => {
  const driver = await addDriver(server);
  const vehicle = await addVehicle(server, driver);
  let publishing;
  await server.transact(async (work) => {
    await work.tx.user.update({ where: { id: driver.id }, data: { driverStatus: 'rejected' } });
    await server.get(TripWriter).driverChanged(work, driver.id);
    publishing = addTrip(server, { driver, vehicle });
    await blockedOr(publishing);
  });
  await publishing;
  expect((await ask(server, '', { origin: 'cairo' })).total).toBe(0);
});
