import type { UserContext } from '../../src/context.ts';
import { Bill } from '../../src/db/models/Bill.ts';
import { Partner } from '../../src/db/models/Partner.ts';
import { buildWhere } from '../../src/db/sql.ts';
import type { BillKind } from '../../src/domain/enums.ts';
import { getUnpaidCents } from '../../src/domain/paymentRules.ts';
import { recordBatchPayment } from '../../src/modules/batchPayments/service.ts';
import { generateBills } from '../../src/modules/bills/generation.ts';
import { writeOffBill } from '../../src/modules/bills/writeOffs.ts';
import { payBill } from '../../src/modules/payments/service.ts';
import { createUserEvent } from './accounts.ts';
import { findClientByName } from './records.ts';
import {
  getRelativeDate,
  getRelativeMonth,
  MONTH_OFFSETS,
  type TimelineEvent,
} from './timeline.ts';
import type { SampleClient } from './types.ts';

const PARTIAL_PAYMENT_RATIO = 0.4;

function findUnpaidBills(filters: {
  kind: BillKind;
  clientId?: string;
  partnerId?: string;
}): Promise<Bill[]> {
  return Bill.findAll({ where: buildWhere(['balance_cents > 0'], filters), order: ['id'] });
}

async function findUnpaidReceivables(client: SampleClient): Promise<Bill[]> {
  const { id: clientId } = await findClientByName(client.name);
  return findUnpaidBills({ kind: 'receivable', clientId });
}

function buildTransfer({ today }: UserContext): { paidOn: string; reference: string } {
  return { paidOn: today, reference: `银行转账 ${today.replaceAll('-', '')}` };
}

async function settleBills(context: UserContext, bills: Bill[]): Promise<void> {
  if (bills.length === 0) return;
  const allocations = bills.map((bill) => ({
    billId: bill.id,
    amountCents: getUnpaidCents(bill),
    updatedAt: bill.updatedAt.toISOString(),
  }));
  await recordBatchPayment(context, { ...buildTransfer(context), allocations });
}

async function payExpenses(context: UserContext): Promise<void> {
  await settleBills(context, await findUnpaidBills({ kind: 'payable' }));
  for (const { id: partnerId } of await Partner.findAll({ order: ['id'] })) {
    await settleBills(context, await findUnpaidBills({ kind: 'partner_share', partnerId }));
  }
}

export function listGenerationEvents(today: string): TimelineEvent[] {
  return MONTH_OFFSETS.map((offset) =>
    createUserEvent(getRelativeDate(today, offset, 1), 'finance', (context) =>
      generateBills(context, getRelativeMonth(today, offset)),
    ),
  );
}

/** This month's payables and shares stay unpaid, as work for finance. */
export function listExpenseEvents(today: string): TimelineEvent[] {
  return MONTH_OFFSETS.filter((offset) => offset < 0).map((offset) =>
    createUserEvent(getRelativeDate(today, offset, 26), 'grace.lin', payExpenses),
  );
}

export function listCollectionEvents(today: string, client: SampleClient): TimelineEvent[] {
  const { paymentDay, unpaidMonthOffsets = [], hasPartialPayment, writeOff } = client;
  if (!paymentDay) return [];
  const paidMonthOffsets = MONTH_OFFSETS.filter(
    (offset) => offset > client.createdMonthOffset && !unpaidMonthOffsets.includes(offset),
  );
  const events = paidMonthOffsets.map((offset) =>
    createUserEvent(getRelativeDate(today, offset, paymentDay), 'finance', async (context) =>
      settleBills(context, await findUnpaidReceivables(client)),
    ),
  );
  if (hasPartialPayment) {
    events.push(
      createUserEvent(today, 'finance', async (context) => {
        for (const bill of await findUnpaidReceivables(client)) {
          const amountCents = Math.round(bill.amountCents * PARTIAL_PAYMENT_RATIO);
          await payBill(context, { bill, amountCents }, buildTransfer(context));
        }
      }),
    );
  }
  if (writeOff) {
    events.push(
      createUserEvent(
        getRelativeDate(today, writeOff.monthOffset, 21),
        'admin',
        async (context) => {
          for (const bill of await findUnpaidReceivables(client)) {
            await writeOffBill(context, bill, writeOff.reason);
          }
        },
      ),
    );
  }
  return events;
}
