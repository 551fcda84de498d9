import {faPause} from '@fortawesome/free-solid-svg-icons/faPause';
import {faPlay} from '@fortawesome/free-solid-svg-icons/faPlay';
import {faRotateLeft} from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useLock} from '../../context/LockContext';
import {useTimer} from '../../context/TimerContext';
import {useIsLinkedActivity} from '../../hooks/useIsLinkedActivity';
import {useTapGuard} from '../../hooks/useTapGuard';
import {Button} from '../Button';
import {Row} from '../Row';

export function TimerControls() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isLocked} = useLock();
  const isLinked = useIsLinkedActivity();
  const acceptTap = useTapGuard();
  const {timer, startTimer, pauseTimer, resumeTimer, resetTimer} = useTimer();
  const {status} = timer.phase;

  const mainAction = {
    idle: {
      icon: faPlay,
      label: t('timer.start'),
      run: () => startTimer(timer.configuration),
    },
    running: {icon: faPause, label: t('timer.pause'), run: pauseTimer},
    paused: {icon: faPlay, label: t('timer.resume'), run: resumeTimer},
    finished: {
      icon: undefined,
      label: t(isLinked ? 'players.backToSchedule' : 'common.done'),
      run: () => {
        resetTimer();
        navigation.goBack();
      },
    },
  }[status];

  // Under the lock, the only control is the way back from a step's finished timer.
  if (isLocked && !(isLinked && status === 'finished')) {
    return null;
  }
  return (
    <Row>
      {!isLocked && (
        <Button
          isLarge
          variant="outline"
          icon={faRotateLeft}
          label={t('common.reset')}
          disabled={status === 'idle'}
          onPress={resetTimer}
          style={styles.reset}
        />
      )}
      <Button
        isLarge
        icon={mainAction.icon}
        label={mainAction.label}
        onPress={() => acceptTap() && mainAction.run()}
        style={styles.main}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  reset: {flexGrow: 1},
  main: {flexGrow: 3, flexShrink: 1, flexBasis: 140},
});
