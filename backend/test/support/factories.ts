// Each factory inserts one row and its missing parents, and returns the row as a plain object.
import { Bill } from '../../src/db/models/Bill.ts';
import { Client } from '../../src/db/models/Client.ts';
import { Contract } from '../../src/db/models/Contract.ts';
import { Partner } from '../../src/db/models/Partner.ts';
import { Payment } from '../../src/db/models/Payment.ts';
import { Store } from '../../src/db/models/Store.ts';
import { User } from '../../src/db/models/User.ts';
import { getLastDayOfMonth } from '../../src/domain/calendar.ts';
import { createSession } from '../../src/modules/auth/sessions.ts';
import { clock } from './server.ts';

let sequenceNumber = 0;

function getNextNumber() {
  sequenceNumber += 1;
  return sequenceNumber;
}

async function insertRow(model, values) {
  const record = await model.create({ createdAt: clock.now, updatedAt: clock.now, ...values });
  return record.get({ plain: true });
}

export function createPartner(values = {}) {
  return insertRow(Partner, {
    name: `Partner ${getNextNumber()}`,
    contactPhone: '13900000000',
    defaultSharePct: 25,
    ...values,
  });
}

/** The returned user has the `token` of a new session. */
export async function createUser(role, values = {}) {
  const number = getNextNumber();
  const user = await insertRow(User, {
    role,
    email: `${role}${number}@example.com`,
    displayName: `User ${number}`,
    language: 'en',
    partnerId: role === 'partner' ? (values.partnerId ?? (await createPartner()).id) : null,
    ...values,
  });
  return signIn(user);
}

/** Returns `user` with a new `token`, for tests that move the clock past a session's expiry. */
export async function signIn(user) {
  return { ...user, token: await createSession(user.id, clock.now) };
}

export async function createClient(values = {}) {
  return insertRow(Client, {
    name: `Client ${getNextNumber()}`,
    contactName: 'Li Ming',
    contactPhone: '13800000000',
    address: '18 Lake Road',
    ownerId: values.ownerId ?? (await createUser('business')).id,
    ...values,
  });
}

export async function createStore(values = {}) {
  return insertRow(Store, {
    clientId: values.clientId ?? (await createClient()).id,
    name: `Store ${getNextNumber()}`,
    address: '1 Harbor Road',
    stageUpdatedAt: clock.now,
    ...values,
  });
}

/** By default an active monthly contract for 2026: fee 10,000.00, payable 6,000.00, share 25%. */
export async function createContract(values = {}) {
  return insertRow(Contract, {
    number: `CT-${getNextNumber()}`,
    clientId: values.clientId ?? (await createClient({ status: 'signed' })).id,
    startDate: '2026-01-01',
    endDate: '2026-12-31',
    cycle: 'monthly',
    clientFeeCents: 1_000_000,
    payableCents: 600_000,
    partnerSharePct: 25,
    status: 'active',
    createdBy: values.createdBy ?? (await createUser('business')).id,
    ...values,
  });
}

/** By default a receivable of 10,000.00 for 2026-03. `paidCents` adds one payment, dated `paidOn`. */
export async function createBill({ paidOn = '2026-03-10', ...values } = {}) {
  const contract = values.contractId
    ? await Contract.findByPk(values.contractId)
    : await createContract({
        clientId: values.clientId ?? (await createClient({ status: 'signed' })).id,
        partnerId: values.partnerId,
      });
  const periodMonth = values.periodMonth ?? '2026-03';
  const bill = await insertRow(Bill, {
    contractId: contract.id,
    clientId: contract.clientId,
    partnerId: values.kind === 'partner_share' ? contract.partnerId : null,
    kind: 'receivable',
    periodMonth,
    amountCents: 1_000_000,
    dueDate: getLastDayOfMonth(periodMonth),
    ...values,
  });
  if (bill.paidCents > 0) {
    await insertRow(Payment, {
      billId: bill.id,
      kind: bill.kind,
      clientId: bill.clientId,
      partnerId: bill.partnerId,
      amountCents: bill.paidCents,
      paidOn,
      reference: '',
      recordedBy: contract.createdBy,
    });
  }
  return bill;
}
