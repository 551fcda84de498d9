import {useQuery} from '@tanstack/react-query';

import {useRepositories} from '../context/RepositoriesContext';
import type {Schedule, StepProgress} from '../domain/records';
import {indexProgress} from '../domain/scheduleProgress';
import {useInvalidatingMutation} from './useInvalidatingMutation';
import {useIsScreenActive} from './useIsScreenActive';
import {useActiveLearnerId} from './useLearners';

const PROGRESS_KEY = ['items', 'progress'];

/** How soon an open player notices that a new day has cleared its checks. */
const DAY_CHANGE_POLL_INTERVAL_MS = 60_000;

export function useStepProgress(schedule: Schedule) {
  const {stepProgress} = useRepositories();

  return useQuery({
    queryKey: [...PROGRESS_KEY, 'steps', schedule.id],
    queryFn: async () => indexProgress(await stepProgress.list(schedule.id)),
    // Read again whenever the screen returns: the day may have changed.
    subscribed: useIsScreenActive(),
    staleTime: 0,
    refetchInterval: schedule.resetsDaily && DAY_CHANGE_POLL_INTERVAL_MS,
  });
}

export function useScheduleInProgress() {
  const {stepProgress} = useRepositories();
  const learnerId = useActiveLearnerId();

  return useQuery({
    queryKey: [...PROGRESS_KEY, 'inProgress', learnerId],
    queryFn: () => stepProgress.findScheduleInProgress(learnerId),
    subscribed: useIsScreenActive(),
    staleTime: 0,
  });
}

export function useSetStepProgress() {
  const {stepProgress} = useRepositories();
  return useInvalidatingMutation(
    PROGRESS_KEY,
    ({
      scheduleId,
      ...step
    }: Omit<StepProgress, 'changedAt'> & {scheduleId: string}) =>
      stepProgress.set(scheduleId, step),
  );
}

export function useResetStepProgress() {
  const {stepProgress} = useRepositories();
  return useInvalidatingMutation(PROGRESS_KEY, (scheduleId: string) =>
    stepProgress.reset(scheduleId),
  );
}
