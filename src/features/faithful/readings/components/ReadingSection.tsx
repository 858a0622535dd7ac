import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, SegmentedControl } from '@/components';
import type { Section } from '@/services/api/generated';
import { spacing } from '@/theme';

import { PassageText } from './PassageText';

export function ReadingSection({ section }: { section: Section }) {
  const { t } = useTranslation();
  const [passageIndex, setPassageIndex] = useState(0);
  const passages = [section, ...section.alternatives];
  const title = t(`liturgy.section.${section.kind}`);
  const hasAlternatives = passages.length > 1;

  return (
    <View testID={`section-${section.kind}`} style={styles.section}>
      <View style={styles.header}>
        <AppText role="heading" variant="overline" color="textRubric" style={styles.headerText}>
          {title}
        </AppText>
        {!hasAlternatives && (
          <AppText variant="caption" color="textSecondary" style={styles.headerText}>
            {section.reference}
          </AppText>
        )}
      </View>
      {hasAlternatives && (
        <SegmentedControl
          label={t('liturgy.readings.alternatives', { section: title })}
          options={passages.map((passage, index) => ({
            value: index,
            label: passage.reference || String(index + 1),
          }))}
          value={passageIndex}
          onChange={setPassageIndex}
        />
      )}
      <PassageText passage={passages[passageIndex] ?? section} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  headerText: { flexShrink: 1 },
});
