import type { Actor } from '../../context.ts';
import { escapeValue } from '../../db/sql.ts';
import { hasPermission } from '../../domain/permissions.ts';

/** Returns the SQL condition for the contracts that `user` may read. */
export function buildContractScope(user: Actor, tableAlias = '"Contract"'): string {
  if (user.role === 'partner') return `${tableAlias}.partner_id = ${escapeValue(user.partnerId)}`;
  return hasPermission(user.role, 'contract.read') ? 'TRUE' : 'FALSE';
}
