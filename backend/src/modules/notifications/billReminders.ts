import type { ServiceContext } from '../../context.ts';
import { queryRows } from '../../db/sql.ts';
import { addDaysToDate } from '../../domain/calendar.ts';
import {
  buildBillReminder,
  buildSummaryReminder,
  type ReminderBill,
  type ReminderGroup,
} from './billReminderContent.ts';
import { listRecipientIds, notifyUsers, type NotificationContent } from './writer.ts';

const DUE_SOON_DAY_COUNT = 3;
/** A larger group becomes one summary. */
const MAX_INDIVIDUAL_REMINDER_COUNT = 10;

interface ClaimedGroup extends ReminderGroup {
  /** Null for a group that becomes a summary. */
  billIds: string[] | null;
}

/**
 * Records the reminder that each outstanding bill needs on `today`, and returns those that are new.
 * It compares dates by range, so a run after downtime catches up; a bill that became overdue in the
 * meantime gets only its overdue reminder.
 */
function claimReminders(today: string): Promise<ClaimedGroup[]> {
  return queryRows<ClaimedGroup>(
    `WITH candidates AS (
       SELECT id AS bill_id, CASE WHEN due_date < $today THEN 'overdue' ELSE 'due_soon' END AS type
       FROM bills WHERE balance_cents > 0 AND due_date <= $lastDueDate
     ), claimed AS (
       INSERT INTO bill_reminders (bill_id, type)
       SELECT bill_id, type FROM candidates
       -- An anti-join skips the reminders of earlier days faster than ON CONFLICT does.
       WHERE NOT EXISTS (
         SELECT FROM bill_reminders AS written
         WHERE written.bill_id = candidates.bill_id AND written.type = candidates.type)
       ORDER BY bill_id
       ON CONFLICT DO NOTHING
       RETURNING bill_id, type
     )
     SELECT type, kind, count(*) AS "billCount", sum(balance_cents)::bigint AS "balanceCents",
       min(due_date) AS "firstDueDate", max(due_date) AS "lastDueDate",
       CASE WHEN count(*) <= $maxIndividualCount THEN array_agg(bill_id) END AS "billIds"
     FROM claimed JOIN bills ON bills.id = claimed.bill_id
     GROUP BY type, kind
     ORDER BY type, kind`,
    {
      today,
      lastDueDate: addDaysToDate(today, DUE_SOON_DAY_COUNT),
      maxIndividualCount: MAX_INDIVIDUAL_REMINDER_COUNT,
    },
  );
}

async function buildReminders(
  group: ClaimedGroup,
  currency: string,
): Promise<NotificationContent[]> {
  if (!group.billIds) return [buildSummaryReminder(group, currency)];
  const bills = await queryRows<ReminderBill>(
    `SELECT bills.id, kind, due_date AS "dueDate", balance_cents AS "balanceCents",
       clients.name AS "clientName", contracts.number AS "contractNumber"
     FROM bills
     JOIN contracts ON contracts.id = bills.contract_id
     JOIN clients ON clients.id = bills.client_id
     WHERE bills.id = ANY ($billIds::uuid[])`,
    { billIds: group.billIds },
  );
  return bills.map((bill) => buildBillReminder(group.type, bill, currency));
}

/** Reminds finance once of each bill that is due soon, and once of each that is overdue. */
export async function writeBillReminders(context: ServiceContext): Promise<void> {
  const userIds = await listRecipientIds({ roles: ['finance'] });
  // The reminders stay unclaimed until there is an active finance user to receive them.
  if (userIds.length === 0) return;

  for (const group of await claimReminders(context.today)) {
    for (const content of await buildReminders(group, context.config.currency)) {
      await notifyUsers(context, { userIds }, content);
    }
  }
}
