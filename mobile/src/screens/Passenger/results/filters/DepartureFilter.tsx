import { clockTime, DEPARTURE_BANDS, type DepartureBand, type Facets } from '@sekka/contract';
import { type ReactNode, useState } from 'react';
import { Button } from '../../../../components/Button';
import type { IconName } from '../../../../components/Icon';
import { Section } from '../../../../components/Section';
import { Row } from '../../../../components/Stack';
import { useFiltersText } from '../../../../i18n/text/filters';
import { type SearchProps, withoutFilter } from '../searchParams';
import { OptionTile } from './OptionTile';
import { WindowSliders } from './WindowSliders';

const ICONS: Record<DepartureBand, IconName> = {
  night: 'moon-outline',
  morning: 'partly-sunny-outline',
  afternoon: 'sunny-outline',
  evening: 'cloudy-night-outline',
};
const BANDS = Object.keys(DEPARTURE_BANDS) as DepartureBand[];

export function DepartureFilter({
  search,
  onChange,
  bands,
}: SearchProps & { bands: Facets['bands'] | undefined }): ReactNode {
  const t = useFiltersText();
  const { departFrom = '00:00', departTo = '24:00' } = search;
  const chosen = BANDS.find(
    (band) =>
      DEPARTURE_BANDS[band].departFrom === departFrom &&
      DEPARTURE_BANDS[band].departTo === departTo,
  );
  const [custom, setCustom] = useState(!!search.departFrom && !chosen);
  return (
    <Section title={t('departure')}>
      <Row wrap align="stretch">
        {BANDS.map((band) => (
          <OptionTile
            key={band}
            icon={ICONS[band]}
            title={t(band)}
            detail={t('window', {
              from: DEPARTURE_BANDS[band].departFrom,
              to: DEPARTURE_BANDS[band].departTo,
            })}
            count={bands?.[band]}
            selected={band === chosen}
            onPress={() =>
              onChange(band === chosen ? withoutFilter('window') : DEPARTURE_BANDS[band])
            }
          />
        ))}
      </Row>
      {custom ? (
        <WindowSliders
          from={clockTime.parse(departFrom)}
          to={clockTime.parse(departTo)}
          onChange={onChange}
        />
      ) : (
        <Button
          kind="quiet"
          small
          icon="time-outline"
          label={t('chooseHours')}
          onPress={() => setCustom(true)}
        />
      )}
    </Section>
  );
}
