import type { ReactNode } from 'react';
import { AppText, type AppTextProps } from '../../../components/AppText';
import { Stack } from '../../../components/Stack';

/** A price or a count under its label. */
export function Figure({ label, ...value }: AppTextProps & { label: string }): ReactNode {
  return (
    <Stack gap="none" style={{ flexShrink: 1 }}>
      <AppText variant="label" align={value.align}>
        {label}
      </AppText>
      <AppText variant="value" {...value} />
    </Stack>
  );
}
