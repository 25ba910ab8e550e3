import { runCommand } from '../src/cli/runCommand.ts';
import { closeDatabase } from '../src/db/connection.ts';
import { createDevDependencies } from './dependencies.ts';
import { openDevDatabase } from './devDatabase.ts';
import { TEST_LOGINS } from './testLogins.ts';

await runCommand(async () => {
  await openDevDatabase(createDevDependencies());
  await closeDatabase();
  console.log('Test logins (sign-in codes appear in this terminal):');
  for (const { role, email } of TEST_LOGINS) console.log(`  ${role.padEnd(9)} ${email}`);
});
