import type { ReactNode } from 'react';
import { Screen } from '../../../components/Screen';

export function ResultsScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
