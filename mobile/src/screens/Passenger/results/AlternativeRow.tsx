import type { Alternative } from '@sekka/contract';
import type { ReactNode } from 'react';
import type { IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { useRegion } from '../../../hooks/useRegion';
import { useFormat } from '../../../i18n/format';
import { useResultsText } from '../../../i18n/text/results';
import { useTravelText } from '../../../i18n/text/travel';
import type { SearchParams } from '../../../navigation/routes';
import { type ChangeSearch, withoutFilter } from './searchParams';

function useOffer(alternative: Alternative): {
  icon: IconName;
  title: string;
  change: SearchParams;
} {
  const t = useResultsText();
  const format = useFormat();
  const { cityName } = useRegion();
  switch (alternative.kind) {
    case 'filter':
      return {
        icon: 'options-outline',
        title: t(`drop_${alternative.drop}`),
        change: withoutFilter(alternative.drop),
      };
    case 'date':
      return {
        icon: 'calendar-outline',
        title: t('goOn', { day: format.day(alternative.date) }),
        change: { date: alternative.date },
      };
    case 'city': {
      const { end, city, km } = alternative;
      return {
        icon: 'location-outline',
        title: t(`nearby_${end}`, { city: cityName(city), km }),
        change: { [end]: city },
      };
    }
    case 'bookingType':
      return alternative.private
        ? { icon: 'car-outline', title: t('takeWhole'), change: { private: 'true' } }
        : { icon: 'people-outline', title: t('takeSeats'), change: { private: undefined } };
  }
}

/** One change to the search, with what it would find. */
export function AlternativeRow({
  alternative,
  onChange,
}: {
  alternative: Alternative;
  onChange: ChangeSearch;
}): ReactNode {
  const t = useResultsText();
  const travel = useTravelText();
  const { money } = useRegion();
  const { change, ...offer } = useOffer(alternative);
  const { count, minPrice } = alternative;
  const found = { trips: travel('trips', { count }), price: money(minPrice) };
  return (
    <ListRow
      {...offer}
      detail={t(count === 1 ? 'tripsAt' : 'tripsFrom', found)}
      onPress={() => onChange(change)}
    />
  );
}
