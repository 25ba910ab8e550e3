import { v7 as createUuid } from 'uuid';
import type { ServiceContext } from '../../context.ts';
import { acquireAdvisoryLock } from '../../db/advisoryLock.ts';
import { insertRows } from '../../db/bulkInsert.ts';
import { Bill } from '../../db/models/Bill.ts';
import { queryRows } from '../../db/sql.ts';
import {
  countMonthsBetween,
  getFirstDayOfMonth,
  getLastDayOfMonth,
  getMonthOfDate,
} from '../../domain/calendar.ts';
import type { BillKind } from '../../domain/enums.ts';
import { MAX_GENERATION_MONTHS_AHEAD } from '../../domain/limits.ts';
import {
  listScheduledBills,
  type BillableContract,
  type ScheduledBill,
} from '../../domain/scheduledBills.ts';
import { BusinessRuleError } from '../../http/problems.ts';
import { writeAuditEvents } from '../audit/writer.ts';
import { assertMonthOpen } from '../periods/lock.ts';

interface MissingBill extends ScheduledBill {
  contractId: string;
  clientId: string;
}

function assertMonthInRange(today: string, month: string): void {
  if (countMonthsBetween(getMonthOfDate(today), month) > MAX_GENERATION_MONTHS_AHEAD) {
    throw new BusinessRuleError(
      'month_too_far_ahead',
      `month ${month} is more than ${MAX_GENERATION_MONTHS_AHEAD} months ahead`,
      {
        field: 'month',
        params: { limit: MAX_GENERATION_MONTHS_AHEAD },
      },
    );
  }
}

/** The share lock keeps a contract from being edited, ended or voided while it is being billed. */
function lockBillableContracts(
  month: string,
): Promise<(BillableContract & { id: string; clientId: string })[]> {
  return queryRows(
    `SELECT id, client_id AS "clientId", partner_id AS "partnerId", start_date AS "startDate",
       end_date AS "endDate", cycle, client_fee_cents AS "clientFeeCents",
       payable_cents AS "payableCents", partner_share_pct::float8 AS "partnerSharePct",
       payment_term_days AS "paymentTermDays", first_billing_month AS "firstBillingMonth"
     FROM contracts
     WHERE status IN ('active', 'ended') AND start_date <= $lastDay AND end_date > $firstDay
     ORDER BY id FOR SHARE`,
    { firstDay: getFirstDayOfMonth(month), lastDay: getLastDayOfMonth(month) },
  );
}

/** Lists the scheduled bills of `month` that were never created. A voided bill counts as created. */
async function listMissingBills(month: string): Promise<MissingBill[]> {
  const contracts = await lockBillableContracts(month);
  const billedRows = await queryRows<{ contractId: string; kinds: BillKind[] }>(
    `SELECT contract_id AS "contractId", json_agg(kind) AS kinds
     FROM bills WHERE period_month = $month GROUP BY contract_id`,
    { month },
  );
  const billedKinds = new Map(billedRows.map(({ contractId, kinds }) => [contractId, kinds]));

  return contracts.flatMap((contract) =>
    listScheduledBills(contract, { fromMonth: month, toMonth: month })
      .filter(({ kind }) => !billedKinds.get(contract.id)?.includes(kind))
      .map((bill) => ({ contractId: contract.id, clientId: contract.clientId, ...bill })),
  );
}

export async function generateBills(
  context: ServiceContext,
  month: string,
): Promise<{ createdCount: number }> {
  assertMonthInRange(context.today, month);
  await assertMonthOpen(month, 'month');
  await acquireAdvisoryLock(`generate ${month}`);
  const bills = await listMissingBills(month);
  if (bills.length === 0) return { createdCount: 0 };

  const generationId = createUuid();
  const { now } = context;
  await insertRows(
    Bill,
    bills.map((bill) => ({ generationId, createdAt: now, updatedAt: now, ...bill })),
  );
  await writeAuditEvents(context, [
    {
      recordType: 'BillGeneration',
      recordId: generationId,
      action: 'generated',
      newValues: { periodMonth: month, createdCount: bills.length },
    },
  ]);
  return { createdCount: bills.length };
}
