import type { ReactNode } from 'react';
import { Screen } from '../../../components/Screen';

export function NotificationsScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
