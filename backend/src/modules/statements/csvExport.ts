import type { Actor } from '../../context.ts';
import { getFirstDayOfMonth, getLastDayOfMonth } from '../../domain/calendar.ts';
import { getBalanceChangeCents } from '../../domain/statements.ts';
import {
  createCsvStream,
  defineDateColumn,
  defineMoneyColumn,
  defineTextColumn,
  type CsvColumn,
} from '../../http/csv.ts';
import type { FileResult } from '../../http/routeTypes.ts';
import type { Counterparty } from '../balances/counterparty.ts';
import type { StatementLine, StatementResponse } from './schemas.ts';
import { getStatement } from './service.ts';

const ROW_LABELS = {
  opening: { en: 'Opening balance', zh: '期初余额' },
  bill: { en: 'Bill', zh: '账单' },
  payment: { en: 'Payment', zh: '收付款' },
  write_off: { en: 'Write-off', zh: '核销' },
  closing: { en: 'Closing balance', zh: '期末余额' },
};

interface CsvRow extends Partial<Omit<StatementLine, 'type'>> {
  type: keyof typeof ROW_LABELS;
  date: string;
  changeCents: number;
  balanceCents: number;
}

function listRows({
  month,
  lines,
  openingBalanceCents,
  closingBalanceCents,
}: StatementResponse): CsvRow[] {
  let balanceCents = openingBalanceCents;
  const rows: CsvRow[] = [
    { type: 'opening', date: getFirstDayOfMonth(month), changeCents: 0, balanceCents },
  ];
  for (const line of lines) {
    const changeCents = getBalanceChangeCents(line);
    balanceCents += changeCents;
    rows.push({ changeCents, balanceCents, ...line });
  }
  rows.push({
    type: 'closing',
    date: getLastDayOfMonth(month),
    changeCents: 0,
    balanceCents: closingBalanceCents,
  });
  return rows;
}

export function exportStatement(
  user: Actor,
  counterparty: Counterparty,
  month: string,
): FileResult {
  const columns: CsvColumn<CsvRow>[] = [
    defineTextColumn({ en: 'Counterparty', zh: '往来单位' }, () => counterparty.name),
    defineDateColumn({ en: 'Date', zh: '日期' }, (row) => row.date),
    defineTextColumn({ en: 'Entry', zh: '摘要' }, (row) => ROW_LABELS[row.type][user.language]),
    defineTextColumn({ en: 'Contract number', zh: '合同编号' }, (row) => row.contractNumber ?? ''),
    defineTextColumn({ en: 'Store', zh: '门店' }, (row) => row.storeName ?? ''),
    defineDateColumn({ en: 'Period', zh: '所属月份' }, (row) => row.periodMonth ?? ''),
    defineTextColumn({ en: 'Reference', zh: '凭证号' }, (row) => row.reference ?? ''),
    defineMoneyColumn({ en: 'Amount', zh: '发生额' }, (row) => row.changeCents),
    defineMoneyColumn({ en: 'Balance', zh: '余额' }, (row) => row.balanceCents),
  ];

  // One batch, read on one snapshot, so that the running balance ends at the closing balance.
  async function* readBatches(): AsyncGenerator<CsvRow[]> {
    yield listRows(await getStatement(user, counterparty, { month }));
  }
  return {
    stream: createCsvStream(columns, readBatches(), user.language),
    fileName: `statement-${month}.csv`,
  };
}
