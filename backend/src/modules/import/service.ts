import type { ServiceContext } from '../../context.ts';
import { User } from '../../db/models/User.ts';
import { queryRows } from '../../db/sql.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { getMonthOfDate } from '../../domain/calendar.ts';
import { hasPermission, type Permission } from '../../domain/permissions.ts';
import { OperatorError } from '../../operatorError.ts';
import { assertMonthBillable } from '../bills/generation.ts';
import { Diagnostics, type Diagnostic } from './diagnostics.ts';
import { planImport, type ImportPlan } from './plan.ts';
import { lockStoredRecords } from './records.ts';
import { parseRows } from './rows.ts';
import { listFilledSheets } from './sheets.ts';
import { readWorkbookFile } from './workbookFile.ts';
import { writePlan } from './writer.ts';

const REQUIRED_PERMISSIONS: Permission[] = [
  'client.write',
  'store.write',
  'partner.write',
  'contract.draft',
  'contract.activate',
];

export interface ImportOptions {
  filePath: string;
  userEmail: string;
  /** Defaults to the current month. */
  firstBillingMonth?: string;
  shouldCommit: boolean;
  reportProgress(message: string): void;
}

export interface ImportResult {
  outcome: 'committed' | 'dryRun' | 'rejected';
  firstBillingMonth: string;
  plan: ImportPlan;
  errors: Diagnostic[];
  warnings: Diagnostic[];
}

async function findImportingUser(email: string): Promise<User> {
  const user = await User.findOne({ where: { email, active: true } });
  if (!user) throw new OperatorError(`--user ${email} is not an active user.`);
  const missing = REQUIRED_PERMISSIONS.filter(
    (permission) => !hasPermission(user.role, permission),
  );
  if (missing.length > 0) {
    throw new OperatorError(
      `--user ${email} has the role ${user.role}, which lacks ${missing.join(', ')}. Name an administrator.`,
    );
  }
  return user;
}

/** Imports a workbook in one transaction. A dry run makes the same writes and rolls them back. */
export async function importWorkbook(
  context: ServiceContext,
  options: ImportOptions,
): Promise<ImportResult> {
  const { filePath, shouldCommit, reportProgress } = options;
  const firstBillingMonth = options.firstBillingMonth ?? getMonthOfDate(context.today);
  const user = await findImportingUser(options.userEmail);

  reportProgress(`Reading ${filePath}`);
  const cellDiagnostics = new Diagnostics();
  const rows = parseRows(
    listFilledSheets(await readWorkbookFile(filePath)),
    context.config.currency,
    cellDiagnostics,
  );

  return runInTransaction(async () => {
    reportProgress(`Checking ${rows.length} rows`);
    await assertMonthBillable(context, firstBillingMonth, '--first-billing-month');
    // A deadlock runs this callback again, so each attempt collects its own diagnostics.
    const diagnostics = new Diagnostics();
    const plan = planImport({ rows, stored: await lockStoredRecords(), diagnostics }, user.id);
    const errors = [...cellDiagnostics.errors, ...diagnostics.errors];
    const warnings = [...cellDiagnostics.warnings, ...diagnostics.warnings];
    const result = { firstBillingMonth, plan, errors, warnings };
    if (errors.length > 0) return { ...result, outcome: 'rejected' };

    await queryRows('SAVEPOINT before_import');
    await writePlan({ ...context, user }, plan, firstBillingMonth, (step) =>
      reportProgress(`${shouldCommit ? 'Writing' : 'Simulating'} ${step}`),
    );
    if (!shouldCommit) await queryRows('ROLLBACK TO SAVEPOINT before_import');
    return { ...result, outcome: shouldCommit ? 'committed' : 'dryRun' };
  });
}
