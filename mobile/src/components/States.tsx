import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCommonText } from '../i18n/text/common';
import { type ColorName, space, surfaces } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';

interface MessageProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  hint?: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Stands where a list or a record would: nothing there, a failure, or no connection. */
export function Message({
  icon,
  iconColor = 'muted',
  title,
  hint,
  children,
}: MessageProps): ReactNode {
  return (
    <Stack align="center" gap="sm" style={styles.message}>
      <Icon name={icon} size={44} color={iconColor} />
      <AppText variant="heading" align="center" role="heading" aria-level={2}>
        {title}
      </AppText>
      {!!hint && (
        <AppText color="muted" align="center">
          {hint}
        </AppText>
      )}
      {!!children && (
        <Stack gap="sm" style={styles.next}>
          {children}
        </Stack>
      )}
    </Stack>
  );
}

export function Skeleton({ rows = 3, height = 96 }: { rows?: number; height?: number }): ReactNode {
  const t = useCommonText();
  return (
    <Stack role="progressbar" aria-label={t('loading')}>
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={[surfaces.card, { height, opacity: 1 - row / (rows + 1) }]} />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  message: { paddingVertical: space.xl },
  next: { alignSelf: 'stretch', marginTop: space.md },
});
