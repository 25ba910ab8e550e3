// Arranges data through the API. `api` comes from the connectApi fixture.
import {
  addMonthsToMonth,
  getFirstDayOfMonth,
  getLastDayOfMonth,
  getMonthOfDate,
} from '@domain/calendar';
import { getZonedDateTime } from '@domain/companyTime';

export function getToday() {
  return getZonedDateTime(new Date(), 'Asia/Shanghai').date;
}

/** Returns the month that is `monthOffset` months after the current one. */
export function getMonth(monthOffset = 0) {
  return addMonthsToMonth(getMonthOfDate(getToday()), monthOffset);
}

export async function getTestPartner(api) {
  return (await api.get('/partners')).items.at(-1);
}

export function createClient(api, values = {}) {
  return api.post('/clients', {
    name: 'Sample Foods',
    contactName: 'Li Ming',
    contactPhone: '13800000000',
    address: '18 Lake Road',
    ...values,
  });
}

export async function createStore(api, values = {}) {
  const clientId = values.clientId ?? (await createClient(api)).id;
  return api.post('/stores', {
    clientId,
    name: 'Harbor Road',
    address: '1 Harbor Road',
    ...values,
  });
}

/** By default 12 months from the current one: fee 10,000.00, payable 6,000.00, share 25%. */
export async function createDraft(api, values = {}) {
  return api.post('/contracts', {
    number: 'HT-001',
    clientId: values.clientId ?? (await createClient(api)).id,
    startDate: getFirstDayOfMonth(getMonth()),
    endDate: getLastDayOfMonth(getMonth(11)),
    cycle: 'monthly',
    clientFeeCents: 1_000_000,
    payableCents: 600_000,
    partnerSharePct: 25,
    ...values,
  });
}

export async function createActiveContract(api, values = {}) {
  const { id, updatedAt } = await createDraft(api, values);
  return api.post(`/contracts/${id}/activate`, { updatedAt });
}
