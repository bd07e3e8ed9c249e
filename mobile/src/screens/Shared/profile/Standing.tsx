import { useNavigation } from '@react-navigation/native';
import { hasExpired, type User } from '@sekka/contract';
import type { ReactNode } from 'react';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Row } from '../../../components/Stack';
import { useProfileText } from '../../../i18n/text/profile';
import { useVerificationText } from '../../../i18n/text/verification';
import type { Navigation } from '../../../navigation/routes';
import { useToday } from '../../Passenger/search/useToday';
import { DocumentPill } from '../verification/DocumentPill';

function Status({ status }: { status: User['idStatus'] | 'expired' }): ReactNode {
  const state = status === 'none' ? 'missing' : status === 'verified' ? 'approved' : status;
  return (
    <Row gap="xs">
      <DocumentPill state={state} />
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
