import { useTranslation } from 'react-i18next';

import { AppText, MessageBanner, Paragraphs, StatusLabel, SurfaceCard } from '@/components';
import { MyParishConfessionHours } from '@/features/faithful/my-parish';

import type { GuidePage } from '../pages';
import { ExaminationPage, type CheckmarkProps } from './ExaminationPage';
import { PageHeading } from './PageHeading';

const PAGE_ICONS = { decision: 'heart', practical: 'hands-praying', hours: 'clock' } as const;

function CheckedQuestions({ questions }: { questions: string[] }) {
  const { t } = useTranslation();
  if (questions.length === 0) return null;

  // Not a MessageBanner: a screen reader would read that live region aloud by itself.
  return (
    <SurfaceCard isRaised>
      <StatusLabel tone="info" icon="lock-key" label={t('prayer.confession.summary.title')} />
      <Paragraphs text={questions.join('\n\n')} variant="quote" />
      <AppText variant="caption" color="textSecondary">
        {t('prayer.confession.summary.message')}
      </AppText>
    </SurfaceCard>
  );
}

export function PageContent({
  page: { kind, steps },
  ...checkmarkProps
}: CheckmarkProps & { page: GuidePage }) {
  const { t } = useTranslation();
  if (kind === 'examination') {
    return steps.map((step) => <ExaminationPage key={step.id} step={step} {...checkmarkProps} />);
  }

  return (
    <>
      <PageHeading
        overline={t(`prayer.confession.pages.${kind}`)}
        title={t(`prayer.confession.headings.${kind}`)}
        icon={PAGE_ICONS[kind]}
      />
      {kind === 'practical' && <CheckedQuestions questions={checkmarkProps.checkedQuestions} />}
      {steps.map((step) => (
        <SurfaceCard key={step.id}>
          <AppText role="heading" variant="cardTitle">
            {step.heading}
          </AppText>
          <Paragraphs text={step.questions.join('\n\n')} />
        </SurfaceCard>
      ))}
      {kind === 'hours' && (
        <>
          <MyParishConfessionHours />
          <MessageBanner
            tone="info"
            title={t('prayer.confession.otherHours.title')}
            message={t('prayer.confession.otherHours.message')}
          />
        </>
      )}
    </>
  );
}
