import { id, instant, type PageQuery } from '@sekka/contract';
import { z } from 'zod';
import { decodeCursor } from '../common/paging.js';
import { Prisma } from '../generated/client.js';

export const TAB_ORDER = { upcoming: 'asc', history: 'desc' } as const;
export type BookingTab = keyof typeof TAB_ORDER;

const { sql, raw, join, empty } = Prisma;

/** As the indexes by passenger and by driver have it. The planner would rewrite a boolean. */
export const IS_LIVE = raw(`(status IN ('pending', 'confirmed'))::int`);

const position = z.tuple([instant, id]);

function conditions(tab: BookingTab, now: Date): Prisma.Sql[] {
  if (tab === 'upcoming') return [sql`${IS_LIVE} = 1 AND "dueAt" > ${now}`];
  return [
    sql`${IS_LIVE} = 0`,
    // Those that the sweep has yet to reach.
    sql`status = 'pending' AND "dueAt" <= ${now}`,
    sql`status = 'confirmed' AND "dueAt" <= ${now}`,
  ];
}

/** A page's worth of ids from each index that feeds the tab. An OR would sort the whole history. */
export async function pageIds(
  db: Prisma.TransactionClient,
  { userId, tab, now }: { userId: string; tab: BookingTab; now: Date },
  { cursor, limit }: PageQuery,
): Promise<string[]> {
  const direction = TAB_ORDER[tab];
  const key = cursor === undefined ? null : decodeCursor(cursor, position);
  const beyond = raw(direction === 'asc' ? '>' : '<');
  const after = key ? sql`AND ("boardAt", id) ${beyond} (${key[0]}, ${key[1]}::uuid)` : empty;
  const parts = ['"passengerId"', '"driverId"'].flatMap((side) =>
    conditions(tab, now).map(
      (condition) => sql`(
        SELECT id FROM bookings WHERE ${raw(side)} = ${userId}::uuid AND ${condition} ${after}
        ORDER BY "boardAt" ${raw(direction)}, id ${raw(direction)} LIMIT ${limit + 1})`,
    ),
  );
  const rows = await db.$queryRaw<{ id: string }[]>(join(parts, ' UNION ALL '));
  return rows.map((row) => row.id);
}
