import { activityApi, type ActivityItem, activityTab } from '@sekka/contract';
import type { ReactElement, ReactNode } from 'react';
import { useApiPages } from '../../../api/queries';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { useMenuText } from '../../../i18n/text/menu';
import type { ScreenProps } from '../../../navigation/routes';
import { BookingRow } from '../booking/BookingRow';
import { OfferRow } from '../request/OfferRow';
import { RequestRow } from '../request/RequestRow';
import { ActivityTabs } from './ActivityTabs';
import { EmptyTab } from './EmptyTab';

function renderItem(item: ActivityItem): ReactElement {
  if (item.kind === 'booking') return <BookingRow booking={item} />;
  return item.kind === 'request' ? <RequestRow request={item} /> : <OfferRow offer={item} />;
}

export function ActivityScreen({ route, navigation }: ScreenProps<'Activity'>): ReactNode {
  const menu = useMenuText();
  const tab = activityTab.catch('upcoming').parse(route.params?.tab);
  const query = useApiPages(activityApi.list, { query: { tab } });
  return (
    <Screen title={menu('Activity')} scrolls={false}>
      <ActivityTabs value={tab} onChange={(chosen) => navigation.setParams({ tab: chosen })} />
      <PagedList key={tab} query={query} renderItem={renderItem} empty={<EmptyTab tab={tab} />} />
    </Screen>
  );
}
