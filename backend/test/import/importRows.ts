import { createServiceContext } from '../../src/context.ts';
import { importWorkbook } from '../../src/modules/import/service.ts';
import { createUser } from '../support/factories.ts';
import { dependencies } from '../support/server.ts';
import { createSheet, saveWorkbook } from './workbooks.ts';

/** Imports a workbook of `rows`, by default with `--commit` and as a new administrator. */
export async function importRows(rows, options = {}) {
  return importWorkbook(createServiceContext(dependencies), {
    filePath: await saveWorkbook(createSheet(rows)),
    userEmail: options.userEmail ?? (await createUser('admin')).email,
    shouldCommit: true,
    reportProgress: () => undefined,
    ...options,
  });
}

export function listMessages(diagnostics) {
  return diagnostics.map(({ message }) => message);
}
