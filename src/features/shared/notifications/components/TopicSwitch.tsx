import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showErrorToast, SwitchRow, type IconName } from '@/components';
import { useDeviceServices } from '@/services/device/DeviceServicesContext';

import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { setTopicEnabled, SUBSCRIPTION_SCOPE, useSubscriptionStore } from '../subscription';

interface TopicSwitchProps {
  topic: string;
  title: string;
  subtitle?: string;
  icon: IconName;
}

export function TopicSwitch({ topic, ...rowProps }: TopicSwitchProps) {
  const { t } = useTranslation();
  const { notifications } = useDeviceServices();
  const { isDenied, isRequestable, requestPermission } = useNotificationPermission();
  const isSubscribed = useSubscriptionStore(({ topics }) => topics.includes(topic));
  const mutation = useMutation({
    scope: SUBSCRIPTION_SCOPE,
    mutationFn: async (isEnabled: boolean) => {
      if (isEnabled && !(await requestPermission())) {
        showErrorToast(t('settings.notifications.refused'));
        return;
      }
      await setTopicEnabled(notifications, topic, isEnabled);
    },
    onError: () => showErrorToast(t('settings.notifications.failed')),
  });
  // A backup restores the topics, but not always the permission.
  const isEnabled = mutation.isPending ? mutation.variables : isSubscribed && !isRequestable;

  return (
    <SwitchRow
      {...rowProps}
      value={isEnabled && !isDenied}
      disabled={isDenied}
      onChange={mutation.mutate}
    />
  );
}
