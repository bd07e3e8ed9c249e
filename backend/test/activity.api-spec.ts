import { activityApi, DAY_MS, MINUTE_MS } from '@sekka/contract';
import { marketOf } from './account/market.js';
import { serverForFile } from './support/server.js';

const server = serverForFile();
const market = marketOf(server);

/** Every item of a tab, read two at a time. */
async function listed(person, tab?) {
  const items = [];
  let cursor;
  do {
    const { body } = await server.api(person).get('/activity').query({ tab, cursor, limit: 2 });
    expect(activityApi.list.reply.parse(body)).toEqual(body);
    items.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return items;
}

const ids = (records) => records.map(({ id }) => id);

test('each tab pages through its own records, and nobody else sees them', async () => {
  const [me, driver, stranger] = [
    await market.passenger(),
    await market.driver(),
    await market.passenger(),
  ];
  const bookings = [];
  const requests = [];
  const offers = [];
  for (const days of [9, 1, 5, 7, 8]) {
    server.clock.advance(MINUTE_MS);
    bookings.push(await market.book(me, await market.publish(driver, days)));
    requests.unshift(await market.request(me));
    offers.unshift(await market.offer(driver, requests[0]));
  }
  const [last, over, soonest, cancelled, later] = bookings;
  await market.post(me, `/bookings/${cancelled.id}/cancel`);
  server.clock.advance(3 * DAY_MS);
  await server.sweep();

  const upcoming = await listed(me);
  expect(ids(upcoming)).toEqual(ids([soonest, later, last]));
  expect(upcoming).toEqual(await listed(me, 'upcoming'));
  expect(JSON.stringify(upcoming)).not.toContain(driver.phone.slice(3));
  expect(ids(await listed(me, 'history'))).toEqual(ids([cancelled, over]));
  expect(ids(await listed(me, 'requests'))).toEqual(ids(requests));
  expect(ids(await listed(me, 'offers'))).toEqual(ids(offers));
  expect(ids(await listed(driver, 'offers'))).toEqual(ids(offers));
  for (const tab of ['upcoming', 'requests', 'offers', 'history']) {
    expect(await listed(stranger, tab)).toEqual([]);
  }
});

test.each([
  ['tab=archive', 'tab'],
  ['tab=offers&cursor=nonsense', 'cursor'],
  ['limit=101', 'limit'],
])('%s is refused, naming %s', async (query, field) => {
  const person = await market.passenger();
  const { body } = await server.api(person).get(`/activity?${query}`).expect(422);
  expect(Object.keys(body.fields)).toEqual([field]);
});
