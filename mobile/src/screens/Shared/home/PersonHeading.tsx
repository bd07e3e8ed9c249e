import { formatPhone, type User } from '@sekka/contract';
import type { ReactNode } from 'react';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Row, Stack } from '../../../components/Stack';
import { isolate, leftToRight } from '../../../i18n/bidi';

export function PersonHeading({ user }: { user: User }): ReactNode {
  return (
    <Row gap="md">
      <Avatar person={user} size={56} />
      <Stack gap="none" grow>
        <AppText variant="value">{isolate(user.name)}</AppText>
        <AppText variant="small" color="muted">
          {leftToRight(formatPhone(user.phone))}
        </AppText>
      </Stack>
    </Row>
  );
}
