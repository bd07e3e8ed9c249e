import { type Notification, notificationsApi } from '@sekka/contract';
import type { ReactNode } from 'react';
import { call } from '../../../api/client';
import { useApiPages } from '../../../api/queries';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon, type IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { Stack } from '../../../components/Stack';
import { Message } from '../../../components/States';
import { useAction } from '../../../hooks/useAction';
import { useFormat } from '../../../i18n/format';
import { useNotificationText } from '../../../i18n/text/notifications';
import { surfaces } from '../../../theme';
import { unreadFigure, useOpenNotification, useWording } from './useNotifications';

const ICONS: Record<Notification['refType'], IconName> = {
  booking: 'ticket-outline',
  request: 'pricetags-outline',
  document: 'shield-checkmark-outline',
};

export function NotificationsScreen(): ReactNode {
  const t = useNotificationText();
  const format = useFormat();
  const word = useWording();
  const open = useOpenNotification();
  const list = useApiPages(notificationsApi.list, {}, { staleTime: 0 });
  const unread = list.data?.pages[0]?.unread ?? 0;
  const markAll = useAction(() => call(notificationsApi.markRead, { body: {} }));

  return (
    <Screen
      title={t('title')}
      subtitle={unread > 0 ? t('unreadCount', { unread: unreadFigure(unread) }) : undefined}
      scrolls={false}
      footer={
        unread > 0 && (
          <Button
            label={t('markAll')}
            kind="secondary"
            icon="checkmark-done"
            writes
            busy={markAll.isPending}
            onPress={() => markAll.mutate()}
          />
        )
      }
    >
      <PagedList
        query={list}
        empty={
          <Message icon="notifications-outline" title={t('emptyTitle')} hint={t('emptyHint')} />
        }
        renderItem={(item) => {
          const { title, body } = word(item);
          return (
            <ListRow
              icon={ICONS[item.refType]}
              title={title}
              detail={body}
              style={!item.readAt && surfaces.selected}
              onPress={() => open(item)}
              end={
                <Stack gap="xs" align="flex-end">
                  {!item.readAt && (
                    <Icon name="ellipse" size={10} color="accent" label={t('unread')} />
                  )}
                  <AppText variant="small" color="muted" align="end">
                    {format.pattern(item.createdAt, 'd MMMM')}
                    {'\n'}
                    {format.time(item.createdAt)}
                  </AppText>
                </Stack>
              }
            />
          );
        }}
      />
    </Screen>
  );
}
