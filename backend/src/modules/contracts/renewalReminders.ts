import type { ServiceContext } from '../../context.ts';
import { insertRows } from '../../db/bulkInsert.ts';
import { Notification } from '../../db/models/Notification.ts';
import { User } from '../../db/models/User.ts';
import { queryRows } from '../../db/sql.ts';
import { listPermittedRoles } from '../../domain/permissions.ts';
import { formatDate } from '../notifications/dateFormat.ts';
import type { NotificationContent } from '../notifications/writer.ts';
import { buildExpiringCondition, EXPIRING_LEAD_DAYS } from './renewalQueries.ts';

const FINAL_REMINDER_LEAD_DAYS = 7;

interface Reminder {
  contractId: string;
  number: string;
  endDate: string;
  clientName: string;
  ownerId: string;
}

/**
 * Records the reminders that are due and returns those that no earlier or concurrent run recorded.
 * Inside the last 7 days only the final reminder is due, so a late run does not write both.
 */
function claimDueReminders(today: string): Promise<Reminder[]> {
  return queryRows(
    `WITH claimed AS (
       INSERT INTO renewal_reminders (contract_id, end_date, lead_days)
       SELECT id, end_date, CASE WHEN end_date - $today::date <= ${FINAL_REMINDER_LEAD_DAYS}
         THEN ${FINAL_REMINDER_LEAD_DAYS} ELSE ${EXPIRING_LEAD_DAYS} END
       FROM contracts WHERE ${buildExpiringCondition(today)} ORDER BY id
       ON CONFLICT DO NOTHING RETURNING contract_id)
     SELECT contracts.id AS "contractId", contracts.number, contracts.end_date AS "endDate",
       clients.name AS "clientName", clients.owner_id AS "ownerId"
     FROM claimed
     JOIN contracts ON contracts.id = claimed.contract_id
     JOIN clients ON clients.id = contracts.client_id`,
    { today },
  );
}

function buildContent({ contractId, number, endDate, clientName }: Reminder): NotificationContent {
  return {
    type: 'system',
    targetType: 'contract',
    targetId: contractId,
    translations: {
      en: {
        title: 'Contract ending soon',
        body: `${number} for ${clientName} ends on ${formatDate(endDate, 'en')} and has not been renewed.`,
      },
      zh: {
        title: '合同即将到期',
        body: `${clientName}的合同 ${number} 将于${formatDate(endDate, 'zh')}到期，尚未续签。`,
      },
    },
  };
}

/**
 * Notifies the client's owner 30 and 7 days before a contract without a renewal ends, or the
 * administrators if the owner is disabled or may no longer renew. It runs in the caller's transaction.
 */
export async function writeRenewalReminders(context: ServiceContext): Promise<void> {
  const reminders = await claimDueReminders(context.today);
  const users = await User.findAll({
    attributes: ['id', 'role'],
    where: { active: true, role: listPermittedRoles('contract.draft') },
    raw: true,
  });
  const eligibleIds = new Set(users.map(({ id }) => id));
  const adminIds = users.filter(({ role }) => role === 'admin').map(({ id }) => id);

  const notifications = reminders.flatMap((reminder) => {
    const recipientIds = eligibleIds.has(reminder.ownerId) ? [reminder.ownerId] : adminIds;
    return recipientIds.map((userId) => ({ userId, at: context.now, ...buildContent(reminder) }));
  });
  await insertRows(Notification, notifications);
}
