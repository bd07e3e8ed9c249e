import NativeSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { colors, TOUCH } from '../theme';
import type { SliderProps } from './sliderProps';

export function Slider({ label, value, valueText, min, max, onChange }: SliderProps): ReactNode {
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={1}
      tapToSeek
      onValueChange={onChange}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.line}
      thumbTintColor={colors.accent}
      style={{ height: TOUCH }}
    />
  );
}
