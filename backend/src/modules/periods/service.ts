import { v7 as createUuid } from 'uuid';
import type { ServiceContext } from '../../context.ts';
import { queryRows } from '../../db/sql.ts';
import { addMonthsToMonth, getMonthOfDate } from '../../domain/calendar.ts';
import { BusinessRuleError } from '../../http/problems.ts';
import { writeAuditEvents, type AuditEntry } from '../audit/writer.ts';
import { assertMonthOpen, getClosedThroughMonth, lockClosedPeriods } from './lock.ts';

async function setClosedThroughMonth(
  context: ServiceContext,
  month: string,
  auditEntry: Pick<AuditEntry, 'action' | 'reason'>,
): Promise<void> {
  const oldValues = { closedThroughMonth: await getClosedThroughMonth() };
  await queryRows('DELETE FROM closed_periods');
  await queryRows('INSERT INTO closed_periods (month) VALUES ($month)', { month });
  await writeAuditEvents(context, [
    {
      ...auditEntry,
      recordType: 'Period',
      recordId: createUuid(),
      oldValues,
      newValues: { closedThroughMonth: month },
    },
  ]);
}

/** Closes `month` and every earlier month. */
export async function closeMonth(context: ServiceContext, month: string): Promise<void> {
  if (month >= getMonthOfDate(context.today)) {
    throw new BusinessRuleError(
      'month_not_past',
      `month ${month} has not ended on ${context.today}`,
      { field: 'month' },
    );
  }
  await lockClosedPeriods();
  await assertMonthOpen(month, 'month');
  await setClosedThroughMonth(context, month, { action: 'closed' });
}

/** Reopens `month` and every later month. */
export async function reopenMonth(
  context: ServiceContext,
  month: string,
  reason: string,
): Promise<void> {
  await lockClosedPeriods();
  const closedThroughMonth = await getClosedThroughMonth();
  if (closedThroughMonth === null || month > closedThroughMonth) {
    throw new BusinessRuleError('month_not_closed', `month ${month} is not closed`, {
      field: 'month',
    });
  }
  await setClosedThroughMonth(context, addMonthsToMonth(month, -1), { action: 'reopened', reason });
}
