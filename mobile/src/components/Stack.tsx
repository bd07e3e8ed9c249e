import type { ReactNode } from 'react';
import { type FlexStyle, View, type ViewProps } from 'react-native';
import { layout, space, surfaces } from '../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the room that its neighbours leave. */
  grow?: boolean;
}

export function Stack({ gap = 'md', align, justify, grow, style, ...rest }: StackProps): ReactNode {
  const arrangement = {
    gap: gap === 'none' ? 0 : space[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...rest} style={[arrangement, grow && layout.grow, style]} />;
}

export function Row({ wrap, style, ...rest }: StackProps & { wrap?: boolean }): ReactNode {
  const flow = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' } as const;
  return <Stack gap="sm" align="center" {...rest} style={[flow, style]} />;
}

export function Card({ style, ...rest }: StackProps): ReactNode {
  return <Stack {...rest} style={[surfaces.card, { padding: space.lg }, style]} />;
}
