import type {AccountApi} from '../api/accountApi';
import {hasStatus} from '../api/errors';
import type {Services} from '../Services';
import type {BackupJournal} from './backupJournal';
import type {JobState, StatusStore} from './backupStatus';
import {getFailureReason, StaleBaseError} from './failures';
import type {Job} from '../../domain/backupJob';
import type {JobContext} from './jobs';
import {runBackup} from './runBackup';
import {runRestore} from './runRestore';
import {runWithRetries} from './runWithRetries';

export interface JobRunnerOptions extends Pick<
  JobContext,
  'repositories' | 'copySuffix'
> {
  services: Services;
  /** Runs after each merge. */
  onLibraryChanged(): void;
}

/**
 * Runs one job at a time and publishes its state. A job leaves the persistent
 * queue here only by succeeding, so a stopped or failed one can be resumed.
 */
export function createJobRunner(
  {services, repositories, copySuffix, onLibraryChanged}: JobRunnerOptions,
  journal: BackupJournal,
  {updateStatus}: StatusStore,
) {
  let activeRun: {
    controller: AbortController;
    completion: Promise<void>;
  } | null = null;

  async function publishHistory(): Promise<void> {
    const {lastBackupAt, ancestors} = await repositories.backupState.get();
    const {unconfirmedRevision, skippedNames} = await journal.readEntries();
    updateStatus({
      lastBackupAt,
      skippedNames,
      knownRevisions: unconfirmedRevision
        ? [unconfirmedRevision, ...ancestors]
        : ancestors,
    });
  }

  function runAttempt(
    job: Job,
    api: AccountApi,
    signal: AbortSignal,
    resetBackoff: () => void,
  ) {
    updateStatus({jobState: {stage: 'running', job, progress: null}});
    const context: JobContext = {
      services,
      repositories,
      api,
      journal,
      signal,
      copySuffix,
      onProgress: progress =>
        updateStatus({jobState: {stage: 'running', job, progress}}),
      onFileTransferred: resetBackoff,
      onMerged(mergeReport) {
        onLibraryChanged();
        updateStatus({mergeReport});
      },
    };
    return job.type === 'backup'
      ? runBackup(context, job.mayMerge)
      : runRestore(context, job.revision);
  }

  async function runJob(
    job: Job,
    api: AccountApi,
    signal: AbortSignal,
  ): Promise<void> {
    let jobState: JobState | null = null;
    try {
      await runWithRetries(
        resetBackoff => runAttempt(job, api, signal, resetBackoff),
        {
          services,
          signal,
          onWaiting: isOnline =>
            updateStatus({jobState: {stage: 'waiting', job, isOnline}}),
        },
      );
      await repositories.backupState.setQueuedJob(null);
    } catch (error) {
      // After a 401 the account's state asks for a sign-in, which resumes the job.
      if (!signal.aborted && !hasStatus(error, 401)) {
        jobState =
          error instanceof StaleBaseError
            ? {stage: 'staleBase', job}
            : {stage: 'failed', job, reason: getFailureReason(error)};
      }
    }
    await publishHistory().catch(error =>
      console.warn('Reading the backup history failed.', error),
    );
    updateStatus({jobState});
  }

  return {
    publishHistory,

    /** Call `stopJob` first. */
    startJob(job: Job, api: AccountApi): void {
      const controller = new AbortController();
      activeRun = {controller, completion: runJob(job, api, controller.signal)};
    },

    /** Resolves once the job can make no further request or write. */
    async stopJob(): Promise<void> {
      activeRun?.controller.abort();
      await activeRun?.completion;
      activeRun = null;
      updateStatus({jobState: null});
    },
  };
}
