import { screen } from 'expo-router/testing-library';
import { fillFields, pressButton } from '../support/actions';
import { renderApp, signInAs } from '../support/renderApp';

const BILLS = ['2026-01', '2026-02', '2026-03'].map((periodMonth) => ({
  id: periodMonth,
  periodMonth,
  contractNumber: 'HT-001',
  storeName: null,
  balanceCents: 10_000,
  updatedAt: '2026-03-01T02:00:00.000Z',
}));

/** Returns the amounts that were sent, by bill ID, or undefined if nothing was sent. */
async function submitTransfer(valuesByLabel) {
  const api = signInAs('finance');
  api.addRoute('GET /payments/batch/bills', () => ({
    counterpartyName: 'Sample Foods',
    billCount: 3,
    outstandingCents: 30_000,
    bills: BILLS,
  }));
  let centsByBillId;
  api.addRoute('POST /payments/batch', ({ body }) => {
    centsByBillId = Object.fromEntries(
      body.allocations.map(({ billId, amountCents }) => [billId, amountCents]),
    );
    return { paymentCount: body.allocations.length };
  });
  await renderApp('/transfer?kind=receivable&clientId=client-id');
  await fillFields(valuesByLabel);
  await pressButton('Save');
  return centsByBillId;
}

it('allocates the amount oldest bill first', async () => {
  expect(await submitTransfer({ Amount: '150.01' })).toEqual({
    '2026-01': 10_000,
    '2026-02': 5_001,
  });
});

it('moves what an adjustment frees to the next bills', async () => {
  expect(await submitTransfer({ Amount: '150', 'HT-001 · January 2026': '20' })).toEqual({
    '2026-01': 2_000,
    '2026-02': 10_000,
    '2026-03': 3_000,
  });
});

it('skips a bill whose amount is cleared', async () => {
  expect(await submitTransfer({ Amount: '100', 'HT-001 · January 2026': '' })).toEqual({
    '2026-02': 10_000,
  });
});

it.each([
  [{ Amount: '300.01' }, 'That is ¥0.01 more than the ¥300.00 outstanding.'],
  [{ Amount: '200', 'HT-001 · March 2026': '101' }, /Correct the amount for HT-001 · March 2026/],
  [{ Amount: '300', 'HT-001 · March 2026': '60' }, /¥40.00 is not allocated/],
  [{ Amount: '50', 'HT-001 · March 2026': '60' }, /exceed this by ¥10.00/],
])('refuses %o and shows why', async (valuesByLabel, message) => {
  expect(await submitTransfer(valuesByLabel)).toBeUndefined();
  expect(screen.getByText(message)).toBeOnTheScreen();
});
