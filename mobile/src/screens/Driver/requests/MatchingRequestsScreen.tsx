import type { ReactNode } from 'react';
import { Screen } from '../../../components/Screen';

export function MatchingRequestsScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
