import type * as Notifee from '@notifee/react-native';
import { AppState, NativeModules, Platform } from 'react-native';
import { onSessionEnd } from '../storage/session';
import type { AlertTarget, SystemAlert } from './alertTypes';

/** Null in Expo Go, where importing Notifee throws for want of its native half. */
function loadNotifee(): typeof Notifee | null {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- loaded only where it can be
  return NativeModules.NotifeeApiModule ? require('@notifee/react-native') : null;
}

/** Notifee reads a text as HTML on Android. */
function asPlainText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

/**
 * False when the system will not show it. Permission is asked when there is first something to
 * show, so that the question explains itself.
 */
export async function showAlert({
  target,
  title,
  body,
  channelName,
}: SystemAlert): Promise<boolean> {
  const library = loadNotifee();
  if (library === null) return false;
  const { default: notifee, AndroidImportance, AuthorizationStatus } = library;
  const { authorizationStatus } = await (AppState.currentState === 'active'
    ? notifee.requestPermission()
    : notifee.getNotificationSettings());
  if (authorizationStatus < AuthorizationStatus.AUTHORIZED) return false;
  const channel = { id: 'updates', name: channelName, importance: AndroidImportance.HIGH };
  await notifee.createChannel(channel);
  await notifee.displayNotification({
    id: target.id,
    title,
    body: asPlainText(body),
    data: target,
    // Without a press action, a tap on Android does not open the app.
    android: { channelId: channel.id, pressAction: { id: 'default' } },
  });
  return true;
}

// The tap that started the app can be reported both as an event and on asking.
const opened = new Set<string>();

/** Reports each tapped notification once, including the one that started the app. */
export function onAlertTap(open: (target: AlertTarget) => void): () => void {
  const library = loadNotifee();
  if (library === null) return () => {};
  const { default: notifee, EventType } = library;
  let listening = true;
  const report = (tapped: Notifee.Notification | undefined): void => {
    const target = tapped?.data as AlertTarget | undefined;
    if (!listening || !target || opened.has(target.id)) return;
    opened.add(target.id);
    open(target);
  };
  const onEvent = async ({ type, detail }: Notifee.Event): Promise<void> => {
    if (type === EventType.PRESS) report(detail.notification);
  };
  notifee.onBackgroundEvent(onEvent);
  const stop = notifee.onForegroundEvent(onEvent);
  notifee.getInitialNotification().then((first) => report(first?.notification), console.error);
  return () => {
    listening = false;
    stop();
  };
}

onSessionEnd(() => void loadNotifee()?.default.cancelAllNotifications().catch(console.error));
