import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LabeledButton } from '@/components';
import { spacing } from '@/theme';

export function ChangeParishButton() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();

  return (
    <View style={styles.header}>
      <LabeledButton
        variant="surface"
        size="pill"
        icon="arrows-left-right"
        label={t('parishes.myParish.change')}
        aria-label={t('parishes.myParish.changeParish')}
        onPress={() => navigate('ParishCatalogue', { mode: 'pick' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'flex-end',
    paddingHorizontal: spacing.screenPadding,
    paddingTop: spacing.sm,
  },
});
