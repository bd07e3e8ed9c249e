import { HOUR_MS, searchResults } from '@sekka/contract';
import fc from 'fast-check';
import { allPages, ask, emptyMarket } from './search/client.js';
import { fillMarket, searches } from './search/market.js';
import { addDays, Oracle } from './search/oracle.js';
import { serverForFile } from './support/server.js';

const server = serverForFile();

const FAR_ZONES = ['Asia/Kathmandu', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'];

test.each([
  ['Cairo skips midnight', '2027-04-29T22:00:00Z', 'Africa/Cairo', 1],
  ['Cairo repeats its last hour', '2027-10-28T21:00:00Z', 'Africa/Cairo', 2],
  ['Havana repeats its first hour', '2027-11-07T05:00:00Z', 'America/Havana', 3],
  ['Lord Howe moves by half an hour', '2027-10-02T15:30:00Z', 'Australia/Lord_Howe', 4],
  ['the year turns', '2028-01-01T00:00:00Z', 'America/St_Johns', 5],
])(
  'search agrees with a brute-force filter when %s',
  async (_, change, zone, seed) => {
    const around = new Date(change);
    await emptyMarket(server);
    await fillMarket(server, seed, around);
    server.clock.set(new Date(+around - 48 * HOUR_MS));
    const trips = await server.db.trip.findMany({ include: { vehicle: true, driver: true } });
    const oracle = new Oracle(trips, server.clock.now());
    const met = new Set();

    const agrees = async (query) => {
      const pages = await allPages(server, query);
      const cards = oracle.cards(query);
      expect(pages.flatMap((page) => page.items)).toMatchObject(cards);
      expect(pages).toHaveLength(Math.max(1, Math.ceil(cards.length / query.limit)));

      const { total, facets, extremes, alternatives } = searchResults.parse(pages.at(-1));
      const bounds = facets.prices?.bars.map(({ upTo }) => upTo) ?? [];
      expect(total).toBe(cards.length);
      expect(facets).toEqual({ ...oracle.facets(query), prices: oracle.histogram(query, bounds) });
      expect(extremes).toEqual(oracle.extremes(query));
      expect(alternatives).toEqual(total === 0 ? oracle.alternatives(query) : undefined);
      expect((await ask(server, '/nearby', query)).items).toEqual(oracle.nearby(query));

      const from = addDays(query.date ?? change.slice(0, 10), -2);
      const { days } = await ask(server, '/calendar', { ...query, date: undefined, from, days: 4 });
      expect(days).toEqual(oracle.calendar(query, from, 4));

      if (pages.length > 1) met.add('pages');
      for (const { kind } of alternatives ?? []) met.add(kind);
    };
    const queries = searches(around, [zone, zone, zone, ...FAR_ZONES]);
    await fc.assert(fc.asyncProperty(queries, agrees), {
      seed,
      numRuns: 70,
      unbiased: true,
      endOnFailure: true,
    });
    // Agreement on empty answers alone would prove little.
    expect([...met].sort()).toEqual(['bookingType', 'city', 'date', 'filter', 'pages']);
  },
  120_000,
);
