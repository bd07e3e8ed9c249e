import { type ComparedTrip, MAX_COMPARED } from '../../../storage/compareChoice';

export function writeCompared(trips: ComparedTrip[]): string {
  return trips.map(({ id, from, to }) => `${id}~${from}~${to}`).join();
}

/** A link may be cut short or edited: an end that it lacks is the trip's own. */
export function readCompared(param = ''): ComparedTrip[] {
  const entries = new Set(param.toLowerCase().split(',').filter(Boolean));
  return [...entries].slice(0, MAX_COMPARED).map((entry) => {
    const [id = '', from = '', to = ''] = entry.split('~');
    return { id, from, to };
  });
}
