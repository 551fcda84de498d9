import * as Notifications from 'expo-notifications';
import {Platform} from 'react-native';

import {createPhoneTimerNotifications} from '../../../app/services/notifications/phoneTimerNotifications';
import type {TimerNotification} from '../../../app/services/notifications/TimerNotifications';

jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  AndroidImportance: {HIGH: 6},
  SchedulableTriggerInputTypes: {DATE: 'date'},
}));

const NOTIFICATION: TimerNotification = {
  firesAt: 10_001,
  title: "Time's up",
  body: 'The timer has finished.',
  sound: 'bell',
  channelName: 'Timer (bell)',
};

const mockSchedule = jest.mocked(Notifications.scheduleNotificationAsync);
const mockCancel = jest.mocked(Notifications.cancelScheduledNotificationAsync);

afterEach(() => {
  jest.clearAllMocks();
  jest.restoreAllMocks();
});

test('schedules an alarm clock at the next whole second', async () => {
  await createPhoneTimerNotifications().scheduleNotification(NOTIFICATION);

  expect(mockSchedule.mock.calls[0][0].trigger).toMatchObject({
    date: 11_000,
    delivery: 'alarmClock',
  });
});

test.each([
  ['bell', 'timer-bell', 'bell.wav'],
  [null, 'timer-silent', null],
] as const)(
  'gives the sound %s its own Android channel',
  async (sound, channelId, fileName) => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await createPhoneTimerNotifications().scheduleNotification({
      ...NOTIFICATION,
      sound,
    });

    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
      channelId,
      expect.objectContaining({sound: fileName}),
    );
  },
);

test('stays silent in the foreground', async () => {
  createPhoneTimerNotifications();
  const [[handler]] = jest.mocked(Notifications.setNotificationHandler).mock
    .calls;

  const behavior = await handler?.handleNotification(
    {} as Notifications.Notification,
  );

  expect(behavior).toMatchObject({
    shouldPlaySound: false,
    shouldShowBanner: false,
  });
});

test('cancels a notification that is still being scheduled', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const notifications = createPhoneTimerNotifications();

  await Promise.all([
    notifications.scheduleNotification(NOTIFICATION),
    notifications.cancelNotification(),
  ]);

  expect(mockCancel).toHaveBeenCalledWith(
    mockSchedule.mock.calls[0][0].identifier,
  );
  expect(mockCancel.mock.invocationCallOrder[0]).toBeGreaterThan(
    mockSchedule.mock.invocationCallOrder[0],
  );
});
