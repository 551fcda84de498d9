import pLimit from 'p-limit';

import {createAccountApi} from '../api/accountApi';
import {createSignInApi} from '../api/signInApi';
import {createBackupJournal} from './backupJournal';
import {createStatusStore} from './backupStatus';
import {createJobRunner, type JobRunnerOptions} from './jobRunner';
import type {Job} from '../../domain/backupJob';
import {createSessionStore, type Session} from './sessionStore';

export type BackupManager = ReturnType<typeof createBackupManager>;

/** The account and its queued job. No account command changes a record of the library. */
export function createBackupManager(
  serverUrl: string,
  options: JobRunnerOptions,
) {
  const {services} = options;
  const {backupState} = options.repositories;
  const connection = {...services, serverUrl};
  const signInApi = createSignInApi(connection);
  const sessionStore = createSessionStore(services);
  const journal = createBackupJournal(services.preferences);
  const store = createStatusStore();
  const runner = createJobRunner(options, journal, store);
  /** Commands run in turn, so that a job never starts under another account's session. */
  const runExclusive = pLimit(1);

  const getApi = () => store.getStatus().account?.api ?? null;

  function requireApi() {
    const api = getApi();
    if (api === null) {
      throw new Error('This command requires a session, and there is none');
    }
    return api;
  }

  function createSessionApi(session: Session, token: string) {
    const api = createAccountApi(connection, {
      token,
      onUnauthorized() {
        runExclusive(async () => {
          // A late response may belong to an earlier session.
          if (getApi() === api) {
            await expireSession(session);
          }
        }).catch(error => console.warn('Removing the token failed.', error));
      },
    });
    return api;
  }

  async function expireSession({accountId, email}: Session) {
    store.updateStatus({account: {accountId, email, api: null}});
    await runner.stopJob();
    await sessionStore.writeSession({accountId, email, token: null});
  }

  async function selectAccount(accountId: string | null) {
    if ((await backupState.get()).accountId !== accountId) {
      await journal.clearEntries();
      await backupState.setAccount(accountId);
    }
    await runner.publishHistory();
  }

  async function resumeQueuedJob() {
    const {queuedJob} = await backupState.get();
    const api = getApi();
    if (queuedJob && api) {
      runner.startJob(queuedJob, api);
    }
  }

  async function activateSession(session: Session) {
    const {accountId, email, token} = session;
    await selectAccount(accountId);
    const api = token === null ? null : createSessionApi(session, token);
    store.updateStatus({account: {accountId, email, api}});
    await resumeQueuedJob();
  }

  async function discardJob() {
    await runner.stopJob();
    await backupState.setQueuedJob(null);
  }

  async function removeSession() {
    await sessionStore.removeSession();
    store.updateStatus({account: null, mergeReport: null});
  }

  return {
    getStatus: store.getStatus,
    subscribe: store.subscribe,

    /** Loads the stored session and resumes its queued job. */
    start: () =>
      runExclusive(async () => {
        try {
          const session = await sessionStore.readSession();
          if (session) {
            await activateSession(session);
          }
        } finally {
          store.updateStatus({isLoaded: true});
        }
      }),

    /** Leaves the job queued for the next `start`. */
    stop: () => runExclusive(runner.stopJob),

    requestCode: signInApi.requestCode,

    /** Resumes the queued job only if it belongs to the account of `email`. */
    async signIn(email: string, code: string): Promise<void> {
      const {accountId, token} = await signInApi.verifyCode(email, code);
      await runExclusive(async () => {
        const session = {accountId, email, token};
        await runner.stopJob();
        await sessionStore.writeSession(session);
        await activateSession(session);
      });
    },

    /** Works offline. The base stays, for a later sign-in to the same account. */
    signOut: () =>
      runExclusive(async () => {
        const api = getApi();
        await discardJob();
        await removeSession();
        // If this fails the session expires unused: its only token is gone.
        api?.deleteSession().catch(() => undefined);
      }),

    /** Keeps the session and the queued job unless the server confirms the deletion. */
    deleteAccount: () =>
      runExclusive(async () => {
        await runner.stopJob();
        try {
          await requireApi().deleteAccount();
        } catch (error) {
          await resumeQueuedJob();
          throw error;
        }
        await removeSession();
        await selectAccount(null);
      }),

    /** Replaces the queued job and starts it. Resolves before the job ends. */
    enqueueJob: (job: Job) =>
      runExclusive(async () => {
        const api = requireApi();
        await runner.stopJob();
        await backupState.setQueuedJob(job);
        runner.startJob(job, api);
      }),

    cancelJob: () => runExclusive(discardJob),

    dismissMergeReport: () => store.updateStatus({mergeReport: null}),
  };
}
