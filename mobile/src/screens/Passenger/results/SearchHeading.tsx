import type { ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { RouteTitle } from '../../../components/RouteTitle';
import { Row } from '../../../components/Stack';
import { Tap } from '../../../components/Tap';
import { useFormat } from '../../../i18n/format';
import { useResultsText } from '../../../i18n/text/results';
import { useTravelText } from '../../../i18n/text/travel';
import type { SearchParams } from '../../../navigation/routes';
import { TOUCH } from '../../../theme';
import { partyOf } from '../trip/legFacts';
import { useIsNarrow } from './useIsNarrow';

export function SearchHeading({
  search,
  onPress,
}: {
  search: SearchParams;
  onPress: () => void;
}): ReactNode {
  const t = useResultsText();
  const travel = useTravelText();
  const format = useFormat();
  const narrow = useIsNarrow();
  const party = partyOf(search);
  const facts = [
    search.date ? format.day(search.date) : travel('anyDate'),
    travel('seats', { count: party.seats }),
    party.private && travel('wholeVehicle'),
  ];
  return (
    <Tap onPress={onPress} style={{ minHeight: TOUCH }}>
      <RouteTitle from={search.origin} to={search.dest} variant={narrow ? 'strong' : 'heading'} />
      <Row gap="xs">
        <AppText variant="small" color="muted">
          {facts.filter(Boolean).join(' · ')}
        </AppText>
        <Icon name="create-outline" size={15} color="accent" label={t('editSearch')} />
      </Row>
    </Tap>
  );
}
