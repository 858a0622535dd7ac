import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  ArchIcon,
  ColorSwatch,
  Divider,
  ListRow,
  StatusLabel,
  SurfaceCard,
  type IconName,
} from '@/components';
import { joinSaintNames } from '@/features/faithful/saint';
import type { LiturgicalDay } from '@/services/api/generated';
import { spacing } from '@/theme';

import { formatCycles } from '../dayLabels';
import { DayBanner } from './DayBanner';

interface DayLinkProps {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress: () => void;
}

function DayLink({ icon, ...rowProps }: DayLinkProps) {
  return (
    <>
      <Divider />
      <ListRow leading={<ArchIcon icon={icon} width={36} />} titleVariant="label" {...rowProps} />
    </>
  );
}

export function DayCard({ day }: { day: LiturgicalDay }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { date, memorials } = day;
  const hasOptions = memorials.some((memorial) => memorial.isOptional);

  return (
    <SurfaceCard style={styles.card}>
      <DayBanner day={day} />
      <View style={styles.body}>
        <View style={styles.labels}>
          <View style={styles.color}>
            <ColorSwatch color={day.color} size={16} />
            <AppText variant="label" style={styles.colorName}>
              {t(`common.liturgicalColor.${day.color}`)}
            </AppText>
          </View>
          <StatusLabel tone="accent" label={day.rankLabel} />
          {day.isHolyDayOfObligation && (
            <StatusLabel tone="danger" icon="church" label={t('liturgy.today.obligation')} />
          )}
        </View>
        {memorials.length > 0 && (
          <DayLink
            icon="saint"
            title={t(hasOptions ? 'prayer.calendar.optionalMemorials' : 'prayer.saint.title')}
            subtitle={joinSaintNames(memorials, ', ')}
            onPress={() => navigate('Saint', { date })}
          />
        )}
        {day.adoration?.split('\n').map((entry) => (
          <DayLink
            key={entry}
            icon="monstrance"
            title={t('liturgy.today.adoration')}
            subtitle={entry}
            onPress={() => navigate('Adoration', { date })}
          />
        ))}
        <DayLink
          icon="book-open"
          title={t('liturgy.readings.title')}
          subtitle={formatCycles(day)}
          onPress={() => navigate('Readings', { date })}
        />
        <DayLink
          icon="hands-praying"
          title={t('liturgy.today.prayers')}
          subtitle={t('prayer.calendar.prayersHint')}
          onPress={() => navigate('LiturgyHelper', { date })}
        />
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  body: { paddingHorizontal: spacing.cardPadding },
  labels: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingVertical: spacing.md },
  color: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  colorName: { flexShrink: 1 },
});
