import type { UseQueryResult } from '@tanstack/react-query';
import {
  createBill,
  generateBills,
  getBill,
  listBillHistory,
  listBills,
  listUnbilledMonths,
  previewGeneration,
  recordPayment,
  settleBill,
  undoWriteOff,
  voidBill,
  voidPayment,
  writeOffBill,
  type Bill,
  type BillDetail,
  type BillPage,
  type GenerationPreview,
} from '@/services/api/bills';
import type { QueryOf, ResultOf } from '@/services/api/types';
import { usePagedQuery, useRecordQuery, type PagedQuery } from './useQueries';
import { useRecordWrite, useWrite, type Write, type WriteOf } from './useWrite';

function getBillKey({ id }: { id: string }): string[] {
  return ['bills', id];
}

export function useBillList(query: QueryOf<'listBills'>): PagedQuery<BillPage> {
  return usePagedQuery(['bills', 'list', query], (cursor) => listBills({ ...query, cursor }));
}

export function useBill(id: string): UseQueryResult<BillDetail> {
  return useRecordQuery(getBillKey({ id }), () => getBill(id));
}

export function useBillHistory(id: string): PagedQuery<ResultOf<'listBillHistory'>> {
  return usePagedQuery([...getBillKey({ id }), 'history'], (cursor) =>
    listBillHistory(id, { cursor }),
  );
}

export function useUnbilledMonths(): UseQueryResult<ResultOf<'listUnbilledMonths'>> {
  return useRecordQuery(['bills', 'unbilledMonths'], listUnbilledMonths);
}

export function useGenerationPreview(month: string): UseQueryResult<GenerationPreview> {
  return useRecordQuery(['bills', 'generationPreview', month], () => previewGeneration(month));
}

export function useGenerateBills(): Write<QueryOf<'generateBills'>, ResultOf<'generateBills'>> {
  return useWrite(generateBills);
}

export function useRecordPayment(bill: Bill): WriteOf<'recordPayment'> {
  return useRecordWrite(bill, recordPayment, getBillKey);
}

export function useSettleBill(bill: Bill): WriteOf<'settleBill'> {
  return useRecordWrite(bill, settleBill, getBillKey);
}

export function useCreateBill(): WriteOf<'createBill'> {
  return useWrite(createBill, getBillKey);
}

export function useVoidBill(bill: Bill): WriteOf<'voidBill'> {
  return useRecordWrite(bill, voidBill, getBillKey);
}

export function useWriteOffBill(bill: Bill): WriteOf<'writeOffBill'> {
  return useRecordWrite(bill, writeOffBill, getBillKey);
}

export function useUndoWriteOff(bill: Bill): WriteOf<'undoWriteOff'> {
  return useRecordWrite(bill, undoWriteOff, getBillKey);
}

export function useVoidPayment(paymentId: string): WriteOf<'voidPayment'> {
  return useWrite((body, idempotencyKey) => voidPayment(paymentId, body, idempotencyKey));
}
