import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CachedBanner,
  ScreenScroll,
  StepFooter,
  StepProgress,
  type QueryState,
} from '@/components';
import type { ConscienceStep } from '@/services/api/generated';

import { listPages, STAGES, type GuidePage } from '../pages';
import { PageContent } from './PageContent';

export function ConfessionStepper({
  steps,
  query,
}: {
  steps: ConscienceStep[];
  query: QueryState<unknown>;
}) {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  const [requestedIndex, setRequestedIndex] = useState(0);
  // Checkmarks must stay in this component's memory: never in a store, a route or a log.
  const [checkedQuestions, setCheckedQuestions] = useState<string[]>([]);
  const pages = listPages(steps);
  // A refetch can shorten the guide while it is open.
  const pageIndex = Math.min(requestedIndex, pages.length - 1);
  const [page, nextPage] = pages.slice(pageIndex) as [GuidePage, GuidePage?];

  const toggleQuestion = (question: string) =>
    setCheckedQuestions((questions) =>
      questions.includes(question)
        ? questions.filter((other) => other !== question)
        : [...questions, question],
    );
  const getNextLabel = ({ kind }: GuidePage) =>
    kind === page.kind
      ? t('prayer.confession.nextCommandment')
      : t('prayer.steps.nextNamed', { name: t(`prayer.confession.pages.${kind}`) });

  return (
    <>
      <StepProgress
        labels={STAGES.map((stage) => t(`prayer.confession.pages.${stage}`))}
        currentIndex={STAGES.indexOf(page.kind === 'hours' ? 'practical' : page.kind)}
        areLabelsShown
      />
      <ScreenScroll key={pageIndex}>
        {pageIndex === 0 && <CachedBanner query={query} />}
        <PageContent
          page={page}
          checkedQuestions={checkedQuestions}
          onToggleQuestion={toggleQuestion}
        />
      </ScreenScroll>
      <StepFooter
        nextLabel={nextPage && getNextLabel(nextPage)}
        onNext={nextPage ? () => setRequestedIndex(pageIndex + 1) : goBack}
        onPrevious={pageIndex > 0 ? () => setRequestedIndex(pageIndex - 1) : undefined}
      />
    </>
  );
}
