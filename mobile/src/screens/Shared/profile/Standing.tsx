import { useNavigation } from '@react-navigation/native';
import type { User, VerificationStatus } from '@sekka/contract';
import type { ReactNode } from 'react';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { Section } from '../../../components/Section';
import { Row } from '../../../components/Stack';
import { useProfileText } from '../../../i18n/text/profile';
import type { Navigation } from '../../../navigation/routes';

const TONES = { none: 'muted', pending: 'waiting', verified: 'good', rejected: 'bad' } as const;

function Status({ status }: { status: VerificationStatus }): ReactNode {
  const t = useProfileText();
  return (
    <Row gap="xs">
      <Pill tone={TONES[status]} label={t(status)} />
      <Icon name="chevron-forward" size={18} color="muted" />
    </Row>
  );
}

export function Standing({ user }: { user: User }): ReactNode {
  const t = useProfileText();
  const navigation = useNavigation<Navigation>();
  return (
    <Section title={t('verification')}>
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
          end={<Status status={user.driverStatus} />}
          onPress={() => navigation.navigate('Verification', { need: 'licence' })}
        />
      )}
    </Section>
  );
}
