import { formatDecimal } from '../../domain/moneyFormat.ts';
import type { Diagnostic } from './diagnostics.ts';
import { groupByKey, listNewRecords, type Planned } from './matching.ts';
import type { ImportPlan } from './plan.ts';
import type { ImportResult } from './service.ts';

const MAX_LISTED_RECORD_COUNT = 20;

function formatDiagnostic(severity: string, diagnostic: Diagnostic): string {
  const { sheetName, rowNumber, columnLabel, message } = diagnostic;
  const location = [`sheet "${sheetName}"`];
  if (rowNumber) location.push(`row ${rowNumber}`);
  if (columnLabel) location.push(`column ${columnLabel}`);
  return `${severity}: ${location.join(', ')}: ${message}`;
}

/** Returns one line per distinct diagnostic, by sheet and row. */
function formatDiagnostics(severity: string, diagnostics: Diagnostic[]): string[] {
  const lines = [...groupByKey(diagnostics, ({ sheetName }) => sheetName).values()]
    .flatMap((group) => group.toSorted((a, b) => (a.rowNumber ?? 0) - (b.rowNumber ?? 0)))
    .map((diagnostic) => formatDiagnostic(severity, diagnostic));
  return [...new Set(lines)];
}

function formatSection<Values>(
  title: string,
  plannedRecords: Planned<Values>[],
  listDetails: (record: Values) => (string | null | undefined)[],
): string[] {
  const newRecords = listNewRecords(plannedRecords);
  const existingCount = plannedRecords.length - newRecords.length;
  const unlistedCount = newRecords.length - MAX_LISTED_RECORD_COUNT;
  return [
    `${title}: ${newRecords.length} new, ${existingCount} existing`,
    ...newRecords
      .slice(0, MAX_LISTED_RECORD_COUNT)
      .map((record) => `  ${listDetails(record).filter(Boolean).join(' | ')}`),
    ...(unlistedCount > 0 ? [`  and ${unlistedCount} more`] : []),
  ];
}

function formatPlan({ partners, clients, stores, contracts }: ImportPlan): string[] {
  const namesById = new Map<string | null, string>(
    [...partners, ...clients, ...stores].map(({ record }) => [record.id, record.name]),
  );
  return [
    ...formatSection('Partners', partners, (partner) => [partner.name]),
    ...formatSection('Clients', clients, (client) => [
      client.name,
      client.contactName,
      client.contactPhone,
      client.address,
    ]),
    ...formatSection('Stores', stores, (store) => [
      store.name,
      namesById.get(store.clientId),
      store.address,
      `stage ${store.stage}`,
      namesById.get(store.partnerId),
    ]),
    ...formatSection('Contracts', contracts, (contract) => [
      contract.parentId ? `${contract.number} (child)` : contract.number,
      namesById.get(contract.clientId),
      namesById.get(contract.storeId),
      `${contract.startDate} to ${contract.endDate}`,
      contract.cycle,
      `fee ${formatDecimal(contract.clientFeeCents)}`,
      `payable ${formatDecimal(contract.payableCents)}`,
      `share ${contract.partnerSharePct}%`,
      namesById.get(contract.partnerId),
      contract.status,
    ]),
  ];
}

/** Returns the text that the command prints. Its last line states the outcome. */
export function formatReport(result: ImportResult): string {
  const warningLines = formatDiagnostics('Warning', result.warnings);
  if (result.outcome === 'rejected') {
    const errorLines = formatDiagnostics('Error', result.errors);
    const conclusion = `Errors: ${errorLines.length}. Nothing was written.`;
    return [...warningLines, ...errorLines, conclusion].join('\n');
  }
  return [
    ...formatPlan(result.plan),
    `First billing month: ${result.firstBillingMonth}`,
    ...warningLines,
    result.outcome === 'committed'
      ? 'The import is committed.'
      : 'Dry run: nothing was written. Add --commit to import.',
  ].join('\n');
}
