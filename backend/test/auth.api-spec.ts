import { DAY_MS, HOUR_MS, MINUTE_MS, user } from '@sekka/contract';
import { addPerson, newPhone } from './support/fixtures.js';
import { REVIEWER_PHONE, serverForFile } from './support/server.js';

const server = serverForFile();

const request = (phone) => server.api().post('/auth/otp/request').send({ phone });
const verify = (phone, code) => server.api().post('/auth/otp/verify').send({ phone, code });
const otherThan = (code) => (code === '000000' ? '000001' : '000000');
const inArabicDigits = (text) => text.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);
const statuses = (replies) => replies.map((reply) => reply.status).sort();

async function codeFor(phone) {
  await request(phone).expect(200);
  return server.lastCode(phone);
}

async function personWithPin() {
  const person = await addPerson(server);
  await server.api(person).post('/auth/pin').send({ pin: '2749' }).expect(200);
  return { ...person, unlock: (pin) => server.api(person).post('/auth/pin/unlock').send({ pin }) };
}

describe('sign-in codes', () => {
  test('every way of writing a number or a code reaches one account', async () => {
    const replies = [];
    for (const typed of ['٠١٠٠١٢٣٤٥٦٧', '010 0123-4567', '+20 0100 123 4567', '00201001234567']) {
      server.clock.advance(MINUTE_MS);
      expect((await request(typed)).body).toEqual({ resendAfter: 60 });
      const code = inArabicDigits(server.lastCode('+201001234567'));
      replies.push((await verify(typed, code).expect(200)).body);
    }
    expect(replies.map((reply) => reply.isNew)).toEqual([true, false, false, false]);
    expect(new Set(replies.map((reply) => reply.user.id)).size).toBe(1);
    expect(user.strict().parse(replies[0].user).phone).toBe('+201001234567');
  });

  test('a mobile of any country is taken, a landline is not', async () => {
    await request('+44 7400 123456').expect(200);
    expect((await request('02 2345 6789').expect(422)).body.fields).toEqual({ phone: 'bad_phone' });
  });

  test('a code works once, for ten minutes', async () => {
    const [first, second] = [newPhone(), newPhone()];
    const codes = [await codeFor(first), await codeFor(second)];
    server.clock.advance(10 * MINUTE_MS - 1);
    const twice = await Promise.all([verify(first, codes[0]), verify(first, codes[0])]);
    expect(statuses(twice)).toEqual([200, 422]);
    server.clock.advance(1);
    expect((await verify(second, codes[1])).body.code).toBe('wrong_code');
  });

  test('a resend waits 60 s, and there are three an hour', async () => {
    const phone = newPhone();
    expect(statuses(await Promise.all([request(phone), request(phone)]))).toEqual([200, 429]);
    server.clock.advance(59_000);
    await request(phone).expect(429).expect('retry-after', '1');
    for (let resend = 0; resend < 3; resend += 1) {
      server.clock.advance(MINUTE_MS);
      await request(phone).expect(200);
    }
    server.clock.advance(MINUTE_MS);
    const { body } = await request(phone).expect(429);
    expect(body.code).toBe('code_limit');
    server.clock.advance(body.retryAfter * 1000);
    await request(phone).expect(200);
  });

  test('parallel guesses get five tries, and the lock outlives a restart', async () => {
    const phone = newPhone();
    const code = await codeFor(phone);
    const guesses = await Promise.all(
      Array.from({ length: 20 }, () => verify(phone, otherThan(code))),
    );
    expect(statuses(guesses)).toEqual([...Array(5).fill(422), ...Array(15).fill(429)]);
    await server.restart();
    expect((await verify(phone, code).expect(429)).body.retryAfter).toBe(3600);
    server.clock.advance(HOUR_MS);
    await verify(phone, await codeFor(phone)).expect(200);
  });
});

