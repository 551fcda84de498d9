import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {useDialogs} from '../context/DialogContext';
import {useLock} from '../context/LockContext';
import {useTimer} from '../context/TimerContext';
import {isTimerActive, type TimerConfiguration} from '../domain/timer';

/**
 * Returns a function that starts a timer and shows it. A step's timer that is
 * already counting is only shown, and so is the caregiver's own under the lock.
 */
export function useOpenTimer() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {confirm} = useDialogs();
  const {isLocked} = useLock();
  const {timer, startTimer} = useTimer();

  return useCallback(
    async (configuration: TimerConfiguration) => {
      const isSameStep =
        configuration.entryId !== null &&
        configuration.entryId === timer.configuration.entryId;

      // Under the lock, a step's timer takes over from the previous step's.
      const isNextStep =
        isLocked && !isSameStep && timer.configuration.entryId !== null;

      if (!isTimerActive(timer) || isNextStep) {
        startTimer(configuration);
      } else if (!isSameStep && !isLocked) {
        const isConfirmed = await confirm({
          title: t('timer.replaceTitle'),
          message: t('timer.replaceMessage'),
          confirmLabel: t('timer.replaceConfirm'),
        });
        if (!isConfirmed) {
          return;
        }
        startTimer(configuration);
      }
      navigation.navigate('TimerPlayer');
    },
    [confirm, isLocked, navigation, startTimer, t, timer],
  );
}
