import type { NotificationPermission } from '@/services/notifications';

import { createEmitter } from './createEmitter';

/** `emit(link)` presses a notification. */
export function createFakeNotifications(permission: NotificationPermission = 'granted') {
  return {
    ...createEmitter<string>(),
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async () => permission),
    showNotification: jest.fn(async () => {}),
    cancelNotification: jest.fn(async () => {}),
  };
}
