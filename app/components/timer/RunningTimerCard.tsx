import {faHourglassHalf} from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useTimer} from '../../context/TimerContext';
import {formatCountdown} from '../../domain/duration';
import {useTimeLeft} from '../../hooks/useTimeLeft';
import {ActivityCard} from '../home/ActivityCard';

/** Leads back to the timer. It renders nothing while the timer is idle. */
export function RunningTimerCard() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {timer} = useTimer();
  const {remainingSec, remainingRatio} = useTimeLeft(timer);
  const {status} = timer.phase;

  if (status === 'idle') {
    return null;
  }
  return (
    <ActivityCard
      imageId={timer.configuration.imageId ?? 'hourglass'}
      title={t('tabs.Timer')}
      status={t(`timer.statuses.${status}`, {
        time: formatCountdown(remainingSec),
      })}
      ratio={remainingRatio}
      icon={faHourglassHalf}
      accessibilityLabel={t('timer.open')}
      onPress={() => navigation.navigate('TimerPlayer')}
    />
  );
}
