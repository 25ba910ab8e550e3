import type { FindOptions } from 'sequelize';
import type { UserContext } from '../../context.ts';
import { Bill } from '../../db/models/Bill.ts';
import { buildWhere, queryRows } from '../../db/sql.ts';
import { WRITE_LOCK } from '../../db/transaction.ts';
import { hasPermission } from '../../domain/permissions.ts';
import { createPage, mapPage, type Page, type PageQuery } from '../../http/paging.ts';
import { assertPermission, NotFoundError } from '../../http/problems.ts';
import { listBillPayments, listMonthPayments } from '../payments/queries.ts';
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

function selectBills(
  context: UserContext,
  query: BillCriteria & PageQuery,
): Promise<BillResponse[]> {
  const extraColumns = [BILL_RESPONSE_COLUMNS];
  if (hasPermission(context.user.role, 'bill.write')) {
    extraColumns.push(buildReceivableStatusColumn(context.today));
  }
  return queryRows(buildBillPageQuery(context, query, extraColumns));
}

export async function getBillDetail(context: UserContext, id: string): Promise<BillDetailResponse> {
  const [bill] = await selectBills(context, { id, searchCondition: 'TRUE', limit: 1 });
  if (!bill) throw new NotFoundError('Bill', id);
  return { ...bill, payments: await listBillPayments(context, id) };
}

async function findBillPage(
  context: UserContext,
  query: BillCriteria & PageQuery,
): Promise<Page<BillResponse>> {
  const page = createPage(await selectBills(context, query), BILL_KEYSET, query.limit);
  if (!query.paidMonth) return page;

  const billIds = page.items.map(({ id }) => id);
  const payments = await listMonthPayments(context, billIds, query.paidMonth);
  return mapPage(page, (bill) => ({
    ...bill,
    monthPayments: payments.filter(({ billId }) => billId === bill.id),
  }));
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
  const [page, totals] = await Promise.all([
    findBillPage(context, criteria),
    calculateTotals(context, criteria),
  ]);
  return { ...page, ...totals };
}
