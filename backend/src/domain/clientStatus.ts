import type { ClientStatus, Role } from './enums.ts';
import { hasPermission, type Permission } from './permissions.ts';

const NEXT_STATUSES: Record<ClientStatus, ClientStatus[]> = {
  prospect: ['signed', 'terminated'],
  signed: ['terminated'],
  terminated: ['prospect'],
};

export function isLegalClientTransition(from: ClientStatus, to: ClientStatus): boolean {
  return NEXT_STATUSES[from].includes(to);
}

/** Returns the permission that moving a client out of `status` requires. */
export function getClientTransitionPermission(status: ClientStatus): Permission {
  return status === 'terminated' ? 'client.reopen' : 'client.write';
}

export function listNextClientStatuses(status: ClientStatus, role: Role): ClientStatus[] {
  return hasPermission(role, getClientTransitionPermission(status)) ? NEXT_STATUSES[status] : [];
}
