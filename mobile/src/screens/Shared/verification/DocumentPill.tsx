import type { ReactNode } from 'react';
import { Pill } from '../../../components/Pill';
import { useVerificationText } from '../../../i18n/text/verification';

const TONES = {
  missing: 'muted',
  pending: 'waiting',
  rejected: 'bad',
  approved: 'good',
  expired: 'bad',
} as const;

export function DocumentPill({ state }: { state: keyof typeof TONES }): ReactNode {
  const t = useVerificationText();
  return <Pill tone={TONES[state]} label={t(state)} />;
}
