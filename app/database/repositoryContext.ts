import type {Database} from './database';
import type {MediaStore} from './mediaStore';

export interface RepositoryContext {
  database: Database;
  media: MediaStore;
  createId(): string;
  /** The current time in ISO 8601. */
  getTimestamp(): string;
}
