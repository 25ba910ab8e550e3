// Rules on a contract's terms. They run no query, so that they also suit checks in bulk.
import type { ContractStatus } from '../../domain/enums.ts';
import { BusinessRuleError } from '../../http/problems.ts';
import { assertStoreNotArchived } from '../stores/rules.ts';

interface Terms {
  clientId: string;
  startDate: string;
  endDate: string;
}

interface ParentContract extends Terms {
  number: string;
  parentId: string | null;
  status: ContractStatus;
}

export function assertDraft({ id, status }: { id: string; status: ContractStatus }): void {
  if (status !== 'draft') {
    throw new BusinessRuleError('contract_not_draft', `Contract ${id} has the status ${status}`);
  }
}

export function assertNotVoided({ id, status }: { id: string; status: ContractStatus }): void {
  if (status === 'voided') {
    throw new BusinessRuleError('contract_voided', `Contract ${id} is voided`);
  }
}

export function assertEndAfterStart({ startDate, endDate }: Omit<Terms, 'clientId'>): void {
  if (endDate <= startDate) {
    throw new BusinessRuleError(
      'end_not_after_start',
      `endDate ${endDate} is not after startDate ${startDate}`,
      { field: 'endDate' },
    );
  }
}

export function assertValidStore(
  terms: Terms,
  store: { id: string; clientId: string; archived: boolean },
): void {
  if (store.clientId !== terms.clientId) {
    throw new BusinessRuleError(
      'store_of_other_client',
      `Store ${store.id} belongs to another client`,
      { field: 'storeId' },
    );
  }
  assertStoreNotArchived(store, 'storeId');
}

export function assertValidParent(terms: Terms, parent: ParentContract): void {
  const options = { field: 'parentId' };
  if (parent.clientId !== terms.clientId) {
    throw new BusinessRuleError(
      'parent_of_other_client',
      `Parent ${parent.number} belongs to another client`,
      options,
    );
  }
  if (parent.parentId) {
    throw new BusinessRuleError(
      'parent_is_child',
      `Parent ${parent.number} is itself a child contract`,
      options,
    );
  }
  if (parent.status === 'voided') {
    throw new BusinessRuleError('parent_voided', `Parent ${parent.number} is voided`, options);
  }
  const { startDate, endDate } = parent;
  if (terms.startDate < startDate || terms.endDate > endDate) {
    throw new BusinessRuleError(
      'outside_parent_term',
      `The term ${terms.startDate} to ${terms.endDate} is outside that of parent ${parent.number}, ${startDate} to ${endDate}`,
      {
        field: terms.startDate < startDate ? 'startDate' : 'endDate',
        params: { startDate, endDate },
      },
    );
  }
}
