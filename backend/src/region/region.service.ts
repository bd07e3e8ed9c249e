import { type City, CityIndex, normalisePhone, type Region } from '@sekka/contract';
import { ApiError } from '../common/api-error.js';
import { dayIn, offsetAt } from './zone.js';

/** The operating region, and the reading of input that depends on it. */
export class RegionService {
  readonly cities: CityIndex;

  constructor(readonly region: Region) {
    this.cities = new CityIndex(region.cities);
  }

  /** The city that a field's id or name means; otherwise 422 at that field. */
  city(field: string, typed: string): City {
    const resolution = this.cities.resolve(typed);
    if ('problem' in resolution) throw ApiError.atFields({ [field]: resolution.problem });
    return resolution.city;
  }

  /** Both ends of a route as city ids; they must differ. */
  route(ends: { originCity: string; destCity: string }): { originCity: string; destCity: string } {
    const originCity = this.city('originCity', ends.originCity).id;
    const destCity = this.city('destCity', ends.destCity).id;
    if (originCity === destCity) throw ApiError.atFields({ destCity: 'same_city' });
    return { originCity, destCity };
  }

  phone(typed: string): string {
    const phone = normalisePhone(typed, this.region.country);
    if (phone === null) throw ApiError.atFields({ phone: 'bad_phone' });
    return phone;
  }

  dayOf(at: Date): string {
    return dayIn(this.region.timeZone, at);
  }

  offsetAt(at: Date): number {
    return offsetAt(this.region.timeZone, at);
  }
}
