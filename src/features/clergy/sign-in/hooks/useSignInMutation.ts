import { useMutation } from '@tanstack/react-query';

import { createSession, type Credentials } from '@/services/api/generated';
import { startSession } from '@/services/session/sessionStore';
import { useSessionResources } from '@/services/session/useSessionResources';

export function useSignInMutation() {
  const resources = useSessionResources();
  return useMutation({
    mutationFn: async (credentials: Credentials) =>
      startSession(resources, (await createSession(credentials)).data),
    // The mutation cache would otherwise keep the password after the form closes.
    gcTime: 0,
  });
}
