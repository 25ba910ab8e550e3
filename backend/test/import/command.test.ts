import { spawnSync } from 'node:child_process';
import { expect, it } from 'vitest';
import { createUser } from '../support/factories.ts';
import { config, requestAs, setUpTestServer } from '../support/server.ts';
import { CONTRACT_ROW, createSheet, saveWorkbook } from './workbooks.ts';

setUpTestServer();

const TEMPLATE_PATH = 'examples/import-template.xlsx';

async function runImport(filePath, ...options) {
  const { email } = await createUser('admin');
  const env = {
    ...process.env,
    DATABASE_URL: config.databaseUrl,
    SMTP_URL: config.smtpUrl,
    MAIL_FROM: config.mailFrom,
  };
  const command = ['src/cli/importWorkbook.ts', filePath, '--user', email, ...options];
  return spawnSync(process.execPath, ['--import', 'tsx', ...command], { env, encoding: 'utf8' });
}

it('prints what a dry run would create', async () => {
  const file = await saveWorkbook(createSheet([CONTRACT_ROW]));

  const { stdout } = await runImport(file, '--first-billing-month', '2026-03');

  expect(stdout.trimEnd().split('\n')).toEqual([
    'Partners: 0 new, 0 existing',
    'Clients: 1 new, 0 existing',
    '  Lakeside Foods',
    'Stores: 0 new, 0 existing',
    'Contracts: 1 new, 0 existing',
    '  HT-001 | Lakeside Foods | 2026-01-05 to 2027-01-04 | monthly | fee 10000.00 | payable 6000.00 | share 25% | active',
    'First billing month: 2026-03',
    'Dry run: nothing was written. Add --commit to import.',
  ]);
});

it('imports the example workbook, whose two active contracts give six bills', async () => {
  const { status } = await runImport(TEMPLATE_PATH, '--first-billing-month', '2026-03', '--commit');

  const response = await requestAs(await createUser('finance')).post(
    '/bills/generate?month=2026-03',
  );

  expect(status).toBe(0);
  expect(response.body).toEqual({ createdCount: 6 });
});

it('prints its progress and every error in row order, and exits with 1', async () => {
  const file = await saveWorkbook(
    createSheet([
      { ...CONTRACT_ROW, 'End date': '2025-12-31' },
      { ...CONTRACT_ROW, 'Contract number': 'HT-002', Payable: -1 },
    ]),
  );

  const { status, stderr } = await runImport(file, '--commit');

  expect(status).toBe(1);
  expect(stderr).toContain(
    [
      `Reading ${file}...`,
      'Checking 2 rows...',
      'Error: sheet "Contracts", row 2, column D (End date): "2025-12-31" is not after the start date.',
      'Error: sheet "Contracts", row 3, column G (Payable): "-1" is negative.',
      'Errors: 2. Nothing was written.',
    ].join('\n'),
  );
});

it('prints the usage for an invalid month', async () => {
  const { stderr } = await runImport(TEMPLATE_PATH, '--first-billing-month', '2026-13');

  expect(stderr).toContain('--first-billing-month "2026-13" is not valid. Usage:');
});
