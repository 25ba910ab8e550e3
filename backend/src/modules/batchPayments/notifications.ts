import type { UserContext } from '../../context.ts';
import { Contract } from '../../db/models/Contract.ts';
import { getMonthOfDate } from '../../domain/calendar.ts';
import { sumField } from '../../domain/cashFlow.ts';
import { findCounterparty, type Counterparty } from '../balances/counterparty.ts';
import {
  listRecipientIds,
  notifyUsers,
  type NotificationContent,
} from '../notifications/writer.ts';
import type { Allocation } from '../payments/ledger.ts';
import { composePaymentTitles } from '../payments/notifications.ts';

function composeNotice(
  context: UserContext,
  { kind, name }: Counterparty,
  allocations: Allocation[],
): NotificationContent {
  const titles = composePaymentTitles(
    context,
    { kind, partnerName: name },
    sumField(allocations, 'amountCents'),
  );
  const clientPrefix = kind === 'receivable' ? `${name} · ` : '';
  const billCount = allocations.length;
  return {
    type: 'payment_received',
    translations: {
      en: {
        title: titles.en,
        body: `${clientPrefix}${billCount} ${billCount === 1 ? 'bill' : 'bills'}`,
      },
      zh: { title: titles.zh, body: `${clientPrefix}${billCount} 张账单` },
    },
  };
}

/** Groups `allocations` by the creator of each bill's contract. */
async function groupByCreator(allocations: Allocation[]): Promise<Map<string, Allocation[]>> {
  const contracts = await Contract.findAll({
    attributes: ['id', 'createdBy'],
    where: { id: allocations.map(({ bill }) => bill.contractId) },
    raw: true,
  });
  const creatorIds = new Map(contracts.map(({ id, createdBy }) => [String(id), createdBy]));
  return new Map(
    [...new Set(creatorIds.values())].map((creatorId) => [
      creatorId,
      allocations.filter(({ bill }) => creatorIds.get(bill.contractId) === creatorId),
    ]),
  );
}

/** Finance is told of the whole batch, and each contract creator of their own contracts' part. */
export async function notifyBatchRecorded(
  context: UserContext,
  allocations: Allocation[],
  paidOn: string,
): Promise<void> {
  const [firstAllocation] = allocations;
  if (!firstAllocation) return;
  const { kind, clientId, partnerId } = firstAllocation.bill;
  const counterparty = await findCounterparty(context, {
    kind,
    clientId,
    partnerId: partnerId ?? undefined,
  });

  const financeUserIds = await listRecipientIds({ roles: ['finance'] });
  await notifyUsers(
    context,
    { userIds: financeUserIds },
    {
      ...composeNotice(context, counterparty, allocations),
      targetType: 'bill_list',
      targetParams: {
        kind,
        paidMonth: getMonthOfDate(paidOn),
        ...(counterparty.clientId && { clientId }),
        ...(partnerId && { partnerId }),
      },
    },
  );

  for (const [creatorId, ownAllocations] of await groupByCreator(allocations)) {
    if (financeUserIds.includes(creatorId)) continue;
    // A business user may open a bill but not a bill list.
    await notifyUsers(
      context,
      { userIds: [creatorId] },
      {
        ...composeNotice(context, counterparty, ownAllocations),
        targetType: 'bill',
        targetId: ownAllocations[0]?.bill.id,
      },
    );
  }
}
