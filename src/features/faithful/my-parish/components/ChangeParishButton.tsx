import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, LabeledButton } from '@/components';
import { useLayout } from '@/hooks/useLayout';
import { spacing } from '@/theme';

export function ChangeParishButton() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { isLargeText } = useLayout();
  const label = t('parishes.myParish.changeParish');
  const buttonProps = {
    icon: 'arrows-left-right',
    onPress: () => navigate('ParishCatalogue', { mode: 'pick' }),
  } as const;

  return (
    <View style={styles.header}>
      {isLargeText ? (
        <IconButton label={label} {...buttonProps} />
      ) : (
        <LabeledButton
          variant="surface"
          size="pill"
          label={t('parishes.myParish.change')}
          aria-label={label}
          {...buttonProps}
        />
      )}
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
