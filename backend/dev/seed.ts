import { runCommand } from '../src/cli/runCommand.ts';
import { closeDatabase } from '../src/db/connection.ts';
import { createDevDependencies, getDevDatabaseName } from './dependencies.ts';
import { openDevDatabase } from './devDatabase.ts';
import { seedSampleCompany } from './sampleCompany/seedSampleCompany.ts';

await runCommand(async () => {
  const dependencies = createDevDependencies();
  await openDevDatabase(dependencies);
  const isSeeded = await seedSampleCompany(dependencies);
  await closeDatabase();
  console.log(
    isSeeded
      ? `Loaded the sample company into ${getDevDatabaseName()}.`
      : `${getDevDatabaseName()} already has clients, so nothing was changed.`,
  );
});
