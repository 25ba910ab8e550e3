import { t } from 'i18next';
import type { ClientStatus, ContractStatus, Cycle } from '@domain/enums';
import type { Schemas } from '@/services/api/types';
import { formatDate, formatMoney } from './format';

type ValueFormat = 'text' | 'money' | 'percent' | 'date' | 'status' | 'cycle' | 'reference';

/** The fields that a history shows. Of a reference it shows only that it changed, never the ID. */
const FIELD_FORMATS = {
  status: 'status',
  name: 'text',
  contactName: 'text',
  contactPhone: 'text',
  address: 'text',
  notes: 'text',
  number: 'text',
  paymentTermDays: 'text',
  startDate: 'date',
  endDate: 'date',
  dueDate: 'date',
  cycle: 'cycle',
  clientFeeCents: 'money',
  payableCents: 'money',
  amountCents: 'money',
  paidCents: 'money',
  writtenOffCents: 'money',
  partnerSharePct: 'percent',
  ownerId: 'reference',
  clientId: 'reference',
  storeId: 'reference',
  parentId: 'reference',
  partnerId: 'reference',
} satisfies Record<string, ValueFormat>;
type FieldName = keyof typeof FIELD_FORMATS;

function formatValue(format: ValueFormat, value: unknown): string {
  if (value === null || value === '') return t('common.none');
  switch (format) {
    case 'money':
      return formatMoney(Number(value));
    case 'percent':
      return `${value}%`;
    case 'date':
      return formatDate(String(value));
    case 'status':
      return t(`common.status.${value as ClientStatus | ContractStatus}`);
    case 'cycle':
      return t(`contracts.cycles.${value as Cycle}`);
    default:
      return String(value);
  }
}

/** Returns one line for each field that `event` changed. */
export function describeChanges({ oldValues, newValues }: Schemas['AuditEvent']): string[] {
  const changedNames = (Object.keys(FIELD_FORMATS) as FieldName[]).filter(
    (name) => name in oldValues && name in newValues,
  );
  return changedNames.map((name) => {
    const format = FIELD_FORMATS[name];
    const field = t(`history.fields.${name}`);
    if (format === 'reference') return t('history.referenceChange', { field });
    return t('history.valueChange', {
      field,
      from: formatValue(format, oldValues[name]),
      to: formatValue(format, newValues[name]),
    });
  });
}
