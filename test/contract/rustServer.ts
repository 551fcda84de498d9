import {type ChildProcessWithoutNullStreams, spawn} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {mkdtemp, readdir, rm} from 'node:fs/promises';
import {tmpdir, userInfo} from 'node:os';
import path from 'node:path';
import {Client} from 'pg';

import {startSmtpSink} from '../../dev/smtp/smtpSink';

export const SERVER_DIRECTORY = path.join(__dirname, '../../server');

export interface RustServerOptions {
  /** The Cargo profile of the binary, which must already be built. */
  profile?: 'debug' | 'release';
  /** Overrides the server's environment variables. */
  env?: Record<string, string>;
}

export type RustServer = Awaited<ReturnType<typeof startRustServer>>;

/** Runs the server's binary with its own database, media directory and SMTP sink. */
export async function startRustServer({
  profile = 'debug',
  env,
}: RustServerOptions = {}) {
  const cleanupSteps: (() => Promise<unknown>)[] = [];
  async function close() {
    for (const runStep of cleanupSteps.splice(0).reverse()) {
      await runStep();
    }
  }

  try {
    const databaseName = `steplight_test_${randomBytes(6).toString('hex')}`;
    const databaseUrl = getDatabaseUrl(databaseName);
    await runSql(getDatabaseUrl('postgres'), `CREATE DATABASE ${databaseName}`);
    cleanupSteps.push(() =>
      runSql(
        getDatabaseUrl('postgres'),
        `DROP DATABASE ${databaseName} WITH (FORCE)`,
      ),
    );
    const mediaDirectory = await mkdtemp(
      path.join(tmpdir(), 'steplight-media-'),
    );
    cleanupSteps.push(() => rm(mediaDirectory, {recursive: true}));
    const smtpSink = await startSmtpSink();
    cleanupSteps.push(smtpSink.close);

    const targetDirectory = path.resolve(
      SERVER_DIRECTORY,
      process.env.CARGO_TARGET_DIR ?? 'target',
    );
    const child = spawn(
      path.join(targetDirectory, profile, 'steplight-server'),
      {
        cwd: SERVER_DIRECTORY,
        env: {
          ...process.env,
          BIND_ADDRESS: '127.0.0.1:0',
          DATABASE_URL: databaseUrl,
          JWT_SECRET: randomBytes(32).toString('hex'),
          MAIL_FROM: 'Steplight <no-reply@steplight.test>',
          MEDIA_DIRECTORY: mediaDirectory,
          RUST_LOG: 'warn,steplight_server=info',
          SMTP_URL: smtpSink.url,
          ...env,
        },
      },
    );
    cleanupSteps.push(() => stopProcess(child));

    return {
      url: `http://${await waitForAddress(child)}`,
      pid: child.pid,
      mediaDirectory,
      waitForCode: smtpSink.waitForCode,
      resetRateLimits: () =>
        runSql(databaseUrl, 'DELETE FROM rate_limit_events'),
      /** Simulates the loss of the media directory. */
      async removeMediaFiles() {
        for (const fileName of await readdir(mediaDirectory)) {
          await rm(path.join(mediaDirectory, fileName), {force: true});
        }
      },
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
}

export async function stopProcess(child: ChildProcessWithoutNullStreams) {
  if (child.kill()) {
    await once(child, 'exit');
  }
}

/** Returns the address of another database on the PostgreSQL server of `DATABASE_URL`. */
function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://localhost');
  url.pathname = databaseName;
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return url.href;
}

async function runSql(connectionString: string, sql: string) {
  const client = new Client({connectionString});
  await client.connect();
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}

function waitForAddress(
  child: ChildProcessWithoutNullStreams,
): Promise<string> {
  return new Promise((resolve, reject) => {
    let output = '';
    const readOutput = (chunk: Buffer) => {
      output += chunk;
      const address = output.match(/listening address=(\S+)\n/)?.[1];
      if (address) {
        resolve(address);
      }
    };
    child.stdout.on('data', readOutput);
    child.stderr.on('data', readOutput);
    child.once('error', error =>
      reject(new Error(`${error.message}. Run \`cargo build\` in server/.`)),
    );
    child.once('close', code =>
      reject(new Error(`The server exited with code ${code}:\n${output}`)),
    );
  });
}
