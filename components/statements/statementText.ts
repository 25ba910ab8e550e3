import { t } from 'i18next';
import type { BillKind } from '@domain/enums';
import type { Statement, StatementLine } from '@/services/api/statements';

/** The figures that lead to the closing balance, with their labels. */
export function listStatementFigures(
  statement: Omit<Statement, 'lines'>,
): { label: string; cents: number }[] {
  return [
    { label: t('statements.openingBalance'), cents: statement.openingBalanceCents },
    { label: t('statements.billed'), cents: statement.billedCents },
    { label: t(`bills.totals.${statement.kind}.paid`), cents: statement.paidCents },
    { label: t('common.status.written_off'), cents: statement.writtenOffCents },
  ];
}

export function getLineLabel(kind: BillKind, { type }: StatementLine): string {
  return t(
    `statements.lineTypes.${type === 'payment' && kind === 'receivable' ? 'receipt' : type}`,
  );
}
