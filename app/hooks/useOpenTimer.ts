import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {useDialogs} from '../context/DialogContext';
import {useLock} from '../context/LockContext';
import {useTimer} from '../context/TimerContext';
import {chooseTimerAction, type TimerConfiguration} from '../domain/timer';

/** Returns a function that shows the timer, after applying `chooseTimerAction`. */
export function useOpenTimer() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {confirm} = useDialogs();
  const {isLocked} = useLock();
  const {timer, startTimer} = useTimer();

  return useCallback(
    async (configuration: TimerConfiguration) => {
      const action = chooseTimerAction(timer, configuration, isLocked);
      if (action === 'confirmReplacement') {
        const isConfirmed = await confirm({
          title: t('timer.replaceTitle'),
          message: t('timer.replaceMessage'),
          confirmLabel: t('timer.replaceConfirm'),
        });
        if (!isConfirmed) {
          return;
        }
      }
      if (action !== 'keepCurrent') {
        startTimer(configuration);
      }
      navigation.navigate('TimerPlayer');
    },
    [confirm, isLocked, navigation, startTimer, t, timer],
  );
}
