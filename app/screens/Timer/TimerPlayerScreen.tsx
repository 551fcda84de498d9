import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {PlayerScreen} from '../../components/lock/PlayerScreen';
import {TimerControls} from '../../components/timer/TimerControls';
import {TimerDisplay} from '../../components/timer/TimerDisplay';
import {useTimer} from '../../context/TimerContext';

export function TimerPlayerScreen() {
  const {t} = useTranslation();
  const {timer, setIsTimerVisible} = useTimer();

  useFocusEffect(
    useCallback(() => {
      setIsTimerVisible(true);
      return () => setIsTimerVisible(false);
    }, [setIsTimerVisible]),
  );

  return (
    <PlayerScreen title={t('tabs.Timer')}>
      <TimerDisplay timer={timer} />
      <TimerControls />
    </PlayerScreen>
  );
}
