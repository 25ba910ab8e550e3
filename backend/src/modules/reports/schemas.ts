import { z } from 'zod';

export const cashFiguresShape = {
  incomeCents: z.int(),
  expenseCents: z.int(),
  profitCents: z.int(),
};

const monthFiguresShape = { month: z.string(), ...cashFiguresShape };

const monthFiguresSchema = z.object(monthFiguresShape).meta({ id: 'MonthFigures' });
export type MonthFigures = z.input<typeof monthFiguresSchema>;

export const reportSchema = z
  .object({ ...monthFiguresShape, months: z.array(monthFiguresSchema) })
  .meta({ id: 'Report' });
export type ReportResponse = z.input<typeof reportSchema>;

export const forecastSchema = z
  .object({ months: z.array(monthFiguresSchema) })
  .meta({ id: 'Forecast' });
export type ForecastResponse = z.input<typeof forecastSchema>;
