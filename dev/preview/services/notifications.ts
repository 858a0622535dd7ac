import type { NotificationService } from '@/services/device/notifications';

export const browserNotificationService: NotificationService = {};
