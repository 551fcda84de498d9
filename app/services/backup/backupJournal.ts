import type {KeyValueStore} from '../storage/KeyValueStore';

const JOURNAL_KEY = 'backup.journal';

interface JournalEntries {
  /** A manifest that was sent, and whose response has not been recorded. */
  unconfirmedRevision: string | null;
  /** The records whose files the last backup could not upload. */
  skippedNames: string[];
}

const EMPTY_JOURNAL: JournalEntries = {
  unconfirmedRevision: null,
  skippedNames: [],
};

export type BackupJournal = ReturnType<typeof createBackupJournal>;

/** What a backup leaves for later launches, besides the base in the database. */
export function createBackupJournal(preferences: KeyValueStore) {
  async function readEntries(): Promise<JournalEntries> {
    const json = await preferences.getItem(JOURNAL_KEY);
    return json === null ? EMPTY_JOURNAL : JSON.parse(json);
  }

  return {
    readEntries,

    async updateEntries(changes: Partial<JournalEntries>): Promise<void> {
      const entries = {...(await readEntries()), ...changes};
      await preferences.setItem(JOURNAL_KEY, JSON.stringify(entries));
    },

    clearEntries: () => preferences.removeItem(JOURNAL_KEY),
  };
}
