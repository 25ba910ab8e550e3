import { callApi } from './httpClient';
import type { Schemas } from './types';

export type Report = Schemas['Report'];
export type Forecast = Schemas['Forecast'];
export type MonthFigures = Schemas['MonthFigures'];

export function getReport(month: string): Promise<Report> {
  return callApi('get', '/reports', { query: { month } });
}

export function getForecast(): Promise<Forecast> {
  return callApi('get', '/reports/forecast');
}
