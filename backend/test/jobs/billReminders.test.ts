import { beforeEach, describe, expect, it } from 'vitest';
import { Notification } from '../../src/db/models/Notification.ts';
import { User } from '../../src/db/models/User.ts';
import { writeBillReminders } from '../../src/modules/notifications/billReminders.ts';
import { createBill, createClient, createContract, createUser } from '../support/factories.ts';
import { getNotificationPage } from '../support/notifications.ts';
import { clock, requestAs, setUpTestServer } from '../support/server.ts';
import { runJob } from '../support/transactions.ts';

// The clock starts on 2026-03-15.
const DUE_SOON = { dueDate: '2026-03-18' };
const OVERDUE = { dueDate: '2026-03-14' };

let financeUser;

setUpTestServer();

beforeEach(async () => {
  financeUser = await createUser('finance');
});

async function writeAndListReminders(user = financeUser) {
  await runJob(writeBillReminders);
  return (await getNotificationPage(user)).items;
}

function createBills(count, values) {
  return Promise.all(Array.from({ length: count }, () => createBill(values)));
}

it.each([
  ['2026-03-27T15:59:00Z', []],
  ['2026-03-27T16:00:00Z', ['Receivable of ¥10,000.00 is due soon']],
  ['2026-03-31T15:59:00Z', ['Receivable of ¥10,000.00 is due soon']],
  ['2026-03-31T16:00:00Z', ['Receivable of ¥10,000.00 is overdue']],
])('for a bill due on 2026-03-31, a first run at %s writes %j', async (now, expectedTitles) => {
  await createBill({ dueDate: '2026-03-31' });
  clock.setNow(now);

  const reminders = await writeAndListReminders();

  expect(reminders.map(({ title }) => title)).toEqual(expectedTitles);
});

it.each([
  ['en', 'Receivable of ¥6,000.00 is due soon', 'Sample Foods · HT-001 · Due 18 Mar 2026'],
  ['zh', '应收账单 ¥6,000.00 即将到期', 'Sample Foods · HT-001 · 2026年3月18日到期'],
])('describes the remaining balance in %s', async (language, title, body) => {
  const client = await createClient({ name: 'Sample Foods' });
  const contract = await createContract({ clientId: client.id, number: 'HT-001' });
  const bill = await createBill({ ...DUE_SOON, contractId: contract.id, paidCents: 400_000 });

  const reminders = await writeAndListReminders(await createUser('finance', { language }));

  expect(reminders).toMatchObject([
    { type: 'bill_due', title, body, targetType: 'bill', targetId: bill.id },
  ]);
});

it.each([
  ['settled', { paidCents: 1_000_000 }],
  ['zero', { amountCents: 0 }],
  ['voided', { voided: true }],
  ['written-off', { paidCents: 400_000, writtenOffCents: 600_000, writtenOffOn: '2026-03-12' }],
])('skips a %s bill', async (_description, values) => {
  await createBill({ ...DUE_SOON, ...values });
  await createBill({ ...OVERDUE, ...values });

  expect(await writeAndListReminders()).toEqual([]);
});

it('reminds every active finance user and nobody else', async () => {
  const mutedUser = await createUser('finance', { notificationsEnabled: false });
  await createUser('finance', { active: false });
  await createUser('admin');
  await createBill(OVERDUE);

  await runJob(writeBillReminders);

  const userIds = (await Notification.findAll()).map(({ userId }) => userId);
  expect(userIds.sort()).toEqual([financeUser.id, mutedUser.id].sort());
});

it('keeps a reminder pending while there is no active finance user', async () => {
  await User.update({ active: false }, { where: { id: financeUser.id } });
  await createBill(OVERDUE);
  await runJob(writeBillReminders);

  expect(await writeAndListReminders(await createUser('finance'))).toHaveLength(1);
});

it('writes each reminder once in concurrent and repeated runs', async () => {
  await createBills(5, OVERDUE);

  await Promise.all(Array.from({ length: 8 }, () => runJob(writeBillReminders)));

  expect(await writeAndListReminders()).toHaveLength(5);
});

describe('summaries', () => {
  it('does not summarize 10 bills', async () => {
    await createBills(10, DUE_SOON);

    expect(await writeAndListReminders()).toHaveLength(10);
  });

  it.each([
    ['en', '11 receivables are due soon', '¥110,000.00 outstanding · Due 18 Mar 2026'],
    ['zh', '11 笔应收账单即将到期', '未结金额 ¥110,000.00 · 2026年3月18日到期'],
  ])('summarizes 11 bills in %s', async (language, title, body) => {
    await createBills(11, DUE_SOON);

    const reminders = await writeAndListReminders(await createUser('finance', { language }));

    expect(reminders).toMatchObject([{ type: 'bill_due', targetType: 'bill_list', title, body }]);
  });

  it('counts each kind and each reminder type separately', async () => {
    await createBills(6, DUE_SOON);
    await createBills(6, OVERDUE);
    await createBills(6, { ...OVERDUE, kind: 'payable' });

    expect(await writeAndListReminders()).toHaveLength(18);
  });

  it('does not remind again of a summarized bill', async () => {
    await createBills(11, DUE_SOON);
    await runJob(writeBillReminders);
    const laterBill = await createBill(DUE_SOON);
    clock.advanceTime({ days: 1 });

    expect(await writeAndListReminders()).toMatchObject([
      { targetId: laterBill.id },
      { targetType: 'bill_list' },
    ]);
  });

  it.each([DUE_SOON, OVERDUE])('opens the list of the bills due on $dueDate', async (values) => {
    const bills = await createBills(11, values);
    await createBill({ ...values, kind: 'payable' });
    await createBill({ dueDate: '2026-03-31' });
    const reminders = await writeAndListReminders();
    const { targetParams } = reminders.find(({ targetType }) => targetType === 'bill_list');

    const response = await requestAs(financeUser).get('/bills').query(targetParams);

    const listedIds = response.body.items.map(({ id }) => id);
    expect(listedIds.sort()).toEqual(bills.map(({ id }) => id).sort());
  });

  it('writes one summary for bills that became overdue on several days of downtime', async () => {
    await createBills(6, { dueDate: '2026-03-12' });
    await createBills(5, OVERDUE);

    expect(await writeAndListReminders()).toMatchObject([
      {
        body: '¥110,000.00 outstanding · Due 12 Mar 2026 – 14 Mar 2026',
        targetParams: {
          kind: 'receivable',
          status: 'overdue',
          dueDateFrom: '2026-03-12',
          dueDateTo: '2026-03-14',
        },
      },
    ]);
  });
});
