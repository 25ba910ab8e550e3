import type { BillKind, Language } from '../../domain/enums.ts';
import { formatCurrency } from '../../domain/moneyFormat.ts';
import { formatDate } from './dateFormat.ts';
import type { NotificationContent } from './writer.ts';

export type ReminderType = 'due_soon' | 'overdue';

export interface ReminderBill {
  id: string;
  kind: BillKind;
  dueDate: string;
  balanceCents: number;
  clientName: string;
  contractNumber: string;
}

/** The bills of one kind that share a reminder in one run. */
export interface ReminderGroup {
  type: ReminderType;
  kind: BillKind;
  billCount: number;
  balanceCents: number;
  firstDueDate: string;
  lastDueDate: string;
}

const KIND_NAMES = {
  receivable: { singular: 'Receivable', plural: 'receivables', zh: '应收账单' },
  payable: { singular: 'Payable', plural: 'payables', zh: '应付账单' },
  partner_share: { singular: 'Partner share', plural: 'partner shares', zh: '分成账单' },
};

const TYPE_NAMES = {
  due_soon: { en: 'due soon', zh: '即将到期' },
  overdue: { en: 'overdue', zh: '已逾期' },
};

function formatDueDates({ firstDueDate, lastDueDate }: ReminderGroup, language: Language): string {
  if (firstDueDate === lastDueDate) return formatDate(firstDueDate, language);
  return `${formatDate(firstDueDate, language)} – ${formatDate(lastDueDate, language)}`;
}

/** Returns a query of `GET /bills` that contains every bill of `group`. */
function buildBillListQuery(group: ReminderGroup): Record<string, string> {
  const query: Record<string, string> = {
    kind: group.kind,
    dueDateFrom: group.firstDueDate,
    dueDateTo: group.lastDueDate,
  };
  if (group.type === 'overdue') query.status = 'overdue';
  return query;
}

export function buildBillReminder(
  type: ReminderType,
  bill: ReminderBill,
  currency: string,
): NotificationContent {
  const balance = formatCurrency(bill.balanceCents, currency);
  const names = `${bill.clientName} · ${bill.contractNumber}`;
  return {
    type: 'bill_due',
    targetType: 'bill',
    targetId: bill.id,
    translations: {
      en: {
        title: `${KIND_NAMES[bill.kind].singular} of ${balance} is ${TYPE_NAMES[type].en}`,
        body: `${names} · Due ${formatDate(bill.dueDate, 'en')}`,
      },
      zh: {
        title: `${KIND_NAMES[bill.kind].zh} ${balance} ${TYPE_NAMES[type].zh}`,
        body: `${names} · ${formatDate(bill.dueDate, 'zh')}到期`,
      },
    },
  };
}

export function buildSummaryReminder(group: ReminderGroup, currency: string): NotificationContent {
  const { type, kind } = group;
  const balance = formatCurrency(group.balanceCents, currency);
  const count = group.billCount.toLocaleString('en');
  return {
    type: 'bill_due',
    targetType: 'bill_list',
    targetParams: buildBillListQuery(group),
    translations: {
      en: {
        title: `${count} ${KIND_NAMES[kind].plural} are ${TYPE_NAMES[type].en}`,
        body: `${balance} outstanding · Due ${formatDueDates(group, 'en')}`,
      },
      zh: {
        title: `${count} 笔${KIND_NAMES[kind].zh}${TYPE_NAMES[type].zh}`,
        body: `未结金额 ${balance} · ${formatDueDates(group, 'zh')}到期`,
      },
    },
  };
}
