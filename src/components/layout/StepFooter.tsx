import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useLayout } from '@/hooks/useLayout';
import { sizes, spacing } from '@/theme';

import { IconButton } from '../buttons/IconButton';
import { LabeledButton } from '../buttons/LabeledButton';
import { ScreenFooter } from './ScreenFooter';

interface StepFooterProps {
  /** Names the next step. Without it this is the last step, and `onNext` finishes. */
  nextLabel?: string;
  onNext: () => void;
  /** Android's back button calls it too. */
  onPrevious?: () => void;
}

export function StepFooter({ nextLabel, onNext, onPrevious }: StepFooterProps) {
  const { t } = useTranslation();
  const { isCompact, isLargeText } = useLayout();
  const previousLabel = t('prayer.steps.previous');
  const fittedNextLabel = nextLabel && isLargeText ? t('prayer.steps.next') : nextLabel;
  useHardwareBack(onPrevious);

  return (
    <ScreenFooter>
      <View style={styles.row}>
        {onPrevious &&
          (isCompact ? (
            <IconButton
              variant="muted"
              icon="caret-left"
              size={sizes.button}
              label={previousLabel}
              onPress={onPrevious}
            />
          ) : (
            <LabeledButton variant="outlined" label={previousLabel} onPress={onPrevious} />
          ))}
        <View style={styles.next}>
          <LabeledButton label={fittedNextLabel ?? t('prayer.steps.finish')} onPress={onNext} />
        </View>
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.cardGap },
  next: { flex: 1 },
});
