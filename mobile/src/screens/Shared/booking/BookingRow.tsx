import { useNavigation } from '@react-navigation/native';
import type { Booking } from '@sekka/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Pill } from '../../../components/Pill';
import { RouteTitle } from '../../../components/RouteTitle';
import { Row, Stack } from '../../../components/Stack';
import { Tap } from '../../../components/Tap';
import { TRAVEL_ICONS } from '../../../components/travelIcons';
import { useFormat } from '../../../i18n/format';
import { useBookingText } from '../../../i18n/text/booking';
import type { Navigation } from '../../../navigation/routes';
import { layout, space, surfaces } from '../../../theme';
import { STATUS_TONES, useBookingWords } from './useBookingWords';

interface BookingRowProps {
  booking: Booking;
  /** Controls at the foot of the card, outside what is pressed to open it. */
  children?: ReactNode;
}

export function BookingRow({ booking, children }: BookingRowProps): ReactNode {
  const t = useBookingText();
  const format = useFormat();
  const words = useBookingWords(booking);
  const navigation = useNavigation<Navigation>();
  const drives = booking.role === 'driver';
  return (
    <View style={surfaces.card}>
      <Tap onPress={() => navigation.navigate('Booking', { id: booking.id })} style={styles.body}>
        <Row align="flex-start" justify="space-between">
          <Stack gap="none" grow>
            <RouteTitle from={booking.originCity} to={booking.destCity} variant="value" />
            <AppText variant="small" color="muted">
              {booking.boardEstimated && '≈\u00a0'}
              {format.dayAndTime(booking.boardAt)} · {words.party}
            </AppText>
          </Stack>
          <Pill tone={STATUS_TONES[booking.status]} label={t(booking.status)} />
        </Row>
        <Row>
          <Icon
            name={drives ? 'people-outline' : TRAVEL_ICONS[booking.vehicle.type]}
            size={18}
            color="muted"
          />
          <AppText variant="smallStrong" numberOfLines={2} style={layout.grow}>
            {drives ? `${t('youDrive')} · ${words.passengers}` : words.driver}
          </AppText>
          <AppText variant="value" style={styles.total}>
            {words.total}
          </AppText>
        </Row>
      </Tap>
      {!!children && (
        <Stack gap="sm" style={styles.foot}>
          {children}
        </Stack>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { padding: space.lg, gap: space.sm },
  total: { flexShrink: 0 },
  foot: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
