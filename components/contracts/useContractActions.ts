import { canDeleteDraft, getEditPermission, isRenewableStatus } from '@domain/contractActions';
import { hasPermission } from '@domain/permissions';
import { useCurrentUser } from '@/context/CurrentUserContext';
import type { ContractDetail } from '@/services/api/contracts';

type ContractActions = Record<
  'canEdit' | 'canActivate' | 'canRenew' | 'canEnd' | 'canDelete' | 'canVoid',
  boolean
>;

/** Returns what the signed-in user may do with `contract` in its current status. */
export function useContractActions(contract: ContractDetail): ContractActions {
  const user = useCurrentUser();
  const { role } = user;
  const { status, renewalId } = contract;
  return {
    canEdit: status !== 'voided' && hasPermission(role, getEditPermission(status)),
    canActivate: status === 'draft' && hasPermission(role, 'contract.activate'),
    canRenew: isRenewableStatus(status) && !renewalId && hasPermission(role, 'contract.draft'),
    canEnd: status === 'active' && hasPermission(role, 'contract.end'),
    canDelete: status === 'draft' && canDeleteDraft(user, contract),
    canVoid: status !== 'voided' && hasPermission(role, 'record.void'),
  };
}
