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
