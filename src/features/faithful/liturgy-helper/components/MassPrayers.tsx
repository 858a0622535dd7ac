import { useTranslation } from 'react-i18next';

import { AppText, Paragraphs } from '@/components';
import { CrossDivider } from '@/features/faithful/readings';
import type { Formulary } from '@/services/api/generated';

function Rubric({ title }: { title: string }) {
  return (
    <AppText role="heading" variant="overline" color="textRubric">
      {title}
    </AppText>
  );
}

function CelebrantText({ text }: { text: string | null }) {
  return text ? <Paragraphs text={text} variant="quote" isReading selectable /> : null;
}

export function MassPrayers({ formulary }: { formulary: Formulary }) {
  const { t } = useTranslation();

  return (
    <>
      <Rubric title={t('prayer.helper.intro')} />
      <Paragraphs text={formulary.massIntro} variant="scripture" isReading selectable />
      {formulary.prayersOfFaithful.length > 0 && (
        <>
          <CrossDivider />
          <Rubric title={t('liturgy.today.prayers')} />
          <CelebrantText text={formulary.prayersInvitation} />
          {formulary.prayersOfFaithful.map((petition, index) => (
            <AppText
              key={index}
              variant="scripture"
              isReading
              selectable
              accessibilityLanguage="pl"
            >
              <AppText variant="scripture" color="textRubric" isReading>{`${index + 1}. `}</AppText>
              {petition}
            </AppText>
          ))}
          <CelebrantText text={formulary.prayersConclusion} />
        </>
      )}
    </>
  );
}
