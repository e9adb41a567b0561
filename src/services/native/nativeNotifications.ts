// The only module that imports Notifee, which is no longer maintained.
import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { lightPalette } from '@/constants/colors/lightPalette';

import type {
  LocalNotification,
  NotificationPermission,
  NotificationService,
} from '../notifications';

/** The drawable that plugins/withNotificationIcon.js adds to the Android project. */
const SMALL_ICON_NAME = 'notification_icon';

const CHANNEL_IMPORTANCE = {
  alerts: AndroidImportance.HIGH,
  practicable: AndroidImportance.DEFAULT,
};

/** Call it at module scope: a press can arrive before any component is mounted. */
export function createNativeNotifications(): NotificationService {
  let pressListener: ((link: string) => void) | null = null;
  let pendingLink: string | null = null;

  function reportPress(notification: Notification | undefined): void {
    const link = notification?.data?.link;
    if (typeof link !== 'string') return;
    if (pressListener) pressListener(link);
    else pendingLink = link;
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type !== EventType.PRESS) return;
    reportPress(detail.notification);
    // A later subscription would otherwise report this press again.
    await consumeStoredPress();
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    getPermission: async () => convertToPermission(await notifee.getNotificationSettings()),
    requestPermission: async () => convertToPermission(await notifee.requestPermission()),
    showNotification,
    cancelNotification: (id) => notifee.cancelDisplayedNotification(id),
    subscribe(listener) {
      pressListener = listener;
      if (pendingLink !== null) listener(pendingLink);
      pendingLink = null;
      void consumeStoredPress().then(reportPress);
      return () => {
        pressListener = null;
      };
    },
  };
}

/**
 * Returns the notification of the last press, which Android stores until it is read. iOS reports
 * the press that launched the app as an ordinary event.
 */
async function consumeStoredPress(): Promise<Notification | undefined> {
  if (Platform.OS !== 'android') return undefined;
  const press = await notifee.getInitialNotification();
  // Without `pressAction`, it is an old launch intent that the Recents screen has replayed.
  return press?.pressAction ? press.notification : undefined;
}

async function showNotification(notification: LocalNotification): Promise<void> {
  const { id, link, channel } = notification;
  const body = escapeText(notification.body);
  // Creating an existing channel only renames it. On iOS, the call does nothing.
  await notifee.createChannel({
    ...channel,
    importance: CHANNEL_IMPORTANCE[channel.id],
    sound: 'default',
  });
  await notifee.displayNotification({
    id,
    title: escapeText(notification.title),
    body,
    data: { link },
    android: {
      channelId: channel.id,
      smallIcon: SMALL_ICON_NAME,
      color: lightPalette.accent,
      showTimestamp: true,
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: body },
    },
    ios: { threadId: channel.id, sound: 'default' },
  });
}

/** On Android, Notifee renders a title or a body as HTML. */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>');
}

function convertToPermission(settings: NotificationSettings): NotificationPermission {
  if (settings.authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return settings.authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}
