import { getAnnouncementTemplate } from '@/services/api/generated';
import { usePrivateQuery } from '@/services/session/privateRequests';

export function useTemplateQuery(sunday: string) {
  return usePrivateQuery(['announcementTemplate', sunday], (options) =>
    getAnnouncementTemplate({ date: sunday }, options),
  );
}
