import { activityApi, type Booking, type BookingDetail, bookingsApi } from '@sekka/contract';
import { useEffect } from 'react';
import { call } from '../../../api/client';
import { keyOf, useApiPages } from '../../../api/queries';
import { queryClient } from '../../../api/queryClient';

function fetchUnlessKept({ id, role, status }: Booking): void {
  const queryKey = keyOf(bookingsApi.get, { id });
  const kept = queryClient.getQueryData<BookingDetail>(queryKey);
  const lacksNumber = role === 'passenger' && status === 'confirmed' && !kept?.driverPhone;
  if (kept?.status === status && !lacksNumber) return;
  void queryClient.prefetchQuery({
    queryKey,
    queryFn: ({ signal }) => call(bookingsApi.get, { id }, { signal }),
    staleTime: 0,
  });
}

/** Keeps the next bookings on the device, so the driver's number and plate are there on the road. */
export function useBookingsAtHand(): void {
  const { data, dataUpdatedAt } = useApiPages(activityApi.list, { query: { tab: 'upcoming' } });
  const items = data?.pages[0]?.items;
  // Also after a refresh that changed nothing, which retries whatever failed before.
  useEffect(() => {
    for (const item of items ?? []) if (item.kind === 'booking') fetchUnlessKept(item);
  }, [items, dataUpdatedAt]);
}
