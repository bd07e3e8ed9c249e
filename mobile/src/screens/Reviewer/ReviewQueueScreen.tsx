import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function ReviewQueueScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
