import { loadEnvironment, parseConfig } from '../config.ts';
import { migrateDatabase } from '../db/migrator.ts';
import { runCommand } from './runCommand.ts';

await runCommand(async () => {
  const names = await migrateDatabase(parseConfig(loadEnvironment()).databaseUrl);
  console.log(names.length > 0 ? `Applied ${names.join(', ')}.` : 'The database is up to date.');
});
