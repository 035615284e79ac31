import { Platform } from 'react-native';
import notifee, { EventType } from 'react-native-notify-kit';
import type { Notification } from '../../api';
import { createNotificationDisplay } from './notificationDisplay';

jest.mock('react-native-notify-kit', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-notify-kit/dist/types/Notification'),
  ...jest.requireActual(
    'react-native-notify-kit/dist/types/NotificationAndroid'
  ),
  default: {
    createChannel: jest.fn(),
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(async () => null),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
    requestPermission: jest.fn(),
  },
}));

const library = jest.mocked(notifee);

const request: Notification = {
  id: 'notification-1',
  category: 'requests',
  title: 'Payment request',
  body: 'For <b>tea</b> & bread',
  subject: { type: 'request', id: 'request-1' },
  isRead: false,
  createdAt: '2027-01-10T07:00:00Z',
};

async function displayRequest() {
  const display = createNotificationDisplay();
  await display.display(request, 'Requests');
  return {
    display,
    notification: library.displayNotification.mock.lastCall![0],
  };
}

afterEach(() => jest.restoreAllMocks());

test('Android gets the category’s channel, and text that is not HTML', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  const { notification } = await displayRequest();

  expect(notification).toMatchObject({
    body: 'For &lt;b>tea&lt;/b> &amp; bread',
    android: { channelId: 'requests' },
  });
});

test('a press before the first screen reaches the later listener', async () => {
  const { display, notification } = await displayRequest();
  const handleEvent = library.onBackgroundEvent.mock.lastCall![0];
  const listener = jest.fn();

  await handleEvent({ type: EventType.PRESS, detail: { notification } });
  display.subscribeToPresses(listener);

  expect(listener.mock.calls).toEqual([[{ subject: request.subject }]]);
});

test('the press that launched the app is reported', async () => {
  const { display, notification } = await displayRequest();
  library.getInitialNotification.mockResolvedValueOnce({
    notification,
    pressAction: { id: 'default' },
  });

  const press = await new Promise(display.subscribeToPresses);

  expect(press).toEqual({ subject: request.subject });
});

test.each([
  [-1, false],
  [0, false],
  [1, true],
  [2, true],
])('authorization status %i is a grant: %s', async (status, expected) => {
  library.requestPermission.mockResolvedValue({
    authorizationStatus: status,
  } as never);

  expect(await createNotificationDisplay().requestPermission()).toBe(expected);
});
