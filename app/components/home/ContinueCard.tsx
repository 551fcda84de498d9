import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {
  applyChoice,
  indexProgress,
  summarizeProgress,
} from '../../domain/scheduleProgress';
import {useScheduleInProgress} from '../../hooks/useStepProgress';
import {ActivityCard} from './ActivityCard';

/** Reopens the schedule in progress. It renders nothing when there is none. */
export function ContinueCard() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data} = useScheduleInProgress();

  if (!data) {
    return null;
  }
  const {id, title, entries} = data.schedule;
  const progress = indexProgress(data.progress);
  const {doneCount, totalCount, currentIndex} = summarizeProgress(
    entries,
    progress,
  );
  const stepIndex = currentIndex ?? 0;
  const step = applyChoice(entries[stepIndex], progress[entries[stepIndex].id]);

  return (
    <ActivityCard
      imageId={step.imageId}
      title={title}
      status={t('home.now', {
        text:
          step.text || t('items.schedule.entryName', {number: stepIndex + 1}),
      })}
      ratio={doneCount / totalCount}
      accessibilityLabel={t('home.continue', {title})}
      onPress={() => navigation.navigate('SchedulePlayer', {itemId: id})}
    />
  );
}
