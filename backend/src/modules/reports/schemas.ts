import { z } from 'zod';

const monthFiguresShape = {
  month: z.string(),
  incomeCents: z.int(),
  expenseCents: z.int(),
  profitCents: z.int(),
};

export const monthFiguresSchema = z.object(monthFiguresShape).meta({ id: 'MonthFigures' });
export type MonthFigures = z.input<typeof monthFiguresSchema>;

export const reportSchema = z
  .object({ ...monthFiguresShape, months: z.array(monthFiguresSchema) })
  .meta({ id: 'Report' });
export type ReportResponse = z.input<typeof reportSchema>;