describe('PINs', () => {
  test.each(['0000', '1234', '4321', '١٢٣٤', '6789'])('%s is too easy to guess', async (pin) => {
    const reply = await server
      .api(await addPerson(server))
      .post('/auth/pin')
      .send({ pin });
    expect(reply.body).toMatchObject({ code: 'weak_pin', fields: { pin: 'weak_pin' } });
  });

  test('one set in Arabic digits unlocks in Latin ones, and reaches no log', async () => {
    const person = await addPerson(server);
    const set = await server.api(person).post('/auth/pin').send({ pin: '٢٧٤٩', name: ' Hala ' });
    expect(set.body.name).toBe('Hala');
    await server.api(person).post('/auth/pin/unlock').send({ pin: '2749' }).expect(200);
    expect(server.logLines.join()).not.toMatch(new RegExp(`"2749"|٢٧٤٩|${person.token}`));
  });

  test('a right PIN resets the count, and the fifth wrong one in a row ends the session', async () => {
    const person = await personWithPin();
    await person.unlock('1111').expect(422);
    await person.unlock('2749').expect(200);
    for (const triesLeft of [4, 3, 2, 1]) {
      expect((await person.unlock('1111').expect(422)).body.triesLeft).toBe(triesLeft);
    }
    await person.unlock('1111').expect(401);
    await person.unlock('2749').expect(401);
  });

  test('parallel guesses get no more tries', async () => {
    const person = await personWithPin();
    const guesses = await Promise.all(
      Array.from({ length: 12 }, (_, n) => person.unlock(`${5000 + n}`)),
    );
    expect(statuses(guesses)).toEqual([...Array(8).fill(401), ...Array(4).fill(422)]);
  });

  test('changing one needs the current one, and wrong tries count', async () => {
    const person = await personWithPin();
    const change = (currentPin) =>
      server.api(person).post('/auth/pin').send({ pin: '8051', currentPin });
    expect((await change(undefined)).body.fields).toEqual({ currentPin: 'required' });
    expect((await change('1111')).body.triesLeft).toBe(4);
    await change('2749').expect(200);
    await person.unlock('8051').expect(200);
  });
});

describe('sessions', () => {
  test('sign-out ends the session and its sockets', async () => {
    const person = await addPerson(server);
    const device = { pushToken: 'local', platform: 'web', biometricsOn: false };
    await server.api(person).put('/devices').send(device).expect(204);
    const { socket } = await server.socket(person);
    const closed = new Promise((resolve) => socket.once('disconnect', resolve));
    await server.api(person).post('/auth/sign-out').expect(204);
    await closed;
    await server.api(person).get('/me').expect(401);
    await expect(server.socket(person)).rejects.toThrow('unauthenticated');
    expect(await server.db.device.count({ where: { userId: person.id } })).toBe(0);
  });

  test('a session lasts until it is 90 days unused', async () => {
    const person = await addPerson(server);
    for (const [days, status] of [
      [89, 200],
      [89, 200],
      [90, 401],
    ]) {
      server.clock.advance(days * DAY_MS);
      await server.api(person).get('/me').expect(status);
    }
    await server.sweep();
    expect(await server.db.session.count({ where: { userId: person.id } })).toBe(0);
  });

  test('anyone may take the driver role; a status or the reviewer role cannot be taken', async () => {
    const me = server.api(await addPerson(server));
    const { body } = await me.patch('/me').send({ activeRole: 'driver' }).expect(200);
    expect(body.roles).toEqual(['passenger', 'driver']);
    const refused = await me.patch('/me').send({ idStatus: 'verified' }).expect(422);
    expect(refused.body.fields).toEqual({ idStatus: 'unknown_field' });
    await me.patch('/me').send({ activeRole: 'reviewer' }).expect(422);
    const reviewer = await addPerson(server, { phone: REVIEWER_PHONE });
    expect((await server.api(reviewer).get('/me')).body.roles).toContain('reviewer');
  });
});
