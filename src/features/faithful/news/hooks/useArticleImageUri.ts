import { useQuery } from '@tanstack/react-query';

import { resolveApiUrl } from '@/services/api/apiUrl';
import { useDeviceServices } from '@/services/device/DeviceServicesContext';

import { getImagePath } from '../saved/savedFiles';
import { useIsSaved } from '../saved/savedStore';

/** Returns the stored file of a saved article's image, and otherwise its address. */
export function useArticleImageUri(articleId: number, imageUrl: string): string {
  const { files } = useDeviceServices();
  const { data: storedUri } = useQuery({
    queryKey: ['saved-image', articleId, imageUrl],
    queryFn: () => files.getUri(getImagePath(articleId, imageUrl)),
    enabled: useIsSaved(articleId),
    staleTime: 0,
  });
  return storedUri ?? resolveApiUrl(imageUrl);
}
