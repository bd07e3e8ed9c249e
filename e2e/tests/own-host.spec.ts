import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, test } from '../support/test.js';

test('the guard on every test notices a call to another host', async ({ app, server, faults }) => {
  let calls = 0;
  const other = createServer((_, reply) => reply.end(String((calls += 1))));
  await once(other.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${other.address().port}/`;
  try {
    await app.page.goto(server.url);
    await app.button('English', 'العربية').waitFor();
    expect(faults).toEqual([]);

    // The page's own policy stops this one, and the attempt still counts.
    await app.page.evaluate((to) => fetch(to).catch(String), url);
    await expect.poll(() => faults.join()).toContain(url);
    expect(calls).toBe(0);

    await app.page.goto(`${url}away`);
    expect(faults).toContain(`contacted ${url}away`);
    await app.page.close();
    faults.length = 0;
  } finally {
    other.close();
  }
});
