export { NotificationSettings } from './components/NotificationSettings';
export { useNotificationTaps } from './hooks/useNotificationTaps';
export { useParishTopicSync } from './hooks/useParishTopicSync';
export { usePushTokenSync } from './hooks/usePushTokenSync';
