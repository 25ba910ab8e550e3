import { addDaysToDate, getLastDayOfMonth } from '../../src/domain/calendar.ts';
import { activateContract } from '../../src/modules/contracts/activation.ts';
import { createDraft } from '../../src/modules/contracts/drafts.ts';
import { endContract } from '../../src/modules/contracts/ending.ts';
import { renewContract } from '../../src/modules/contracts/renewal.ts';
import { voidContract } from '../../src/modules/contracts/voiding.ts';
import { createUserEvent, findPartnerOfUser } from './accounts.ts';
import { findClientByName, findContractByNumber, findStoreByName } from './records.ts';
import { getRelativeDate, getRelativeMonth, type TimelineEvent } from './timeline.ts';
import type { SampleClient, SampleContract } from './types.ts';

type DraftSchedule = Pick<SampleContract, 'number' | 'startMonthOffset' | 'activation'>;

function getDraftDate(today: string, { startMonthOffset, activation }: DraftSchedule): string {
  return activation ? addDaysToDate(today, -1) : getRelativeDate(today, startMonthOffset - 1, 19);
}

function listActivationEvents(today: string, draft: DraftSchedule): TimelineEvent[] {
  if (draft.activation === 'none') return [];
  return [
    createUserEvent(addDaysToDate(getDraftDate(today, draft), 1), 'finance', async (context) =>
      activateContract(context, await findContractByNumber(draft.number)),
    ),
  ];
}

function listRenewalEvents(
  today: string,
  client: SampleClient,
  contract: SampleContract,
): TimelineEvent[] {
  if (!contract.renewal) return [];
  const { number, clientFeeCents } = contract.renewal;
  const draft = {
    ...contract.renewal,
    startMonthOffset: contract.startMonthOffset + contract.monthCount,
  };
  return [
    createUserEvent(getDraftDate(today, draft), client.owner, async (context) =>
      renewContract(context, await findContractByNumber(contract.number), {
        number,
        clientFeeCents,
      }),
    ),
    ...listActivationEvents(today, draft),
  ];
}

function listEarlyEndEvents(today: string, { number, earlyEnd }: SampleContract): TimelineEvent[] {
  if (!earlyEnd) return [];
  const endDate = getLastDayOfMonth(getRelativeMonth(today, earlyEnd.monthOffset));
  return [
    createUserEvent(endDate, 'finance', async (context) => {
      const record = await findContractByNumber(number);
      await endContract(context, record, {
        endDate,
        reason: earlyEnd.reason,
        updatedAt: record.updatedAt.toISOString(),
      });
    }),
  ];
}

function listVoidEvents(today: string, contract: SampleContract): TimelineEvent[] {
  const { number, startMonthOffset, voidReason } = contract;
  if (!voidReason) return [];
  return [
    createUserEvent(getRelativeDate(today, startMonthOffset, 2), 'admin', async (context) =>
      voidContract(context, await findContractByNumber(number), voidReason),
    ),
  ];
}

export function listContractEvents(
  today: string,
  client: SampleClient,
  contract: SampleContract,
  storeName?: string,
): TimelineEvent[] {
  const { startMonthOffset, monthCount, parentNumber } = contract;
  const drafting = createUserEvent(getDraftDate(today, contract), client.owner, async (context) => {
    const partner = client.partnerUser && (await findPartnerOfUser(client.partnerUser));
    await createDraft(context, {
      number: contract.number,
      clientId: (await findClientByName(client.name)).id,
      storeId: storeName && (await findStoreByName(storeName)).id,
      parentId: parentNumber && (await findContractByNumber(parentNumber)).id,
      partnerId: partner?.id,
      startDate: getRelativeDate(today, startMonthOffset, 1),
      endDate: getLastDayOfMonth(getRelativeMonth(today, startMonthOffset + monthCount - 1)),
      cycle: contract.cycle ?? 'monthly',
      clientFeeCents: contract.clientFeeCents,
      payableCents: contract.payableCents,
      partnerSharePct: partner?.defaultSharePct ?? 0,
      paymentTermDays: contract.paymentTermDays,
    });
  });
  return [
    drafting,
    ...listActivationEvents(today, contract),
    ...listRenewalEvents(today, client, contract),
    ...listEarlyEndEvents(today, contract),
    ...listVoidEvents(today, contract),
  ];
}
