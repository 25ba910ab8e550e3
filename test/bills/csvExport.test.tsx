import { act, screen } from 'expo-router/testing-library';
import { signOut } from '@/hooks/useAccount';
import { advanceTime, pressButton } from '../support/actions';
import { buildBillPage } from '../support/builders';
import { FakeProblem } from '../support/FakeApi';
import { renderApp, signInAs } from '../support/renderApp';

async function openBillList(handleExport = () => 'Amount\r\n') {
  const api = signInAs('finance');
  api.addRoute('GET /bills', () => buildBillPage([]));
  api.addRoute('GET /bills.csv', handleExport);
  const { fileSharing } = await renderApp('/bills/list?kind=receivable&periodMonth=2026-03');
  return { api, fileSharing };
}

it('names the file after the list and the date', async () => {
  const { fileSharing } = await openBillList();

  await pressButton('Export CSV');

  expect(fileSharing.sharedFiles).toMatchObject([
    { fileName: 'Client_receivables_2026-03_2027-01-15.csv', mimeType: 'text/csv' },
  ]);
});

it("requests the list's filter", async () => {
  const { api } = await openBillList();

  await pressButton('Export CSV');

  expect(api.requests.find(({ signature }) => signature === 'GET /bills.csv').query).toEqual({
    kind: 'receivable',
    periodMonth: '2026-03',
  });
});

it.each([
  ['dropped', 'Amount\r\n'],
  ['kept', '\uFEFFAmount\r\n'],
])('shares one byte-order mark if decoding %s it', async (_description, responseText) => {
  const { fileSharing } = await openBillList(() => responseText);

  await pressButton('Export CSV');

  expect(fileSharing.sharedFiles[0].text).toBe('\uFEFFAmount\r\n');
});

it("shows the server's refusal and shares nothing", async () => {
  const { fileSharing } = await openBillList(() => {
    throw new FakeProblem(403, 'forbidden');
  });

  await pressButton('Export CSV');

  expect(await screen.findByText(/^Not permitted/)).toBeOnTheScreen();
  expect(fileSharing.sharedFiles).toEqual([]);
});

it('reports a file that cannot be saved', async () => {
  const { fileSharing } = await openBillList();
  fileSharing.isFailing = true;

  await pressButton('Export CSV');

  expect(await screen.findByText(/^The file could not be saved/)).toBeOnTheScreen();
});

it('shares nothing if the user signs out during the download', async () => {
  const { api, fileSharing } = await openBillList();
  api.latencyMs = 5_000;
  await pressButton('Export CSV');

  await act(async () => signOut());
  await advanceTime(api.latencyMs);

  expect(fileSharing.sharedFiles).toEqual([]);
});
