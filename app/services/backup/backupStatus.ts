import type {Unsubscribe} from '../device/Device';
import type {AccountApi} from '../api/accountApi';
import type {FailureReason} from './failures';
import type {Job} from '../../domain/backupJob';
import type {FileProgress, MergeReport} from './jobs';

export interface Account {
  accountId: string;
  email: string;
  /** Null once the session has ended, until the next sign-in. */
  api: AccountApi | null;
}

export type JobState =
  /** `progress` is null until the first file. */
  | {stage: 'running'; job: Job; progress: FileProgress | null}
  | {stage: 'waiting'; job: Job; isOnline: boolean}
  /** The caregiver must agree to merge another device's backup. */
  | {stage: 'staleBase'; job: Job}
  | {stage: 'failed'; job: Job; reason: FailureReason};

export interface BackupStatus {
  isLoaded: boolean;
  account: Account | null;
  jobState: JobState | null;
  /** The last merge, until the caregiver dismisses it. */
  mergeReport: MergeReport | null;
  lastBackupAt: string | null;
  /** The records whose files the last backup could not upload. */
  skippedNames: string[];
  /** The revisions whose content this device has written or merged. */
  knownRevisions: string[];
}

export type StatusStore = ReturnType<typeof createStatusStore>;

/** An immutable status with listeners, in the shape of an external store for React. */
export function createStatusStore() {
  const listeners = new Set<() => void>();
  let status: BackupStatus = {
    isLoaded: false,
    account: null,
    jobState: null,
    mergeReport: null,
    lastBackupAt: null,
    skippedNames: [],
    knownRevisions: [],
  };

  return {
    getStatus: () => status,

    updateStatus(changes: Partial<BackupStatus>): void {
      status = {...status, ...changes};
      listeners.forEach(listener => listener());
    },

    subscribe(listener: () => void): Unsubscribe {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
