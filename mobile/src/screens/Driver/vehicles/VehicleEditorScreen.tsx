import type { ReactNode } from 'react';
import { Screen } from '../../../components/Screen';

export function VehicleEditorScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
