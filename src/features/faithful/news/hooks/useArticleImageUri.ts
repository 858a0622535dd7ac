import { useQuery } from '@tanstack/react-query';

import { resolveApiUrl } from '@/services/api/apiUrl';
import { useDeviceServices } from '@/services/device/DeviceServicesContext';

import { getImagePath } from '../saved/savedFiles';
import { useIsSaved } from '../saved/savedStore';

/** Returns a saved article's stored image, else its address. Null during the file lookup. */
export function useArticleImageUri(articleId: number, imageUrl: string): string | null {
  const { files } = useDeviceServices();
  const { data: storedUri, isLoading } = useQuery({
    queryKey: ['saved-image', articleId, imageUrl],
    queryFn: () => files.getUri(getImagePath(articleId, imageUrl)),
    enabled: useIsSaved(articleId),
    staleTime: 0,
  });
  if (isLoading) return null;
  return storedUri ?? resolveApiUrl(imageUrl);
}
