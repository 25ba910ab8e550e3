import type { UseQueryResult } from '@tanstack/react-query';
import { getReport, type Report } from '@/services/api/reports';
import { useRecordQuery } from './useQueries';

export function useReport(month: string): UseQueryResult<Report> {
  return useRecordQuery(['reports', month], () => getReport(month));
}
