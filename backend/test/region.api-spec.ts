import { regionApi } from '@sekka/contract';
import { serverForFile } from './support/server.js';

const server = serverForFile();
const cities = (q) => server.api().get('/cities').query({ q });

test('the region is open to all, and is no demo by default', async () => {
  const { body } = await server.api().get('/region').expect(200);
  expect(regionApi.region.reply.parse(body)).toMatchObject({
    country: 'EG',
    currency: 'EGP',
    timeZone: 'Africa/Cairo',
    demo: false,
  });
});

test.each([' ALEX ', 'الاسكندريه', 'Alexandira', 'اسكند'])('%s suggests Alexandria', async (q) => {
  const { body } = await cities(q).expect(200);
  expect(body.items[0]).toEqual({
    id: 'alexandria',
    names: { en: 'Alexandria', ar: 'الإسكندرية' },
  });
});

test.each(['%', 'zzzz', '', undefined])('%s suggests nothing', async (q) => {
  await cities(q).expect(200, { items: [] });
});

test('an article alone suggests at most ten', async () => {
  expect((await cities('ال').expect(200)).body.items).toHaveLength(10);
});

test('text longer than any name is refused', async () => {
  expect((await cities('a'.repeat(81)).expect(422)).body.fields).toEqual({ q: 'too_long:80' });
});
