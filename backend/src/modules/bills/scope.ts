import type { Actor } from '../../context.ts';
import { escapeValue } from '../../db/sql.ts';
import { hasPermission } from '../../domain/permissions.ts';

/** Returns the SQL condition for the bills that `user` may read. Only share bills have a partner. */
export function buildBillScope(user: Actor, tableAlias = '"Bill"'): string {
  if (user.role === 'partner') return `${tableAlias}.partner_id = ${escapeValue(user.partnerId)}`;
  return hasPermission(user.role, 'bill.read') ? 'TRUE' : 'FALSE';
}

/** A reason is free text by company staff that may name another partner, so no partner gets it. */
export function getVisibleReason(user: Actor, reason: string | null): string | null {
  return user.role === 'partner' ? null : reason;
}
