import { type ReactNode, useEffect } from 'react';
import {
  Keyboard,
  Modal,
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useIsRtl } from '../i18n/language';
import { directionProps } from '../platform/direction';
import { colors, layout } from '../theme';

interface OverlayProps {
  label: string;
  onClose: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Covers the app while it is mounted. A tap outside, Back or Escape closes it. */
export function Overlay({ label, onClose, style, children }: OverlayProps): ReactNode {
  const rtl = useIsRtl();
  // An open keyboard would cover a dialog's buttons.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrim} />
      <View {...directionProps(rtl)} style={[styles.column, style]}>
        {children}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  // A browser's focus lands here first, and would outline the whole page.
  scrim: {
    ...StyleSheet.absoluteFill,
    backgroundColor: colors.scrim,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  column: { flex: 1, ...layout.column, overflow: 'hidden', pointerEvents: 'box-none' },
});
