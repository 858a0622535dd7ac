import { useQuery } from '@tanstack/react-query';

import { listSacraments } from '@/services/api/generated';
import { createPublicQuery } from '@/services/api/publicQuery';

export function useSacramentsQuery() {
  return useQuery(createPublicQuery(['guides', 'sacraments'], listSacraments));
}
