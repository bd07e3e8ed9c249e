import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, space, type Tone, tones } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A short fact or a status. It cannot be pressed. */
export function Pill({ label, tone = 'info', icon }: PillProps): ReactNode {
  const { color, ground } = tones[tone];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: ground }]}>
      {icon && <Icon name={icon} size={12} color={color} />}
      <AppText variant="smallStrong" color={color} style={styles.text}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    borderRadius: radii.pill,
    paddingHorizontal: space.sm + 2,
    paddingVertical: 2,
    maxWidth: '100%',
  },
  text: { fontSize: 12 },
});
