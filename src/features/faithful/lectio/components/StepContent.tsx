import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, ArchTile, GradientSurface, Paragraphs, SurfaceCard } from '@/components';
import { FormularyPicker } from '@/features/faithful/readings';
import { useLayout } from '@/hooks/useLayout';
import type { DayBundle } from '@/services/api/generated';
import { radius, spacing } from '@/theme';

import type { LectioStep } from '../steps';
import { GospelPassage } from './GospelPassage';
import { ResolutionEditor } from './ResolutionEditor';
import { SilenceTimer } from './SilenceTimer';

function MeditationQuestions({ questions }: { questions: string[] }) {
  if (questions.length === 0) return null;
  return (
    <GradientSurface style={styles.questions}>
      <Paragraphs text={questions.join('\n\n')} variant="scripture" color="onBrand" isReading />
    </GradientSurface>
  );
}

function PrayerPrompt({ text }: { text: string | undefined }) {
  const { t } = useTranslation();
  const { isShort } = useLayout();

  return (
    <>
      {!isShort && (
        <View testID="artwork" style={styles.artwork}>
          <ArchTile icon="hands-praying" palette="navy" width={144} />
        </View>
      )}
      {text ? (
        <SurfaceCard>
          <AppText variant="overline" color="textRubric">
            {t('prayer.lectio.prayerOpening')}
          </AppText>
          <Paragraphs text={text} variant="scripture" isReading />
        </SurfaceCard>
      ) : null}
    </>
  );
}

export function StepContent({ step, bundle }: { step: LectioStep; bundle: DayBundle }) {
  const { t } = useTranslation();
  const prompts = bundle.lectioPrompts;
  const instruction = step === 'meditation' || step === 'prayer' ? undefined : prompts?.[step];

  return (
    <>
      <View style={styles.heading}>
        <AppText role="heading" variant="display" align="center" maxScale={1.15}>
          {t(`prayer.lectio.steps.${step}`)}
        </AppText>
        <AppText variant="quote" color="textSecondary" align="center">
          {instruction ?? t(`prayer.lectio.instructions.${step}`)}
        </AppText>
      </View>
      {step === 'reading' && <FormularyPicker bundle={bundle} />}
      {step === 'meditation' && <MeditationQuestions questions={prompts?.meditation ?? []} />}
      {/* One element for both steps keeps the chosen long or short form of the Gospel. */}
      {(step === 'reading' || step === 'meditation') && <GospelPassage bundle={bundle} />}
      {step === 'prayer' && <PrayerPrompt text={prompts?.prayer} />}
      {step === 'silence' && <SilenceTimer />}
      {step === 'resolution' && <ResolutionEditor date={bundle.day.date} />}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  questions: { padding: 20, borderRadius: radius.card },
  artwork: { alignItems: 'center', paddingVertical: spacing.lg },
});
