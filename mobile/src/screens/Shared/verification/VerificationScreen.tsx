import type { ReactNode } from 'react';
import { Screen } from '../../../components/Screen';

export function VerificationScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
