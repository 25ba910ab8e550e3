import { createApp } from '../src/app.ts';
import { runCommand } from '../src/cli/runCommand.ts';
import { startServer } from '../src/startServer.ts';
import { createDevDependencies } from './dependencies.ts';
import { previewCors } from './previewCors.ts';

await runCommand(async () => {
  const dependencies = createDevDependencies();
  await startServer(createApp(dependencies, [previewCors]), dependencies);
});
