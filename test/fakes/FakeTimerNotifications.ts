import type {
  TimerNotification,
  TimerNotifications,
} from '../../app/services/notifications/TimerNotifications';

export class FakeTimerNotifications implements TimerNotifications {
  pendingNotification: TimerNotification | null = null;

  async scheduleNotification(notification: TimerNotification): Promise<void> {
    this.pendingNotification = notification;
  }

  async cancelNotification(): Promise<void> {
    this.pendingNotification = null;
  }
}
