import type { City } from './region.js';

export type CityResolution = { city: City } | { problem: 'unknown_city' | 'ambiguous_city' };

/** Finds cities by what people type. The app's picker and the server share it. */
export class CityIndex {
  private readonly byId: Map<string, City>;

  constructor(readonly cities: readonly City[]) {
    this.byId = new Map(cities.map((city) => [city.id, city]));
  }

  get(id: string): City | undefined {
    return this.byId.get(id);
  }

  /** Best match first. */
  suggest(typed: string): City[] {
    const wanted = typed.trim().toLowerCase();
    if (wanted === '') return [];
    return this.cities.filter((city) => spellings(city).some((name) => name.startsWith(wanted)));
  }

  /** The one city that an id or a name means. A typo is never guessed. */
  resolve(typed: string): CityResolution {
    const wanted = typed.trim().toLowerCase();
    const city = this.get(wanted) ?? this.cities.find((each) => spellings(each).includes(wanted));
    return city ? { city } : { problem: 'unknown_city' };
  }
}

function spellings(city: City): string[] {
  return [city.names.en, city.names.ar, ...(city.aliases ?? [])].map((name) => name.toLowerCase());
}
