import type { ReactNode } from 'react';
import { Screen } from '../../../components/Screen';

export function BookingScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
