import { BusinessRuleError } from '../../http/problems.ts';
import type { Role } from '../../domain/enums.ts';

export function assertActiveEngineer(user: { id: string; role: Role; active: boolean }): void {
  if (user.role !== 'engineer' || !user.active) {
    throw new BusinessRuleError('invalid_engineer', `User ${user.id} is not an active engineer`, {
      field: 'engineerId',
    });
  }
}

export function assertStoreNotArchived(
  store: { id: string; archived: boolean },
  field?: string,
): void {
  if (store.archived) {
    throw new BusinessRuleError('store_archived', `Store ${store.id} is archived`, { field });
  }
}

/** `changes` holds only the values that differ from `store`. */
export function assertValidStoreChanges(
  store: { id: string; archived: boolean },
  changes: { clientId?: string; address?: string; archived?: boolean },
): void {
  const isRestore = changes.archived === false;
  if (!isRestore) assertStoreNotArchived(store);
  if (changes.clientId) {
    throw new BusinessRuleError(
      'store_client_fixed',
      `clientId of store ${store.id} cannot change`,
      { field: 'clientId' },
    );
  }
  if (changes.address === '') {
    throw new BusinessRuleError('required', 'address cannot be cleared', { field: 'address' });
  }
}
