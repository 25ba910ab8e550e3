import { screen } from 'expo-router/testing-library';
import { sumField } from '@domain/cashFlow';
import { HEALTH_CHECK_INTERVAL_MS } from '@/hooks/useConnectivityMonitor';
import { advanceTime, fillFields, pressButton } from '../support/actions';
import { buildBill } from '../support/builders';
import { renderApp, restartApp, signInAs } from '../support/renderApp';

/** Types a transfer of `amount` from a client with two unpaid bills of ¥10,000.00. */
async function fillTransferForm(amount) {
  const api = signInAs('finance');
  api.bills.push(buildBill({ periodMonth: '2026-02' }), buildBill({ periodMonth: '2026-03' }));
  api.addRoute('GET /payments/batch/bills', () => {
    const bills = api.bills.filter(({ balanceCents }) => balanceCents > 0);
    const outstandingCents = sumField(bills, 'balanceCents');
    return { counterpartyName: 'Sample Foods', billCount: bills.length, outstandingCents, bills };
  });
  api.addRoute('POST /payments/batch', ({ body }) => {
    for (const allocation of body.allocations) api.recordPayment(allocation.billId, allocation);
    return { paymentCount: body.allocations.length };
  });
  await renderApp('/transfer?kind=receivable&clientId=client-id');
  await fillFields({ Amount: amount });
  return api;
}

describe.each([
  ['part of the balance', '11000', 1_100_000],
  ['the whole balance', '20000', 2_000_000],
])('a transfer of %s whose response was lost', (_description, amount, amountCents) => {
  it.each([
    ['a reconnect', () => advanceTime(HEALTH_CHECK_INTERVAL_MS)],
    ['an app kill', () => restartApp()],
  ])('is confirmed by a retry after %s', async (_event, recoverConnection) => {
    const api = await fillTransferForm(amount);
    api.dropsNextWriteResponse = true;
    await pressButton('Save');
    await recoverConnection();
    await advanceTime(10);

    await pressButton('Save');

    expect(screen).toHavePathname('/reconciliation');
    expect(sumField(api.bills, 'paidCents')).toBe(amountCents);
  });
});

describe('a transfer that never reached the server', () => {
  async function saveWhileUnreachable() {
    const api = await fillTransferForm('4000');
    api.isReachable = false;
    await pressButton('Save');
    api.isReachable = true;
    return api;
  }

  it('is not recorded by a retry if a colleague has recorded it meanwhile', async () => {
    const api = await saveWhileUnreachable();
    const [{ id, updatedAt }] = api.bills;
    api.recordPayment(id, { amountCents: 400_000, updatedAt });
    await restartApp();

    await pressButton('Save');

    expect(screen.getByRole('status')).toHaveTextContent(/Someone else changed this record/);
    expect(sumField(api.bills, 'paidCents')).toBe(400_000);
  });

  it('is recorded with the corrected amount after an edit', async () => {
    const api = await saveWhileUnreachable();
    await restartApp();
    await fillFields({ Amount: '5000' });

    await pressButton('Save');

    expect(sumField(api.bills, 'paidCents')).toBe(500_000);
  });
});
