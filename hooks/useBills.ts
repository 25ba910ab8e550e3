import type { UseQueryResult } from '@tanstack/react-query';
import {
  generateBills,
  getBill,
  listBills,
  recordPayment,
  settleBill,
  type Bill,
  type BillDetail,
} from '@/services/api/bills';
import type { QueryOf, ResultOf } from '@/services/api/types';
import { usePagedQuery, useRecordQuery, type PagedQuery } from './useQueries';
import { useRecordWrite, useWrite, type Write, type WriteOf } from './useWrite';

function getBillKey({ id }: { id: string }): string[] {
  return ['bills', id];
}

export function useBillList(query: QueryOf<'listBills'>): PagedQuery<ResultOf<'listBills'>> {
  return usePagedQuery(['bills', 'list', query], (cursor) => listBills({ ...query, cursor }));
}

export function useBill(id: string): UseQueryResult<BillDetail> {
  return useRecordQuery(getBillKey({ id }), () => getBill(id));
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
