import { useEffect } from 'react';

import { useNow } from '@/hooks/useClock';

import { endSession, isSessionExpired, restoreSession, useSessionStore } from './sessionStore';
import { useSessionResources } from './useSessionResources';

/** Restores the stored session at launch, and checks its expiry every minute and on resume. */
export function useSessionLifecycle(): void {
  const resources = useSessionResources();
  const session = useSessionStore((state) => state.session);
  const now = useNow();

  useEffect(() => void restoreSession(resources).catch(console.warn), [resources]);

  useEffect(() => {
    if (session && isSessionExpired(session))
      endSession(resources, { hasExpired: true }).catch(console.warn);
  }, [now, resources, session]);
}
