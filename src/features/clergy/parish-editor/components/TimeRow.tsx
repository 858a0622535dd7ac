import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable, Icon } from '@/components';
import { TimeChip } from '@/features/faithful/parishes';
import { useLayout } from '@/hooks/useLayout';
import { spacing } from '@/theme';

interface TimeRowProps {
  timeLabel: string;
  onEdit?: () => void;
  children: ReactNode;
}

export function TimeRow({ timeLabel, onEdit, children }: TimeRowProps) {
  const { isLargeText } = useLayout();
  const editIcon = onEdit && <Icon name="pencil-simple" size={20} color="textSecondary" />;
  const content = (
    <View style={[styles.row, isLargeText && styles.wrappingRow]}>
      <View style={styles.chip}>
        <TimeChip label={timeLabel} />
      </View>
      {isLargeText && editIcon}
      <View style={[styles.text, isLargeText ? styles.stackedText : styles.inlineText]}>
        {children}
      </View>
      {!isLargeText && editIcon}
    </View>
  );

  return onEdit ? <AppPressable onPress={onEdit}>{content}</AppPressable> : content;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'space-between' },
  chip: { alignSelf: 'flex-start' },
  text: { gap: spacing.xs },
  inlineText: { flex: 1 },
  stackedText: { width: '100%' },
});
