import { useNavigation } from '@react-navigation/native';
import type { User } from '@sekka/contract';
import { type ReactNode, useEffect, useState } from 'react';
import { Animated, Platform, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/Button';
import type { IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Overlay } from '../../../components/Overlay';
import { Row, Stack } from '../../../components/Stack';
import { useMe } from '../../../hooks/useMe';
import { useIsRtl } from '../../../i18n/language';
import { useCommonText } from '../../../i18n/text/common';
import { useMenuText } from '../../../i18n/text/menu';
import type { Navigation } from '../../../navigation/routes';
import { colors, space } from '../../../theme';
import { PersonHeading } from './PersonHeading';

const WIDTH = 300;

interface Entry {
  route:
    | 'Search'
    | 'Dashboard'
    | 'Activity'
    | 'Notifications'
    | 'Verification'
    | 'ReviewQueue'
    | 'Profile';
  icon: IconName;
  onlyFor?: (user: User) => boolean;
}

const ENTRIES: Entry[] = [
  { route: 'Search', icon: 'search-outline', onlyFor: (user) => user.activeRole === 'driver' },
  {
    route: 'Dashboard',
    icon: 'speedometer-outline',
    onlyFor: (user) => user.activeRole === 'passenger' && user.roles.includes('driver'),
  },
  { route: 'Activity', icon: 'ticket-outline' },
  { route: 'Notifications', icon: 'notifications-outline' },
  { route: 'Verification', icon: 'shield-checkmark-outline' },
  {
    route: 'ReviewQueue',
    icon: 'file-tray-full-outline',
    onlyFor: (user) => user.roles.includes('reviewer'),
  },
  { route: 'Profile', icon: 'person-outline' },
];

export function Drawer({ onClose }: { onClose: () => void }): ReactNode {
  const t = useMenuText();
  const common = useCommonText();
  const navigation = useNavigation<Navigation>();
  const user = useMe().data;
  const rtl = useIsRtl();
  const { top, bottom } = useSafeAreaInsets();
  const [translateX] = useState(() => new Animated.Value(rtl ? WIDTH : -WIDTH));
  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    Animated.timing(translateX, { toValue: 0, duration: 180, useNativeDriver }).start();
  }, [translateX]);

  return (
    <Overlay label={t('menu')} onClose={onClose}>
      <Animated.View
        style={[
          styles.panel,
          { transform: [{ translateX }], paddingTop: top, paddingBottom: bottom },
        ]}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <Row justify="flex-end">
            <IconButton icon="close" label={common('close')} onPress={onClose} />
          </Row>
          {user && <PersonHeading user={user} />}
          <Stack gap="sm">
            {ENTRIES.filter(({ onlyFor }) => !onlyFor || (user && onlyFor(user))).map(
              ({ route, icon }) => (
                <ListRow
                  key={route}
                  title={t(route)}
                  icon={icon}
                  onPress={() => {
                    onClose();
                    navigation.navigate(route);
                  }}
                />
              ),
            )}
          </Stack>
        </ScrollView>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, width: WIDTH, maxWidth: '88%', backgroundColor: colors.sheet },
  content: { padding: space.gutter, gap: space.lg },
});
