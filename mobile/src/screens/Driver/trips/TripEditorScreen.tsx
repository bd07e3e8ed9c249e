import type { ReactNode } from 'react';
import { Screen } from '../../../components/Screen';

export function TripEditorScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
