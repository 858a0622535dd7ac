import { useQuery } from '@tanstack/react-query';

import { listExplanations } from '@/services/api/generated';
import { createPublicQuery } from '@/services/api/publicQuery';

/** The whole list with its texts, so that search and reading work offline. */
export function useExplanationsQuery() {
  return useQuery(
    createPublicQuery(['explanations'], (options) => listExplanations(undefined, options)),
  );
}
