import type { ReactNode } from 'react';
import { Screen } from '../../../components/Screen';

export function VehiclesScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
