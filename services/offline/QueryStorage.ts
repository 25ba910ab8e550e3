import { migrateDatabase, type Database, type OpenDatabase } from './database';

export const CACHE_FILE_NAME = 'query-cache.db';
export const MAX_ENTRY_COUNT = 1_000;
export const MAX_TOTAL_BYTES = 5_000_000;
/** Keeps one large result from evicting all the others. */
export const MAX_ENTRY_BYTES = 1_000_000;

const MIGRATIONS = [
  `CREATE TABLE cached_queries (
     key_json TEXT PRIMARY KEY,
     scope TEXT NOT NULL,
     fetched_at INTEGER NOT NULL,
     byte_count INTEGER NOT NULL,
     data_json TEXT NOT NULL
   )`,
];

const EVICTION_SQL = `
  DELETE FROM cached_queries WHERE rowid NOT IN (
    SELECT id FROM (
      SELECT rowid AS id, count(*) OVER newer AS entry_count, sum(byte_count) OVER newer AS total_bytes
      FROM cached_queries WHERE byte_count <= ${MAX_ENTRY_BYTES}
      WINDOW newer AS (ORDER BY rowid DESC)
    ) WHERE entry_count <= ${MAX_ENTRY_COUNT} AND total_bytes <= ${MAX_TOTAL_BYTES}
  ) RETURNING key_json AS keyJson`;

interface CacheEntry {
  keyJson: string;
  dataJson: string;
  /** Milliseconds since the epoch. */
  fetchedAt: number;
}

/**
 * Query results in SQLite. Operations run in call order, so `clear` also removes a pending save.
 * They never reject: with a full disk or a corrupt file, the app works without the cache.
 */
export class QueryStorage {
  private database: Database | undefined;
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(private readonly openDatabase: OpenDatabase) {}

  /** Returns the entries of `scope` and deletes those of every other scope. */
  loadEntries(scope: string): Promise<CacheEntry[]> {
    void this.executeSql('DELETE FROM cached_queries WHERE scope <> ?', [scope]);
    return this.executeSql<CacheEntry>(
      `SELECT key_json AS keyJson, data_json AS dataJson, fetched_at AS fetchedAt
       FROM cached_queries WHERE scope = ? AND json_valid(key_json) AND json_valid(data_json)`,
      [scope],
    );
  }

  /** Saves `entry`, evicts the least recently saved entries over the limits, and returns their keys. */
  async saveEntry(scope: string, { keyJson, dataJson, fetchedAt }: CacheEntry): Promise<string[]> {
    // A replaced row gets a new rowid, so rowid order is the order of saving.
    void this.executeSql(
      `INSERT OR REPLACE INTO cached_queries (key_json, scope, fetched_at, byte_count, data_json)
       VALUES (?1, ?2, ?3, length(CAST(?4 AS BLOB)), ?4)`,
      [keyJson, scope, fetchedAt, dataJson],
    );
    const evictedRows = await this.executeSql<Pick<CacheEntry, 'keyJson'>>(EVICTION_SQL);
    return evictedRows.map((row) => row.keyJson);
  }

  async deleteEntry(keyJson: string): Promise<void> {
    await this.executeSql('DELETE FROM cached_queries WHERE key_json = ?', [keyJson]);
  }

  async clear(): Promise<void> {
    await this.executeSql('DELETE FROM cached_queries');
  }

  private executeSql<Row>(sql: string, params: (string | number)[] = []): Promise<Row[]> {
    const operation = this.lastOperation
      .then(() => this.getDatabase())
      .then((database) => database.getAllAsync<Row>(sql, params))
      .catch(() => []);
    this.lastOperation = operation;
    return operation;
  }

  private async getDatabase(): Promise<Database> {
    if (this.database) return this.database;
    const database = await this.openDatabase(CACHE_FILE_NAME);
    // Overwrites deleted rows, so that no record can be read from the file after sign-out.
    await database.execAsync('PRAGMA secure_delete = ON');
    await migrateDatabase(database, MIGRATIONS);
    this.database = database;
    return database;
  }
}

const storagesByOpener = new WeakMap<OpenDatabase, QueryStorage>();

/** Returns the same instance for the same `openDatabase`, so that the file has one connection. */
export function getQueryStorage(openDatabase: OpenDatabase): QueryStorage {
  const storage = storagesByOpener.get(openDatabase) ?? new QueryStorage(openDatabase);
  storagesByOpener.set(openDatabase, storage);
  return storage;
}
