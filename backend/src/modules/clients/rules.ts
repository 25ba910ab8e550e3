import type { ClientStatus, Role } from '../../domain/enums.ts';
import { hasPermission } from '../../domain/permissions.ts';
import { BusinessRuleError } from '../../http/problems.ts';

export function assertValidOwner(user: { id: string; role: Role; active: boolean }): void {
  if (!user.active || !hasPermission(user.role, 'client.write')) {
    throw new BusinessRuleError(
      'invalid_owner',
      `User ${user.id} is not an active business user or administrator`,
      { field: 'ownerId' },
    );
  }
}

export function assertClientNotTerminated(client: { id: string; status: ClientStatus }): void {
  if (client.status === 'terminated') {
    throw new BusinessRuleError('client_terminated', `Client ${client.id} is terminated`, {
      field: 'clientId',
    });
  }
}
