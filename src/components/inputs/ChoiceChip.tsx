import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { createStyles, radius, sizes, spacing } from '@/theme';

import { AppPressable } from '../buttons/AppPressable';
import { Icon, type IconName } from '../icons/Icon';
import { AppText } from '../text/AppText';
import { ChoiceSheet } from '../sheets/ChoiceSheet';
import type { ChoiceProps } from './SegmentedControl';

const MIN_CHIP_GROUP_WIDTH = 340;

interface ChoiceChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  role?: 'radio' | 'checkbox' | 'button';
  'aria-label'?: string;
}

export function ChoiceChip({
  label,
  isSelected = false,
  icon,
  role = 'radio',
  ...pressableProps
}: ChoiceChipProps) {
  const styles = useStyles();
  const { isLargeText } = useLayout();
  const color = isSelected ? 'onPrimary' : 'textPrimary';

  return (
    <AppPressable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[styles.chip, isSelected && styles.selected]}
      {...pressableProps}
    >
      {icon && <Icon name={icon} size={isLargeText ? 28 : 20} color={color} />}
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </AppPressable>
  );
}

export function ChipGroup({ children }: { children: ReactNode }) {
  return <View style={useStyles().group}>{children}</View>;
}

interface SheetChipProps<Value> extends ChoiceProps<Value> {
  /** Replaces the selected option's label on the chip. */
  chipLabel?: string;
}

/** A single chip that shows the selection and opens a sheet of the options. */
export function SheetChip<Value>({ chipLabel, ...props }: SheetChipProps<Value>) {
  const { label, options, value } = props;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label ?? label;

  return (
    <>
      <ChoiceChip
        role="button"
        icon="sliders-horizontal"
        label={chipLabel ?? selectedLabel}
        aria-label={chipLabel ?? `${label}: ${selectedLabel}`}
        onPress={() => setIsSheetOpen(true)}
      />
      <ChoiceSheet {...props} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

/** Chips with one selection. Where they would fill the screen, a single chip opens a sheet. */
export function FilterChips<Value>(props: ChoiceProps<Value>) {
  const { label, options, value, onChange } = props;
  const { width, fontScale } = useLayout();

  if (width / fontScale < MIN_CHIP_GROUP_WIDTH) return <SheetChip {...props} />;
  return (
    <View role="radiogroup" aria-label={label}>
      <ChipGroup>
        {options.map((option) => (
          <ChoiceChip
            key={String(option.value)}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    minHeight: sizes.chip,
    minWidth: sizes.chip,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.sheet,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
