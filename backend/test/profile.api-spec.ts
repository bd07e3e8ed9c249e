import { addPerson } from './support/fixtures.js';
import { serverForFile } from './support/server.js';
import { sendDocument, sendPhoto } from './support/uploads.js';

const server = serverForFile();

const setPhoto = (person, photoKey) => server.api(person).patch('/me').send({ photoKey });
const photoOf = async (person) => (await sendPhoto(server, person)).body.fileKey;

test("a profile photo cannot be another person's, or a document", async () => {
  const [me, other] = [await addPerson(server), await addPerson(server)];
  const card = await sendDocument(server, me, { kind: 'id_front' }).expect(201);
  for (const key of [await photoOf(other), card.body.fileKey]) {
    const { body } = await setPhoto(me, key).expect(422);
    expect(body.fields).toEqual({ photoKey: 'unknown_photo' });
  }
  expect((await server.api(me).get('/me')).body.photoUrl).toBeNull();
});

test('a photo that was replaced or removed is erased', async () => {
  const me = await addPerson(server);
  const keys = [await photoOf(me), await photoOf(me)];
  const served = async () => {
    await server.sweep();
    return Promise.all(keys.map(async (key) => (await server.api().get(`/files/${key}`)).status));
  };
  for (const key of keys) await setPhoto(me, key).expect(200);
  expect(await served()).toEqual([404, 200]);
  await setPhoto(me, null).expect(200);
  expect(await served()).toEqual([404, 404]);
});
