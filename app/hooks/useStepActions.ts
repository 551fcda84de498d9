import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';

import {useServices} from '../context/ServicesContext';
import type {Entry, StepProgress} from '../domain/records';
import {applyChoice, getStepStatus} from '../domain/scheduleProgress';
import {REPLAY_INTERVAL_MS, useNarration} from './useNarration';
import {useOpenTimer} from './useOpenTimer';
import {useSetStepProgress} from './useStepProgress';
import {useTapGuard} from './useTapGuard';

type StepAction = (entry: Entry, progress: StepProgress | undefined) => void;

export type StepActions = Record<
  'toggleCheck' | 'toggleSkip' | 'playAudio' | 'readAloud' | 'openLink',
  StepAction
>;

/** What a tap on a step does. The result is stable, so that step cards can be memoized. */
export function useStepActions(scheduleId: string): StepActions {
  const navigation = useNavigation();
  const {haptics} = useServices();
  const {playNarration, autoplayNarration} = useNarration();
  const {mutate: setProgress} = useSetStepProgress();
  const openTimer = useOpenTimer();
  const acceptToggle = useTapGuard();
  const acceptPlayback = useTapGuard(REPLAY_INTERVAL_MS);

  return useMemo(() => {
    const toggleStatus = (
      entry: Entry,
      progress: StepProgress | undefined,
      status: 'done' | 'skipped',
    ) =>
      setProgress({
        scheduleId,
        entryId: entry.id,
        status: getStepStatus(progress) === status ? 'open' : status,
        choice: progress?.choice ?? null,
      });

    return {
      toggleCheck: (entry, progress) => {
        if (!acceptToggle(entry.id)) {
          return;
        }
        toggleStatus(entry, progress, 'done');
        if (getStepStatus(progress) !== 'done') {
          haptics.playTap();
          autoplayNarration(applyChoice(entry, progress));
        }
      },
      toggleSkip: (entry, progress) => {
        if (acceptToggle(entry.id)) {
          toggleStatus(entry, progress, 'skipped');
        }
      },
      playAudio: (entry, progress) => {
        if (acceptPlayback(entry.id)) {
          autoplayNarration(applyChoice(entry, progress));
        }
      },
      readAloud: (entry, progress) => {
        if (acceptPlayback(entry.id)) {
          playNarration(applyChoice(entry, progress));
        }
      },
      openLink: ({id: entryId, imageId, link}, progress) => {
        switch (link?.type) {
          case 'timer':
            return openTimer({
              entryId,
              imageId,
              durationSec: link.durationSec,
              soundEnabled: true,
            });
          case 'board':
            return navigation.navigate('ChoicePlayer', {
              itemId: link.targetId,
              step: {scheduleId, entryId, status: getStepStatus(progress)},
            });
          case 'story':
            return navigation.navigate('StoryPlayer', {
              itemId: link.targetId,
            });
          case 'clip':
            return navigation.navigate('VideoPlayer', {videoId: link.targetId});
        }
      },
    };
  }, [
    acceptPlayback,
    acceptToggle,
    autoplayNarration,
    haptics,
    navigation,
    openTimer,
    playNarration,
    scheduleId,
    setProgress,
  ]);
}
