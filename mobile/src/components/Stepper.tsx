import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useCommonText } from '../i18n/text/common';
import { layout, space, surfaces, TOUCH } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Tap } from './Tap';

interface StepperProps {
  label: string;
  value: number;
  min?: number;
  max: number;
  onChange: (value: number) => void;
  style?: StyleProp<ViewStyle>;
}

export function Stepper({ label, value, min = 1, max, onChange, style }: StepperProps): ReactNode {
  const t = useCommonText();
  return (
    <View role="group" aria-label={label} style={[styles.box, style]}>
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
      <Row gap="none" justify="space-between" style={styles.controls}>
        <Tap
          aria-label={t('decrease', { label })}
          disabled={value <= min}
          onPress={() => onChange(value - 1)}
          style={styles.step}
        >
          <Icon name="remove-circle-outline" size={26} color="accent" />
        </Tap>
        <AppText variant="value" aria-live="polite">
          {value}
        </AppText>
        <Tap
          aria-label={t('increase', { label })}
          disabled={value >= max}
          onPress={() => onChange(value + 1)}
          style={styles.step}
        >
          <Icon name="add-circle-outline" size={26} color="accent" />
        </Tap>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { ...surfaces.field, justifyContent: 'center' },
  label: { paddingHorizontal: space.lg, paddingTop: space.sm },
  controls: { paddingHorizontal: space.xs, marginTop: -space.xs },
  step: { ...layout.centred, width: TOUCH, height: TOUCH },
});
