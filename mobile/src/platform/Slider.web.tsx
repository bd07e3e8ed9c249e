import type { ReactNode } from 'react';
import { colors, TOUCH } from '../theme';
import type { SliderProps } from './sliderProps';

/** The browser's own control: the phone library's web version cannot be worked by keyboard. */
export function Slider({ label, valueText, onChange, ...range }: SliderProps): ReactNode {
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      {...range}
      onChange={({ target }) => onChange(target.valueAsNumber)}
      style={{
        width: '100%',
        height: TOUCH,
        margin: 0,
        accentColor: colors.accent,
        cursor: 'pointer',
      }}
    />
  );
}
