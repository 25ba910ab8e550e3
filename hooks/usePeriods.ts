import type { UseQueryResult } from '@tanstack/react-query';
import {
  closeMonth,
  getCloseChecklist,
  getPeriods,
  reopenMonth,
  type CloseChecklist,
} from '@/services/api/periods';
import type { ResultOf } from '@/services/api/types';
import { useRecordQuery } from './useQueries';
import { useWrite, type Write, type WriteOf } from './useWrite';

export function usePeriods(): UseQueryResult<ResultOf<'getPeriods'>> {
  return useRecordQuery(['periods', 'closed'], getPeriods);
}

export function useCloseChecklist(month: string): UseQueryResult<CloseChecklist> {
  return useRecordQuery(['periods', month], () => getCloseChecklist(month));
}

export function useCloseMonth(month: string): Write<object, void> {
  return useWrite(() => closeMonth(month));
}

export function useReopenMonth(month: string): WriteOf<'reopenMonth'> {
  return useWrite((body) => reopenMonth(month, body));
}
