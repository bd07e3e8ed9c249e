import { type Leg, MINUTE_MS, type TripCall } from '@sekka/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Row, Stack } from '../../../components/Stack';
import { leftToRight } from '../../../i18n/bidi';
import { useFormat } from '../../../i18n/format';
import { useTripText } from '../../../i18n/text/trip';
import type { ColorName, TypeVariant } from '../../../theme';
import { daysLater } from './legFacts';

interface Look {
  variant?: TypeVariant;
  color?: ColorName;
  align?: 'start' | 'center' | 'end';
}

const ALIGNED = { start: 'flex-start', center: 'center', end: 'flex-end' } as const;

type Moment = Omit<TripCall, 'city'>;

export function legEnd(leg: Leg, end: 'board' | 'alight'): Moment {
  return { at: leg[`${end}At`], estimated: leg[`${end}Estimated`], offset: leg[`${end}Offset`] };
}

/** The region's clock at that moment, unless the device's shows the same. */
export function regionTime({ at, offset }: Pick<Moment, 'at' | 'offset'>): string | null {
  if (offset === -new Date(at).getTimezoneOffset()) return null;
  return new Date(Date.parse(at) + offset * MINUTE_MS).toISOString().slice(11, 16);
}

/** A time in the device's zone, marked when it is estimated or falls `days` after boarding. */
export function CallTime({
  call,
  days = 0,
  variant = 'value',
  color,
  align = 'start',
}: Look & { call: Moment; days?: number }): ReactNode {
  const t = useTripText();
  const format = useFormat();
  const time = format.time(call.at);
  const local = regionTime(call);
  const spoken = [
    call.estimated ? t('about', { time }) : time,
    days > 0 && t('daysLater', { count: days }),
    days < 0 && t('daysEarlier', { count: -days }),
    local && t('localTime', { time: local }),
  ].filter((part) => typeof part === 'string');
  return (
    <Stack
      accessible
      role="group"
      aria-label={format.list(spoken)}
      gap="none"
      align={ALIGNED[align]}
    >
      <Row align="flex-start" style={styles.line}>
        <AppText variant={variant} color={color} style={styles.whole}>
          {call.estimated ? `≈\u00a0${time}` : time}
        </AppText>
        {days !== 0 && (
          <AppText variant="label" color="waiting" style={styles.whole}>
            {leftToRight(days > 0 ? `+${days}` : `−${-days}`)}
          </AppText>
        )}
      </Row>
      {!!local && (
        <AppText variant="small" color="muted" align={align}>
          {t('localTime', { time: local })}
        </AppText>
      )}
    </Stack>
  );
}

export function LegTime({
  leg,
  end,
  ...look
}: Look & { leg: Leg; end: 'board' | 'alight' }): ReactNode {
  return (
    <CallTime call={legEnd(leg, end)} days={end === 'alight' ? daysLater(leg) : 0} {...look} />
  );
}

const styles = StyleSheet.create({ line: { gap: 2 }, whole: { flexShrink: 0 } });
