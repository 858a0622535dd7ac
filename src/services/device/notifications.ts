export type NotificationService = Record<string, never>;

export const notificationService: NotificationService = {};
