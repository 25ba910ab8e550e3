import { Bill } from '../../src/db/models/Bill.ts';
import { listMonths } from '../../src/domain/calendar.ts';
import { generateBills } from '../../src/modules/bills/generation.ts';
import { createContract, createPartner, createUser } from '../support/factories.ts';
import { requestAs } from '../support/server.ts';
import { runJob } from '../support/transactions.ts';

export async function requestAsRole(role) {
  return requestAs(await createUser(role));
}

export async function getContract({ id }, user?) {
  return (await requestAs(user ?? (await createUser('admin'))).get(`/contracts/${id}`)).body;
}

export async function patchContract({ id, updatedAt }, changes, role = 'admin') {
  return (await requestAsRole(role)).patch(`/contracts/${id}`).send({ updatedAt, ...changes });
}

export async function postActivate({ id, updatedAt }, role = 'finance') {
  return (await requestAsRole(role)).post(`/contracts/${id}/activate`).send({ updatedAt });
}

/** By default it ends the contract today, 2026-03-15. */
export async function postEnd({ id, updatedAt }, body = {}, role = 'finance') {
  return (await requestAsRole(role))
    .post(`/contracts/${id}/end`)
    .send({ updatedAt, endDate: '2026-03-15', reason: 'Store closed', ...body });
}

export async function postVoid({ id, updatedAt }, body = {}, role = 'admin') {
  return (await requestAsRole(role))
    .post(`/contracts/${id}/void`)
    .send({ updatedAt, reason: 'Entered twice', ...body });
}

export async function postRenew({ id }, body = {}, role = 'business') {
  return (await requestAsRole(role))
    .post(`/contracts/${id}/renew`)
    .send({ number: 'HT-2027', ...body });
}

export function createChild(parent, values = {}) {
  return createContract({ clientId: parent.clientId, parentId: parent.id, ...values });
}

/** Creates the default contract with a partner, and generates its bills from 2026-01 to `lastMonth`. */
export async function createBilledContract(lastMonth, values = {}) {
  const contract = await createContract({ partnerId: (await createPartner()).id, ...values });
  for (const month of listMonths('2026-01', lastMonth)) {
    await runJob((context) => generateBills(context, month));
  }
  return contract;
}

export function listBillRows(where = {}) {
  return Bill.findAll({ where, order: ['periodMonth', 'kind'], raw: true });
}
