import type { Notification } from '@sekka/contract';

/** What a tap on a notification needs in order to open its record. */
export type AlertTarget = Pick<Notification, 'id' | 'refType' | 'refId'>;

export interface SystemAlert {
  target: AlertTarget;
  title: string;
  body: string;
  /** What Android's settings call this kind of notification. */
  channelName: string;
}
