import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast } from '@/components';
import { TEMPLATE_KEY } from '@/features/clergy/announcement-helper';
import { useParishRefresh } from '@/features/faithful/parishes';
import { getErrorStatus, isUnreachableError } from '@/services/api/errors';
import type { ApiRequest } from '@/services/api/publicQuery';
import { usePrivateRequest } from '@/services/session/privateRequests';
import { PRIVATE_QUERY_KEY } from '@/services/session/sessionStore';

import { PARISH_EDITOR_KEY } from './useEditableParish';

interface ParishWrite {
  request: ApiRequest<void>;
  successMessage: string;
}

export function getSaveErrorKey(error: unknown) {
  if (getErrorStatus(error) === 403) return 'parishEditor.saveError.forbidden';
  return isUnreachableError(error)
    ? 'parishEditor.saveError.unreachable'
    : 'parishEditor.saveError.refused';
}

/** With `hasInlineError`, the caller shows a failure in place of the toast. */
export function useParishMutation({ hasInlineError = false } = {}) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const sendPrivateRequest = usePrivateRequest();
  const refreshPublicPage = useParishRefresh();

  return useMutation({
    mutationFn: ({ request }: ParishWrite) => sendPrivateRequest(request),
    onSuccess: async (_, { successMessage }) => {
      void refreshPublicPage();
      await Promise.all(
        [PARISH_EDITOR_KEY, TEMPLATE_KEY].map((key) =>
          queryClient.invalidateQueries({ queryKey: [PRIVATE_QUERY_KEY, key] }),
        ),
      );
      showToast(successMessage);
    },
    onError: (error) => {
      if (!hasInlineError) showErrorToast(t(getSaveErrorKey(error)));
    },
  });
}

export type ParishMutation = ReturnType<typeof useParishMutation>;
