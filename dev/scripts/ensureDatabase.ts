import {userInfo} from 'node:os';
import {Client, DatabaseError, escapeIdentifier} from 'pg';

import {readDevelopmentVariables} from './environment';

const UNKNOWN_DATABASE_CODE = '3D000';
const CONNECTION_TIMEOUT_MS = 5000;

async function runQuery(url: URL, sql: string) {
  const client = new Client({
    connectionString: url.href,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}

async function createDatabaseIfMissing(url: URL) {
  try {
    await runQuery(url, 'SELECT 1');
  } catch (error) {
    if (!(
      error instanceof DatabaseError && error.code === UNKNOWN_DATABASE_CODE
    )) {
      throw error;
    }
    const databaseName = decodeURIComponent(url.pathname.slice(1));
    const maintenanceUrl = new URL(url);
    maintenanceUrl.pathname = '/postgres';
    await runQuery(
      maintenanceUrl,
      `CREATE DATABASE ${escapeIdentifier(databaseName)}`,
    );
    console.log(`Created the database ${databaseName}.`);
  }
}

/** A host with several addresses fails with an AggregateError, whose own message is empty. */
function describeError(error: unknown): string {
  if (error instanceof AggregateError) {
    return describeError(error.errors[0]);
  }
  return error instanceof Error ? error.message : String(error);
}

const SETUP_ADVICE =
  'Start PostgreSQL, or set DATABASE_URL in .env (see .env.example) to a role that may create databases.';

/** Creates the development database if it is missing, and returns its URL. */
export async function ensureDatabase(): Promise<string> {
  const url = URL.parse(readDevelopmentVariables().DATABASE_URL ?? '');
  if (!url) {
    throw new Error(`DATABASE_URL is not a URL. ${SETUP_ADVICE}`);
  }
  // Without a user in the URL, psql and SQLx take the login name; pg takes $USER, which may be unset.
  process.env.PGUSER ??= userInfo().username;

  try {
    await createDatabaseIfMissing(url);
  } catch (error) {
    throw new Error(
      `Cannot open the database at ${url.host}${url.pathname}: ${describeError(error)}\n${SETUP_ADVICE}`,
    );
  }
  return url.href;
}
