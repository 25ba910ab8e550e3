import {
  addMonthsToMonth,
  getFirstDayOfMonth,
  getLastDayOfMonth,
  getMonthOfDate,
  listMonths,
} from '../../src/domain/calendar.ts';
import { getZonedDateTime } from '../../src/domain/companyTime.ts';
import { CLIENT_BODY, postStageAdvance } from '../support/processRequests.ts';
import { config } from '../support/server.ts';

const TODAY = getZonedDateTime(new Date(), config.timeZone).date;
export const CURRENT_MONTH = getMonthOfDate(TODAY);
export const BILLED_MONTHS = listMonths(CURRENT_MONTH, addMonthsToMonth(CURRENT_MONTH, 2));
/** Every client pays from the same few bills, so that payments conflict. */
const CONTENDED_BILL_COUNT = 5;

async function createActiveContract(client, { partnerId }) {
  const { id: clientId } = await client.sendWrite('client', (agent, name) =>
    agent.post('/clients').send({ ...CLIENT_BODY, name }),
  );
  const { id, updatedAt } = await client.sendWrite('contract', (agent, number) =>
    agent.post('/contracts').send({
      number,
      clientId,
      partnerId,
      startDate: getFirstDayOfMonth(CURRENT_MONTH),
      endDate: getLastDayOfMonth(BILLED_MONTHS.at(-1)),
      cycle: 'monthly',
      clientFeeCents: 1_000_000,
      payableCents: 600_000,
      partnerSharePct: 25,
    }),
  );
  await client.sendWrite('activation', (agent) =>
    agent.post(`/contracts/${id}/activate`).send({ updatedAt }),
  );
}

async function surveyStore(client, { clientId }) {
  const store = await client.sendWrite('store', (agent, name) =>
    agent.post('/stores').send({ clientId, name, address: '1 Harbor Road' }),
  );
  await client.sendWrite('stageChange', (agent, note) => postStageAdvance(agent, store, note));
  await client.sendWrite('comment', (agent, body) =>
    agent.post(`/stores/${store.id}/comments`).send({ body }),
  );
}

async function generateBills(client) {
  const month = client.pickRandomItem(BILLED_MONTHS);
  await client.sendWrite('generation', (agent) => agent.post('/bills/generate').query({ month }));
}

async function sendPayment(client, action, fields) {
  const status = client.pickRandomItem(['open', 'partial']);
  const { items } = await client.readRecord(
    `/bills?status=${status}&limit=${CONTENDED_BILL_COUNT}`,
  );
  if (items.length === 0) return;
  const { id, updatedAt } = client.pickRandomItem(items);
  await client.sendWrite(
    'payment',
    (agent, reference) =>
      agent.post(`/bills/${id}/${action}`).send({ ...fields, paidOn: TODAY, reference, updatedAt }),
    ['stale_record', 'overpayment'],
  );
}

function payRandomAmount(client) {
  return sendPayment(client, 'payments', { amountCents: 1 + client.getRandomInteger(300_000) });
}

function settleBill(client) {
  return sendPayment(client, 'settle', {});
}

/** A task that is listed twice runs twice as often. */
const TASKS = [
  createActiveContract,
  surveyStore,
  generateBills,
  payRandomAmount,
  payRandomAmount,
  payRandomAmount,
  payRandomAmount,
  settleBill,
];

/** Sends one to three related writes. `references` holds an existing clientId and partnerId. */
export function runRandomTask(client, references) {
  return client.pickRandomItem(TASKS)(client, references);
}
