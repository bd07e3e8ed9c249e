export interface SliderProps {
  label: string;
  /** A whole number from `min` to `max`. */
  value: number;
  /** What the value stands for, for screen readers. */
  valueText: string;
  min: number;
  max: number;
  onChange: (value: number) => void;
}
