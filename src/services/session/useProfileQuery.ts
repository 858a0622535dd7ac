import { getProfile } from '@/services/api/generated';

import { usePrivateQuery } from './privateRequests';

export function useProfileQuery() {
  return usePrivateQuery(['profile'], getProfile);
}

/** The id of the signed-in priest's parish, when the curia lets him edit it. */
export function useEditableParishId(): number | null {
  const profile = useProfileQuery().data;
  return profile?.canEditParish ? profile.parishId : null;
}
