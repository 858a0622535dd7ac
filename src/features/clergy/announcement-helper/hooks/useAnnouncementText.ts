import { useDraft } from '@/features/clergy/drafts';
import { getAnnouncementTemplate } from '@/services/api/generated';
import { usePrivateQuery } from '@/services/session/privateRequests';

export const TEMPLATE_KEY = 'announcementTemplate';

/** `text` is the priest's draft for `sunday`, else what he has published, else the template. */
export function useAnnouncementText(sunday: string) {
  const query = usePrivateQuery([TEMPLATE_KEY, sunday], (options) =>
    getAnnouncementTemplate({ date: sunday }, options),
  );
  const draft = useDraft(sunday, query.data?.publishedBody ?? '');
  return { draft, query, text: draft.text ?? query.data?.publishedBody ?? query.data?.body };
}
