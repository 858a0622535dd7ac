import { View } from 'react-native';

import { createStyles, radius, sizes, spacing } from '@/theme';

import { AppPressable } from '../buttons/AppPressable';
import { AppText } from '../text/AppText';
import type { ChoiceProps } from './SegmentedControl';
import { SelectionMark } from './SelectionMark';

export function RadioList<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={styles.list}>
      {options.map((option) => (
        <AppPressable
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.option, option.value === value && styles.selected]}
        >
          <View style={styles.text}>
            <AppText variant="cardTitle">{option.label}</AppText>
            {option.description ? (
              <AppText variant="bodySmall" color="textSecondary">
                {option.description}
              </AppText>
            ) : null}
          </View>
          <SelectionMark shape="circle" isSelected={option.value === value} />
        </AppPressable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: { gap: spacing.sm },
  option: {
    minHeight: sizes.listRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
    borderWidth: 2,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.accentContainer },
  text: { flex: 1 },
}));
