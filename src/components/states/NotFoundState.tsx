import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { StateView } from './StateView';

export function NotFoundState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backAction = { label: t('common.notFound.action'), onPress: () => navigation.goBack() };

  return (
    <StateView
      icon="magnifying-glass"
      title={t('common.notFound.title')}
      message={t('common.notFound.message')}
      action={navigation.canGoBack() ? backAction : undefined}
    />
  );
}
