import { StyleSheet, View } from 'react-native';

import { AppText, ArchIcon, SurfaceCard, type IconName } from '@/components';
import { useLayout } from '@/hooks/useLayout';
import { spacing } from '@/theme';

interface InformationCardProps {
  icon: IconName;
  title: string;
  text: string;
}

export function InformationCard({ icon, title, text }: InformationCardProps) {
  const { isLargeText } = useLayout();

  return (
    <SurfaceCard>
      <View style={styles.heading}>
        {!isLargeText && <ArchIcon icon={icon} />}
        <AppText role="heading" variant="cardTitle" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText color="textSecondary">{text}</AppText>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
