import { v7 as createUuid } from 'uuid';
import type { ServiceContext } from '../../context.ts';
import { acquireAdvisoryLock } from '../../db/advisoryLock.ts';
import { splitIntoChunks } from '../../db/bulkInsert.ts';
import { queryRows } from '../../db/sql.ts';
import { countMonthsBetween, getMonthOfDate } from '../../domain/calendar.ts';
import { sumField } from '../../domain/cashFlow.ts';
import { BILL_KINDS, type BillKind } from '../../domain/enums.ts';
import { MAX_GENERATION_MONTHS_AHEAD } from '../../domain/limits.ts';
import { listCycleAmounts, type CycleAmount } from '../../domain/scheduledBills.ts';
import { BusinessRuleError } from '../../http/problems.ts';
import { writeAuditEvents } from '../audit/writer.ts';
import { assertMonthOpen } from '../periods/lock.ts';
import { listScheduleGroups, type GroupedContract } from './billableContracts.ts';
import type { GenerationPreview } from './schemas.ts';

interface MissingBill {
  contract: GroupedContract;
  dueDate: string;
  amount: CycleAmount;
}

/** Throws, on the request field `field`, if `month` is closed or too far ahead for a new bill. */
export async function assertMonthBillable(
  { today }: ServiceContext,
  month: string,
  field: string,
): Promise<void> {
  if (countMonthsBetween(getMonthOfDate(today), month) > MAX_GENERATION_MONTHS_AHEAD) {
    throw new BusinessRuleError(
      'month_too_far_ahead',
      `${field} ${month} is more than ${MAX_GENERATION_MONTHS_AHEAD} months ahead`,
      { field, params: { limit: MAX_GENERATION_MONTHS_AHEAD } },
    );
  }
  await assertMonthOpen(month, field);
}

/** Lists the scheduled bills of `month` that were never created. A voided bill counts as created. */
async function listMissingBills(
  month: string,
  options: { isLocking: boolean },
): Promise<MissingBill[]> {
  const groups = await listScheduleGroups({ fromMonth: month, toMonth: month }, options);
  const billedRows = await queryRows<{ kind: BillKind; contractIds: string[] }>(
    `SELECT kind, json_agg(contract_id) AS "contractIds"
     FROM bills WHERE period_month = $month GROUP BY kind`,
    { month },
  );
  const billedIdsByKind = new Map(
    billedRows.map(({ kind, contractIds }) => [kind, new Set(contractIds)]),
  );

  const bills: MissingBill[] = [];
  for (const { cycles, contracts } of groups) {
    const [cycle] = cycles;
    if (!cycle) continue;
    for (const contract of contracts) {
      for (const amount of listCycleAmounts(contract)) {
        const isBilled = billedIdsByKind.get(amount.kind)?.has(contract.id);
        if (!isBilled) bills.push({ contract, dueDate: cycle.dueDate, amount });
      }
    }
  }
  return bills;
}

/** Returns the counts and sums of the bills that `generateBills` would create. It writes nothing. */
export async function previewGeneration(
  context: ServiceContext,
  month: string,
): Promise<GenerationPreview> {
  await assertMonthBillable(context, month, 'month');
  const bills = await listMissingBills(month, { isLocking: false });
  return {
    billCount: bills.length,
    kinds: BILL_KINDS.map((kind) => {
      const amounts = bills.map(({ amount }) => amount).filter((amount) => amount.kind === kind);
      return { kind, billCount: amounts.length, amountCents: sumField(amounts, 'amountCents') };
    }),
  };
}

/** Unlike `insertRows`, it sends `sharedValues` once and no column name per row. */
async function insertBills(
  bills: MissingBill[],
  sharedValues: { month: string; generationId: string; now: Date },
): Promise<void> {
  await queryRows(
    `INSERT INTO bills (period_month, generation_id, created_at, updated_at,
       id, contract_id, client_id, due_date, kind, amount_cents, partner_id, share_basis)
     SELECT $month, $generationId, $now, $now, *
     FROM unnest($ids::uuid[], $contractIds::uuid[], $clientIds::uuid[], $dueDates::date[],
       $kinds::text[], $amounts::bigint[], $partnerIds::uuid[], $shareBases::jsonb[])`,
    {
      ...sharedValues,
      ids: bills.map(() => createUuid()),
      contractIds: bills.map(({ contract }) => contract.id),
      clientIds: bills.map(({ contract }) => contract.clientId),
      dueDates: bills.map(({ dueDate }) => dueDate),
      kinds: bills.map(({ amount }) => amount.kind),
      amounts: bills.map(({ amount }) => amount.amountCents),
      partnerIds: bills.map(({ amount }) => amount.partnerId),
      shareBases: bills.map(({ amount }) => amount.shareBasis),
    },
  );
}

export async function generateBills(
  context: ServiceContext,
  month: string,
): Promise<{ createdCount: number }> {
  await assertMonthBillable(context, month, 'month');
  await acquireAdvisoryLock(`generate ${month}`);
  const bills = await listMissingBills(month, { isLocking: true });
  if (bills.length === 0) return { createdCount: 0 };

  const generationId = createUuid();
  // IDs increase in this order, so the bill list shows the newest contract first.
  bills.sort((first, second) => first.contract.id.localeCompare(second.contract.id));
  for (const chunk of splitIntoChunks(bills)) {
    await insertBills(chunk, { month, generationId, now: context.now });
  }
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
