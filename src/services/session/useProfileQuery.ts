import { getProfile } from '@/services/api/generated';

import { usePrivateQuery } from './privateRequests';

export function useProfileQuery() {
  return usePrivateQuery(['profile'], getProfile);
}
