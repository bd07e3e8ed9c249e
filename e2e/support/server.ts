import { pino } from 'pino';
import { Database } from '../../backend/dist/database/database.js';
import { startServer } from '../../backend/dist/server.js';
import { loadSettings } from '../../backend/dist/settings/settings.js';
import { createStorage } from '../../backend/test/support/storage.js';

export const REVIEWER_PHONE = '+201099999999';

/** The built server on the embedded database, in this process so that tests can set the scene. */
export async function launchServer(env = {}) {
  const storage = await createStorage('embedded');
  const logLines: string[] = [];
  const log = pino({ level: 'warn' }, { write: (line) => void logLines.push(line) });
  const settings = { PORT: '0', RATE_LIMITS: 'off', REVIEWER_PHONES: REVIEWER_PHONE };
  const running = await startServer(loadSettings({ ...settings, ...storage.env, ...env }), { log });
  const get = (provider) => running.app.get(provider, { strict: false });
  return {
    url: running.url,
    get,
    db: get(Database).client,
    clock: { now: () => new Date(), in: (ms) => new Date(Date.now() + ms) },
    transact: (change) => get(Database).transact(change),
    lastCode: (phone) =>
      /code=(\d{6})/.exec(logLines.findLast((line) => line.includes(`sms to=${phone} `)))[1],
    /** Calls the API as a person, and throws unless it succeeds. */
    async call(person, method, path, body?) {
      const reply = await fetch(`${running.url}/api${path}`, {
        method,
        headers: {
          authorization: `Bearer ${person?.token}`,
          'content-type': 'application/json',
          // The server shares this process, and after a busy spell may drop a kept connection mid-call.
          connection: 'close',
        },
        body: body && JSON.stringify(body),
      });
      if (!reply.ok) throw new Error(`${method} ${path}: ${await reply.text()}`);
      return reply.status === 204 ? undefined : reply.json();
    },
    async remove() {
      await running.close();
      await storage.remove();
    },
  };
}
