import { pressButton } from '../support/actions';
import { buildBill } from '../support/builders';
import { renderApp, signInAs } from '../support/renderApp';

export const CLIENT_FIELDS = {
  'Client name': 'Sample Foods',
  'Contact name': 'Li Ming',
  'Contact phone': '138 0000 0000',
  Address: '18 Lake Road',
};

export async function openPaymentDialog() {
  const api = signInAs('finance');
  const bill = buildBill();
  api.bills.push(bill);
  await renderApp(`/bills/${bill.id}`);
  await pressButton('Record payment');
  return { api, bill };
}
