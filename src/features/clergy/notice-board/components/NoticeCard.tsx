import { StyleSheet } from 'react-native';

import { AppText, ArchIcon, ListRow, SurfaceCard } from '@/components';
import { useToday } from '@/hooks/useClock';
import { formatTimestamp } from '@/i18n/format';
import type { Notice } from '@/services/api/generated';
import { spacing } from '@/theme';
import { capitalizeText } from '@/utils/text';

export function NoticeCard({ notice }: { notice: Notice }) {
  const today = useToday();

  return (
    <SurfaceCard style={styles.card}>
      <ListRow
        leading={<ArchIcon icon="push-pin" width={40} />}
        overline={capitalizeText(formatTimestamp(notice.postedAt, today))}
        title={notice.title}
        titleVariant="cardTitle"
      />
      <AppText selectable>{notice.body}</AppText>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingTop: spacing.xs } });
