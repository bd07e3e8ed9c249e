import type { ReactNode } from 'react';
import { Screen } from '../../../components/Screen';

export function ChangePinScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
