import { beforeEach, describe, expect, it } from 'vitest';
import { Bill } from '../../src/db/models/Bill.ts';
import { createBill, createPartner, createUser } from '../support/factories.ts';
import { getNotificationPage } from '../support/notifications.ts';
import { setUpTestServer } from '../support/server.ts';
import { createBilledContract, patchContract, postEnd, postRenew } from './support.ts';

let financeUser;

setUpTestServer();
beforeEach(async () => {
  financeUser = await createUser('finance');
});

async function expectNotification(contract, months) {
  expect((await getNotificationPage(financeUser)).items).toMatchObject([
    { targetId: contract.id, body: expect.stringContaining(`voided bills of ${months} are`) },
  ]);
}

describe('finance is told which bills to create by hand', () => {
  it('when an extension restores cycles that an early end voided', async () => {
    const contract = (await postEnd(await createBilledContract('2026-05'))).body;

    await patchContract(contract, { endDate: '2026-12-31' });

    await expectNotification(contract, 'April 2026, May 2026');
  });

  it('when an extension adds a cycle in the month of a voided manual bill', async () => {
    const contract = await createBilledContract('2026-01');
    await createBill({ contractId: contract.id, periodMonth: '2027-01', voided: true });

    await patchContract(contract, { endDate: '2027-06-30' });

    await expectNotification(contract, 'January 2027');
  });

  it('when a renewal skips a cycle of which an early end kept only the receivable', async () => {
    const contract = await createBilledContract('2026-05');
    await Bill.update({ paidCents: 1 }, { where: { periodMonth: '2026-04', kind: 'receivable' } });
    await postEnd(contract);

    await postRenew(contract);

    expect((await getNotificationPage(financeUser)).items).toContainEqual(
      expect.objectContaining({
        targetId: contract.id,
        body: expect.stringContaining('voided bills of April 2026 are'),
      }),
    );
  });

  it("when a new partner follows the former partner's voided shares", async () => {
    const contract = await createBilledContract('2026-02');
    await Bill.update({ voided: true }, { where: { kind: 'partner_share' } });

    await patchContract(contract, { partnerId: (await createPartner()).id });

    await expectNotification(contract, 'January 2026, February 2026');
  });
});

it('does not report a voided bill whose cycle the edit leaves unchanged', async () => {
  const contract = await createBilledContract('2026-02');
  await Bill.update({ voided: true }, { where: { periodMonth: '2026-02' } });

  const response = await patchContract(contract, { endDate: '2027-06-30' });

  expect(response.status).toBe(200);
  expect((await getNotificationPage(financeUser)).items).toEqual([]);
});
