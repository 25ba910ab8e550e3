import { createApp } from './app.ts';
import { runCommand } from './cli/runCommand.ts';
import { createProductionDependencies } from './productionDependencies.ts';
import { startServer } from './startServer.ts';

await runCommand(async () => {
  const dependencies = createProductionDependencies();
  await startServer(createApp(dependencies), dependencies);
});
