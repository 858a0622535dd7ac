import { StyleSheet, View } from 'react-native';

import { AppText, ArchIcon, Icon, SurfaceCard } from '@/components';
import { useLayout } from '@/hooks/useLayout';
import type { Obligation } from '@/services/api/generated';
import { spacing } from '@/theme';

import { DueDateText } from './DueDateText';

interface ObligationReminderProps {
  obligation: Obligation;
  onPress: () => void;
}

export function ObligationReminder({ obligation, onPress }: ObligationReminderProps) {
  const { isLargeText } = useLayout();
  const tone = obligation.state === 'overdue' ? 'danger' : 'warning';

  return (
    <SurfaceCard isRaised onPress={onPress} style={styles.card}>
      {!isLargeText && <ArchIcon icon="alarm" width={36} tone={tone} />}
      <View style={styles.text}>
        <AppText variant="label">{obligation.title}</AppText>
        <DueDateText obligation={obligation} />
      </View>
      <Icon name="caret-right" size={20} color="textSecondary" />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
