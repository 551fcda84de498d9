export class DiskFullError extends Error {
  constructor(options?: ErrorOptions) {
    super('The device has no free storage space', options);
    this.name = 'DiskFullError';
  }
}

/** The messages of POSIX, Foundation and SQLite for a full disk. */
const DISK_FULL_PATTERN =
  /ENOSPC|No space left|enough space|out of space|disk is full|SQLITE_FULL/i;

/** Runs `operation`, and rethrows a native full-disk error as `DiskFullError`. */
export async function translateDiskFullError<Result>(
  operation: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw DISK_FULL_PATTERN.test(String(error))
      ? new DiskFullError({cause: error})
      : error;
  }
}
