import type { Actor } from '../../context.ts';
import { readInSnapshot } from '../../db/snapshot.ts';
import { queryRow, queryRows } from '../../db/sql.ts';
import { MAX_BATCH_BILL_COUNT } from '../../domain/limits.ts';
import { buildCounterpartyCondition, type Counterparty } from '../balances/counterparty.ts';
import type { UnpaidBill, UnpaidBillsResponse } from './schemas.ts';

const OLDEST_FIRST = 'bills.period_month, bills.due_date, bills.id';

export function listUnpaidBills(
  user: Actor,
  counterparty: Counterparty,
): Promise<UnpaidBillsResponse> {
  const source = `FROM bills WHERE ${buildCounterpartyCondition(user, counterparty, 'bills')} AND balance_cents > 0`;
  return readInSnapshot(async () => {
    const totals = await queryRow<{ billCount: number; outstandingCents: number }>(
      `SELECT count(*) AS "billCount", coalesce(sum(balance_cents), 0)::bigint AS "outstandingCents" ${source}`,
    );
    const bills = await queryRows<UnpaidBill>(
      `SELECT bills.id, contracts.number AS "contractNumber", stores.name AS "storeName",
         period_month AS "periodMonth", balance_cents AS "balanceCents", bills.updated_at AS "updatedAt"
       FROM (SELECT id ${source} ORDER BY ${OLDEST_FIRST} LIMIT ${MAX_BATCH_BILL_COUNT}) AS unpaid
       JOIN bills ON bills.id = unpaid.id
       JOIN contracts ON contracts.id = bills.contract_id
       LEFT JOIN stores ON stores.id = contracts.store_id
       ORDER BY ${OLDEST_FIRST}`,
    );
    return { counterpartyName: counterparty.name, ...totals, bills };
  });
}
