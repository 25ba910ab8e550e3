import { randomUUID } from 'node:crypto';
import { getRenewalTerm, listBillingCycles } from '@domain/billingSchedule';
import { calculateContractProfit, calculateTermTotals } from '@domain/profit';
import { buildPage } from '../support/FakeApi';
import { signInAs } from '../support/renderApp';

/** By default an active monthly contract for 2026: fee 10,000.00, payable 6,000.00, share 25%. */
export function buildContract(values = {}) {
  const terms = {
    startDate: '2026-01-01',
    endDate: '2026-12-31',
    cycle: 'monthly' as const,
    clientFeeCents: 1_000_000,
    payableCents: 600_000,
    partnerSharePct: 25,
    paymentTermDays: 0,
    ...values,
  };
  return {
    id: randomUUID(),
    number: 'HT-001',
    status: 'active',
    clientId: 'client-id',
    clientName: 'Sample Foods',
    storeId: null,
    storeName: null,
    parentId: null,
    parentNumber: null,
    partnerId: 'partner-record-id',
    partnerName: 'Eastbridge',
    firstBillingMonth: null,
    renewedFromId: null,
    renewedFromNumber: null,
    renewalId: null,
    renewalNumber: null,
    renewalDefaults: { ...getRenewalTerm(terms), parentId: null, parentNumber: null },
    schedule: listBillingCycles(terms).map((cycle) => ({ ...cycle, status: 'planned' })),
    lockedFields: [],
    keptBills: [],
    children: [],
    profit: calculateContractProfit(terms),
    totals: calculateTermTotals([terms]),
    createdBy: 'business-id',
    createdAt: '2026-01-01T02:00:00.000Z',
    updatedAt: '2026-01-01T02:00:00.000Z',
    ...terms,
  };
}

/** Signs in as `role` to an API with one contract, which has no bills and no history. */
export function signInWithContract(role, values = {}) {
  const api = signInAs(role);
  const contract = buildContract(values);
  api.addRoute('GET /contracts/:id', () => contract);
  api.addRoute('GET /contracts/:id/history', () => buildPage([]));
  api.addRoute('GET /bills', () => buildPage([]));
  return { api, contract, path: `/contracts/${contract.id}` };
}
