import { useNavigation } from '@react-navigation/native';
import type { ActiveRole, ActivityTab } from '@sekka/contract';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import type { IconName } from '../../../components/Icon';
import { Message } from '../../../components/States';
import { useMe } from '../../../hooks/useMe';
import { useActivityText } from '../../../i18n/text/activity';
import type { Navigation } from '../../../navigation/routes';

type NextStep = 'Search' | 'PostRequest' | 'DriverTrips' | 'MatchingRequests';

/** Each tab's picture, and the screen where a passenger or a driver would start to fill it. */
const EMPTY: Record<ActivityTab, { icon: IconName } & Record<ActiveRole, NextStep>> = {
  upcoming: { icon: 'ticket-outline', passenger: 'Search', driver: 'DriverTrips' },
  requests: { icon: 'megaphone-outline', passenger: 'PostRequest', driver: 'PostRequest' },
  offers: { icon: 'pricetags-outline', passenger: 'PostRequest', driver: 'MatchingRequests' },
  history: { icon: 'time-outline', passenger: 'Search', driver: 'DriverTrips' },
};

export function EmptyTab({ tab }: { tab: ActivityTab }): ReactNode {
  const t = useActivityText();
  const navigation = useNavigation<Navigation>();
  const next = EMPTY[tab][useMe().data?.activeRole ?? 'passenger'];
  return (
    <Message icon={EMPTY[tab].icon} title={t(`${tab}Empty`)} hint={t(`${tab}Hint`)}>
      <Button label={t(next)} onPress={() => navigation.navigate(next)} />
    </Message>
  );
}
