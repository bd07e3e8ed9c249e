import { DAY_MS } from '@sekka/contract';
import { Images } from '../src/files/images.js';
import { addPerson, addVehicle } from './support/fixtures.js';
import { serverForFile } from './support/server.js';
import { sendDocument, sendPhoto } from './support/uploads.js';

const PHONES = ['+201099999991', '+201099999992'];
const ROUNDS = 8;
const server = serverForFile({ REVIEWER_PHONES: PHONES.join() });

let reviewers;
beforeAll(async () => {
  reviewers = await Promise.all(PHONES.map((phone) => addPerson(server, { phone })));
});

const send = async (person, kind) =>
  (await sendDocument(server, person, { kind }).expect(201)).body;
const decide = (reviewer, { id }, verdict) =>
  server.api(reviewers[reviewer]).post(`/review/documents/${id}/${verdict}`).send({ reason: 'No' });

test('two reviewers at once give one decision and one notification', async () => {
  for (let round = 0; round < ROUNDS; round += 1) {
    const person = await addPerson(server);
    const front = await send(person, 'id_front');
    const replies = await Promise.all([decide(0, front, 'approve'), decide(1, front, 'reject')]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    const { status } = replies.find(({ ok }) => ok).body;
    const where = { userId: person.id };
    expect(await server.db.document.findMany({ where })).toMatchObject([{ status }]);
    expect(await server.db.notification.findMany({ where })).toMatchObject([
      { kind: `document_${status}` },
    ]);
  }
});

test('both sides approved at once verify the person', async () => {
  for (let round = 0; round < ROUNDS; round += 1) {
    const person = await addPerson(server);
    const sides = [await send(person, 'id_front'), await send(person, 'id_back')];
    await Promise.all(sides.map((side, reviewer) => decide(reviewer, side, 'approve').expect(200)));
    expect((await server.api(person).get('/me')).body.idStatus).toBe('verified');
  }
});

test('a document sent several times at once waits once', async () => {
  const person = await addPerson(server);
  await Promise.all(Array.from({ length: ROUNDS }, () => send(person, 'id_front')));
  expect(await server.db.document.count({ where: { userId: person.id } })).toBe(1);
});

test('a photo that is being attached survives the sweep', async () => {
  const person = await addPerson(server);
  const { fileKey } = (await sendPhoto(server, person)).body;
  server.clock.advance(DAY_MS);
  await server.transact(async (work) => {
    await server.get(Images).requirePhotos(work, person.id, [fileKey], 'photoKeys');
    await server.sweep();
    await addVehicle(server, person, { photoKeys: [fileKey] });
  });
  await server.sweep();
  await server.api().get(`/files/${fileKey}`).expect(200);
});
