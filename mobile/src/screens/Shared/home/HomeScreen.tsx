import type { ReactNode } from 'react';
import { useMe } from '../../../hooks/useMe';
import { DashboardScreen } from '../../Driver/dashboard/DashboardScreen';
import { SearchScreen } from '../../Passenger/search/SearchScreen';

export function HomeScreen(): ReactNode {
  return useMe().data?.activeRole === 'driver' ? <DashboardScreen /> : <SearchScreen />;
}
