import type { UserContext } from '../../context.ts';
import { queryRowBatches } from '../../db/cursor.ts';
import { queryRows } from '../../db/sql.ts';
import type { BillKind, BillStatus, Language } from '../../domain/enums.ts';
import {
  createCsvStream,
  createSnapshotCsvStream,
  defineDateColumn,
  defineMoneyColumn,
  defineTextColumn,
  type CsvColumn,
} from '../../http/csv.ts';
import { createPage } from '../../http/paging.ts';
import type { FileResult } from '../../http/routeTypes.ts';
import type { BillFilter } from './schemas.ts';
import { resolveBillSearch } from './search.ts';
import { BILL_KEYSET, buildBillPageQuery, type BillSummary } from './sql.ts';

export const EXPORT_BATCH_ROW_COUNT = 2_000;

const KIND_LABELS: Record<BillKind, Record<Language, string>> = {
  receivable: { en: 'Client receivable', zh: '客户应收' },
  payable: { en: 'Operating-company payable', zh: '运营方应付' },
  partner_share: { en: 'Partner share', zh: '合作方分成' },
};

const STATUS_LABELS: Record<BillStatus, Record<Language, string>> = {
  open: { en: 'Open', zh: '待结算' },
  partial: { en: 'Partial', zh: '部分结算' },
  overdue: { en: 'Overdue', zh: '已逾期' },
  settled: { en: 'Settled', zh: '已结清' },
  written_off: { en: 'Written off', zh: '已核销' },
  voided: { en: 'Voided', zh: '已作废' },
};

function listColumns(language: Language, { paidMonth }: BillFilter): CsvColumn<BillSummary>[] {
  const columns: CsvColumn<BillSummary>[] = [
    defineTextColumn({ en: 'Contract number', zh: '合同编号' }, (bill) => bill.contractNumber),
    defineTextColumn({ en: 'Client', zh: '客户' }, (bill) => bill.clientName),
    defineTextColumn({ en: 'Store', zh: '门店' }, (bill) => bill.storeName),
    defineTextColumn({ en: 'Partner', zh: '合作方' }, (bill) => bill.partnerName),
    defineTextColumn({ en: 'Kind', zh: '类型' }, (bill) => KIND_LABELS[bill.kind][language]),
    defineDateColumn({ en: 'Period', zh: '账单月份' }, (bill) => bill.periodMonth),
    defineDateColumn({ en: 'Due date', zh: '到期日' }, (bill) => bill.dueDate),
    defineTextColumn({ en: 'Status', zh: '状态' }, (bill) => STATUS_LABELS[bill.status][language]),
    defineMoneyColumn({ en: 'Amount', zh: '金额' }, (bill) => bill.amountCents),
    defineMoneyColumn({ en: 'Paid', zh: '已收付' }, (bill) => bill.paidCents),
    defineMoneyColumn({ en: 'Written off', zh: '已核销' }, (bill) => bill.writtenOffCents),
    defineMoneyColumn({ en: 'Outstanding', zh: '未结金额' }, (bill) => bill.balanceCents),
  ];
  if (paidMonth) {
    const header = { en: `Paid in ${paidMonth}`, zh: `${paidMonth} 收付` };
    columns.push(defineMoneyColumn(header, (bill) => bill.monthPaidCents ?? 0));
  }
  return columns;
}

/**
 * Reads by keyset, so that a slow download holds no database connection. A bill's sort key never
 * changes, so a concurrent write cannot repeat or skip an existing bill.
 */
async function* readBillBatches(
  context: UserContext,
  filter: BillFilter,
): AsyncGenerator<BillSummary[]> {
  const limit = EXPORT_BATCH_ROW_COUNT;
  const searchCondition = await resolveBillSearch(context.user, filter.search);
  let cursor: string | undefined;
  do {
    const sql = buildBillPageQuery(context, { ...filter, searchCondition, limit, cursor });
    const page = createPage(await queryRows<BillSummary>(sql), BILL_KEYSET, limit);
    yield page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

/** With `filter.paidMonth`, each keyset batch would read all of the month's payments again. */
async function* readPaidBillBatches(
  context: UserContext,
  filter: BillFilter,
): AsyncGenerator<BillSummary[]> {
  const searchCondition = await resolveBillSearch(context.user, filter.search);
  yield* queryRowBatches<BillSummary>(buildBillPageQuery(context, { ...filter, searchCondition }));
}

export function exportBills(context: UserContext, filter: BillFilter): FileResult {
  const { language } = context.user;
  const columns = listColumns(language, filter);
  return {
    stream: filter.paidMonth
      ? createSnapshotCsvStream(columns, readPaidBillBatches(context, filter), language)
      : createCsvStream(columns, readBillBatches(context, filter), language),
    fileName: `bills-${context.today}.csv`,
  };
}
