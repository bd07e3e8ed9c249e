import { Platform, type TextStyle } from 'react-native';
import { type, type TypeVariant } from '../theme';

// Cairo's ascent and descent together, in ems.
const NATURAL_LINE = 1.874;

/**
 * A phone clips what a shortened line leaves outside the text's box: iOS the hamza of أ, and Android
 * the dots of ي. The padding gives that room back, and the margin keeps the layout as it was.
 */
export function glyphRoom(variant: TypeVariant): TextStyle {
  const { fontSize, lineHeight } = type[variant];
  const room = (fontSize * NATURAL_LINE - lineHeight) / 2;
  return { [Platform.OS === 'ios' ? 'paddingTop' : 'paddingBottom']: room, marginBottom: -room };
}
