import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { DAY_REVALIDATION_KEY } from '@/features/faithful/day-bundles';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useIsOnline } from '@/hooks/useIsOnline';
import { PUBLIC_QUERY_KEY } from '@/services/api/publicQuery';

import { openLiveSocket } from './liveSocket';

/** Refetches the mounted queries of each resource that the server reports as changed. */
export function useLiveUpdates(): void {
  const queryClient = useQueryClient();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isForeground || !isOnline) return;

    const invalidateKey = (...queryKey: string[]) =>
      void queryClient.invalidateQueries({ queryKey });
    const closeSocket = openLiveSocket({
      onChange: (resource) => {
        invalidateKey(PUBLIC_QUERY_KEY, resource);
        if (resource === 'liturgy') invalidateKey(DAY_REVALIDATION_KEY);
      },
      onReconnect: () => {
        invalidateKey(PUBLIC_QUERY_KEY);
        invalidateKey(DAY_REVALIDATION_KEY);
      },
    });
    return () => {
      closeSocket();
      // Marks the data as stale, so that even a short stay in the background ends in a refetch.
      void queryClient.invalidateQueries({ queryKey: [PUBLIC_QUERY_KEY], refetchType: 'none' });
    };
  }, [queryClient, isForeground, isOnline]);
}
