import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TapProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of all that can be pressed: a button unless told otherwise, which shows its press. */
export function Tap({ style, disabled, ...rest }: TapProps): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...rest}
      style={({ pressed }) => [style, { opacity: disabled ? 0.45 : pressed ? 0.7 : 1 }]}
    />
  );
}
