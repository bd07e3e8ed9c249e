import { useNavigation, useRoute } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { Row, Stack } from '../../../components/Stack';
import { useRegion } from '../../../hooks/useRegion';
import { useCommonText } from '../../../i18n/text/common';
import { useMenuText } from '../../../i18n/text/menu';
import type { Navigation } from '../../../navigation/routes';
import { Bell } from '../notifications/Bell';
import { Drawer } from './Drawer';

/** The frame of either role's home screen. Reached from the other's, it has Back for the menu. */
export function HomeFrame({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const t = useMenuText();
  const common = useCommonText();
  const navigation = useNavigation<Navigation>();
  const { demo } = useRegion().region;
  const isHome = useRoute().name === 'Home';
  const [menuOpen, setMenuOpen] = useState(false);
  const menu = <IconButton icon="menu" label={t('menu')} onPress={() => setMenuOpen(true)} />;
  const actions = (
    <Row>
      <IconButton
        icon="ticket-outline"
        label={t('Activity')}
        onPress={() => navigation.navigate('Activity')}
      />
      <Bell onPress={() => navigation.navigate('Notifications')} />
    </Row>
  );
  return (
    <>
      <Screen leading={isHome ? menu : undefined} actions={actions}>
        <Stack gap="none">
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          {demo && (
            <AppText variant="small" color="waiting">
              {common('sampleData')}
            </AppText>
          )}
        </Stack>
        {children}
      </Screen>
      {menuOpen && <Drawer onClose={() => setMenuOpen(false)} />}
    </>
  );
}
