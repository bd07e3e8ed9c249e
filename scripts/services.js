// Throwaway PostgreSQL and Redis servers on loopback, for the scripts and for tests.
import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { postgresProgram, requireProgram } from './programs.js';
import { Failure } from './run.js';

const LOOPBACK = '127.0.0.1';

export async function freePort() {
  const probe = createServer().listen(0, LOOPBACK);
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** `stop` and `start` make an outage: the port and the data stay. `remove` ends it for good. */
class Service {
  #child;

  constructor(url, program, args, options) {
    Object.assign(this, { url, program, args, options });
  }

  async start() {
    const child = spawn(this.program, this.args, this.options);
    let log = '';
    await new Promise((resolve, reject) => {
      const read = (chunk) => {
        log = (log + chunk).slice(-2000);
        if (/ready to accept connections/i.test(log)) resolve();
      };
      child.stdout.on('data', read);
      child.stderr.on('data', read);
      child.once('error', reject);
      child.once('close', () => reject(new Failure(`${this.program} did not start: ${log}`)));
    });
    this.#child = child;
    return this;
  }

  /** SIGINT makes both shut down without waiting for their clients. */
  async stop(signal = 'SIGINT') {
    this.#child?.kill('SIGCONT');
    if (this.#child?.kill(signal)) await once(this.#child, 'exit');
  }

  /** Leaves connections open and unanswered, until `stop`. */
  freeze() {
    this.#child.kill('SIGSTOP');
  }

  async remove() {
    await this.stop();
    rmSync(this.options.cwd, { recursive: true, force: true });
  }
}

/** PostgreSQL refuses to run as root. */
function unprivileged() {
  if (process.getuid?.() !== 0) return {};
  const id = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

/** Tests open many pools at once, and nothing that they write need outlive a power cut. */
const FOR_TESTS = { fsync: 'off', max_connections: 300 };

export async function startPostgres(settings = FOR_TESTS) {
  const initdb = postgresProgram('initdb');
  const cwd = mkdtempSync(join(tmpdir(), 'sekka-postgres-'));
  const options = { cwd, ...unprivileged(), env: { ...process.env, LC_ALL: 'C' } };
  if (options.uid !== undefined) chownSync(cwd, options.uid, options.gid);
  const flags = ['-D', 'data', '-U', 'postgres', '-E', 'UTF8', '-A', 'scram-sha-256', '--no-sync'];
  // Other users of the machine can reach loopback too.
  const password = randomUUID();
  writeFileSync(join(cwd, 'password'), password, { mode: 0o644 });
  const made = spawnSync(initdb, [...flags, '--pwfile', 'password'], options);
  if (made.status !== 0) {
    rmSync(cwd, { recursive: true });
    throw new Failure(`initdb failed: ${made.error?.message ?? String(made.stderr).trim()}`);
  }
  const port = await freePort();
  const all = { port, listen_addresses: LOOPBACK, unix_socket_directories: '', ...settings };
  const args = ['-D', 'data', ...Object.entries(all).map(([name, value]) => `--${name}=${value}`)];
  const url = `postgresql://postgres:${password}@${LOOPBACK}:${port}/postgres`;
  return new Service(url, postgresProgram('postgres'), args, options).start();
}

export async function startRedis() {
  const program = requireProgram('Redis');
  const port = await freePort();
  const cwd = mkdtempSync(join(tmpdir(), 'sekka-redis-'));
  const args = ['--bind', LOOPBACK, '--port', String(port), '--save', ''];
  return new Service(`redis://${LOOPBACK}:${port}`, program, args, { cwd }).start();
}

/** Gives `use` a TEST_DATABASE_URL: the user's own, or that of a server which lasts as long. */
export async function withPostgres(use, settings) {
  if (process.env.TEST_DATABASE_URL) return use({});
  const postgres = await startPostgres(settings);
  try {
    return await use({ TEST_DATABASE_URL: postgres.url });
  } finally {
    await postgres.remove();
  }
}
