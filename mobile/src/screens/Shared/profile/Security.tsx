import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListRow, ToggleRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { showFailure } from '../../../components/Toast';
import { useBiometricsSupport } from '../../../hooks/useBiometricsSupport';
import { useProfileText } from '../../../i18n/text/profile';
import type { Navigation } from '../../../navigation/routes';
import { useSession } from '../../../storage/session';
import { setBiometricUnlock } from '../../Auth/biometricUnlock';

export function Security(): ReactNode {
  const t = useProfileText();
  const navigation = useNavigation<Navigation>();
  const supported = useBiometricsSupport();
  const biometricsOn = useSession((session) => session.saved?.biometricsOn ?? false);
  return (
    <Section title={t('security')}>
      {(supported || biometricsOn) && (
        <ToggleRow
          title={t('biometrics')}
          icon="finger-print"
          value={biometricsOn}
          onChange={(on) => void setBiometricUnlock(on).catch(showFailure)}
        />
      )}
      <ListRow
        title={t('changePin')}
        icon="keypad-outline"
        onPress={() => navigation.navigate('ChangePin')}
      />
    </Section>
  );
}
