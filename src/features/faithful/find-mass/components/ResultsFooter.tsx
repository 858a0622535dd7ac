import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LabeledButton, ListGroup, ListRow } from '@/components';
import { spacing } from '@/theme';

import type { MassSearch } from '../hooks/useMassSearch';

interface ResultsFooterProps {
  search: MassSearch;
  onShowTomorrow: () => void;
}

export function ResultsFooter({ search: { dates, now }, onShowTomorrow }: ResultsFooterProps) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();

  return (
    <View style={styles.footer}>
      {dates.every((date) => date === now.date) && (
        <LabeledButton
          variant="outlined"
          label={t('parishes.findMass.showTomorrow')}
          onPress={onShowTomorrow}
        />
      )}
      {/* A parish whose hours are only text never appears among the results. */}
      <ListGroup>
        <ListRow
          icon="church"
          title={t('parishes.findMass.missingChurch')}
          titleVariant="label"
          subtitle={t('parishes.findMass.missingChurchHint')}
          onPress={() => navigate('ParishCatalogue')}
        />
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: spacing.cardGap, paddingBottom: spacing.md } });
