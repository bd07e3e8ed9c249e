import { describeNotification, type Language, type Notification } from '@sekka/contract';
import type { Notification as NotificationRow } from '../generated/client.js';
import type { RegionService } from '../region/region.service.js';

export function presentNotification(
  row: NotificationRow,
  language: Language,
  { cities, region }: RegionService,
): Notification {
  const { kind, refType, params } = row as Pick<Notification, 'kind' | 'refType' | 'params'>;
  const { title, body } = describeNotification({ kind, params }, language, {
    cityName: (id) => cities.get(id)?.names[language] ?? id,
    money: (amount) => `${amount} ${region.currency}`,
  });
  return {
    id: row.id,
    userId: row.userId,
    kind,
    refType,
    refId: row.refId,
    params,
    title,
    body,
    readAt: row.readAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  };
}
