// The search rules as plain filters over an array. It shares no code with the server: clocks are
// read from Intl for each instant, and money is compared as numbers.
import { readFileSync } from 'node:fs';

export const TYPES = ['bus', 'van', 'car', 'suv'];
export const AMENITIES = ['ac', 'wifi', 'usb', 'luggage', 'toilet'];
export const FILTER_FIELDS = {
  type: ['type'],
  amenities: ['amenities'],
  window: ['departFrom', 'departTo'],
  maxPrice: ['maxPrice'],
  instant: ['instant'],
};
const BANDS = { night: 0, morning: 6, afternoon: 12, evening: 18 };

const { cities } = JSON.parse(
  readFileSync(new URL('../../regions/egypt.json', import.meta.url), 'utf8'),
);

const clocks = new Map();

/** `['2027-04-30', '01:00']` */
export function wallClock(at: Date, timeZone = 'Africa/Cairo') {
  const options = { timeZone, dateStyle: 'short', timeStyle: 'short' } as const;
  if (!clocks.has(timeZone)) clocks.set(timeZone, new Intl.DateTimeFormat('sv-SE', options));
  return clocks.get(timeZone).format(at).split(' ');
}

export function addDays(date: string, days: number) {
  const moved = new Date(date);
  moved.setUTCDate(moved.getUTCDate() + days);
  return moved.toISOString().slice(0, 10);
}

function kmBetween(...ids: string[]) {
  const [a, b] = ids.map((id) => {
    const { lat, lon } = cities.find((city) => city.id === id);
    return { lat: (lat * Math.PI) / 180, lon: (lon * Math.PI) / 180 };
  });
  const cosine =
    Math.sin(a.lat) * Math.sin(b.lat) + Math.cos(a.lat) * Math.cos(b.lat) * Math.cos(a.lon - b.lon);
  return 6371 * Math.acos(cosine);
}

function without(query, ...filters: string[]) {
  const fields = filters.flatMap((filter) => FILTER_FIELDS[filter]);
  return Object.fromEntries(Object.entries(query).filter(([name]) => !fields.includes(name)));
}

function tally(rides) {
  const minPrice = rides.length ? Math.min(...rides.map(({ price }) => price)).toFixed(2) : null;
  return { count: rides.length, minPrice };
}

function inWindow(time: string, { departFrom = '00:00', departTo = '24:00' }) {
  return departFrom < departTo
    ? time >= departFrom && time < departTo
    : time >= departFrom || time < departTo;
}

/** `trips` are rows of the trips table with their vehicle and driver. */
export class Oracle {
  constructor(
    private readonly trips,
    private readonly now: Date,
  ) {}

  private isBookable(trip, query) {
    const { driver } = trip;
    return (
      trip.status === 'published' &&
      trip.departAt > this.now &&
      trip.seatsOffered - trip.seatsBooked >= (query.seats ?? 1) &&
      (!query.private || (trip.wholePrice !== null && trip.seatsBooked === 0)) &&
      driver.idStatus === 'verified' &&
      driver.driverStatus === 'verified' &&
      driver.licenceExpiresOn.toISOString().slice(0, 10) >= wallClock(trip.departAt)[0]
    );
  }

  rides(query) {
    const rides = this.trips.flatMap((trip) => {
      const route = [trip.originCity, ...trip.stops, trip.destCity];
      const from = query.origin ? route.indexOf(query.origin) : 0;
      const to = query.dest ? route.indexOf(query.dest) : route.length - 1;
      if (from === -1 || to <= from || !this.isBookable(trip, query)) return [];
      const times = [trip.departAt, ...trip.stopTimes, trip.arriveAt];
      const guessed = [false, ...trip.stopEstimated, false];
      const [date, time] = wallClock(times[from], query.tz);
      return {
        trip,
        date,
        time,
        price: Number(query.private ? trip.wholePrice : trip.seatPrice),
        departure: times[from].getTime(),
        duration: times[to] - times[from],
        leg: {
          from: route[from],
          to: route[to],
          boardAt: times[from].toISOString(),
          alightAt: times[to].toISOString(),
          estimated: guessed[from] || guessed[to],
        },
      };
    });
    const sort = query.sort ?? 'departure';
    return rides
      .filter(({ date }) => !query.date || date === query.date)
      .filter(({ time }) => inWindow(time, query))
      .filter(({ price }) => !query.maxPrice || price <= Number(query.maxPrice))
      .filter(({ trip }) => !query.instant || trip.instantBook)
      .filter(({ trip }) => !query.type || query.type.includes(trip.vehicle.type))
      .filter(({ trip }) =>
        (query.amenities ?? []).every((a) => trip.vehicle.amenities.includes(a)),
      )
      .sort(
        (a, b) =>
          a[sort] - b[sort] || a.departure - b.departure || (a.trip.id < b.trip.id ? -1 : 1),
      );
  }

