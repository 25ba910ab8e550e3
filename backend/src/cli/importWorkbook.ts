import { parseArgs } from 'node:util';
import { createServiceContext } from '../context.ts';
import { closeDatabase, connectDatabase } from '../db/connection.ts';
import { assertNoPendingMigrations } from '../db/migrator.ts';
import { parseMonth } from '../domain/dateInput.ts';
import type { ParseResult } from '../domain/parseResult.ts';
import { parseEmail } from '../domain/textInput.ts';
import { formatReport } from '../modules/import/report.ts';
import { importWorkbook } from '../modules/import/service.ts';
import { OperatorError } from '../operatorError.ts';
import { createProductionDependencies } from '../productionDependencies.ts';
import { runCommand } from './runCommand.ts';

const USAGE =
  'Usage: npm run import -- FILE.xlsx --user EMAIL [--first-billing-month YYYY-MM] [--commit]';

function parseOption(
  name: string,
  text: string,
  parse: (text: string) => ParseResult<string>,
): string {
  const result = parse(text);
  if (!result.ok) throw new OperatorError(`--${name} "${text}" is not valid. ${USAGE}`);
  return result.value;
}

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      user: { type: 'string' },
      'first-billing-month': { type: 'string' },
      commit: { type: 'boolean', default: false },
    },
  });
  const [filePath] = positionals;
  if (!filePath || positionals.length > 1 || !values.user) throw new OperatorError(USAGE);
  const userEmail = parseOption('user', values.user, parseEmail);
  const monthText = values['first-billing-month'];
  const firstBillingMonth =
    monthText === undefined ? undefined : parseOption('first-billing-month', monthText, parseMonth);
  const context = createServiceContext(createProductionDependencies());

  await connectDatabase(context.config.databaseUrl, { hasQueryTimeouts: false });
  await assertNoPendingMigrations();
  const result = await importWorkbook(context, {
    filePath,
    userEmail,
    firstBillingMonth,
    shouldCommit: values.commit,
    reportProgress: (message) => console.error(`${message}...`),
  });
  await closeDatabase();

  if (result.outcome === 'rejected') {
    console.error(formatReport(result));
    // Unlike process.exit(), this lets a long error list drain into a pipe.
    process.exitCode = 1;
  } else {
    console.log(formatReport(result));
  }
});
