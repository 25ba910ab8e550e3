import type { ContractStatus, Role } from './enums.ts';
import { hasPermission, type Permission } from './permissions.ts';

export function getEditPermission(status: ContractStatus): Permission {
  return status === 'draft' ? 'contract.draft' : 'contract.editActivated';
}

export function canDeleteDraft(
  user: { id: string; role: Role },
  draft: { createdBy: string },
): boolean {
  if (user.role === 'admin') return true;
  return hasPermission(user.role, 'contract.draft') && draft.createdBy === user.id;
}

export function isRenewableStatus(status: ContractStatus): boolean {
  return status === 'active' || status === 'ended';
}
