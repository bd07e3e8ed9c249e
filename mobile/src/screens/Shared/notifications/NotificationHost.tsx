import { authApi, type Notification } from '@sekka/contract';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { call } from '../../../api/client';
import { useOnline } from '../../../api/connection';
import { isTransient } from '../../../api/failure';
import { onServerEvent } from '../../../api/socket';
import { showFailure, showToast, useToastEndsWithScreen } from '../../../components/Toast';
import { useNotificationText } from '../../../i18n/text/notifications';
import { onAlertTap, showAlert } from '../../../platform/alerts';
import type { AlertTarget } from '../../../platform/alertTypes';
import { useSession } from '../../../storage/session';
import { useOpenNotification, useWording } from './useNotifications';

// The server's channel finds a device by its session's socket, so no provider issues a token.
const PUSH_TOKEN = 'local';

function useDeviceRecord(): void {
  const biometricsOn = useSession(({ saved }) => saved?.biometricsOn);
  const online = useOnline();
  useEffect(() => {
    if (!online || biometricsOn === undefined) return;
    const body = { pushToken: PUSH_TOKEN, platform: Platform.OS, biometricsOn };
    call(authApi.registerDevice, { body }).catch((error: unknown) =>
      // The offline banner speaks for a lost connection, and its return sends the record again.
      isTransient(error) ? console.warn(error) : showFailure(error),
    );
  }, [online, biometricsOn]);
}

/** Registers the device and shows what arrives: through the system, or else as a toast. */
export function NotificationHost(): null {
  const t = useNotificationText();
  const word = useWording();
  const open = useOpenNotification();
  useDeviceRecord();
  useToastEndsWithScreen();

  const show = useEffectEvent(async (notification: Notification): Promise<void> => {
    const { id, refType, refId } = notification;
    const { title, body } = word(notification);
    const alert = { target: { id, refType, refId }, title, body, channelName: t('title') };
    if (!(await showAlert(alert).catch(console.error))) showToast(`${title}\n${body}`, 'info');
  });
  useEffect(
    () =>
      onServerEvent((event) => {
        if (event.type === 'notification.created') void show(event.notification);
      }),
    [],
  );

  const onTap = useEffectEvent((target: AlertTarget) => open(target));
  useEffect(() => onAlertTap((target) => onTap(target)), []);
  return null;
}
