import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {usePreferences} from '../context/PreferencesContext';
import {useServices} from '../context/ServicesContext';
import type {TimerState} from '../domain/timer';

const warnOfFailure = (error: unknown) =>
  console.warn('The timer notification was not updated.', error);

/** Keeps one notification scheduled while the timer runs, and none otherwise. */
export function useTimerNotification(
  {configuration, phase}: TimerState,
  isAllowed: boolean,
): void {
  const {t} = useTranslation();
  const {notifications, clock} = useServices();
  const {timerSound} = usePreferences().preferences;
  const endsAt = phase.status === 'running' ? phase.endsAt : null;
  const sound = configuration.soundEnabled ? timerSound : null;

  useEffect(() => {
    if (endsAt === null) {
      notifications.cancelNotification().catch(warnOfFailure);
    } else if (isAllowed && endsAt > clock.now()) {
      notifications
        .scheduleNotification({
          firesAt: endsAt,
          title: t('timer.timeIsUp'),
          body: t('timer.notificationBody'),
          sound,
          channelName: t('timer.channelName', {
            sound: t(`timer.sounds.${sound ?? 'none'}`),
          }),
        })
        .catch(warnOfFailure);
    }
  }, [clock, endsAt, isAllowed, notifications, sound, t]);
}
