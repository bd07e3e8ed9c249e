import { randomUUID } from 'node:crypto';
import { MOST_UNREAD } from '@sekka/contract';
import { PushChannel } from '../src/notifications/push-channel.js';
import { addPerson } from './support/fixtures.js';
import { serverForFile } from './support/server.js';

const server = serverForFile();

function tell(work, { id }, count = 1) {
  const params = { originCity: 'cairo', destCity: 'tanta', price: '90.00' };
  const one = { userId: id, kind: 'offer_received', refType: 'request', params };
  const all = Array.from({ length: count }, () => ({ ...one, refId: randomUUID() }));
  return server.get(PushChannel).deliver(work, all);
}
const listOf = async (person, query = {}) =>
  (await server.api(person).get('/notifications').query(query).expect(200)).body;
const markRead = (person, body) =>
  server.api(person).post('/notifications/read').send(body).expect(204);

test("the list is one's own, newest first, in the account's language as it is now", async () => {
  const person = await addPerson(server);
  await server.transact((work) => tell(work, person, 2));
  server.clock.advance(1000);
  await server.transact((work) => tell(work, person));
  const first = await listOf(person, { limit: 2 });
  const rest = await listOf(person, { cursor: first.nextCursor });
  expect(first.unread).toBe(3);
  expect(first.items[0]).toMatchObject({
    body: 'Cairo to Tanta, 90.00 EGP.',
    createdAt: server.clock.now().toISOString(),
  });
  expect(new Set([...first.items, ...rest.items].map(({ id }) => id)).size).toBe(3);

  await server.api(person).patch('/me').send({ language: 'ar' }).expect(200);
  expect((await listOf(person)).items[0].title).toBe('عرض جديد');
  expect(await listOf(await addPerson(server))).toEqual({ items: [], nextCursor: null, unread: 0 });
});

test("marking as read takes some or all, and never another person's", async () => {
  const [person, other] = [await addPerson(server), await addPerson(server)];
  await server.transact((work) => tell(work, person, 3));
  const ids = [(await listOf(person)).items[0].id];
  await markRead(other, { ids });
  await markRead(other, {});
  await markRead(person, { ids: [] });
  expect((await listOf(person)).unread).toBe(3);
  await markRead(person, { ids });
  expect((await listOf(person)).unread).toBe(2);
  await markRead(person, undefined);
  expect((await listOf(person)).unread).toBe(0);

  await server.transact((work) => tell(work, person, MOST_UNREAD + 5));
  expect((await listOf(person)).unread).toBe(MOST_UNREAD);
});

test('nobody hears of a change that was rolled back', async () => {
  const person = await addPerson(server);
  const { socket, received } = await server.socket(person);
  const failing = (work) => tell(work, person).then(() => Promise.reject(new Error('undone')));
  await expect(server.transact(failing)).rejects.toThrow('undone');
  expect(await received()).toEqual([]);
  expect((await listOf(person)).items).toEqual([]);
  socket.close();
});

test('a session has one device record', async () => {
  const person = await addPerson(server);
  for (const biometricsOn of [false, true]) {
    const device = { pushToken: 'local', platform: 'ios', biometricsOn };
    await server.api(person).put('/devices').send(device).expect(204);
    expect(await server.db.device.findMany({ where: { userId: person.id } })).toMatchObject([
      device,
    ]);
  }
});
