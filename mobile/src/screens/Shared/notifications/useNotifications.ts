import { useNavigation } from '@react-navigation/native';
import {
  describeNotification,
  MOST_UNREAD,
  type Notification,
  notificationsApi,
} from '@sekka/contract';
import { onlineManager } from '@tanstack/react-query';
import { call } from '../../../api/client';
import { useAction } from '../../../hooks/useAction';
import { useRegion } from '../../../hooks/useRegion';
import { isolate } from '../../../i18n/bidi';
import { useLanguage } from '../../../i18n/language';
import type { Navigation } from '../../../navigation/routes';
import type { AlertTarget } from '../../../platform/alertTypes';

export function unreadFigure(unread: number): string {
  return unread < MOST_UNREAD ? String(unread) : `${MOST_UNREAD - 1}+`;
}

/** Words a notification in the current language, whatever the language was when it was sent. */
export function useWording(): (notification: Notification) => { title: string; body: string } {
  const language = useLanguage();
  const region = useRegion();
  return ({ kind, params }) => {
    const reason = params.reason && isolate(params.reason);
    return describeNotification({ kind, params: { ...params, reason } }, language, region);
  };
}

/** Goes to a notification's record, and marks it as read. */
export function useOpenNotification(): (target: AlertTarget) => void {
  const navigation = useNavigation<Navigation>();
  const markRead = useAction((id: string) =>
    call(notificationsApi.markRead, { body: { ids: [id] } }),
  );
  return ({ id, refType, refId }) => {
    if (onlineManager.isOnline()) markRead.mutate(id);
    if (refType === 'document') navigation.navigate('Verification');
    else navigation.navigate(refType === 'booking' ? 'Booking' : 'Request', { id: refId });
  };
}
