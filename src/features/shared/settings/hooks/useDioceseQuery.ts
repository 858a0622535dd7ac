import { useQuery } from '@tanstack/react-query';

import { getDiocese } from '@/services/api/generated';
import { createPublicQuery } from '@/services/api/publicQuery';

export function useDioceseQuery() {
  return useQuery(createPublicQuery(['diocese'], getDiocese));
}
