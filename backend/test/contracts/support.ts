import { setTimeout } from 'node:timers/promises';
import { createServiceContext } from '../../src/context.ts';
import { Bill } from '../../src/db/models/Bill.ts';
import { queryRows } from '../../src/db/sql.ts';
import { runInTransaction } from '../../src/db/transaction.ts';
import { listMonths } from '../../src/domain/calendar.ts';
import { generateBills } from '../../src/modules/bills/generation.ts';
import { createContract, createPartner, createUser } from '../support/factories.ts';
import { dependencies, requestAs } from '../support/server.ts';

const LOCK_POLL_INTERVAL_MS = 10;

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
    await runInTransaction(() => generateBills(createServiceContext(dependencies), month));
  }
  return contract;
}

export function listBills(where = {}) {
  return Bill.findAll({ where, order: ['periodMonth', 'kind'], raw: true });
}

export function closeMonth(month) {
  return queryRows('INSERT INTO closed_periods (month) VALUES ($month)', { month });
}

async function waitUntilBlocking() {
  const sql =
    'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))';
  while ((await queryRows(sql)).length === 0) await setTimeout(LOCK_POLL_INTERVAL_MS);
}

/** Runs `write`, and commits it only once the request of `sendRequest` waits for one of its locks. */
export async function sendDuringWrite(write, sendRequest) {
  const context = { ...createServiceContext(dependencies), user: await createUser('admin') };
  let transaction;
  await new Promise((resolve, reject) => {
    transaction = runInTransaction(async () => {
      resolve(await write(context));
      await waitUntilBlocking();
    }).catch(reject);
  });
  const [response] = await Promise.all([sendRequest(), transaction]);
  return response;
}
