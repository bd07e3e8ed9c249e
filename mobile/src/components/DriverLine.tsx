import type { PublicDriver } from '@sekka/contract';
import type { ReactNode } from 'react';
import { useTravelText } from '../i18n/text/travel';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';

/** The verified badge, the first name and the rating. */
export function DriverLine({ driver }: { driver: PublicDriver }): ReactNode {
  const t = useTravelText();
  const rating = driver.ratingAvg?.toFixed(1);
  return (
    <Row gap="xs" style={{ flexShrink: 1 }}>
      {driver.verified && (
        <Icon name="shield-checkmark" size={15} color="good" label={t('verified')} />
      )}
      <AppText variant="smallStrong" numberOfLines={1}>
        {driver.name}
      </AppText>
      {rating && <Icon name="star" size={13} color="waiting" label={t('rated', { rating })} />}
      <AppText variant="small" color="muted" aria-hidden={!!rating} style={{ flexShrink: 0 }}>
        {rating ?? t('newDriver')}
      </AppText>
    </Row>
  );
}
