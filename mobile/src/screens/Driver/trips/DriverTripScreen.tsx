import type { ReactNode } from 'react';
import { Screen } from '../../../components/Screen';

export function DriverTripScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