  cards(query) {
    return this.rides(query).map(({ trip, leg, price }) => ({
      id: trip.id,
      leg,
      total: (query.private ? price : price * (query.seats ?? 1)).toFixed(2),
      seatsLeft: trip.seatsOffered - trip.seatsBooked,
      meetingPoint: leg.from === trip.originCity ? trip.meetingPoint : null,
    }));
  }

  facets(query) {
    const count = (change) => this.rides({ ...query, ...change }).length;
    const hour = (h) => `${String(h).padStart(2, '0')}:00`;
    const by = (keys, valueOf) => Object.fromEntries(keys.map((key) => [key, valueOf(key)]));
    return {
      types: by(TYPES, (type) => tally(this.rides({ ...query, type: [type] }))),
      bands: by(Object.keys(BANDS), (band) =>
        count({ departFrom: hour(BANDS[band]), departTo: hour(BANDS[band] + 6) }),
      ),
      amenities: by(AMENITIES, (one) => count({ amenities: [one, ...(query.amenities ?? [])] })),
      instant: count({ instant: true }),
    };
  }

  /** The bars' bounds are the server's to choose; what lies within them is not. */
  histogram(query, bounds: string[]) {
    const prices = this.rides(without(query, 'maxPrice')).map(({ price }) => price);
    if (prices.length === 0) return null;
    const barOf = (price) => bounds.findIndex((upTo) => price <= Number(upTo));
    const max = Math.max(...prices).toFixed(2);
    return {
      min: Math.min(...prices).toFixed(2),
      max,
      bars: bounds.map((upTo, bar) => ({
        upTo: bar === bounds.length - 1 ? max : upTo,
        count: prices.filter((price) => barOf(price) === bar).length,
      })),
    };
  }

  extremes(query) {
    const byPrice = this.rides({ ...query, sort: 'price' });
    const fastest = this.rides({ ...query, sort: 'duration' }).find(({ leg }) => !leg.estimated);
    return {
      minPrice: byPrice[0]?.price.toFixed(2) ?? null,
      maxPrice: byPrice.at(-1)?.price.toFixed(2) ?? null,
      shortestMinutes: fastest ? Math.round(fastest.duration / 60_000) : null,
    };
  }

  calendar(query, from: string, days: number) {
    const dates = Array.from({ length: days }, (_, index) => addDays(from, index));
    return dates.map((date) => ({ date, ...tally(this.rides({ ...query, date })) }));
  }

  private offer(label, query) {
    const found = tally(this.rides(query));
    return found.count > 0 ? [{ ...label, ...found }] : [];
  }

  private cityOffers(query) {
    return ['origin', 'dest']
      .filter((end) => query[end])
      .flatMap((end) =>
        cities
          .filter(({ id }) => id !== query.origin && id !== query.dest)
          .map(({ id }) => ({ kind: 'city', end, city: id, km: kmBetween(query[end], id) })),
      )
      .filter(({ km }) => km <= 60)
      .flatMap((move) =>
        this.offer({ ...move, km: Math.round(move.km) }, { ...query, [move.end]: move.city }),
      )
      .sort((a, b) => a.km - b.km);
  }

  nearby(query) {
    const own = tally(this.rides(query));
    return this.cityOffers(query)
      .filter(({ count, minPrice }) => count > own.count || Number(minPrice) < Number(own.minPrice))
      .slice(0, 3);
  }

  alternatives(query) {
    const filters = Object.keys(FILTER_FIELDS);
    const drops = filters.flatMap((drop) =>
      this.offer({ kind: 'filter', drop }, without(query, drop)),
    );
    const dropAll = this.offer({ kind: 'filter', drop: 'all' }, without(query, ...filters));
    const dates = this.rides({ ...query, date: undefined })
      .map(({ date }) => date)
      .sort();
    const nearest = [dates.findLast((d) => d < query.date), dates.find((d) => d > query.date)];
    const other = { private: !query.private };
    return [
      ...(drops.length > 0 ? drops : dropAll),
      ...nearest.flatMap((date) =>
        date ? this.offer({ kind: 'date', date }, { ...query, date }) : [],
      ),
      ...this.cityOffers(query).slice(0, 3),
      ...this.offer({ kind: 'bookingType', ...other }, { ...query, ...other }),
    ];
  }
}
