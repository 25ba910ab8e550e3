import type { FindOptions } from 'sequelize';
import type { UserContext } from '../../context.ts';
import { Bill } from '../../db/models/Bill.ts';
import { buildWhere, queryRows } from '../../db/sql.ts';
import { WRITE_LOCK } from '../../db/transaction.ts';
import { hasPermission } from '../../domain/permissions.ts';
import { createPage, type PageQuery } from '../../http/paging.ts';
import { assertPermission, NotFoundError } from '../../http/problems.ts';
import { buildBillPaymentsExpression, buildMonthPaymentCondition } from '../payments/queries.ts';
import type {
  BillDetailResponse,
  BillPageResponse,
  BillResponse,
  ListBillsQuery,
} from './schemas.ts';
import { buildBillScope } from './scope.ts';
import { resolveBillSearch } from './search.ts';
import {
  BILL_KEYSET,
  BILL_RESPONSE_COLUMNS,
  buildBillPageQuery,
  buildReceivableStatusColumn,
  type BillCriteria,
} from './sql.ts';
import { calculateTotals } from './totals.ts';

export async function findBill(
  context: UserContext,
  id: string,
  options: Pick<FindOptions, 'lock'> = {},
): Promise<Bill> {
  const bill = await Bill.findOne({
    ...options,
    where: buildWhere([buildBillScope(context.user)], { id }),
  });
  if (!bill) throw new NotFoundError('Bill', id);
  return bill;
}

export function lockBill(context: UserContext, id: string): Promise<Bill> {
  return findBill(context, id, { lock: WRITE_LOCK });
}

function selectBills<Row extends BillResponse>(
  context: UserContext,
  query: BillCriteria & PageQuery,
  extraColumns: string[] = [],
): Promise<Row[]> {
  const { user, today } = context;
  const columns = [BILL_RESPONSE_COLUMNS, ...extraColumns];
  if (hasPermission(user.role, 'bill.write')) columns.push(buildReceivableStatusColumn(today));
  if (query.paidMonth) {
    const condition = buildMonthPaymentCondition(query.paidMonth);
    columns.push(`${buildBillPaymentsExpression(user, condition)} AS "monthPayments"`);
  }
  return queryRows(buildBillPageQuery(context, query, columns));
}

export async function getBillDetail(context: UserContext, id: string): Promise<BillDetailResponse> {
  const query = { id, searchCondition: 'TRUE', limit: 1 };
  const paymentsColumn = `${buildBillPaymentsExpression(context.user)} AS payments`;
  const [bill] = await selectBills<BillDetailResponse>(context, query, [paymentsColumn]);
  if (!bill) throw new NotFoundError('Bill', id);
  return bill;
}

export async function listBills(
  context: UserContext,
  query: ListBillsQuery,
): Promise<BillPageResponse> {
  if (!query.contractId) assertPermission(context.user, 'bill.list');
  const criteria = {
    ...query,
    searchCondition: await resolveBillSearch(context.user, query.search),
  };
  const [bills, totals] = await Promise.all([
    selectBills(context, criteria),
    calculateTotals(context, criteria),
  ]);
  return { ...createPage(bills, BILL_KEYSET, query.limit), ...totals };
}
