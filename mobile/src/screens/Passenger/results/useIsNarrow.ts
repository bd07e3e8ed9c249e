import { useWindowDimensions } from 'react-native';

const NARROW = 360;

/** A small phone, or large text on any: a card's rows no longer fit side by side. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW;
}
