import { useQuery } from '@tanstack/react-query';

import { listClergy } from '@/services/api/generated';
import { createPublicQuery } from '@/services/api/publicQuery';

export function useClergyQuery() {
  return useQuery(createPublicQuery(['clergy'], listClergy));
}
