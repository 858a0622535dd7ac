import { useEffect } from 'react';

import { useNow } from '@/hooks/useClock';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useIsOnline } from '@/hooks/useIsOnline';

import { retryRevocation } from './revocation';
import { endSession, isSessionExpired, restoreSession, useSessionStore } from './sessionStore';
import { useSessionResources } from './useSessionResources';

/** Restores the session at launch, checks its expiry, and completes an offline sign-out. */
export function useSessionLifecycle(): void {
  const resources = useSessionResources();
  const session = useSessionStore((state) => state.session);
  const now = useNow();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  useEffect(() => void restoreSession(resources).catch(console.warn), [resources]);

  useEffect(() => {
    if (session && isSessionExpired(session))
      endSession(resources, { hasExpired: true }).catch(console.warn);
  }, [now, resources, session]);

  // A new `session` also shows that the server is reachable again.
  useEffect(() => {
    if (isForeground && isOnline) retryRevocation(resources.secureStorage).catch(console.warn);
  }, [isForeground, isOnline, resources, session]);
}
