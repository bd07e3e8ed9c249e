import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { Row } from './Stack';

/** A label and its value on one line of a card. */
export function Fact({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Row gap="md" align="flex-start" justify="space-between">
      <AppText color="muted" style={{ flexShrink: 0, maxWidth: '50%' }}>
        {label}
      </AppText>
      {typeof children === 'object' ? (
        children
      ) : (
        <AppText variant="strong" align="end">
          {children}
        </AppText>
      )}
    </Row>
  );
}
