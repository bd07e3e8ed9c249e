import type { ReactNode } from 'react';
import { Screen } from '../../../components/Screen';

export function PostRequestScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
