import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, DatedHeading, LabeledButton, SurfaceCard } from '@/components';
import { useToday } from '@/hooks/useClock';
import type { HolyDay } from '@/services/api/generated';
import { spacing } from '@/theme';

export function HolyDayCard({ holyDay: { date, name } }: { holyDay: HolyDay }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isEve = date > useToday();

  return (
    <SurfaceCard style={styles.card}>
      {isEve ? (
        <>
          <DatedHeading date={date} title={name}>
            <AppText variant="label" color="textRubric">
              {t('parishEditor.holyDay.tomorrow')}
            </AppText>
          </DatedHeading>
          <AppText variant="bodySmall">{t('parishEditor.holyDay.eveHint')}</AppText>
        </>
      ) : (
        <AppText role="heading" variant="cardTitle" color="textRubric">
          {t('parishEditor.holyDay.today')}
        </AppText>
      )}
      <LabeledButton
        icon="clock"
        size="small"
        label={t('parishEditor.holyDay.findMass')}
        onPress={() => navigate('Tabs', { screen: 'FindMass', params: { date } }, { pop: true })}
      />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
