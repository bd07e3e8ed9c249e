import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS, IMAGE_LIMITS } from '@sekka/contract';
import sharp from 'sharp';
import { Images } from '../src/files/images.js';
import { RATE_LIMITS, RateLimits } from '../src/limits/rate-limits.js';
import { addDriver, addPerson, addTrip, addVehicle } from './support/fixtures.js';
import { serverForFile } from './support/server.js';
import { JPEG, picture, sendPhoto } from './support/uploads.js';

const server = serverForFile({ RATE_LIMITS: 'on' });

const images = () => server.get(Images);
const keyOf = async (person) => (await sendPhoto(server, person).expect(201)).body.fileKey;

/** Whether the record and both sizes exist. Anything in between fails the test. */
async function isKept(key) {
  const names = await readdir(join(server.storage.env.DATA_DIR, 'files'));
  const rows = await server.db.storedFile.count({ where: { key } });
  expect(names.filter((name) => name.startsWith(key))).toHaveLength(rows * 2);
  return rows === 1;
}

test('a sideways JPEG with GPS tags is stored upright without them', async () => {
  const source = await picture(1200, 600)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '30/1 2/1 0/1' } })
    .jpeg()
    .toBuffer();
  const { body } = await sendPhoto(server, await addPerson(server), source).expect(201);
  const stored = await sharp((await server.api().get(`/files/${body.fileKey}`)).body).metadata();
  expect(stored).toMatchObject({ format: 'jpeg', width: 600, height: 1200 });
  expect(stored.exif).toBeUndefined();
});

test('content decides, whatever the name and type say', async () => {
  const person = await addPerson(server);
  const png = await picture(400, 300).png().toBuffer();
  await sendPhoto(server, person, png).expect(201);
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const [bytes, code] of [
    [Buffer.from('%PDF-1.7\n'), 'not_an_image'],
    [Buffer.from(svg), 'not_an_image'],
    [await picture().webp().toBuffer(), 'not_an_image'],
    [Buffer.alloc(0), 'not_an_image'],
    [JPEG.subarray(0, 20), 'damaged_image'],
    [png.subarray(0, png.length / 2), 'damaged_image'],
  ]) {
    const { body } = await sendPhoto(server, person, bytes).expect(422);
    expect(body).toMatchObject({ code, fields: { file: code } });
  }
  expect(await server.db.storedFile.count({ where: { ownerId: person.id } })).toBe(1);
});

test('5 MB and 50 megapixels pass, and more gets 413', async () => {
  const person = await addPerson(server);
  const padded = (length) => Buffer.concat([JPEG], length);
  await sendPhoto(server, person, padded(IMAGE_LIMITS.bytes)).expect(201);
  await sendPhoto(server, person, padded(IMAGE_LIMITS.bytes + 1)).expect(413, /5 MB/);
  const wide = (height) => picture(10_000, height).jpeg({ optimiseCoding: false }).toBuffer();
  await sendPhoto(server, person, await wide(5000)).expect(201);
  await sendPhoto(server, person, await wide(5001)).expect(413, /50 megapixels/);
});

test('an odd form is refused with its cause', async () => {
  const person = await addPerson(server);
  const post = () => server.api(person).post('/files');
  await server.api().post('/files').attach('file', JPEG, 'a.jpg').expect(401);
  for (const call of [post, () => post().send({ file: 'x' }), () => post().field('file', 'x')]) {
    expect((await call().expect(422)).body.fields).toEqual({ file: 'required' });
  }
  for (const call of [
    () => post().attach('photo', JPEG, 'a.jpg'),
    () => post().attach('file', JPEG, 'a.jpg').attach('file', JPEG, 'b.jpg'),
    () => post().field('note', 'x'.repeat(2000)),
    () => post().type('multipart/form-data').send('no boundary'),
    () => post().type('multipart/form-data; boundary=b').send('--b\r\ncut short'),
    () => post().type('multipart/mixed; boundary=b').send('--b--'),
  ]) {
    await call().expect(400, /one photo in the field/);
  }
});

