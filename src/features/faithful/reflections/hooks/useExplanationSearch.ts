import { useMemo } from 'react';

import type { Explanation } from '@/services/api/generated';
import { createSearchMatcher, foldText } from '@/utils/text';

/** Matches in the title or the reference come before matches in the body. */
export function useExplanationSearch(
  explanations: Explanation[] | undefined,
  searchTerm: string,
): Explanation[] {
  const searchIndex = useMemo(
    () =>
      (explanations ?? []).map((explanation) => {
        const heading = foldText(`${explanation.title} ${explanation.passageRef}`);
        return { explanation, heading, fullText: `${heading} ${foldText(explanation.body)}` };
      }),
    [explanations],
  );
  const isMatch = createSearchMatcher(searchTerm);

  return [
    ...searchIndex.filter(({ heading }) => isMatch(heading)),
    ...searchIndex.filter(({ heading, fullText }) => !isMatch(heading) && isMatch(fullText)),
  ].map(({ explanation }) => explanation);
}
