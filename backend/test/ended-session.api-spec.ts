import { Pins } from '../src/auth/pins.js';
import { Sessions } from '../src/auth/sessions.js';
import { PushChannel } from '../src/notifications/push-channel.js';
import { addPerson } from './support/fixtures.js';
import { serverForFile } from './support/server.js';

const server = serverForFile();

const DEVICE = { pushToken: 'token', platform: 'ios', biometricsOn: false };

const WRITES = {
  'setting a PIN': (caller) => server.get(Pins).set(caller, { pin: '2749', name: 'Too Late' }),
  'recording a device': (caller) => server.get(PushChannel).register(caller, DEVICE),
};

const ENDINGS = {
  'a sign-out': (person) => server.api(person).post('/auth/sign-out').expect(204),
  'a deletion': (person) => server.api(person).delete('/me').expect(204),
  // A deletion empties the account first, and ends its sessions afterwards.
  'the first step of a deletion': ({ id }) =>
    server.db.user.update({ where: { id }, data: { deletedAt: server.clock.now(), phone: null } }),
};

describe.each(Object.keys(WRITES))('%s, once the session has been checked,', (write) => {
  test.each(Object.keys(ENDINGS))('gets 401 and stores nothing if %s comes first', async (end) => {
    const person = await addPerson(server);
    const caller = await server.get(Sessions).find(person.token);
    await ENDINGS[end](person);

    await expect(WRITES[write](caller)).rejects.toMatchObject({ status: 401 });
    expect(await server.db.device.count()).toBe(0);
    expect(await server.db.user.count({ where: { name: 'Too Late' } })).toBe(0);
  });
});
