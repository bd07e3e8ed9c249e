import { useNavigation } from '@react-navigation/native';
import type { DashboardCounts } from '@sekka/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { Tap } from '../../../components/Tap';
import { useDriverText } from '../../../i18n/text/driver';
import type { Navigation } from '../../../navigation/routes';
import { space, surfaces } from '../../../theme';

const TILES = [
  { name: 'todayTrips', icon: 'today-outline', color: 'text', screen: 'DriverTrips' },
  { name: 'pendingBookings', icon: 'hourglass-outline', color: 'waiting', screen: 'DriverTrips' },
  { name: 'matchingRequests', icon: 'people-outline', color: 'text', screen: 'MatchingRequests' },
  { name: 'liveAuctions', icon: 'hammer-outline', color: 'text', screen: 'MatchingRequests' },
] as const;

export function CountTiles({ counts }: { counts: DashboardCounts }): ReactNode {
  const t = useDriverText();
  const navigation = useNavigation<Navigation>();
  return (
    <Row wrap align="stretch">
      {TILES.map(({ name, icon, color, screen }) => (
        <Tap
          key={name}
          aria-label={`${t(name)}: ${counts[name]}`}
          onPress={() => navigation.navigate(screen)}
          style={styles.tile}
        >
          <Row justify="space-between">
            <AppText variant="title" color={counts[name] > 0 ? color : 'muted'}>
              {counts[name]}
            </AppText>
            <Icon name={icon} size={22} color="accent" />
          </Row>
          <AppText variant="smallStrong" color="muted">
            {t(name)}
          </AppText>
        </Tap>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...surfaces.card,
    flexBasis: '40%',
    flexGrow: 1,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
