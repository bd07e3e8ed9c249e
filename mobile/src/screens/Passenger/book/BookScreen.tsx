import type { ReactNode } from 'react';
import { Screen } from '../../../components/Screen';

export function BookScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
