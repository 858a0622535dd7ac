import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast } from '@/components';
import { getErrorStatus } from '@/services/api/errors';
import {
  cancelRetreatRegistration,
  listRetreats,
  registerForRetreat,
  type RetreatList,
} from '@/services/api/generated';
import { usePrivateQuery, usePrivateRequest } from '@/services/session/privateRequests';
import { PRIVATE_QUERY_KEY } from '@/services/session/sessionStore';

const RETREATS_KEY = 'retreats';
const REQUESTS = { register: registerForRetreat, cancel: cancelRetreatRegistration };

interface RegistrationChange {
  retreatId: number;
  action: keyof typeof REQUESTS;
}

export function useRetreatsQuery() {
  return usePrivateQuery([RETREATS_KEY], listRetreats);
}

/** The server decides between a seat and the waitlist, so the list is not updated optimistically. */
export function useRegistrationMutation() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const sendPrivateRequest = usePrivateRequest();
  const queryKey = [PRIVATE_QUERY_KEY, RETREATS_KEY];

  return useMutation({
    mutationFn: ({ retreatId, action }: RegistrationChange) =>
      sendPrivateRequest((options) => REQUESTS[action](retreatId, options)),
    onSuccess: async (retreat) => {
      // A refetch that started before the change would overwrite it.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<RetreatList>(
        queryKey,
        (list) =>
          list && {
            ...list,
            items: list.items.map((item) => (item.id === retreat.id ? retreat : item)),
          },
      );
      showToast(t(`clergy.retreats.results.${retreat.myRegistration}`));
    },
    onError: (error) => {
      const isClosed = getErrorStatus(error) === 409;
      showErrorToast(t(isClosed ? 'clergy.retreats.closed' : 'clergy.retreats.failed'));
      // A request that timed out may still have been applied.
      void queryClient.invalidateQueries({ queryKey });
    },
  });
}
