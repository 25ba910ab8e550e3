import type { Stage } from '@domain/stages';
import type { Problem } from '@/services/api/types';
import { migrateDatabase, type Database, type OpenDatabase } from './database';

/** Stored as JSON that every later release must read: add only optional fields. */
export interface StageChange {
  /** The idempotency key of every attempt to send this change. */
  id: string;
  storeId: string;
  storeName: string;
  /** A version at which the store was in `fromStage`, or a stale one. */
  storeUpdatedAt: string;
  fromStage: number;
  toStage: Stage;
  note: string;
  /** Paths of the `PhotoPicker`. */
  photoPaths: string[];
}

export type Refusal = Pick<Problem, 'code' | 'params'>;

export interface QueueEntry extends StageChange {
  refusal: Refusal | null;
}

const DATABASE_FILE_NAME = 'stage-queue.db';

const MIGRATIONS = [
  `CREATE TABLE entries (
    position INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    user_id TEXT NOT NULL,
    change_json TEXT NOT NULL,
    refusal_json TEXT
  )`,
];

// All sessions share one connection, which stays open for as long as the app runs.
const databasesByOpener = new WeakMap<OpenDatabase, Promise<Database>>();

async function openMigratedDatabase(openDatabase: OpenDatabase): Promise<Database> {
  const database = await openDatabase(DATABASE_FILE_NAME);
  await migrateDatabase(database, MIGRATIONS);
  return database;
}

/** One user's queue entries. They have their own file, which clearing the cache never touches. */
export class StageQueueStorage {
  constructor(
    private readonly openDatabase: OpenDatabase,
    private readonly userId: string,
  ) {}

  /** Returns the entries in the order in which they were added. */
  async listEntries(): Promise<QueueEntry[]> {
    const database = await this.getDatabase();
    const rows = await database.getAllAsync<{ change_json: string; refusal_json: string | null }>(
      'SELECT change_json, refusal_json FROM entries WHERE user_id = ? ORDER BY position',
      [this.userId],
    );
    return rows.map((row) => ({
      ...(JSON.parse(row.change_json) as StageChange),
      refusal: row.refusal_json ? (JSON.parse(row.refusal_json) as Refusal) : null,
    }));
  }

  /** Does nothing if `change.id` is already queued. */
  async addEntry(change: StageChange): Promise<void> {
    const database = await this.getDatabase();
    await database.runAsync(
      'INSERT INTO entries (id, user_id, change_json) VALUES (?, ?, ?) ON CONFLICT (id) DO NOTHING',
      [change.id, this.userId, JSON.stringify(change)],
    );
  }

  async setRefusal(id: string, refusal: Refusal | null): Promise<void> {
    const database = await this.getDatabase();
    const refusalJson = refusal && JSON.stringify(refusal);
    await database.runAsync('UPDATE entries SET refusal_json = ? WHERE id = ?', [refusalJson, id]);
  }

  async deleteEntry(id: string): Promise<void> {
    const database = await this.getDatabase();
    await database.runAsync('DELETE FROM entries WHERE id = ?', [id]);
  }

  private getDatabase(): Promise<Database> {
    const database =
      databasesByOpener.get(this.openDatabase) ?? openMigratedDatabase(this.openDatabase);
    databasesByOpener.set(this.openDatabase, database);
    // After a failure, such as a full disk, the next operation opens the file again.
    database.catch(() => databasesByOpener.delete(this.openDatabase));
    return database;
  }
}
