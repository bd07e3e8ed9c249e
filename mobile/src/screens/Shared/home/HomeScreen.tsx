import type { ReactNode } from 'react';
import { useMe } from '../../../hooks/useMe';
import { DashboardScreen } from '../../Driver/dashboard/DashboardScreen';
import { SearchScreen } from '../../Passenger/search/SearchScreen';
import { useBookingsAtHand } from '../activity/useBookingsAtHand';

/** Apart from the screen, so that a refresh redraws nothing. */
function BookingsAtHand(): ReactNode {
  useBookingsAtHand();
  return null;
}

/** It lies under every other screen, so what it keeps fresh stays fresh wherever the person is. */
export function HomeScreen(): ReactNode {
  return (
    <>
      {useMe().data?.activeRole === 'driver' ? <DashboardScreen /> : <SearchScreen />}
      <BookingsAtHand />
    </>
  );
}
