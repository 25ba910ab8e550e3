import type { UserContext } from '../../context.ts';
import { Bill } from '../../db/models/Bill.ts';
import { Payment } from '../../db/models/Payment.ts';
import { buildWhere, queryRow, queryRows } from '../../db/sql.ts';
import { WRITE_LOCK } from '../../db/transaction.ts';
import { idField, monthField } from '../../http/fields.ts';
import {
  buildCursorCondition,
  buildOrderClause,
  createPage,
  type Keyset,
} from '../../http/paging.ts';
import { assertPermission, NotFoundError } from '../../http/problems.ts';
import type {
  BillDetailResponse,
  BillPageResponse,
  BillResponse,
  ListBillsQuery,
  PaymentResponse,
} from './schemas.ts';
import { buildBillScope } from './scope.ts';
import { buildBillColumns, buildBillSource } from './sql.ts';

const BILL_KEYSET: Keyset<BillResponse> = {
  direction: 'DESC',
  columns: [
    { sql: 'bills.period_month', field: 'periodMonth', schema: monthField },
    { sql: 'bills.id', field: 'id', schema: idField },
  ],
};

export async function lockBill(context: UserContext, id: string): Promise<Bill> {
  const bill = await Bill.findOne({
    where: buildWhere([buildBillScope(context.user)], { id }),
    lock: WRITE_LOCK,
  });
  if (!bill) throw new NotFoundError('Bill', id);
  return bill;
}

async function listPayments(billId: string): Promise<PaymentResponse[]> {
  const payments = await Payment.findAll({
    where: { billId },
    include: [{ association: 'recorder', attributes: ['displayName'] }],
    order: ['paidOn', 'id'],
  });
  return payments.map((payment) => ({
    ...payment.get(),
    recordedByName: payment.recorder.displayName,
  }));
}

export async function getBillDetail(context: UserContext, id: string): Promise<BillDetailResponse> {
  const [bill] = await queryRows<BillResponse>(
    `SELECT ${buildBillColumns(context.today)} ${buildBillSource(context, { id })}`,
  );
  if (!bill) throw new NotFoundError('Bill', id);
  return { ...bill, payments: await listPayments(id) };
}

export async function listBills(
  context: UserContext,
  query: ListBillsQuery,
): Promise<BillPageResponse> {
  if (!query.contractId) assertPermission(context.user, 'bill.list');
  const source = buildBillSource(context, query);
  const [rows, { outstandingCents, ...totals }] = await Promise.all([
    queryRows<BillResponse>(
      `SELECT ${buildBillColumns(context.today)} ${source} AND ${buildCursorCondition(BILL_KEYSET, query.cursor)}
       ORDER BY ${buildOrderClause(BILL_KEYSET)} LIMIT ${query.limit + 1}`,
    ),
    queryRow<BillPageResponse['totals'] & { outstandingCents: number }>(
      `SELECT coalesce(sum(bills.amount_cents), 0)::bigint AS "amountCents",
         coalesce(sum(bills.paid_cents), 0)::bigint AS "paidCents",
         coalesce(sum(bills.balance_cents), 0)::bigint AS "outstandingCents"
       ${source} AND NOT bills.voided`,
    ),
  ]);
  return { ...createPage(rows, BILL_KEYSET, query.limit), totals, outstandingCents };
}
