import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {timerSoundSources} from '../constants/timerSounds';
import {
  createPausedPhase,
  createRunningPhase,
  getRemainingMs,
  type TimerConfiguration,
  type TimerState,
} from '../domain/timer';
import {usePermissionStatus} from '../hooks/usePermission';
import {useStoredState} from '../hooks/useStoredState';
import {useTimerEnd} from '../hooks/useTimerEnd';
import {useTimerNotification} from '../hooks/useTimerNotification';
import {createRequiredContext} from './createRequiredContext';
import {useLock} from './LockContext';
import {usePreferences} from './PreferencesContext';
import {useServices} from './ServicesContext';
import {useToast} from './ToastContext';

interface TimerValue {
  timer: TimerState;
  areNotificationsDenied: boolean;
  startTimer: (configuration: TimerConfiguration) => void;
  pauseTimer: () => void;
  resumeTimer: () => void;
  resetTimer: () => void;
  /** Takes a deleted picture off the timer. */
  removeTimerImage: (imageId: string) => void;
  /** While the timer's own screen is not visible, its end shows as a toast. */
  setIsTimerVisible: (isVisible: boolean) => void;
}

const [TimerContext, useTimer] =
  createRequiredContext<TimerValue>('TimerProvider');

export {useTimer};

interface TimerProviderProps {
  initialState: TimerState;
  children: ReactNode;
}

/** The app's one timer, which keeps running on every screen. */
export function TimerProvider({initialState, children}: TimerProviderProps) {
  const {t} = useTranslation();
  const {clock, audioPlayer, speech, haptics} = useServices();
  const {timerSound} = usePreferences().preferences;
  const {isLocked} = useLock();
  const showToast = useToast();
  const [timer, updateTimer] = useStoredState('timer', initialState);
  const [isTimerVisible, setIsTimerVisible] = useState(false);
  const {status: permission, requestPermission} =
    usePermissionStatus('notifications');

  useTimerNotification(timer, permission === 'granted');

  useTimerEnd(timer.phase, wasMissed => {
    updateTimer({phase: {status: 'finished'}});
    if (!isTimerVisible) {
      showToast(t('timer.timeIsUp'));
    }
    // The notification has already signaled a missed end.
    if (wasMissed) {
      return;
    }
    haptics.playAlert();
    if (timer.configuration.soundEnabled) {
      speech.stop();
      audioPlayer.play(timerSoundSources[timerSound]);
    }
  });

  const value = useMemo<TimerValue>(
    () => ({
      timer,
      areNotificationsDenied: permission === 'denied',
      setIsTimerVisible,
      startTimer: configuration => {
        updateTimer({
          configuration,
          phase: createRunningPhase(
            configuration.durationSec * 1000,
            clock.now(),
          ),
        });
        // A system prompt is for the caregiver to answer.
        if (!isLocked) {
          requestPermission();
        }
      },
      pauseTimer: () =>
        updateTimer({phase: createPausedPhase(timer, clock.now())}),
      resumeTimer: () =>
        updateTimer({
          phase: createRunningPhase(
            getRemainingMs(timer, clock.now()),
            clock.now(),
          ),
        }),
      removeTimerImage: imageId => {
        if (timer.configuration.imageId === imageId) {
          updateTimer({configuration: {...timer.configuration, imageId: null}});
        }
      },
      resetTimer: () => {
        audioPlayer.stop();
        updateTimer({phase: {status: 'idle'}});
      },
    }),
    [
      audioPlayer,
      clock,
      isLocked,
      permission,
      requestPermission,
      timer,
      updateTimer,
    ],
  );

  return <TimerContext value={value}>{children}</TimerContext>;
}
