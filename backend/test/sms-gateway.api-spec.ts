import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { MINUTE_MS } from '@sekka/contract';
import { newPhone } from './support/fixtures.js';
import { serverForFile } from './support/server.js';

const received = [];
let answer;

const gateway = createServer(async (call, reply) => {
  const body = await json(call);
  received.push({ ...body, path: call.url, authorization: call.headers.authorization });
  answer(reply, body);
});
await once(gateway.listen(0, '127.0.0.1'), 'listening');
afterAll(() => gateway.close().closeAllConnections());
beforeEach(() => void (answer = (reply) => reply.end()));

const server = serverForFile({
  SMS_GATEWAY_URL: `http://sekka:hunter%4022@127.0.0.1:${gateway.address().port}/send`,
});

const request = (body) => server.api().post('/auth/otp/request').send(body);
const verify = (phone, code) => server.api().post('/auth/otp/verify').send({ phone, code });
const lastCode = () => /\d{6}/.exec(received.at(-1).text)[0];

afterEach(() => {
  expect(server.logLines.join()).not.toMatch(new RegExp(`\\b${lastCode()}\\b|hunter`));
});

test.each([
  ['en', '01001234567', '+201001234567', /^Your Sekka code is \d{6}\./],
  ['ar', '٠١٠٠١٢٣٤٥٦٨', '+201001234568', /^رمز الدخول إلى سكة: \d{6}\./],
])('the code goes to the gateway alone, in %s', async (language, phone, to, wording) => {
  await request({ phone, language }).expect(200, { resendAfter: 60 });
  expect(received.at(-1)).toEqual({
    to,
    text: expect.stringMatching(wording),
    path: '/send',
    authorization: `Basic ${btoa('sekka:hunter@22')}`,
  });
  await verify(phone, lastCode()).expect(200);
});

test.each([
  ['refuses, quoting the message', (reply, { text }) => reply.writeHead(500).end(text)],
  ['redirects', (reply) => reply.writeHead(307, { location: '/elsewhere' }).end()],
  ['hangs up', (reply) => reply.destroy()],
])('a gateway that %s costs no send, and the earlier code still works', async (_, failure) => {
  const phone = newPhone();
  await request({ phone }).expect(200);
  const earlier = lastCode();
  server.clock.advance(MINUTE_MS);
  answer = failure;
  for (let again = 0; again < 5; again += 1) {
    await request({ phone }).expect(503, {
      code: 'sms_failed',
      message: 'The code could not be sent',
    });
  }
  expect(received.at(-1).path).toBe('/send');
  await verify(phone, earlier).expect(200);
});

test('a gateway too slow to answer may have sent the code, so it counts and works', async () => {
  const phone = newPhone();
  answer = () => {};
  await request({ phone }).expect(200);
  await request({ phone }).expect(429);
  await verify(phone, lastCode()).expect(200);
});
