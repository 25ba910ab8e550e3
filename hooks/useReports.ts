import type { UseQueryResult } from '@tanstack/react-query';
import { getForecast, getReport, type Forecast, type Report } from '@/services/api/reports';
import { useRecordQuery } from './useQueries';

export function useReport(month: string): UseQueryResult<Report> {
  return useRecordQuery(['reports', month], () => getReport(month));
}

export function useForecast(): UseQueryResult<Forecast> {
  return useRecordQuery(['reports', 'forecast'], getForecast);
}
