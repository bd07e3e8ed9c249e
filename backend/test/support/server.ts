import { pino } from 'pino';
import supertest from 'supertest';
import { Database } from '../../src/database/database.js';
import { type RunningServer, startServer } from '../../src/server.js';
import { loadSettings } from '../../src/settings/settings.js';
import { Sweeper } from '../../src/sweep/sweeper.js';
import { openSocket } from './socket.js';
import { createStorage } from './storage.js';

/** Noon in Cairo on a Monday, clear of any clock change. */
export const START = '2027-01-11T10:00:00.000Z';
export const REVIEWER_PHONE = '+201099999999';

/** Stands still until it is moved. */
export class TestClock {
  private at = new Date(START);

  now() {
    return new Date(this.at);
  }

  set(at: string | Date) {
    this.at = new Date(at);
  }

  advance(ms: number) {
    this.at = this.in(ms);
  }

  in(ms: number) {
    return new Date(this.at.getTime() + ms);
  }
}

/** The real server on a loopback port, with a database of its own and a clock that tests move. */
export class TestServer {
  readonly clock = new TestClock();
  readonly logLines: string[] = [];
  storage: Awaited<ReturnType<typeof createStorage>>;
  private running?: RunningServer;

  constructor(readonly env: Record<string, string> = {}) {}

  async start() {
    this.storage ??= await createStorage();
    const defaults = { PORT: '0', RATE_LIMITS: 'off', REVIEWER_PHONES: REVIEWER_PHONE };
    const log = pino({}, { write: (line) => void this.logLines.push(line) });
    const settings = loadSettings({ ...defaults, ...this.storage.env, ...this.env });
    this.running = await startServer(settings, { clock: this.clock, log });
  }

  async stop() {
    await this.running?.close();
    this.running = undefined;
  }

  async restart() {
    await this.stop();
    await this.start();
  }

  async remove() {
    await this.stop();
    await this.storage?.remove();
  }

  get url() {
    return this.running!.url;
  }

  get db() {
    return this.get(Database).client;
  }

  get<T>(provider: abstract new (...args: never[]) => T): T {
    return this.running!.app.get(provider, { strict: false });
  }

  transact<T>(change: Parameters<typeof Database.prototype.transact<T>>[0]) {
    return this.get(Database).transact(change);
  }

  sweep() {
    return this.get(Sweeper).run();
  }

  /** Calls below `/api`, as a stranger or with a person's token. */
  api(person?: { token: string }) {
    const agent = supertest.agent(`${this.url}/api`);
    return person ? agent.auth(person.token, { type: 'bearer' }) : agent;
  }

  lastCode(phone: string) {
    const line = this.logLines.findLast((each) => each.includes(`sms to=${phone} code=`));
    return /code=(\d{6})/.exec(line ?? '')![1];
  }

  /** A connected socket that collects its events. */
  socket(person: { token: string }) {
    return openSocket(this.url, person);
  }
}

/** A server for one test file. Its clock goes back to START before each test. */
export function serverForFile(env: Record<string, string> = {}) {
  const server = new TestServer(env);
  beforeAll(() => server.start(), 120_000);
  beforeEach(() => server.clock.set(START));
  afterAll(() => server.remove());
  return server;
}
