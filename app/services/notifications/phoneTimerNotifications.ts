import * as Notifications from 'expo-notifications';
import pLimit from 'p-limit';
import {Platform} from 'react-native';

import type {TimerNotification, TimerNotifications} from './TimerNotifications';

/** Scheduling under an identifier in use replaces the earlier notification. */
const NOTIFICATION_ID = 'timer';

async function scheduleNotification({
  firesAt,
  title,
  body,
  sound,
  channelName,
}: TimerNotification): Promise<void> {
  const soundFileName = sound && `${sound}.wav`;
  // Android fixes a channel's sound at creation, so each sound has a channel.
  const channelId = `timer-${sound ?? 'silent'}`;
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(channelId, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
      sound: soundFileName,
      enableVibrate: true,
      showBadge: false,
    });
  }

  await Notifications.scheduleNotificationAsync({
    identifier: NOTIFICATION_ID,
    content: {title, body, sound: soundFileName ?? false},
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      // iOS truncates to whole seconds, which would fire before zero.
      date: Math.ceil(firesAt / 1000) * 1000,
      channelId,
      delivery: 'alarmClock',
    },
  });
}

async function cancelNotification(): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(NOTIFICATION_ID);
  await Notifications.dismissNotificationAsync(NOTIFICATION_ID);
}

export function createPhoneTimerNotifications(): TimerNotifications {
  // In the foreground, the timer itself shows and sounds the end.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  const enqueue = pLimit(1);
  return {
    scheduleNotification: notification =>
      enqueue(scheduleNotification, notification),
    cancelNotification: () => enqueue(cancelNotification),
  };
}
