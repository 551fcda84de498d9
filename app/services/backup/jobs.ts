import type {Repositories} from '../../database/repositories';
import type {MergeSummary} from '../../domain/merge/mergeSnapshots';
import type {AccountApi} from '../api/accountApi';
import type {Services} from '../Services';
import type {BackupJournal} from './backupJournal';

export interface FileProgress {
  direction: 'upload' | 'download';
  completedCount: number;
  totalCount: number;
  /** Whole megabytes transferred, which keep rising during a large file. */
  megabyteCount: number;
}

export interface MergeReport {
  summary: MergeSummary;
  /** The records whose files the server has lost or damaged. */
  skippedNames: string[];
}

/** What one attempt at a job works with. */
export interface JobContext {
  services: Pick<Services, 'files' | 'ids' | 'clock'>;
  repositories: Pick<Repositories, 'backupState' | 'snapshots' | 'media'>;
  api: AccountApi;
  journal: BackupJournal;
  signal: AbortSignal;
  /** The number of files in transfer at once. Defaults to 4. */
  concurrency?: number;
  copySuffix: string;
  onProgress(progress: FileProgress): void;
  /** Runs for each file that a later attempt will not transfer again. */
  onFileTransferred(): void;
  /** Runs once a merge has committed, even if the job then fails. */
  onMerged(report: MergeReport): void;
}
