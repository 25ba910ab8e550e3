import { fireEvent, screen } from 'expo-router/testing-library';
import { advanceTime, pressButton } from '../support/actions';
import { buildBill, buildBillPage } from '../support/builders';
import { FakeProblem } from '../support/FakeApi';
import { renderApp, signInAs } from '../support/renderApp';

function signInWithBills(role, bills = []) {
  const api = signInAs(role);
  api.bills = bills;
  api.addRoute('GET /bills', () => buildBillPage(bills));
  api.addRoute('GET /bills/unbilled-months', () => ({ months: [] }));
  return api;
}

function getLastQuery(api, signature) {
  return api.requests.findLast((request) => request.signature === signature).query;
}

describe('Reconciliation', () => {
  it('records the balance from a bill in the list', async () => {
    const bill = buildBill({ paidCents: 400_000, balanceCents: 600_000 });
    signInWithBills('finance', [bill]);
    await renderApp('/reconciliation');

    await pressButton('Record payment');
    await pressButton('Save');

    expect(bill.payments).toMatchObject([{ amountCents: 600_000 }]);
  });

  it('reopens the payment dialog of a bill that is outside the list', async () => {
    const bill = buildBill();
    signInWithBills('finance', [bill]).addRoute('GET /bills', () => buildBillPage([]));

    await renderApp(`/reconciliation?dialog=payment&billId=${bill.id}`);

    expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('10000.00');
  });

  it('drops the period filter for "All months"', async () => {
    const api = signInWithBills('finance');
    await renderApp('/reconciliation');

    await pressButton('Choose month');
    await pressButton('All months');

    expect(getLastQuery(api, 'GET /bills')).toEqual({ kind: 'receivable' });
  });

  it('previews the oldest unbilled month from the notice', async () => {
    const api = signInWithBills('finance');
    api.addRoute('GET /bills/unbilled-months', () => ({
      months: [{ month: '2026-01' }, { month: '2026-02' }],
    }));
    api.addRoute('GET /bills/generation-preview', () => ({ billCount: 2, kinds: [] }));
    await renderApp('/reconciliation');

    await pressButton('Review');

    expect(await screen.findByText('2 bills will be created.')).toBeOnTheScreen();
    expect(getLastQuery(api, 'GET /bills/generation-preview')).toEqual({ month: '2026-01' });
  });

  it('disables generation when the preview is refused', async () => {
    signInWithBills('finance').addRoute('GET /bills/generation-preview', () => {
      throw new FakeProblem(422, 'month_closed', { params: { month: '2026-01' } });
    });
    await renderApp('/reconciliation');

    await pressButton("Generate this month's bills");

    expect(await screen.findByText(/^January 2026 is closed/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Generate' })).toBeDisabled();
  });
});

describe('/bills/list', () => {
  it('sends its valid params as the filter', async () => {
    const api = signInWithBills('finance');

    await renderApp('/bills/list?kind=payable&dueDateTo=2026-03-31&paidMonth=March&other=1');

    expect(getLastQuery(api, 'GET /bills')).toEqual({ kind: 'payable', dueDateTo: '2026-03-31' });
  });

  it("switches from a month's payments to that period's bills", async () => {
    const api = signInWithBills('finance');
    await renderApp('/bills/list?paidMonth=2026-03&cashFlow=expense');

    fireEvent.press(await screen.findByRole('radio', { name: 'Billed for Mar' }));
    await advanceTime(10);

    expect(getLastQuery(api, 'GET /bills')).toEqual({
      periodMonth: '2026-03',
      cashFlow: 'expense',
    });
  });
});

describe('My Shares', () => {
  it.each([
    [
      { clientFeeCents: 10_500, payableCents: 0, partnerSharePct: 33.3 },
      '(¥105.00 − ¥0.00) × 33.3%',
    ],
    [
      { clientFeeCents: 500, payableCents: 800, partnerSharePct: 25 },
      'No share: the payable exceeds the client fee.',
    ],
    [null, 'Finance entered this amount by hand.'],
  ])('explains the share basis %j', async (shareBasis, expectedText) => {
    signInWithBills('partner', [buildBill({ kind: 'partner_share', shareBasis })]);

    await renderApp('/shares');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
