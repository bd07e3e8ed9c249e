import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactNode } from 'react';
import { useIsRtl } from '../i18n/language';
import { type ColorName, colors } from '../theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Only for an icon that says something that no text beside it does. */
  label?: string;
}

const POINTS_ALONG_THE_LINE = /back|forward|log-out/;
const MIRRORED = { transform: [{ scaleX: -1 }] };

export function Icon({ name, size = 20, color = 'text', label }: IconProps): ReactNode {
  const mirrored = useIsRtl() && POINTS_ALONG_THE_LINE.test(name);
  const access = label ? ({ role: 'img', 'aria-label': label } as const) : { 'aria-hidden': true };
  return (
    <Ionicons
      name={name}
      size={size}
      color={colors[color]}
      style={mirrored && MIRRORED}
      {...access}
    />
  );
}
