import { Sessions } from '../../src/auth/sessions.js';
import { marketOf } from '../account/market.js';
import { addPerson } from '../support/fixtures.js';
import { REVIEWER_PHONE, type TestServer } from '../support/server.js';
import { sendDocument, sendPhoto } from '../support/uploads.js';

const NAMES = {
  passenger: 'Salma Passengerson',
  driver: 'Karim Driverson',
  rival: 'Hany Rivalson',
  other: 'Mona Otherson',
  newcomer: 'Omar Newcomerson',
  reviewer: 'Dina Reviewerson',
};

function addReviewer(server: TestServer) {
  return server.transact(async (work) => {
    const known = { phone: REVIEWER_PHONE, name: NAMES.reviewer };
    const user = await work.tx.user.upsert({
      where: { phone: REVIEWER_PHONE },
      create: { ...known, createdAt: server.clock.now() },
      update: known,
    });
    return { ...user, token: await server.get(Sessions).start(work, user.id) };
  });
}

/**
 * A passenger and a driver with a record of every kind between them, and a rival who has also made
 * an offer. `other` is a verified driver and `newcomer` is unverified; neither has any part in it.
 */
export async function setScene(server: TestServer) {
  const market = marketOf(server);
  const addDriver = (part) =>
    market.driver({ name: NAMES[part] }, { plate: `PLATE ${part.toUpperCase()}` });
  const passenger = await market.passenger({ name: NAMES.passenger });
  const [driver, rival, other] = await Promise.all(['driver', 'rival', 'other'].map(addDriver));
  const newcomer = await addPerson(server, { name: NAMES.newcomer });
  const reviewer = await addReviewer(server);
  const route = await market.post(driver, '/driver/routes', {
    originCity: 'cairo',
    destCity: 'alexandria',
  });

  // Each record is made when a call first asks for it, which keeps a scene cheap.
  const once = (make) => {
    let made;
    return () => (made ??= make());
  };
  const trip = once(() => market.publish(driver, 1));
  const request = once(() => market.request(passenger));
  const records = {
    trip,
    request,
    draft: once(() => market.publish(driver, 2, { draft: true })),
    confirmed: once(async () => market.book(passenger, await trip())),
    pending: once(async () =>
      market.book(passenger, await market.publish(driver, 3, { instantBook: false })),
    ),
    completed: once(async () => {
      const { id } = await market.book(passenger, await market.publish(driver, 4));
      return server.db.booking.update({ where: { id }, data: { status: 'completed' } });
    }),
    offer: once(async () => {
      await market.offer(rival, await request(), { price: 950 });
      return market.offer(driver, await request());
    }),
    photo: once(() => sendPhoto(server, driver).then(market.succeeded)),
    document: once(() =>
      sendDocument(server, passenger, { kind: 'id_front' }).then(market.succeeded),
    ),
  };
  const people = { passenger, driver, rival, other, newcomer, reviewer };
  return { server, market, route, people, ...people, ...records };
}

/** Every phone number, full name and plate in a reply or an event, such as `driver.plate`. */
export function secretsIn(value: unknown, { people }): string[] {
  const text = JSON.stringify(value ?? null);
  const holderOf = (phone) => Object.keys(people).find((part) => people[part].phone === phone);
  const found = [
    ...[...text.matchAll(/(?<![\w-])\+?(?:20|0)(1\d{9})(?![\w-])/g)].map(
      ([, number]) => `${holderOf(`+20${number}`) ?? 'unknown'}.phone`,
    ),
    ...[...text.matchAll(/ (\w+)son\b/g)].map(([, part]) => `${part.toLowerCase()}.name`),
    ...[...text.matchAll(/PLATE (\w+)/g)].map(([, part]) => `${part.toLowerCase()}.plate`),
  ];
  return [...new Set(found)].sort();
}

/** Changes whenever a row of any table does. */
export async function databaseDigest(server: TestServer): Promise<string> {
  const [{ digest }] = await server.db.$queryRaw<{ digest: string }[]>`
    SELECT md5(string_agg(query_to_xml(
      format('SELECT sum(hashtext(t::text)) FROM %I t', tablename), false, false, ''
    )::text, '' ORDER BY tablename)) AS digest
    FROM pg_tables WHERE schemaname = 'public'`;
  return digest;
}
