import { screen } from 'expo-router/testing-library';
import { fillFields, pressButton } from '../support/actions';
import { buildBill, buildPayment } from '../support/builders';
import { buildPage } from '../support/FakeApi';
import { renderApp, signInAs } from '../support/renderApp';

const ACTION_LABELS = [
  'Record payment',
  'Write off',
  'Undo write-off',
  'Void bill',
  'Void payment',
  'Create a replacement',
];
const VALUES_BY_STATUS = {
  open: {},
  partial: { paidCents: 400_000, balanceCents: 600_000, payments: [buildPayment()] },
  written_off: {
    paidCents: 400_000,
    writtenOffCents: 600_000,
    balanceCents: 0,
    payments: [buildPayment()],
  },
  voided: { balanceCents: 0 },
};

async function openBill(role, status, values = {}) {
  const api = signInAs(role);
  const bill = buildBill({ status, ...VALUES_BY_STATUS[status], ...values });
  api.bills.push(bill);
  api.addRoute('GET /bills/:id/history', () => buildPage([]));
  await renderApp(`/bills/${bill.id}`);
  await screen.findByText('HT-001');
  return { api, bill };
}

it.each([
  ['admin', 'open', ['Record payment', 'Write off', 'Void bill']],
  ['admin', 'partial', ['Record payment', 'Write off', 'Void payment']],
  ['admin', 'written_off', ['Undo write-off']],
  ['admin', 'voided', ['Create a replacement']],
  ['finance', 'partial', ['Record payment']],
  ['business', 'partial', []],
])(
  'offers the %s user on a bill that is %s the actions %j',
  async (role, status, expectedLabels) => {
    await openBill(role, status);

    expect(ACTION_LABELS.filter((label) => screen.queryByLabelText(label))).toEqual(expectedLabels);
  },
);

it("shows whether a share's receivable is collected", async () => {
  await openBill('finance', 'open', { kind: 'partner_share', receivableStatus: 'overdue' });

  expect(screen.getByText('The client is overdue on this cycle')).toBeOnTheScreen();
});

it('prefills a replacement with everything but the amount', async () => {
  const { api, bill } = await openBill('finance', 'voided', {
    kind: 'payable',
    dueDate: '2026-04-10',
  });
  const createBill = jest.fn(() => bill);
  api.addRoute('POST /bills', createBill);

  await pressButton('Create a replacement');
  await fillFields({ Amount: '9,000' });
  await pressButton('Save');

  expect(createBill.mock.lastCall[0].body).toEqual({
    contractId: bill.contractId,
    kind: 'payable',
    periodMonth: '2026-03',
    amountCents: 900_000,
    dueDate: '2026-04-10',
  });
});
