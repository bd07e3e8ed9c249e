import { once } from 'node:events';
import { existsSync, rmSync, statSync } from 'node:fs';
import { connect, createServer, type Server } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import lockfile from 'proper-lockfile';
import { messageOf, StartupError } from '../common/startup-error.js';

const LOCK_STALE_MS = 10_000;

/** Linux and Windows have socket names that need no file, and that go with their process. */
function beaconAddress(folder: string): string {
  const { dev, ino } = statSync(dirname(folder), { bigint: true });
  const name = `sekka-${dev}-${ino}`;
  if (process.platform === 'linux') return `\0${name}`;
  return process.platform === 'win32' ? `\\\\.\\pipe\\${name}` : join(tmpdir(), name);
}

/**
 * A paused or busy server stops refreshing its lock file, and would be taken for a dead one. The
 * system answers a local socket for as long as its process lives, so the holder keeps one open.
 */
async function openBeacon(folder: string): Promise<Server> {
  const address = beaconAddress(folder);
  if (existsSync(address)) {
    // A file that nothing answers on was left by a killed server.
    const probe = connect(address);
    await once(probe, 'connect').then(
      () => probe.destroy(),
      () => rmSync(address, { force: true }),
    );
  }
  const beacon = createServer((caller) => caller.destroy()).listen(address);
  await once(beacon, 'listening');
  return beacon;
}

/** Two processes on one folder corrupt it. Gives the function that releases the lock. */
export async function lockFolder(folder: string): Promise<() => Promise<void>> {
  let beacon: Server | undefined;
  try {
    beacon = await openBeacon(folder);
    // This one also holds between containers. The wait outlasts a lock that a killed server left.
    const unlock = await lockfile.lock(folder, {
      realpath: false,
      stale: LOCK_STALE_MS,
      update: 2000,
      retries: { retries: 24, factor: 1, minTimeout: 500 },
    });
    return () => unlock().finally(() => beacon?.close());
  } catch (error) {
    beacon?.close();
    const { code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      code === 'ELOCKED' || code === 'EADDRINUSE'
        ? `Another server is using the database in ${folder}; stop it or set another DATA_DIR.`
        : `The database in ${folder} cannot be locked: ${messageOf(error)}.`,
    );
  }
}
