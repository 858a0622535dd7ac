import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components';
import type { Passage } from '@/services/api/generated';
import { spacing } from '@/theme';
import { splitParagraphs } from '@/utils/text';

import { getSpokenText } from '../passageText';

export function PassageText({ passage }: { passage: Passage }) {
  const { t } = useTranslation();
  const { heading, refrain, text, reference } = passage;

  return (
    <View style={styles.passage}>
      {heading ? (
        <AppText variant="title" isReading accessibilityLanguage="pl">
          {heading}
        </AppText>
      ) : null}
      {refrain ? (
        <AppText variant="quote" isReading accessibilityLanguage="pl">
          <AppText variant="cardTitle" color="textRubric" isReading>
            {t('liturgy.readings.refrain')}
          </AppText>{' '}
          {refrain}
        </AppText>
      ) : null}
      {splitParagraphs(text).map((paragraph, index) => (
        <AppText
          key={index}
          variant="scripture"
          isReading
          selectable
          role="group"
          aria-label={getSpokenText(paragraph)}
          accessibilityLanguage="pl"
        >
          {paragraph}
        </AppText>
      ))}
      {text === '' && reference !== '' && (
        <AppText color="textSecondary">{t('liturgy.readings.missingText', { reference })}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ passage: { gap: spacing.md } });
