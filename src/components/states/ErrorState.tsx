import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useLayout } from '@/hooks/useLayout';
import { getErrorStatus, isUnreachableError } from '@/services/api/errors';

import { NotFoundState } from './NotFoundState';
import { StateView } from './StateView';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  /** Omits the link to the downloaded readings. */
  isRetryOnly?: boolean;
}

export function ErrorState({ error, onRetry, isRetryOnly }: ErrorStateProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isShort } = useLayout();
  const retryAction = {
    label: t('common.retry'),
    icon: 'arrow-clockwise',
    onPress: onRetry,
  } as const;
  const readingsAction = {
    label: t('common.noConnection.openReadings'),
    onPress: () => navigation.navigate('Readings'),
  };

  if (getErrorStatus(error) === 404) return <NotFoundState />;
  if (error && !isUnreachableError(error)) {
    return (
      <StateView
        icon="warning-circle"
        title={t('common.unexpectedError.title')}
        message={t('common.unexpectedError.message')}
        action={retryAction}
      />
    );
  }
  return (
    <StateView
      icon="cloud-slash"
      title={t('common.noConnection.title')}
      message={t(
        isRetryOnly || isShort ? 'common.noConnection.shortMessage' : 'common.noConnection.message',
      )}
      action={retryAction}
      secondaryAction={isRetryOnly ? undefined : readingsAction}
    />
  );
}
