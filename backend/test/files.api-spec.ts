import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { Images } from '../src/files/images.js';
import { addPerson } from './support/fixtures.js';
import { REVIEWER_PHONE, serverForFile } from './support/server.js';

const server = serverForFile();

const sidewaysPhoto = () =>
  sharp({ create: { width: 1200, height: 600, channels: 3, background: 'teal' } })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '30/1 2/1 0/1' } })
    .jpeg()
    .toBuffer();

async function store(purpose) {
  const owner = await addPerson(server);
  const images = server.get(Images);
  const image = await images.prepare(await sidewaysPhoto());
  const key = await server.transact((work) =>
    images.store(work, image, { ownerId: owner.id, purpose }),
  );
  return { owner, path: `/files/${key}` };
}

test('a photo is public, cacheable, upright and without metadata', async () => {
  expect(await sharp(await sidewaysPhoto()).metadata()).toMatchObject({ orientation: 6 });
  const { path } = await store('photo');
  for (const [query, width, height] of [
    ['', 600, 1200],
    ['?size=thumb', 240, 480],
  ]) {
    const reply = await server.api().get(`${path}${query}`).expect('content-type', 'image/jpeg');
    expect(reply.headers['cache-control']).toMatch(/^public, max-age=/);
    const stored = await sharp(reply.body).metadata();
    expect(stored).toMatchObject({ width, height, hasProfile: false });
    expect(stored.exif).toBeUndefined();
  }
});

test('a document goes only to its owner or a reviewer, and is never cached', async () => {
  const { owner, path } = await store('document');
  const reviewer = await addPerson(server, { phone: REVIEWER_PHONE });
  for (const [person, status] of [
    [owner, 200],
    [reviewer, 200],
    [await addPerson(server), 404],
    [{ token: 'ended' }, 404],
    [undefined, 404],
  ]) {
    for (const size of ['full', 'thumb']) {
      const call = server.api(person).get(path).query({ size });
      await call.expect(status).expect('cache-control', 'no-store');
    }
  }
});

test('a key that names no file gets 404, and an unknown size 422', async () => {
  await server.api().get(`/files/${randomUUID()}`).expect(404);
  await server.api().get('/files/photo.jpg').expect(404);
  const { path } = await store('photo');
  await server.api().get(`${path}?size=huge`).expect(422);
});