test("an account's uploads are limited", async () => {
  const person = await addPerson(server);
  for (let call = 1; call < RATE_LIMITS.uploadByAccount.points; call += 1) {
    await server.get(RateLimits).spend('uploadByAccount', person.id);
  }
  await sendPhoto(server, person).expect(201);
  await sendPhoto(server, person).expect(429);
  await sendPhoto(server, await addPerson(server)).expect(201);
});

test("only one's own photos can be attached", async () => {
  const owner = await addPerson(server);
  const own = await keyOf(owner);
  const about = { ownerId: owner.id, purpose: 'document' };
  const document = await images().receive(await images().prepare(JPEG), about, (_, key) => key);
  const attach = (keys) =>
    server.transact((work) => images().requirePhotos(work, owner.id, keys, 'photoKeys'));
  await attach([own, own]);
  const others = await keyOf(await addPerson(server));
  for (const key of [others, document, randomUUID(), 'photo.jpg', own.toUpperCase()]) {
    await expect(attach([own, key])).rejects.toMatchObject({
      status: 422,
      body: { fields: { photoKeys: 'unknown_photo' } },
    });
  }
});

test('after a day only what is in use is kept, and it is not looked at again', async () => {
  const driver = await addDriver(server);
  const [unused, portrait, onVehicle, onBooking] = [
    await keyOf(driver),
    await keyOf(driver),
    await keyOf(driver),
    await keyOf(driver),
  ];
  await server.db.user.update({ where: { id: driver.id }, data: { photoKey: portrait } });
  const vehicle = await addVehicle(server, driver, { photoKeys: [onVehicle] });
  const trip = await addTrip(server, { driver, vehicle, departAt: server.clock.in(9 * DAY_MS) });
  await server.db.booking.create({
    data: {
      ...{ passengerId: (await addPerson(server)).id, driverId: driver.id, tripId: trip.id },
      ...{ seats: 1, seatsHeld: 1, private: false, passengerNames: ['Salma'], status: 'cancelled' },
      ...{ total: '180.00', currency: 'EGP', originCity: 'cairo', destCity: 'alexandria' },
      ...{ boardAt: trip.departAt, departAt: trip.departAt, dueAt: trip.departAt },
      vehicle: { photoKeys: [onBooking] },
      createdAt: server.clock.now(),
    },
  });

  server.clock.advance(DAY_MS - 1);
  await server.sweep();
  expect(await isKept(unused)).toBe(true);
  server.clock.advance(1);
  await server.sweep();
  const kept = () => Promise.all([unused, portrait, onVehicle, onBooking].map(isKept));
  expect(await kept()).toEqual([false, true, true, true]);
  expect(await server.db.storedFile.count({ where: { sweepAt: { not: null } } })).toBe(0);

  await server.db.user.update({ where: { id: driver.id }, data: { photoKey: null } });
  await server.transact((work) => images().release(work, [portrait, onVehicle, onBooking]));
  await server.sweep();
  expect(await kept()).toEqual([false, false, true, true]);
});

test('the bytes of an upload that was rolled back are swept too', async () => {
  const about = { ownerId: (await addPerson(server)).id, purpose: 'document' };
  const failing = (_, key) => Promise.reject(new Error(key));
  const { message: key } = await images()
    .receive(await images().prepare(JPEG), about, failing)
    .catch((error) => error);
  expect(await isKept(key)).toBe(true);
  server.clock.advance(DAY_MS);
  await server.sweep();
  expect(await isKept(key)).toBe(false);
});

test("erasing a person's files spares other people's, and can be repeated", async () => {
  const [leaving, staying] = [await addPerson(server), await addPerson(server)];
  const keys = [await keyOf(leaving), await keyOf(leaving), await keyOf(staying)];
  await images().eraseOwnedBy(leaving.id);
  await images().eraseOwnedBy(leaving.id);
  expect(await Promise.all(keys.map(isKept))).toEqual([false, false, true]);
});
