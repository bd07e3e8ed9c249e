import { type City, distanceKm, NEARBY_KM, type NearbyAlternative } from '@sekka/contract';
import type { Ends } from '../trips/trip.view.js';
import { ifAny, legs, passes, rowsOf, type Shape, TALLY, type TallyRow } from './legs.sql.js';
import type { Values } from './statement.js';

/** A search with one end moved to a nearby city. */
export type Move = Pick<NearbyAlternative, 'kind' | 'end' | 'city' | 'km'>;

export const MAX_NEARBY = 3;

/** Which cities lie close to which, worked out once for each. */
export class Neighbours {
  private readonly around = new Map<string, Pick<Move, 'city' | 'km'>[]>();

  constructor(private readonly cities: City[]) {}

  /** Nearest first. */
  moves(ends: Ends): Move[] {
    return (['origin', 'dest'] as const)
      .flatMap((end) => this.of(ends[end]).map((near): Move => ({ kind: 'city', end, ...near })))
      .filter(({ city }) => city !== ends.origin && city !== ends.dest)
      .sort((a, b) => a.km - b.km);
  }

  private of(id: string | undefined): Pick<Move, 'city' | 'km'>[] {
    const centre = this.cities.find((city) => city.id === id);
    if (!centre) return [];
    const near =
      this.around.get(centre.id) ??
      this.cities
        .filter((city) => distanceKm(centre, city) <= NEARBY_KM)
        .map((city) => ({ city: city.id, km: Math.round(distanceKm(centre, city)) }));
    this.around.set(centre.id, near);
    return near;
  }
}

/** One tally for each move, in their order. */
export function movesSql(shape: Shape): string {
  const moved = legs(shape, { origin: 'move.origin', dest: 'move.dest' });
  return rowsOf(`
    SELECT tally.*
    FROM ROWS FROM (json_to_recordset($moves::text::json) AS (origin text, dest text))
        WITH ORDINALITY AS move (origin, dest, place),
      LATERAL (SELECT ${TALLY} FROM ${moved} WHERE ${passes()}) tally
    ORDER BY place`);
}

export function movesValues(ends: Ends, moves: Move[]): Values {
  return { moves: JSON.stringify(moves.map(({ end, city }) => ({ ...ends, [end]: city }))) };
}

export function movesWithTrips(moves: Move[], tallies: TallyRow[]): NearbyAlternative[] {
  return moves.flatMap((move, index) => ifAny(move, tallies[index]));
}
