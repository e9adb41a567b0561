import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

import { createNativeNotifications } from '../nativeNotifications';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const LINK = 'limni://sites/site-1';
const DETAIL = { notification: { data: { link: LINK } }, pressAction: { id: 'default' } };
const NOTIFICATION = {
  id: 'alert.1',
  title: 'Boats <4 m & rafts',
  body: 'Argentat',
  link: LINK,
  channel: { id: 'alerts', name: 'Alerts' },
};

let notifications;
let listener;

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockReset().mockResolvedValue(null);
  notifications = createNativeNotifications();
  listener = jest.fn();
});

function emitEvent(registration: string, type: EventType) {
  const [handleEvent] = notifee[registration].mock.lastCall;
  return handleEvent({ type, detail: DETAIL });
}

it('displays a notification that opens the app, in its channel', async () => {
  await notifications.showNotification(NOTIFICATION);

  expect(notifee.createChannel.mock.lastCall).toMatchObject([NOTIFICATION.channel]);
  expect(notifee.displayNotification.mock.lastCall).toMatchObject([
    { data: { link: LINK }, android: { channelId: 'alerts', pressAction: { id: 'default' } } },
  ]);
});

it('escapes HTML only on Android', async () => {
  await notifications.showNotification(NOTIFICATION);

  expect(notifee.displayNotification.mock.lastCall[0].title).toBe(
    Platform.select({ android: 'Boats &lt;4 m &amp; rafts', ios: NOTIFICATION.title }),
  );
});

it.each(['onForegroundEvent', 'onBackgroundEvent'])('reports a press from %s', async (source) => {
  notifications.subscribe(listener);

  await emitEvent(source, EventType.PRESS);

  expect(listener.mock.calls).toEqual([[LINK]]);
});

it('ignores a dismissal', async () => {
  notifications.subscribe(listener);

  await emitEvent('onBackgroundEvent', EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

it('holds a press until the first subscription', async () => {
  await emitEvent('onForegroundEvent', EventType.PRESS);

  notifications.subscribe(listener);
  notifications.subscribe(listener);

  expect(listener.mock.calls).toEqual([[LINK]]);
});

it('reads the initial notification only on Android', async () => {
  notifee.getInitialNotification.mockResolvedValue(DETAIL);

  notifications.subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);

  expect(listener.mock.calls).toEqual(Platform.select({ android: [[LINK]], ios: [] }));
});

it('ignores a launch intent that the Recents screen replays', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification: DETAIL.notification });

  notifications.subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);

  expect(listener).not.toHaveBeenCalled();
});

it('does not report a press again to a later subscription', async () => {
  notifications.subscribe(listener);
  notifee.getInitialNotification.mockResolvedValueOnce(DETAIL);
  await emitEvent('onBackgroundEvent', EventType.PRESS);

  notifications.subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);

  expect(listener.mock.calls).toEqual([[LINK]]);
});

it.each([
  [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
  [AuthorizationStatus.DENIED, 'denied'],
  [AuthorizationStatus.AUTHORIZED, 'granted'],
  [AuthorizationStatus.PROVISIONAL, 'granted'],
])('converts authorisation status %i to %s', async (authorizationStatus, expected) => {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });

  expect(await notifications.getPermission()).toBe(expected);
});
