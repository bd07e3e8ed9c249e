import { CityIndex, type regionApi, type ReplyOf } from '@sekka/contract';
import { createContext, useContext, useMemo } from 'react';
import { formatsFor } from '../i18n/format';
import { useLanguage } from '../i18n/language';

type RegionReply = ReplyOf<typeof regionApi.region>;

export interface RegionTools {
  region: RegionReply;
  cities: CityIndex;
  /** In the current language. */
  cityName(id: string): string;
  /** With the region's currency. */
  money(amount: string): string;
}

export const RegionContext = createContext<RegionTools | null>(null);

export function useRegionTools(region: RegionReply): RegionTools {
  const language = useLanguage();
  const cities = useMemo(() => new CityIndex(region.cities), [region.cities]);
  return useMemo(
    () => ({
      region,
      cities,
      cityName: (id) => {
        // A shared link may name a city in place of giving its id.
        const resolution = cities.resolve(id);
        return 'city' in resolution ? resolution.city.names[language] : id;
      },
      money: (amount) => formatsFor(language).money(amount, region.currency),
    }),
    [region, cities, language],
  );
}

export function useRegion(): RegionTools {
  const tools = useContext(RegionContext);
  if (tools === null) throw new Error('useRegion needs a RegionContext above it');
  return tools;
}
