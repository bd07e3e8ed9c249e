import type { Alternative } from '@sekka/contract';
import type { ReactNode } from 'react';
import { Stack } from '../../../components/Stack';
import { Message } from '../../../components/States';
import { dayOf } from '../../../i18n/format';
import { useResultsText } from '../../../i18n/text/results';
import { AlternativeRow } from './AlternativeRow';
import type { SearchProps } from './searchParams';

interface NoTripsProps extends SearchProps {
  alternatives: Alternative[];
  now: Date;
}

export function NoTrips({ search, onChange, alternatives, now }: NoTripsProps): ReactNode {
  const t = useResultsText();
  const passed = search.date !== undefined && search.date < dayOf(now);
  const hint = passed ? 'datePassed' : alternatives.length > 0 ? 'theseComeClose' : 'nothingClose';
  return (
    <Stack gap="sm">
      <Message icon="trail-sign-outline" title={t('noTrips')} hint={t(hint)} />
      {alternatives.map((alternative) => (
        <AlternativeRow
          key={JSON.stringify(alternative)}
          alternative={alternative}
          onChange={onChange}
        />
      ))}
    </Stack>
  );
}
