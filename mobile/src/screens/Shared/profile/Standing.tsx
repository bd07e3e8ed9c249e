import { useNavigation } from '@react-navigation/native';
import { hasExpired, type User } from '@sekka/contract';
import type { ReactNode } from 'react';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { Section } from '../../../components/Section';
import { Row } from '../../../components/Stack';
import { useProfileText } from '../../../i18n/text/profile';
import { useVerificationText } from '../../../i18n/text/verification';
import type { Navigation } from '../../../navigation/routes';
import { useToday } from '../../Passenger/search/useToday';

const STATES = {
  none: { word: 'missing', tone: 'muted' },
  pending: { word: 'pending', tone: 'waiting' },
  verified: { word: 'approved', tone: 'good' },
  rejected: { word: 'rejected', tone: 'bad' },
  expired: { word: 'expired', tone: 'bad' },
} as const;

function Status({ status }: { status: keyof typeof STATES }): ReactNode {
  const verification = useVerificationText();
  const { word, tone } = STATES[status];
  return (
    <Row gap="xs">
      <Pill tone={tone} label={verification(word)} />
      <Icon name="chevron-forward" size={18} color="muted" />
    </Row>
  );
}

export function Standing({ user }: { user: User }): ReactNode {
  const t = useProfileText();
  const verification = useVerificationText();
  const navigation = useNavigation<Navigation>();
  const today = useToday();
  const lapsed = user.licenceExpiresOn !== null && hasExpired(user.licenceExpiresOn, today);
  return (
    <Section title={verification('title')}>
      <ListRow
        title={t('identity')}
        icon="id-card-outline"
        end={<Status status={user.idStatus} />}
        onPress={() => navigation.navigate('Verification')}
      />
      {(user.activeRole === 'driver' || user.driverStatus !== 'none') && (
        <ListRow
          title={t('licence')}
          icon="car-outline"
          end={<Status status={lapsed ? 'expired' : user.driverStatus} />}
          onPress={() => navigation.navigate('Verification', { need: 'licence' })}
        />
      )}
    </Section>
  );
}
