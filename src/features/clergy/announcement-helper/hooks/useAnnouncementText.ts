import { useDraft } from '@/features/clergy/drafts';
import { getAnnouncementTemplate } from '@/services/api/generated';
import { usePrivateQuery } from '@/services/session/privateRequests';

export const TEMPLATE_KEY = 'announcementTemplate';

/** `text` is the priest's draft for `sunday`, else what he has published, else the template. */
export function useAnnouncementText(sunday: string) {
  const draft = useDraft(sunday);
  const query = usePrivateQuery([TEMPLATE_KEY, sunday], (options) =>
    getAnnouncementTemplate({ date: sunday }, options),
  );
  return { draft, query, text: draft.text ?? query.data?.publishedBody ?? query.data?.body };
}
