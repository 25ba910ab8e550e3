import { Payment } from '../../src/db/models/Payment.ts';
import { insertClosedPeriod } from '../support/billing.ts';
import { createClient, createPartner, createUser } from '../support/factories.ts';
import { createNotification } from '../support/notifications.ts';
import { CLIENT_BODY } from '../support/processRequests.ts';
import { mailer, requestAs } from '../support/server.ts';
import { getAccessRow } from './accessTable.ts';
import {
  createVisibleBill,
  createVisibleClient,
  createVisibleContract,
  createVisiblePhoto,
  createVisibleStore,
  PHOTO,
} from './records.ts';

const MONTH = { month: '2026-02' };
const REASON = { reason: 'Agreed with the client' };
const TRANSFER = { paidOn: '2026-03-15', reference: 'T-1' };

const createPartnerUser = () => createUser('partner');
const createOtherPartner = () => createPartner();
const createDraft = (user) => createVisibleContract(user, { status: 'draft' });
const createWrittenOffBill = (user) =>
  createVisibleBill(user, { writtenOffCents: 1_000_000, writtenOffOn: '2026-03-15' });

/** Returns the builder of a request whose path names the record that `createRecord` returns. */
function defineRecordRequest(createRecord, body?) {
  return async (user) => ({ params: { id: (await createRecord(user)).id }, body });
}

/** Like `defineRecordRequest`, with the record's `updatedAt` in the body. */
function defineVersionedRequest(createRecord, body = {}) {
  return async (user) => {
    const { id, updatedAt } = await createRecord(user);
    return { params: { id }, body: { ...body, updatedAt } };
  };
}

async function buildStatementRequest(user) {
  const { kind, partnerId, periodMonth } = await createVisibleBill(user);
  return { query: { kind, partnerId, month: periodMonth } };
}

