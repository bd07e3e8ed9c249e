import { DAY_MS } from '@sekka/contract';
import { SAMPLE_ACCOUNTS } from '../src/demo/people.js';
import { AcceptanceService } from '../src/requests/acceptance.service.js';
import { countMatchingRequests } from '../src/requests/matching.js';
import { RequestReader } from '../src/requests/request-reader.js';
import { SMALL_DEMO } from './support/demo.js';
import { serverForFile } from './support/server.js';

const server = serverForFile({ ...SMALL_DEMO });
const { passenger, driver } = SAMPLE_ACCOUNTS;

test('sample requests are added once, kept topped up, and can be accepted', async () => {
  const counts = () => Promise.all([server.db.tripRequest.count(), server.db.offer.count()]);
  const before = await counts();
  await server.restart();
  expect(await counts()).toEqual(before);

  server.clock.advance(9 * DAY_MS);
  await server.sweep();
  expect(await countMatchingRequests(server.db, driver.id, server.clock.now())).toEqual({
    matchingRequests: 5,
    liveAuctions: 3,
  });
  const { items } = await server.get(RequestReader).listOffers(passenger.id, { limit: 20 });
  const active = items.filter(({ status }) => status === 'active');
  expect(active).toHaveLength(5);
  for (const mode of ['quote', 'auction']) {
    const offer = active.find(({ request }) => request.mode === mode);
    const booking = await server.get(AcceptanceService).accept(passenger.id, offer.id);
    expect(booking.status).toBe('confirmed');
  }
});
