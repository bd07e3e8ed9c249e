import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';

interface SignInStepProps {
  title: string;
  hint: string;
  footer: ReactNode;
  children?: ReactNode;
}

export function SignInStep({ title, hint, footer, children }: SignInStepProps): ReactNode {
  return (
    <Screen footer={footer}>
      <Stack gap="xs">
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        <AppText color="muted">{hint}</AppText>
      </Stack>
      {children}
    </Screen>
  );
}
