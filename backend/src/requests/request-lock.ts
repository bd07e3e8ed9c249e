import { found } from '../common/api-error.js';
import type { Work } from '../database/database.js';
import type { TripRequest } from '../generated/client.js';

/**
 * Every change to a request or to its offers holds the request's row, so they happen one at a time.
 * Read the clock after it: the wait may have crossed a deadline.
 */
export async function lockRequest({ tx }: Work, id: string): Promise<TripRequest> {
  const [request] = await tx.$queryRaw<TripRequest[]>`
    SELECT * FROM trip_requests WHERE id = ${id}::uuid FOR NO KEY UPDATE`;
  return found(request);
}
