import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { layout, radii, space, type Tone, tones } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';

interface NoticeProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  /** A small button at its end. */
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A sentence set apart. A bad one is announced to screen readers. */
export function Notice({ text, tone = 'info', icon, action, style }: NoticeProps): ReactNode {
  const { color, ground } = tones[tone];
  const bad = tone === 'bad';
  return (
    <Row
      role={bad ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: ground }, style]}
    >
      <Icon
        name={icon ?? (bad ? 'alert-circle-outline' : 'information-circle-outline')}
        size={18}
        color={color}
      />
      <AppText variant="small" color={color} style={layout.grow}>
        {text}
      </AppText>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radii.small, paddingHorizontal: space.md, paddingVertical: space.sm },
});
