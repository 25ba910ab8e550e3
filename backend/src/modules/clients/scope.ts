import type { Actor } from '../../context.ts';
import { hasPermission } from '../../domain/permissions.ts';
import { buildContractScope } from '../contracts/scope.ts';
import { buildStoreScope } from '../stores/scope.ts';

/** Returns the SQL condition for the clients that `user` may read, at least by name. */
export function buildClientScope(user: Actor, tableAlias = '"Client"'): string {
  if (hasPermission(user.role, 'client.read')) return 'TRUE';
  return `${tableAlias}.id IN (
    SELECT client_id FROM stores WHERE ${buildStoreScope(user, 'stores')}
    UNION ALL
    SELECT client_id FROM contracts WHERE ${buildContractScope(user, 'contracts')})`;
}
