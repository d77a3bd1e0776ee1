import type { Database } from '@/services/database/database';
import type { Services } from '@/services/services';
import type { Store } from './store';

/** The running app. Every action takes it as its first argument. */
export interface App {
  services: Services;
  db: Database;
  store: Store;
  /** Settles once every sync asked for so far has finished. It never rejects. */
  synced: Promise<void>;
  /** Cancels the sync that waits for the next due time. */
  cancelTimedSync(): void;
}
