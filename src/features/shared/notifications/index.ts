export { NotificationSettings } from './components/NotificationSettings';
export { useNotificationTaps } from './hooks/useNotificationTaps';
export { usePushTokenSync } from './hooks/usePushTokenSync';
