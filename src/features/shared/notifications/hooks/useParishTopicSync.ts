import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useMyParishId } from '@/features/faithful/parishes';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useIsOnline } from '@/hooks/useIsOnline';

import {
  getParishTopic,
  isParishTopic,
  moveParishTopic,
  SUBSCRIPTION_SCOPE,
  useSubscriptionStore,
} from '../subscription';

/** Keeps the "My parish" topic on the chosen parish. A failure is retried on resume and reconnect. */
export function useParishTopicSync(): void {
  const parishId = useMyParishId();
  const subscribedTopic = useSubscriptionStore(({ topics }) => topics.find(isParishTopic));
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const { mutate: moveTopic } = useMutation({
    mutationFn: moveParishTopic,
    scope: SUBSCRIPTION_SCOPE,
  });

  useEffect(() => {
    if (!subscribedTopic || parishId === undefined || !isForeground || !isOnline) return;
    if (subscribedTopic !== getParishTopic(parishId)) moveTopic(parishId);
  }, [subscribedTopic, parishId, isForeground, isOnline, moveTopic]);
}
