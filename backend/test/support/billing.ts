// Requests and setup that the bill, payment and report tests share.
import { parse } from 'csv-parse/sync';
import { queryRows } from '../../src/db/sql.ts';
import { requestAs } from './server.ts';

export function generateBills(user, month) {
  return requestAs(user).post('/bills/generate').query({ month });
}

export async function listBills(user, query = {}) {
  return (await requestAs(user).get('/bills').query(query).expect(200)).body;
}

export async function getBill(user, bill) {
  return (await requestAs(user).get(`/bills/${bill.id}`).expect(200)).body;
}

export async function getReport(user, month) {
  return (await requestAs(user).get('/reports').query({ month }).expect(200)).body;
}

/** Returns the rows of the CSV export as objects, keyed by header. */
export async function exportBills(user, query = {}) {
  const { text } = await requestAs(user).get('/bills.csv').query(query).expect(200);
  return parse(text, { bom: true, columns: true });
}

/** Posts to `/bills/:id/<action>` with the `updatedAt` of `bill`. */
export function postBillAction(user, bill, action, body = {}) {
  return requestAs(user)
    .post(`/bills/${bill.id}/${action}`)
    .send({ updatedAt: bill.updatedAt, ...body });
}

export function postPayment(user, bill, body) {
  return postBillAction(user, bill, 'payments', {
    paidOn: '2026-03-15',
    reference: 'T-1',
    ...body,
  });
}

export function voidPayment(user, payment, reason = 'Entered twice') {
  return requestAs(user).post(`/payments/${payment.id}/void`).send({ reason });
}

export function insertClosedPeriod(month) {
  return queryRows('INSERT INTO closed_periods (month) VALUES ($month)', { month });
}
