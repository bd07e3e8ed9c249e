import type { ReactNode } from 'react';
import { Screen } from '../../../components/Screen';

export function SavedRoutesScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
