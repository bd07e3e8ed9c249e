/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from its pattern */
import { setTimeout as sleep } from 'node:timers/promises';
import { test as base, expect } from '@playwright/test';
import { DAY_MS, MINUTE_MS } from '@sekka/contract';
import { App } from './app.js';
import { launchServer } from './server.js';

type Server = Awaited<ReturnType<typeof launchServer>>;

const LONGEST_TEST_MS = 5 * MINUTE_MS;

function untilCairoMidnight() {
  const time = new Date().toLocaleTimeString('en-GB', { timeZone: 'Africa/Cairo' });
  return DAY_MS - Date.parse(`1970-01-01T${time}Z`);
}

interface Fixtures {
  language: 'en' | 'ar';
  /** `empty` starts each test on a database with no rows; `sample` on the sample marketplace. */
  market: 'empty' | 'sample';
  server: Server;
  app: App;
  /** What the app did that it never may. A test that ends with any fails. */
  faults: string[];
  oneDay: void;
  /** Opens a further browser, for another person. */
  newApp: (options?: object) => Promise<App>;
}

export const test = base.extend<Fixtures, { servers: Map<string, Server> }>({
  language: ['en', { option: true }],
  market: ['empty', { option: true }],

  // Tests count days from today, so one that could run past midnight starts after it.
  oneDay: [
    async ({}, use) => {
      const left = untilCairoMidnight();
      if (left < LONGEST_TEST_MS) await sleep(left);
      await use();
    },
    { auto: true, timeout: 2 * LONGEST_TEST_MS },
  ],

  servers: [
    async ({}, use) => {
      const servers = new Map();
      await use(servers);
      for (const server of servers.values()) await server.remove();
    },
    { scope: 'worker' },
  ],

  // A first start has time of its own, so that it takes none from the test that happens to be first.
  server: [
    async ({ servers, market }, use) => {
      if (!servers.has(market))
        servers.set(market, await launchServer({ DEMO: market === 'sample' ? '1' : '0' }));
      const server = servers.get(market);
      if (market === 'empty')
        await server.db.$executeRaw`TRUNCATE users, sign_in_codes, trip_legs CASCADE`;
      await use(server);
    },
    { timeout: LONGEST_TEST_MS },
  ],

  // Every test also proves that the app throws nothing and contacts no host but its own server.
  faults: async ({}, use) => {
    const faults = [];
    await use(faults);
    expect(faults).toEqual([]);
  },

  newApp: async ({ browser, server, language, faults }, use) => {
    const contexts = [];
    const ownHost = (url) =>
      /^(data|blob):/.test(url) || new URL(url).host === new URL(server.url).host;
    await use(async (options = {}) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      const page = await context.newPage();
      const note = (call) => ownHost(call.url()) || faults.push(`contacted ${call.url()}`);
      page.on('request', note).on('websocket', note);
      page.on('pageerror', (error) => faults.push(error.stack));
      page.on(
        'console',
        (line) => /Content Security Policy/.test(line.text()) && faults.push(line.text()),
      );
      return new App(page, server, language);
    });
    for (const context of contexts) await context.close();
  },

  app: async ({ newApp }, use) => use(await newApp()),
});

export { expect };
