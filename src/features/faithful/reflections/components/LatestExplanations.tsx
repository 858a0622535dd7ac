import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LabeledButton, SectionHeader } from '@/components';
import { CrossDivider } from '@/features/faithful/readings';

import { useExplanationsQuery } from '../hooks/useExplanationsQuery';
import { ExplanationRow } from './ExplanationRow';

const ROW_COUNT = 3;

export function LatestExplanations() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const explanations = useExplanationsQuery().data?.items;
  if (!explanations?.length) return null;

  return (
    <>
      <CrossDivider />
      <SectionHeader title={t('common.more.explanations')} />
      <View>
        {explanations.slice(0, ROW_COUNT).map((explanation) => (
          <ExplanationRow key={explanation.id} explanation={explanation} />
        ))}
      </View>
      <LabeledButton
        variant="outlined"
        label={t('prayer.explanations.showAll')}
        onPress={() => navigate('Explanations')}
      />
    </>
  );
}
