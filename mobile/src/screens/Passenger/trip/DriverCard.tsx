import type { PublicDriver } from '@sekka/contract';
import type { ReactNode } from 'react';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { Section } from '../../../components/Section';
import { Card, Row, Stack } from '../../../components/Stack';
import { isolate } from '../../../i18n/bidi';
import { useTravelText } from '../../../i18n/text/travel';
import { useTripText } from '../../../i18n/text/trip';
import { Highlight } from './Highlight';

export function DriverCard({ driver }: { driver: PublicDriver }): ReactNode {
  const t = useTripText();
  const travel = useTravelText();
  const rating = driver.ratingAvg?.toFixed(1);
  return (
    <Section title={t('driver')}>
      <Card>
        <Row gap="md">
          <Avatar person={driver} />
          <Stack gap="none" grow>
            <AppText variant="value">{isolate(driver.name)}</AppText>
            <Row gap="xs">
              {rating && (
                <Icon name="star" size={14} color="waiting" label={travel('rated', { rating })} />
              )}
              <AppText variant="smallStrong" aria-hidden={!!rating} style={{ flexShrink: 0 }}>
                {rating ?? travel('newDriver')}
              </AppText>
              <AppText variant="small" color="muted">
                · {t('ratings', { count: driver.ratingCount })}
              </AppText>
            </Row>
          </Stack>
        </Row>
        {driver.verified && (
          <Highlight
            icon="shield-checkmark"
            color="good"
            title={travel('verified')}
            detail={t('verifiedHint')}
          />
        )}
      </Card>
    </Section>
  );
}
