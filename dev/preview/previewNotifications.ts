import type { NotificationService } from '@/services/notifications';

const PERMISSIONS = { default: 'undetermined', denied: 'denied', granted: 'granted' } as const;

const notificationsById = new Map<string, Notification>();

/** Shows the browser's own notifications. A click reaches the app through `previewLinks`. */
export const previewNotifications: NotificationService = {
  getPermission: async () => PERMISSIONS[Notification.permission],
  requestPermission: async () => PERMISSIONS[await Notification.requestPermission()],
  async showNotification({ id, title, body, link }) {
    const notification = new Notification(title, { body, tag: id });
    notification.addEventListener('click', () => location.assign(`#${link}`));
    notificationsById.set(id, notification);
  },
  cancelNotification: async (id) => notificationsById.get(id)?.close(),
  subscribe: () => () => {},
};
