/** A later version of the app wrote the database. It has not been changed. */
export class DatabaseTooNewError extends Error {
  constructor(databaseVersion: number, supportedVersion: number) {
    super(
      `Database version ${databaseVersion} is newer than the supported version ${supportedVersion}`,
    );
    this.name = 'DatabaseTooNewError';
  }
}

/** The migration was rolled back, so the database is at the version before it. */
export class MigrationError extends Error {
  constructor(version: number, options: ErrorOptions) {
    super(`Migration ${version} failed: ${String(options.cause)}`, options);
    this.name = 'MigrationError';
  }
}

export class RecordNotFoundError extends Error {
  constructor(table: string, id: string) {
    super(`No row in ${table} has id "${id}"`);
    this.name = 'RecordNotFoundError';
  }
}

export class ChecksumError extends Error {
  constructor(path: string, actualSha256: string) {
    super(`The content for ${path} has SHA-256 ${actualSha256}`);
    this.name = 'ChecksumError';
  }
}
