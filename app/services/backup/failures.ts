import {ManifestError} from '../../domain/snapshot/manifest';
import {ApiError} from '../api/errors';
import {DiskFullError} from '../files/DiskFullError';

/** The account's current revision is one that this device has not merged. */
export class StaleBaseError extends Error {
  constructor(baseRevision: string | null) {
    super(
      `Base revision ${baseRevision} is not the account's current revision`,
    );
    this.name = 'StaleBaseError';
  }
}

/** Why a job failed in a way that retrying by itself would not fix. */
export type FailureReason =
  | 'notFound'
  | 'tooLarge'
  | 'accountFull'
  | 'serverFull'
  | 'deviceFull'
  | 'newerSchema'
  | 'damaged'
  | 'unknown';

const REASONS_BY_STATUS: Partial<Record<number, FailureReason>> = {
  404: 'notFound',
  413: 'tooLarge',
  507: 'accountFull',
};

export function getFailureReason(error: unknown): FailureReason {
  if (error instanceof DiskFullError) {
    return 'deviceFull';
  }
  if (error instanceof ManifestError) {
    return error.reason === 'newer' ? 'newerSchema' : 'damaged';
  }
  if (error instanceof ApiError) {
    return error.code === 'storage_full'
      ? 'serverFull'
      : (REASONS_BY_STATUS[error.status] ?? 'unknown');
  }
  return 'unknown';
}
