import type { Actor } from '../../context.ts';
import { buildSearchCondition } from '../../db/sql.ts';
import { buildStoreScope } from '../stores/scope.ts';

/**
 * Returns the SQL condition for the `contracts` whose number, client or store matches `search`.
 * A store outside the scope of `user` never matches.
 */
export function buildContractSearchCondition(user: Actor, search: string | undefined): string {
  if (!search) return 'TRUE';
  const matchesName = buildSearchCondition(['name_key'], search);
  return `(${buildSearchCondition(['contracts.number_key'], search)}
    OR contracts.client_id IN (SELECT id FROM clients WHERE ${matchesName})
    OR contracts.store_id IN (
      SELECT id FROM stores WHERE ${matchesName} AND ${buildStoreScope(user, 'stores')}))`;
}
