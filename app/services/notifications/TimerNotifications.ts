import type {TimerSound} from '../../domain/preferences';

export interface TimerNotification {
  /** Epoch milliseconds. */
  firesAt: number;
  title: string;
  body: string;
  sound: TimerSound | null;
  /** The name that Android's settings show for the channel of `sound`. */
  channelName: string;
}

/**
 * The timer's one local notification. It is neither shown nor sounded while the
 * app is in the foreground. Calls take effect in the order they were made.
 */
export interface TimerNotifications {
  /** Replaces the pending notification. */
  scheduleNotification(notification: TimerNotification): Promise<void>;
  /** Removes the notification, whether pending or delivered. */
  cancelNotification(): Promise<void>;
}
