import { Sessions } from '../src/auth/sessions.js';
import { addPerson } from './support/fixtures.js';
import { eventually } from './support/process.js';
import { serverForFile } from './support/server.js';
import { openSocket } from './support/socket.js';

const server = serverForFile();

test('a phone may send its token as the bearer header', async () => {
  const { token } = await addPerson(server);
  const { watch } = await openSocket(server.url, {}, { authorization: `Bearer ${token}` });
  expect(await watch([])).toEqual({ ok: true });
});

test.each([undefined, '', 7, { not: null }])('the token %j opens no socket', async (token) => {
  await expect(server.socket({ token })).rejects.toThrow('unauthenticated');
});

test('a sign-out in the middle of the handshake still closes the socket', async () => {
  const person = await addPerson(server);
  const sessions = server.get(Sessions);
  sessions.find = async (token) => {
    delete sessions.find;
    const caller = await sessions.find(token);
    await server.api(person).post('/auth/sign-out').expect(204);
    return caller;
  };
  const { socket } = await server.socket(person);
  // Well before the sweep would.
  await eventually(() => socket.disconnected, 5000);
});

test('the sweep closes the socket of a session that ended unannounced, and no other', async () => {
  const people = [await addPerson(server), await addPerson(server)];
  const [ended, kept] = await Promise.all(people.map((person) => server.socket(person)));
  await ended.watch([]);
  await server.db.session.deleteMany({ where: { userId: people[0].id } });
  await server.sweep();
  await eventually(() => ended.socket.disconnected, 5000);
  expect(await kept.watch([])).toEqual({ ok: true });
});
