import { monthParamsSchema } from '../../http/fields.ts';
import { defineRoute } from '../../http/route.ts';
import { getForecast } from './forecast.ts';
import { forecastSchema, reportSchema } from './schemas.ts';
import { getReport } from './service.ts';

export const reportRoutes = [
  defineRoute({
    method: 'get',
    path: '/reports',
    operationId: 'getReport',
    summary: 'Get cash-basis income, expense and profit for a month and the 11 before it',
    permission: 'report.read',
    query: monthParamsSchema,
    response: reportSchema,
    handle: (_context, { query }) => getReport(query.month),
  }),
  defineRoute({
    method: 'get',
    path: '/reports/forecast',
    operationId: 'getForecast',
    summary: 'Get contracted income, expense and profit for the 12 months from next month',
    permission: 'report.read',
    response: forecastSchema,
    handle: ({ today }) => getForecast(today),
  }),
];
