import { useMutation, useQueryClient, type InvalidateOptions } from '@tanstack/react-query';
import { useState } from 'react';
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

/** True when another editor has changed or deleted the item. */
export function isConflictError(error: unknown): boolean {
  const status = getErrorStatus(error);
  return status === 409 || status === 404;
}

export function getSaveErrorKey(error: unknown) {
  if (isConflictError(error)) return 'parishEditor.saveError.conflict';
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
  const [hasConflict, setHasConflict] = useState(false);

  const refetchContent = (options?: InvalidateOptions) =>
    Promise.all(
      [PARISH_EDITOR_KEY, TEMPLATE_KEY].map((key) =>
        queryClient.invalidateQueries({ queryKey: [PRIVATE_QUERY_KEY, key] }, options),
      ),
    );

  const mutation = useMutation({
    mutationFn: async ({ request }: ParishWrite) => {
      try {
        await sendPrivateRequest(request);
      } catch (error) {
        // A conflict is shown with the other version, so a failed refetch replaces the error.
        if (isConflictError(error)) await refetchContent({ throwOnError: true });
        throw error;
      }
    },
    onSuccess: async (_, { successMessage }) => {
      void refreshPublicPage();
      await refetchContent();
      showToast(successMessage);
    },
    onError: (error) => {
      setHasConflict(isConflictError(error));
      if (!hasInlineError) showErrorToast(t(getSaveErrorKey(error)));
    },
  });
  return { ...mutation, hasConflict, dismissConflict: () => setHasConflict(false) };
}

export type ParishMutation = ReturnType<typeof useParishMutation>;
