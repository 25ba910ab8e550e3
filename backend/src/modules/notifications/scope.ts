import type { Actor } from '../../context.ts';
import { escapeValue } from '../../db/sql.ts';
import type { NotificationTargetType } from '../../domain/enums.ts';
import { hasPermission, type Permission } from '../../domain/permissions.ts';
import { buildBillScope } from '../bills/scope.ts';
import { buildContractScope } from '../contracts/scope.ts';
import { buildStoreScope } from '../stores/scope.ts';

function buildRecordTargetCondition(table: string, recordScope: string): string {
  // Saves one lookup per notification for the roles that have the most of them.
  if (recordScope === 'TRUE') return 'TRUE';
  return `EXISTS (
    SELECT FROM ${table} WHERE ${table}.id = "Notification".target_id AND ${recordScope})`;
}

/** The text of such a notification sums up its query, so a partner reads only its own. */
function buildQueryTargetCondition(user: Actor, permission: Permission): string {
  if (!hasPermission(user.role, permission)) return 'FALSE';
  if (user.role !== 'partner') return 'TRUE';
  return `"Notification".target_params ->> 'partnerId' = ${escapeValue(user.partnerId)}`;
}

/** Returns the SQL condition for the notifications of `user` whose target that user may still read. */
export function buildNotificationScope(user: Actor): string {
  const conditionsByTargetType: Record<NotificationTargetType, string> = {
    bill: buildRecordTargetCondition('bills', buildBillScope(user, 'bills')),
    store: buildRecordTargetCondition('stores', buildStoreScope(user, 'stores')),
    contract: buildRecordTargetCondition('contracts', buildContractScope(user, 'contracts')),
    bill_list: buildQueryTargetCondition(user, 'bill.list'),
    statement: buildQueryTargetCondition(user, 'statement.read'),
  };
  const branches = Object.entries(conditionsByTargetType).map(
    ([targetType, condition]) => `WHEN '${targetType}' THEN ${condition}`,
  );
  return `"Notification".user_id = ${escapeValue(user.id)}
    AND CASE "Notification".target_type ${branches.join(' ')} ELSE TRUE END`;
}
