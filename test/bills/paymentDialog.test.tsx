import { screen } from 'expo-router/testing-library';
import { pressButton } from '../support/actions';
import { buildBill, buildBillPage } from '../support/builders';
import { renderApp, signInAs } from '../support/renderApp';

it('keeps the payment dialog mounted when a conflict removes its bill from the list', async () => {
  const api = signInAs('finance');
  const bill = buildBill();
  api.bills.push(bill);
  api.addRoute('GET /bills', () => buildBillPage(bill.status === 'open' ? [bill] : []));
  await renderApp('/bills/list?status=open');
  await pressButton('Record payment');
  const amountInput = screen.getByLabelText('Amount');
  api.changeRecord(bill, { status: 'partial' });

  await pressButton('Save');
  await screen.findByText('No matches');

  expect(amountInput).toBeOnTheScreen();
});
