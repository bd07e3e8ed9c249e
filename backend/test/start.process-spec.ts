import { once } from 'node:events';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { freePort } from '../../scripts/services.js';
import { eventually, processLauncher } from './support/process.js';
import { storageForFile } from './support/storage.js';

const launch = processLauncher();
const newStorage = storageForFile();
const PHONE = '+201001234567';

let storage;
beforeAll(async () => void (storage = await newStorage()));

async function refusal(env) {
  const server = launch({ ...storage, ...env });
  expect(await server.exited).toBe(1);
  expect(server.stderr).toMatch(/^[^\n]+\.\n$/);
  return server.stderr;
}

describe('a refused start is one sentence and a failing exit', () => {
  test.each([
    [{ PORT: 'eighty' }, 'PORT must be a port'],
    [{ NODE_ENV: 'production' }, 'needs APP_SECRET, SMS_GATEWAY_URL, REVIEWER_PHONES.'],
    [{ NODE_ENV: 'production', DEMO: '1' }, 'DEMO=1 is refused'],
    [{ REVIEWER_PHONES: '01001234567, 12' }, 'REVIEWER_PHONES holds "12"'],
    [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY must be off'],
    [{ DATA_DIR: process.execPath }, 'cannot be used'],
  ])('%j', async (env, words) => {
    expect(await refusal(env)).toContain(words);
  });

  test('a region file that is not JSON', async () => {
    const REGION_FILE = join(storage.DATA_DIR, 'region.json');
    writeFileSync(REGION_FILE, '{\n  "country": EG\n}');
    expect(await refusal({ REGION_FILE })).toContain('it must be JSON');
  });

  test('a database that does not answer, without its password', async () => {
    const DATABASE_URL = `postgresql://sekka:hunter22@localhost:${await freePort()}/sekka`;
    const sentence = await refusal({ DATABASE_URL });
    expect(sentence).toMatch(/cannot be reached: .*ECONNREFUSED/);
    expect(sentence).not.toContain('hunter22');
  });

  test('a busy port', async () => {
    const other = createServer().listen(0, '127.0.0.1');
    await once(other, 'listening');
    const PORT = String(other.address().port);
    const sentence = await refusal({ PORT }).finally(() => other.close());
    expect(sentence).toContain(`Port ${PORT} is already in use`);
  });

  test('a damaged embedded database', async () => {
    await (await launch(storage).ready()).stop();
    const control = join(storage.DATA_DIR, 'database/global/pg_control');
    const sound = readFileSync(control);
    writeFileSync(control, Buffer.alloc(sound.length));
    const sentence = await refusal({}).finally(() => writeFileSync(control, sound));
    expect(sentence).toContain('cannot be opened');
  });
});

describe("the embedded database's folder", () => {
  test('is refused to a second server, even while the first is paused', async () => {
    const first = await launch(storage).ready();
    expect(await refusal({})).toContain('Another server is using');
    first.child.kill('SIGSTOP');
    expect(await refusal({})).toContain('Another server is using');
    first.child.kill('SIGCONT');
    await first.api().get('/health').expect(200);
    expect(await first.stop()).toBe(0);
  });

  test('opens again after a kill, with what was committed', async () => {
    // A quiet log still shows the sign-in code.
    const first = await launch({ ...storage, LOG_LEVEL: 'silent' }).ready();
    const person = await first.signIn(PHONE);
    await first.stop('SIGKILL');
    const second = await launch(storage).ready();
    expect((await second.api(person).get('/me').expect(200)).body.phone).toBe(PHONE);
    await second.stop();
  });
});

describe('SIGTERM', () => {
  /** A call that the server has begun to read, and whose body is still to come. */
  async function openCall(server) {
    const headers = { 'content-type': 'application/json', expect: '100-continue' };
    const call = request(`${server.url}/api/auth/otp/request`, { method: 'POST', headers });
    await once(call, 'continue');
    return call;
  }

  test('takes no new call, finishes the open one, closes sockets and releases the lock', async () => {
    const lock = join(storage.DATA_DIR, 'database.lock');
    const server = await launch(storage).ready();
    const { socket } = await server.socket(await server.signIn('+201001234568'));
    const call = await openCall(server);
    const exited = server.stop();
    await eventually(() =>
      fetch(`${server.url}/api/health`).then(
        () => false,
        () => true,
      ),
    );
    expect(existsSync(lock)).toBe(true);

    const [reply] = await once(call.end(JSON.stringify({ phone: '+201001234569' })), 'response');
    expect(reply.resume().statusCode).toBe(200);
    expect(await exited).toBe(0);
    expect([socket.connected, existsSync(lock), server.stderr]).toEqual([false, false, '']);
  });

  test('is not held up for ever by a client that has stalled', async () => {
    const server = await launch(storage).ready();
    const cutOff = once(await openCall(server), 'error');
    expect(await server.stop()).toBe(0);
    expect((await cutOff)[0].code).toBe('ECONNRESET');
  });
});
