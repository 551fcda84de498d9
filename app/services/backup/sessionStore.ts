import type {Services} from '../Services';

const SESSION_KEY = 'session';
const INSTALLATION_KEY = 'backup.hasSignedIn';

export interface Session {
  accountId: string;
  email: string;
  /** Null once the server has refused it. */
  token: string | null;
}

export function createSessionStore({
  secrets,
  preferences,
}: Pick<Services, 'secrets' | 'preferences'>) {
  return {
    async readSession(): Promise<Session | null> {
      // The iOS keychain outlives a reinstall, and the preferences do not.
      if ((await preferences.getItem(INSTALLATION_KEY)) === null) {
        await secrets.removeItem(SESSION_KEY);
        return null;
      }
      return JSON.parse((await secrets.getItem(SESSION_KEY)) ?? 'null');
    },

    async writeSession(session: Session): Promise<void> {
      await secrets.setItem(SESSION_KEY, JSON.stringify(session));
      await preferences.setItem(INSTALLATION_KEY, 'true');
    },

    removeSession: () => secrets.removeItem(SESSION_KEY),
  };
}
