import type { Actor } from '../../context.ts';
import { escapeValue } from '../../db/sql.ts';

/** Returns the SQL condition for the stores that `user` may read. */
export function buildStoreScope(user: Actor, tableAlias = '"Store"'): string {
  if (user.role === 'engineer') return `${tableAlias}.engineer_id = ${escapeValue(user.id)}`;
  if (user.role === 'partner') return `${tableAlias}.partner_id = ${escapeValue(user.partnerId)}`;
  return 'TRUE';
}

/** Returns the SQL condition for the comments that `user` may read on a store in their scope. */
export function buildCommentScope(user: Actor): string {
  if (user.role !== 'partner') return 'TRUE';
  return `author_partner_id IS NULL OR author_partner_id = ${escapeValue(user.partnerId)}`;
}
