import type { ReactNode } from 'react';
import { Screen } from '../../../components/Screen';

export function DashboardScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
