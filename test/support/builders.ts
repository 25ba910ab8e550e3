import { randomUUID } from 'node:crypto';

const TIMESTAMPS = { createdAt: '2026-03-01T02:00:00.000Z', updatedAt: '2026-03-01T02:00:00.000Z' };

export function buildProfile(role, values = {}) {
  return {
    id: `${role}-id`,
    email: `${role}@example.com`,
    displayName: 'Li Jing',
    role,
    partnerId: role === 'partner' ? 'partner-record-id' : null,
    partnerName: role === 'partner' ? 'Eastbridge' : null,
    active: true,
    language: 'en',
    notificationsEnabled: true,
    companyName: 'Example Co.',
    currency: 'CNY',
    timeZone: 'Asia/Shanghai',
    ...TIMESTAMPS,
    ...values,
  };
}

export function buildClient(values = {}) {
  return {
    id: randomUUID(),
    name: 'Sample Foods',
    contactName: 'Li Ming',
    contactPhone: '13800000000',
    address: '18 Lake Road',
    notes: '',
    status: 'prospect',
    statusReason: null,
    ownerId: 'business-id',
    ownerName: 'Wang Lei',
    ...TIMESTAMPS,
    ...values,
  };
}

export function buildBill(values = {}) {
  return {
    id: randomUUID(),
    contractId: randomUUID(),
    contractNumber: 'HT-001',
    clientId: randomUUID(),
    clientName: 'Sample Foods',
    storeName: null,
    partnerId: null,
    partnerName: null,
    kind: 'receivable',
    periodMonth: '2026-03',
    amountCents: 1_000_000,
    paidCents: 0,
    writtenOffCents: 0,
    writtenOffOn: null,
    balanceCents: 1_000_000,
    dueDate: '2026-03-31',
    status: 'open',
    shareBasis: null,
    payments: [],
    ...TIMESTAMPS,
    ...values,
  };
}

export function buildPayment(values = {}) {
  return {
    id: randomUUID(),
    billId: randomUUID(),
    amountCents: 400_000,
    paidOn: '2026-03-10',
    reference: 'T-1',
    recordedBy: 'finance-id',
    recordedByName: 'Li Jing',
    voided: false,
    voidReason: null,
    ...values,
  };
}

export function buildBillPage(items, values = {}) {
  return {
    items,
    nextCursor: null,
    totals: { amountCents: 0, paidCents: 0 },
    outstandingCents: 0,
    ...values,
  };
}
