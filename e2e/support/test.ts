import { test as base, expect } from '@playwright/test';
import { App } from './app.js';
import { launchServer } from './server.js';

type Server = Awaited<ReturnType<typeof launchServer>>;

interface Fixtures {
  language: 'en' | 'ar';
  /** `empty` starts each test on a database with no rows; `sample` on the sample marketplace. */
  market: 'empty' | 'sample';
  server: Server;
  app: App;
  /** Opens a further browser, for another person. */
  newApp: (options?: object) => Promise<App>;
}

export const test = base.extend<Fixtures, { servers: Map<string, Server> }>({
  language: ['en', { option: true }],
  market: ['empty', { option: true }],

  servers: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern
    async ({}, use) => {
      const servers = new Map();
      await use(servers);
      for (const server of servers.values()) await server.remove();
    },
    { scope: 'worker' },
  ],

  server: async ({ servers, market }, use) => {
    if (!servers.has(market))
      servers.set(market, await launchServer({ DEMO: market === 'sample' ? '1' : '0' }));
    const server = servers.get(market);
    if (market === 'empty')
      await server.db.$executeRaw`TRUNCATE users, sign_in_codes, trip_legs CASCADE`;
    await use(server);
  },

  // Every test also proves that the app throws nothing and contacts no host but its own server.
  newApp: async ({ browser, server, language }, use) => {
    const faults = [];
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
    expect(faults).toEqual([]);
  },

  app: async ({ newApp }, use) => use(await newApp()),
});

export { expect };
