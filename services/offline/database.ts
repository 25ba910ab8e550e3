import type { SQLiteDatabase } from 'expo-sqlite';

/** The part of expo-sqlite that the app uses. */
export type Database = Pick<SQLiteDatabase, 'execAsync' | 'runAsync' | 'getAllAsync'>;

export type OpenDatabase = (fileName: string) => Promise<Database>;

/**
 * Applies the `migrations` that `database` lacks; SQLite's `user_version` counts the applied ones.
 * A released migration never changes: append a new one.
 */
export async function migrateDatabase(database: Database, migrations: string[]): Promise<void> {
  const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version');
  for (let index = row?.user_version ?? 0; index < migrations.length; index += 1) {
    try {
      await database.execAsync(
        `BEGIN; ${migrations[index]}; PRAGMA user_version = ${index + 1}; COMMIT;`,
      );
    } catch (error) {
      // After some errors, such as a full disk, SQLite has already rolled back.
      await Promise.allSettled([database.execAsync('ROLLBACK')]);
      throw error;
    }
  }
}
