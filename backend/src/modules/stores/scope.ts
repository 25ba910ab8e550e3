import type { Actor } from '../../context.ts';
import { escapeValue } from '../../db/sql.ts';

/** Returns the SQL condition for the stores that `user` may read. */
export function buildStoreScope(user: Actor, tableAlias = '"Store"'): string {
  if (user.role === 'engineer') return `${tableAlias}.engineer_id = ${escapeValue(user.id)}`;
  if (user.role === 'partner') return `${tableAlias}.partner_id = ${escapeValue(user.partnerId)}`;
  return 'TRUE';
}
