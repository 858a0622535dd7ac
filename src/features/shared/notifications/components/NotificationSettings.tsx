import { useTranslation } from 'react-i18next';

import { LabeledButton, ListGroup, MessageBanner, showErrorToast } from '@/components';
import { useDeviceServices } from '@/services/device/DeviceServicesContext';

import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { ParishTopicSwitch } from './ParishTopicSwitch';
import { TopicSwitch } from './TopicSwitch';

export function NotificationSettings() {
  const { t } = useTranslation();
  const { notifications } = useDeviceServices();
  const { isDenied } = useNotificationPermission();

  const openSystemSettings = () => {
    notifications.openSettings().catch(() => showErrorToast(t('common.linkFailed')));
  };

  return (
    <>
      {isDenied && (
        <MessageBanner
          tone="info"
          icon="bell"
          title={t('settings.notifications.deniedTitle')}
          message={t('settings.notifications.deniedMessage')}
        >
          <LabeledButton
            variant="surface"
            size="small"
            label={t('settings.notifications.openSettings')}
            onPress={openSystemSettings}
          />
        </MessageBanner>
      )}
      <ListGroup>
        <ParishTopicSwitch />
        <TopicSwitch
          topic="important"
          icon="megaphone"
          title={t('settings.notifications.important')}
        />
        <TopicSwitch topic="events" icon="flag" title={t('settings.notifications.events')} />
        <TopicSwitch topic="news" icon="newspaper" title={t('settings.notifications.news')} />
      </ListGroup>
    </>
  );
}
