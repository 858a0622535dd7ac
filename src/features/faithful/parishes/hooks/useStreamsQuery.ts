import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import type { QueryState } from '@/components';
import { useNow } from '@/hooks/useClock';
import { listStreams, type Stream } from '@/services/api/generated';
import { createPublicQuery } from '@/services/api/publicQuery';
import { isUpcoming } from '@/utils/massOccurrences';
import { toEpochMilliseconds, type WarsawTime } from '@/utils/warsawTime';

import { combineQueries } from '../queryStates';

const POLL_INTERVAL_MS = 60_000;
const MAX_LIVE_STATE_AGE_MS = 5 * 60_000;

function removeExpiredState(stream: Stream, now: WarsawTime): Stream {
  const nextMass = stream.nextMass && isUpcoming(stream.nextMass, now) ? stream.nextMass : null;
  return { ...stream, streamLiveNow: false, currentMass: null, nextMass };
}

/** The list changes with the clock, so a focused screen polls it and an old copy is never live. */
export function useStreamsQuery(): QueryState<Stream[]> {
  const now = useNow();
  const query = useQuery({
    ...createPublicQuery(['streams'], listStreams),
    enabled: useIsFocused(),
    refetchInterval: POLL_INTERVAL_MS,
  });
  const isExpired = toEpochMilliseconds(now) - query.dataUpdatedAt > MAX_LIVE_STATE_AGE_MS;
  const streams = query.data?.items;
  return combineQueries(
    [query],
    isExpired ? streams?.map((stream) => removeExpiredState(stream, now)) : streams,
  );
}

export function useParishStream(parishId: number): Stream | undefined {
  return useStreamsQuery().data?.find((stream) => stream.parishId === parishId);
}
