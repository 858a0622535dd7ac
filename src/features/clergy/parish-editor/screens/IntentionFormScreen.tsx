import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader, ScreenScroll } from '@/components';
import { useRouteDate } from '@/hooks/useRouteDate';
import type { ClergyScreenProps } from '@/types/routes/clergy';

import { IntentionForm } from '../components/IntentionForm';
import { useEditableParishQuery } from '../hooks/useEditableParish';
import { useEditorContent } from '../hooks/useEditorContent';

export function IntentionFormScreen({ route }: ClergyScreenProps<'IntentionForm'>) {
  const { t } = useTranslation();
  const { parishId, intentionId } = route.params;
  const date = useRouteDate(route.params.date);
  const { data: content, fallback } = useEditorContent({ query: useEditableParishQuery(parishId) });

  return (
    <Screen>
      <ScreenHeader
        title={t(
          intentionId ? 'parishEditor.intentions.editTitle' : 'parishEditor.intentions.addTitle',
        )}
      />
      {content ? (
        <IntentionForm
          parishId={parishId}
          initialDate={date}
          publishedIntention={content.intentions.find((item) => item.id === intentionId)}
        />
      ) : (
        <ScreenScroll>{fallback}</ScreenScroll>
      )}
    </Screen>
  );
}
