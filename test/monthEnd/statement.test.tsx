import { screen } from 'expo-router/testing-library';
import { pressButton } from '../support/actions';
import { FakeProblem } from '../support/FakeApi';
import { renderApp, signInAs } from '../support/renderApp';

const MARKUP = '<img src=x> & Co/Ltd';

async function openStatement(role, values = {}) {
  const statement = {
    kind: 'partner_share',
    month: '2026-02',
    counterpartyName: MARKUP,
    openingBalanceCents: 0,
    billedCents: 100_000,
    paidCents: 0,
    writtenOffCents: 0,
    closingBalanceCents: 100_000,
    lines: [
      {
        id: 'bill-id',
        billId: 'bill-id',
        type: 'bill',
        date: '2026-02-01',
        periodMonth: '2026-02',
        amountCents: 100_000,
        reference: MARKUP,
        contractNumber: MARKUP,
        storeName: MARKUP,
      },
    ],
    nextCursor: null,
    review: null,
    ...values,
  };
  const api = signInAs(role, { companyName: MARKUP });
  api.addRoute('GET /statements', () => statement);
  const { fileSharing } = await renderApp('/statements?kind=partner_share&month=2026-02');
  return { api, statement, sharedFiles: fileSharing.sharedFiles };
}

it('escapes the five names in the PDF', async () => {
  const { sharedFiles } = await openStatement('finance');

  await pressButton('Share as PDF');

  expect(sharedFiles[0].html.match(/&lt;img src=x&gt; &amp; Co/g)).toHaveLength(5);
  expect(sharedFiles[0].html).not.toContain('<img');
});

it('keeps path characters out of the file name', async () => {
  const { sharedFiles } = await openStatement('finance');

  await pressButton('Share as PDF');

  expect(sharedFiles[0].fileName).toMatch(/^Statement_2026-02_img_src=x_&_Co_Ltd_[\d-]+\.pdf$/);
});

it('shares no PDF that would lack some lines', async () => {
  const { sharedFiles, statement } = await openStatement('finance');
  await screen.findByText('Share as PDF');
  statement.nextCursor = 'cursor';

  await pressButton('Share as PDF');

  expect(sharedFiles).toEqual([]);
  expect(screen.getByText(/Export this statement as CSV/)).toBeOnTheScreen();
});

it('shows the new balance when the statement changed before the confirmation', async () => {
  const { api, statement } = await openStatement('partner');
  await pressButton('Confirm');
  statement.closingBalanceCents = 123_400;
  api.addRoute('POST /statements/review', () => {
    throw new FakeProblem(422, 'statement_changed');
  });

  await pressButton('Confirm');

  expect(await screen.findAllByText('¥1,234.00')).toHaveLength(2);
});