/** A route that needs no input has no entry. */
const REQUEST_BUILDERS = {
  'POST /auth/code': ({ email }) => ({ body: { email } }),
  'POST /auth/verify': async ({ email }) => {
    await requestAs().post('/auth/code').send({ email }).expect(204);
    const [code] = mailer.messages.at(-1).text.match(/\d{6}/);
    return { body: { email, code } };
  },
  'PATCH /me': () => ({ body: { language: 'zh' } }),
  'PUT /me/device-token': () => ({ body: { token: 'device-1', platform: 'ios' } }),

  'POST /users': async () => ({
    body: {
      email: 'li@example.com',
      displayName: 'Li',
      role: 'partner',
      partnerId: (await createPartner()).id,
    },
  }),
  'GET /users/{id}': defineRecordRequest(createPartnerUser),
  'PATCH /users/{id}': defineVersionedRequest(createPartnerUser, { displayName: 'Li' }),
  'POST /partners': () => ({
    body: { name: 'Eastwind', contactPhone: '13900000000', defaultSharePct: 25 },
  }),
  'GET /partners/{id}': defineRecordRequest(createOtherPartner),
  'PATCH /partners/{id}': defineVersionedRequest(createOtherPartner, { name: 'Eastwind' }),

  'GET /overview/clients/{id}/stores': defineRecordRequest(createVisibleClient),
  'GET /overview/clients/{id}/contracts': defineRecordRequest(createVisibleClient),
  'POST /clients': () => ({ body: CLIENT_BODY }),
  'GET /clients/{id}': defineRecordRequest(createVisibleClient),
  'PATCH /clients/{id}': defineVersionedRequest(createVisibleClient, { name: 'Sample Foods' }),
  'POST /clients/{id}/status': defineVersionedRequest(createVisibleClient, {
    status: 'terminated',
    ...REASON,
  }),
  'GET /clients/{id}/history': defineRecordRequest(createVisibleClient),

  'POST /stores': async () => ({
    body: { clientId: (await createClient()).id, name: 'Harbor', address: '1 Harbor Road' },
  }),
  'GET /stores/{id}': defineRecordRequest(createVisibleStore),
  'PATCH /stores/{id}': defineVersionedRequest(createVisibleStore, { name: 'Harbor' }),
  'POST /stores/{id}/stages': async (user) => {
    const stage = user.role === 'business' ? 1 : 2;
    const { id, updatedAt } = await createVisibleStore(user, { stage });
    const body = { direction: 'advance', note: 'Visited', updatedAt: updatedAt.toISOString() };
    return { params: { id }, body, photos: [PHOTO] };
  },
  'GET /stores/{id}/stages': defineRecordRequest(createVisibleStore),
  'POST /stores/{id}/comments': defineRecordRequest(createVisibleStore, { body: 'Looks good' }),
  'GET /stores/{id}/comments': defineRecordRequest(createVisibleStore),
  'GET /stores/{id}/timeline': defineRecordRequest(createVisibleStore),
  'GET /photos/{id}': defineRecordRequest(createVisiblePhoto),
  'GET /photos/{id}/thumbnail': defineRecordRequest(createVisiblePhoto),

  'POST /contracts': async () => ({
    body: {
      number: 'HT-001',
      clientId: (await createClient()).id,
      startDate: '2026-01-01',
      endDate: '2026-12-31',
      cycle: 'monthly',
      clientFeeCents: 1_000_000,
      payableCents: 600_000,
      partnerSharePct: 25,
    },
  }),
  'GET /contracts/{id}': defineRecordRequest(createVisibleContract),
  'PATCH /contracts/{id}': defineVersionedRequest(createDraft, { clientFeeCents: 1_200_000 }),
  'DELETE /contracts/{id}': defineRecordRequest(createDraft),
  'POST /contracts/{id}/activate': defineVersionedRequest(createDraft),
  'POST /contracts/{id}/end': defineVersionedRequest(createVisibleContract, {
    endDate: '2026-03-15',
    ...REASON,
  }),
  'POST /contracts/{id}/void': defineVersionedRequest(createVisibleContract, REASON),
  'POST /contracts/{id}/renew': defineRecordRequest(createVisibleContract, { number: 'HT-002' }),
  'GET /contracts/{id}/history': defineRecordRequest(createVisibleContract),

  'GET /bills': async (user) => ({
    query: { contractId: (await createVisibleBill(user)).contractId },
  }),
  'POST /bills': async (user) => ({
    body: {
      contractId: (await createVisibleContract(user, { cycle: 'quarterly' })).id,
      kind: 'receivable',
      periodMonth: '2026-03',
      amountCents: 50_000,
      dueDate: '2026-03-31',
    },
  }),
  'GET /bills/generation-preview': () => ({ query: MONTH }),
  'POST /bills/generate': () => ({ query: MONTH }),
  'GET /bills/{id}': defineRecordRequest(createVisibleBill),
  'GET /bills/{id}/history': defineRecordRequest(createVisibleBill),
  'POST /bills/{id}/void': defineVersionedRequest(createVisibleBill, REASON),
  'POST /bills/{id}/write-off': defineVersionedRequest(createVisibleBill, REASON),
  'POST /bills/{id}/write-off/undo': defineVersionedRequest(createWrittenOffBill),
  'POST /bills/{id}/payments': defineVersionedRequest(createVisibleBill, {
    amountCents: 400_000,
    ...TRANSFER,
  }),
  'POST /bills/{id}/settle': defineVersionedRequest(createVisibleBill, TRANSFER),
  'POST /payments/{id}/void': async (user) => {
    const bill = await createVisibleBill(user, { paidCents: 400_000 });
    const { id } = await Payment.findOne({ where: { billId: bill.id } });
    return { params: { id }, body: REASON };
  },

  'GET /payments/batch/bills': () => ({ query: { kind: 'payable' } }),
  'POST /payments/batch': async (user) => {
    const { id: billId, updatedAt } = await createVisibleBill(user);
    return { body: { ...TRANSFER, allocations: [{ billId, amountCents: 400_000, updatedAt }] } };
  },
  'GET /balances': () => ({ query: { kind: 'partner_share' } }),
  'GET /statements': buildStatementRequest,
  'GET /statements.csv': buildStatementRequest,
  'POST /statements/review': () => ({
    body: { ...MONTH, decision: 'confirmed', closingBalanceCents: 0 },
  }),
  'GET /periods/{month}/checklist': () => ({ params: MONTH }),
  'POST /periods/{month}/close': () => ({ params: MONTH }),
  'POST /periods/{month}/reopen': async () => {
    await insertClosedPeriod(MONTH.month);
    return { params: MONTH, body: REASON };
  },
  'GET /reports': () => ({ query: MONTH }),

  'POST /notifications': () => ({ body: { title: 'Holiday', body: 'The office is closed.' } }),
  'POST /notifications/{id}/read': defineRecordRequest(createNotification),
};

/** Creates the records that `route` needs, and returns input that only a role check can refuse. */
export async function buildValidRequest(user, route) {
  return (await REQUEST_BUILDERS[route]?.(user)) ?? {};
}

/** Returns a user who may call `route`, a valid request, and the status that it must get. */
export async function preparePermittedRequest(route) {
  const { permittedCallers, successStatus } = getAccessRow(route);
  const user = await createUser(permittedCallers[0]);
  return { user, request: await buildValidRequest(user, route), successStatus };
}
