import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { TestServer } from '../support/server.js';

/** Each table that holds one of these texts, as `table: text`. Tables come from the catalogue. */
export async function findInTables(server: TestServer, texts: string[]) {
  const tables = await server.db.$queryRaw<{ name: string }[]>`
    SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`;
  const found: string[] = [];
  for (const { name } of tables) {
    const rows = await server.db.$queryRawUnsafe<{ text: string }[]>(
      `SELECT DISTINCT text FROM ${name} t, unnest($1::text[]) text WHERE strpos(t::text, text) > 0`,
      texts,
    );
    found.push(...rows.map(({ text }) => `${name.replace('public.', '')}: ${text}`));
  }
  return found;
}

/** Each stored file that has one of these texts in its name or its bytes. */
export function findInFiles(server: TestServer, texts: string[]) {
  const folder = join(server.storage.env.DATA_DIR, 'files');
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .filter((path) =>
      texts.some((text) => path.includes(text) || readFileSync(path).includes(text)),
    );
}

/** What of a person's could still be booked, answered or travelled on. */
export async function liveRecords({ db }: TestServer, { id }) {
  const either = { OR: [{ passengerId: id }, { driverId: id }] };
  const offered = { OR: [{ driverId: id }, { request: { passengerId: id } }] };
  const onSale = { in: ['draft', 'published', 'full'] };
  return [
    ...(await db.booking.findMany({
      where: { ...either, status: { in: ['pending', 'confirmed'] } },
    })),
    ...(await db.trip.findMany({ where: { driverId: id, status: onSale } })),
    ...(await db.tripRequest.findMany({ where: { passengerId: id, status: 'open' } })),
    ...(await db.offer.findMany({ where: { ...offered, status: 'active' } })),
    ...(await db.vehicle.findMany({ where: { ownerId: id, active: true } })),
    ...(await db.driverRoute.findMany({ where: { driverId: id } })),
    ...(await db.notification.findMany({ where: { userId: id } })),
    ...(await db.session.findMany({ where: { userId: id } })),
    ...(await db.storedFile.findMany({ where: { ownerId: id } })),
  ];
}
