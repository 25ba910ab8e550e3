import { migrateDatabase } from '@/services/offline/database';
import { createDatabaseOpener } from '../support/sqlite';

const FIRST_MIGRATION = "CREATE TABLE notes (body TEXT); INSERT INTO notes VALUES ('first')";

it('applies only the migrations that the database lacks', async () => {
  const database = await createDatabaseOpener()('test.db');
  await migrateDatabase(database, [FIRST_MIGRATION]);

  await migrateDatabase(database, [FIRST_MIGRATION, 'ALTER TABLE notes ADD author TEXT']);

  expect(await database.getAllAsync('SELECT * FROM notes')).toEqual([
    { body: 'first', author: null },
  ]);
});

it('rolls back a migration that fails', async () => {
  const database = await createDatabaseOpener()('test.db');

  const migration = migrateDatabase(database, [FIRST_MIGRATION, 'DELETE FROM notes; INVALID']);

  await expect(migration).rejects.toThrow('syntax error');
  expect(await database.getAllAsync('SELECT * FROM notes')).toHaveLength(1);
});
