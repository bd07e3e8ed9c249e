import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { Stack } from './Stack';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Stack gap="sm">
      <AppText variant="label" role="heading" aria-level={2}>
        {title}
      </AppText>
      {children}
    </Stack>
  );
}
