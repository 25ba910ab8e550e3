import type { Actor } from '../../context.ts';
import { getFirstDayOfMonth, getLastDayOfMonth } from '../../domain/calendar.ts';
import { calculateStatementFigures, getBalanceChangeCents } from '../../domain/statements.ts';
import {
  createSnapshotCsvStream,
  defineDateColumn,
  defineMoneyColumn,
  defineTextColumn,
  type CsvColumn,
} from '../../http/csv.ts';
import type { FileResult } from '../../http/routeTypes.ts';
import type { Counterparty } from '../balances/counterparty.ts';
import { selectLineBatches, selectLineTotals } from './queries.ts';
import type { StatementLine, StatementQuery } from './schemas.ts';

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

async function* readRowBatches(user: Actor, query: StatementQuery): AsyncGenerator<CsvRow[]> {
  const { month } = query;
  const figures = calculateStatementFigures(await selectLineTotals(user, query), month);
  let balanceCents = figures.openingBalanceCents;
  yield [{ type: 'opening', date: getFirstDayOfMonth(month), changeCents: 0, balanceCents }];
  for await (const lines of selectLineBatches(user, query)) {
    const rows: CsvRow[] = [];
    for (const line of lines) {
      const changeCents = getBalanceChangeCents(line);
      balanceCents += changeCents;
      rows.push({ changeCents, balanceCents, ...line });
    }
    yield rows;
  }
  yield [
    {
      type: 'closing',
      date: getLastDayOfMonth(month),
      changeCents: 0,
      balanceCents: figures.closingBalanceCents,
    },
  ];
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

  const batches = readRowBatches(user, { ...counterparty, month });
  return {
    // One snapshot, so that the running balance ends at the closing balance.
    stream: createSnapshotCsvStream(columns, batches, user.language),
    fileName: `statement-${month}.csv`,
  };
}
