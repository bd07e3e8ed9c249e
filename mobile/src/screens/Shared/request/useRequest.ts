import { useFocusEffect } from '@react-navigation/native';
import { type RequestDetail, requestsApi } from '@sekka/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useApiQuery } from '../../../api/queries';
import { socket } from '../../../api/socket';

/** A request, kept live. Its passenger hears of every change; a driver has to ask to. */
export function useRequest(id: string): UseQueryResult<RequestDetail> {
  const query = useApiQuery(requestsApi.get, { id }, { staleTime: 0 });
  const { refetch } = query;
  const watches = query.data?.side === 'driver';
  useFocusEffect(
    useCallback(() => {
      if (!watches) return;
      // A bid may have come between the first read and the start of the watch.
      const watch = (): void =>
        void socket.emit('watchRequest', { requestId: id }, () => refetch());
      if (socket.connected) watch();
      socket.on('connect', watch);
      return () => {
        socket.off('connect', watch);
        if (socket.connected) socket.emit('watchRequest', { requestId: null });
      };
    }, [id, watches, refetch]),
  );
  return query;
}
