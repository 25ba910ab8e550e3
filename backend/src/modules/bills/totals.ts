import type { UserContext } from '../../context.ts';
import { queryRows } from '../../db/sql.ts';
import { calculateCashFigures, sumField } from '../../domain/cashFlow.ts';
import type { BillKind } from '../../domain/enums.ts';
import type { BillPageResponse } from './schemas.ts';
import { buildBillSource, type BillCriteria } from './sql.ts';

type Totals = Pick<BillPageResponse, 'totals' | 'outstandingCents' | 'paidMonthFigures'>;

interface BillSums {
  amountCents: number;
  paidCents: number;
  balanceCents: number;
}

const SUM_COLUMNS = `coalesce(sum(bills.amount_cents), 0)::bigint AS "amountCents",
  coalesce(sum(bills.paid_cents), 0)::bigint AS "paidCents",
  coalesce(sum(bills.balance_cents), 0)::bigint AS "balanceCents"`;

function addSums(rows: BillSums[]): Totals {
  return {
    totals: { amountCents: sumField(rows, 'amountCents'), paidCents: sumField(rows, 'paidCents') },
    outstandingCents: sumField(rows, 'balanceCents'),
  };
}

/** Sums the non-voided bills that match `filter`. Only `paidMonth` needs the slower sum per kind. */
export async function calculateTotals(context: UserContext, filter: BillCriteria): Promise<Totals> {
  const source = `${buildBillSource(context, filter)} AND NOT bills.voided`;
  if (!filter.paidMonth) return addSums(await queryRows(`SELECT ${SUM_COLUMNS} ${source}`));

  const rows = await queryRows<BillSums & { kind: BillKind; monthPaidCents: number }>(
    `SELECT ${SUM_COLUMNS}, bills.kind, sum(month_paid_cents)::bigint AS "monthPaidCents"
     ${source} GROUP BY bills.kind`,
  );
  const monthAmounts = rows.map(({ kind, monthPaidCents }) => ({
    kind,
    amountCents: monthPaidCents,
  }));
  return { ...addSums(rows), paidMonthFigures: calculateCashFigures(monthAmounts) };
}
