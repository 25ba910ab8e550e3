import { ROLES, type Role } from './enums.ts';

/** The roles that may attempt each action. Row scopes then limit the records it applies to. */
const ROLES_BY_PERMISSION = {
  'account.use': ROLES,
  'overview.read': ['admin', 'business', 'finance', 'partner'],
  'client.readName': ROLES,
  'client.readStatus': ['admin', 'business', 'finance', 'partner'],
  'client.read': ['admin', 'business', 'finance'],
  'client.write': ['admin', 'business'],
  'client.reopen': ['admin'],
  'store.read': ROLES,
  'store.comment': ROLES,
  'store.write': ['admin', 'business'],
  'store.changeStage': ['admin', 'business', 'engineer'],
  'contract.read': ['admin', 'business', 'finance', 'partner'],
  'contract.readProfit': ['admin', 'business', 'finance'],
  'contract.draft': ['admin', 'business'],
  'contract.activate': ['admin', 'finance'],
  'contract.end': ['admin', 'finance'],
  'contract.editActivated': ['admin'],
  'bill.read': ['admin', 'finance', 'business', 'partner'],
  'bill.list': ['admin', 'finance', 'partner'],
  'bill.write': ['admin', 'finance'],
  'bill.export': ['admin', 'finance', 'partner'],
  'bill.writeOff': ['admin'],
  'balance.read': ['admin', 'finance'],
  'statement.read': ['admin', 'finance', 'partner'],
  'statement.review': ['partner'],
  'period.close': ['admin', 'finance'],
  'period.reopen': ['admin'],
  'report.read': ['admin', 'finance'],
  'user.pick': ['admin', 'business'],
  'user.write': ['admin'],
  'partner.pick': ['admin', 'business', 'finance'],
  'partner.write': ['admin'],
  'record.void': ['admin'],
  'message.send': ['admin'],
} as const satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

export function listPermittedRoles(permission: Permission): readonly Role[] {
  return ROLES_BY_PERMISSION[permission];
}

export function hasPermission(role: Role, permission: Permission): boolean {
  return listPermittedRoles(permission).includes(role);
}
