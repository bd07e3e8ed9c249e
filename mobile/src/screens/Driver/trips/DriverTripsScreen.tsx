import type { ReactNode } from 'react';
import { Screen } from '../../../components/Screen';

export function DriverTripsScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
