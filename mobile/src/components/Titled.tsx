import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { Stack } from './Stack';

/** A bold line over a quiet one, filling the rest of a row. */
export function Titled({ title, detail }: { title: string; detail?: string }): ReactNode {
  return (
    <Stack gap="none" grow>
      <AppText variant="strong">{title}</AppText>
      {!!detail && (
        <AppText variant="small" color="muted">
          {detail}
        </AppText>
      )}
    </Stack>
  );
}
