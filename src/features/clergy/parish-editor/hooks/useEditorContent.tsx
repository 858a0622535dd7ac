import { useTranslation } from 'react-i18next';

import { StateView, useQueryContent, type QueryStateProps } from '@/components';
import { getErrorStatus } from '@/services/api/errors';

/** `useQueryContent`, with a state for a permission that has ended. */
export function useEditorContent<Data>(
  props: QueryStateProps<Data>,
): ReturnType<typeof useQueryContent<Data>> {
  const { t } = useTranslation();
  // Without data, `requiresConnection` only limits the error state to Retry.
  const requiresConnection = props.requiresConnection || props.query.data === undefined;
  const content = useQueryContent({ ...props, requiresConnection });
  if (getErrorStatus(props.query.error) !== 403) return content;

  return {
    fallback: (
      <StateView
        icon="lock-key"
        title={t('parishEditor.forbidden.title')}
        message={t('parishEditor.forbidden.message')}
      />
    ),
  };
}
