import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { AppText, Screen, ScreenHeader, StepFooter, StepProgress } from '@/components';
import { PastDayBanner } from '@/features/faithful/readings';
import { useLayout } from '@/hooks/useLayout';
import type { DayBundle } from '@/services/api/generated';
import { colors, spacing, ThemeContext, themes, useTheme } from '@/theme';

import { LECTIO_STEPS, type LectioStep } from '../steps';
import { StepContent } from './StepContent';

const SILENCE_GRADIENT = [
  colors.dark.background,
  colors.dark.brandSurface,
  colors.dark.background,
] as const;
// Keeps the rest of the resolution field and its counter above the keyboard.
const KEYBOARD_CLEARANCE = 160;

export function LectioPager({
  bundle,
  initialStep,
  banner,
}: {
  bundle: DayBundle;
  initialStep: LectioStep;
  /** Shown on the first step only. */
  banner?: ReactNode;
}) {
  const { t } = useTranslation();
  const { goBack, navigate } = useNavigation();
  const theme = useTheme();
  const { isLargeText } = useLayout();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [step, setStep] = useState(initialStep);
  const stepIndex = LECTIO_STEPS.indexOf(step);
  const previousStep = LECTIO_STEPS[stepIndex - 1];
  const nextStep = LECTIO_STEPS[stepIndex + 1];
  const labels = LECTIO_STEPS.map((name) => t(`prayer.lectio.steps.${name}`));

  const showStep = (targetStep: LectioStep) => {
    setStep(targetStep);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  };

  return (
    <ThemeContext value={step === 'silence' ? themes.dark : theme}>
      <Screen>
        {step === 'silence' && (
          <LinearGradient colors={SILENCE_GRADIENT} style={StyleSheet.absoluteFill} />
        )}
        <ScreenHeader
          title={t('liturgy.today.lectio')}
          hasCloseButton
          trailing={
            !isLargeText && (
              <AppText aria-hidden variant="bodySmall" color="textSecondary">
                {t('common.step', { number: stepIndex + 1, total: labels.length })}
              </AppText>
            )
          }
        />
        <StepProgress labels={labels} currentIndex={stepIndex} />
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.content}
        >
          <PastDayBanner
            date={bundle.day.date}
            onDateChange={(date) => navigate('Lectio', { date })}
          />
          {stepIndex === 0 && banner}
          <StepContent step={step} bundle={bundle} />
        </KeyboardAwareScrollView>
        <StepFooter
          nextLabel={nextStep && t('prayer.steps.nextNamed', { name: labels[stepIndex + 1] })}
          onNext={nextStep ? () => showStep(nextStep) : goBack}
          onPrevious={previousStep && (() => showStep(previousStep))}
        />
      </Screen>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.cardGap, padding: spacing.screenPadding, paddingTop: 0 },
});
