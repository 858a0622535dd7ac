import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { createStyles, radius, spacing } from '@/theme';

import { AppText } from '../text/AppText';

interface StepProgressProps {
  labels: readonly string[];
  currentIndex: number;
  areLabelsShown?: boolean;
}

export function StepProgress({ labels, currentIndex, areLabelsShown }: StepProgressProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useLayout();
  const position = t('common.step', { number: currentIndex + 1, total: labels.length });

  return (
    <View
      accessible
      role="img"
      aria-live="polite"
      aria-label={`${position}: ${labels[currentIndex]}`}
      style={styles.row}
    >
      {labels.map((label, index) => (
        <View key={label} style={styles.step}>
          <View style={[styles.bar, index <= currentIndex && styles.reachedBar]} />
          {areLabelsShown && !isLargeText && (
            <AppText
              variant="badge"
              color={index === currentIndex ? 'textAccent' : 'textSecondary'}
              align="center"
              maxScale={1.1}
            >
              {label}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: spacing.screenPadding,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  step: { flex: 1, gap: spacing.sm },
  bar: { height: 6, borderRadius: radius.full, backgroundColor: colors.border },
  reachedBar: { backgroundColor: colors.accent },
}));
