import { View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { createStyles, radius, sizes, spacing } from '@/theme';

import { AppPressable } from '../buttons/AppPressable';
import { AppText } from '../text/AppText';

const MIN_ROW_WIDTH = 240;

interface Choice<Value> {
  value: Value;
  label: string;
  description?: string;
}

export interface ChoiceProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Up to four short options. They wrap onto further lines when they do not fit. */
export function SegmentedControl<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles();
  const { width, fontScale, isCompact } = useLayout();
  const hasTwoColumns = isCompact && options.length === 4;
  const isStacked = options.length > 2 && width / fontScale < MIN_ROW_WIDTH;

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <AppPressable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              hasTwoColumns && styles.column,
              isStacked && styles.stacked,
              isSelected && styles.selected,
            ]}
          >
            <AppText
              variant="label"
              color={isSelected ? 'onPrimary' : 'textPrimary'}
              align="center"
            >
              {option.label}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: radius.button,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: sizes.minTouchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
  },
  column: { minWidth: '50%' },
  stacked: { minWidth: '100%' },
  selected: { backgroundColor: colors.primary },
}));
