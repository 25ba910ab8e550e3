import { parseArgs } from 'node:util';
import { z } from 'zod';
import { createServiceContext } from '../context.ts';
import { closeDatabase, connectDatabase } from '../db/connection.ts';
import { assertNoPendingMigrations } from '../db/migrator.ts';
import { runInTransaction } from '../db/transaction.ts';
import { emailField, nameField } from '../http/fields.ts';
import { validateInput } from '../http/validation.ts';
import { createUser } from '../modules/users/service.ts';
import { OperatorError } from '../operatorError.ts';
import { createProductionDependencies } from '../productionDependencies.ts';
import { runCommand } from './runCommand.ts';

await runCommand(async () => {
  const { values } = parseArgs({
    options: { email: { type: 'string' }, name: { type: 'string' } },
  });
  if (values.email === undefined || values.name === undefined) {
    throw new OperatorError('Usage: npm run create-admin -- --email EMAIL --name NAME');
  }
  const { email, name } = validateInput(z.object({ email: emailField, name: nameField }), values);
  const context = createServiceContext(createProductionDependencies());

  await connectDatabase(context.config.databaseUrl);
  await assertNoPendingMigrations();
  await runInTransaction(() => createUser(context, { email, displayName: name, role: 'admin' }));
  await closeDatabase();
  console.log(`Created the administrator ${email}.`);
});
