import type {Entry, StepProgress, StepStatus} from './records';

export type ProgressByEntryId = Partial<Record<string, StepProgress>>;

export function indexProgress(progress: StepProgress[]): ProgressByEntryId {
  return Object.fromEntries(progress.map(step => [step.entryId, step]));
}

export function getStepStatus(progress: StepProgress | undefined): StepStatus {
  return progress?.status ?? 'open';
}

/** The step as the learner sees it: an option chosen on its linked board replaces it. */
export function applyChoice(
  entry: Entry,
  progress: StepProgress | undefined,
): Entry {
  return progress?.choice
    ? {...entry, ...progress.choice, audioId: null}
    : entry;
}

export interface ProgressSummary {
  doneCount: number;
  /** Crossed-out steps are not counted. */
  totalCount: number;
  /** The index of the first open step, or null when there is none. */
  currentIndex: number | null;
}

export function summarizeProgress(
  entries: Entry[],
  progress: ProgressByEntryId,
): ProgressSummary {
  const statuses = entries.map(entry => getStepStatus(progress[entry.id]));
  const currentIndex = statuses.indexOf('open');

  return {
    doneCount: statuses.filter(status => status === 'done').length,
    totalCount: statuses.filter(status => status !== 'skipped').length,
    currentIndex: currentIndex === -1 ? null : currentIndex,
  };
}

/**
 * The indexes of the steps that First/Then shows: the current step and the next
 * open one. With fewer than two open, the last done or crossed-out steps
 * complete the pair, so that it stays on screen until both are checked.
 */
export function findFirstThenIndexes(
  entries: Entry[],
  progress: ProgressByEntryId,
): number[] {
  const findIndexes = (status: StepStatus) =>
    entries.flatMap((entry, index) =>
      getStepStatus(progress[entry.id]) === status ? [index] : [],
    );

  return [
    ...findIndexes('skipped'),
    ...findIndexes('done'),
    ...findIndexes('open').slice(0, 2),
  ]
    .slice(-2)
    .sort((a, b) => a - b);
}
