import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { useIsRtl } from '../i18n/language';
import { directionProps, textAlign } from '../platform/direction';
import { glyphRoom } from '../platform/glyphRoom';
import { type ColorName, colors, type, type TypeVariant } from '../theme';

export interface AppTextProps extends TextProps {
  variant?: TypeVariant;
  color?: ColorName;
  align?: keyof typeof textAlign;
}

export function AppText({
  variant = 'body',
  color = variant === 'label' ? 'muted' : 'text',
  align = 'start',
  style,
  ...rest
}: AppTextProps): ReactNode {
  const rtl = useIsRtl();
  const look = {
    color: colors[color],
    textAlign: textAlign[align],
    writingDirection: rtl ? 'rtl' : 'ltr',
    flexShrink: 1,
  } as const;
  return (
    <Text
      {...directionProps(rtl)}
      {...rest}
      style={[type[variant], glyphRoom(variant), look, style]}
    />
  );
}
