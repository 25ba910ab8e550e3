import type { UseQueryResult } from '@tanstack/react-query';
import {
  listBalances,
  listUnpaidBills,
  recordBatchPayment,
  type Counterparty,
} from '@/services/api/balances';
import type { QueryOf, ResultOf } from '@/services/api/types';
import { usePagedQuery, useRecordQuery, type PagedQuery } from './useQueries';
import { useWrite, type WriteOf } from './useWrite';

export function useBalanceList(
  query: QueryOf<'listBalances'>,
): PagedQuery<ResultOf<'listBalances'>> {
  return usePagedQuery(['balances', 'list', query], (cursor) => listBalances({ ...query, cursor }));
}

export function useUnpaidBills(
  counterparty: Counterparty,
): UseQueryResult<ResultOf<'listUnpaidBills'>> {
  return useRecordQuery(['balances', 'bills', counterparty], () => listUnpaidBills(counterparty));
}

export function useRecordBatchPayment(): WriteOf<'recordBatchPayment'> {
  return useWrite(recordBatchPayment);
}
