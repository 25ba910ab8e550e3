export const ROLES = ['admin', 'finance', 'business', 'partner', 'engineer'] as const;
export type Role = (typeof ROLES)[number];

export const LANGUAGES = ['en', 'zh'] as const;
export type Language = (typeof LANGUAGES)[number];

export const CLIENT_STATUSES = ['prospect', 'signed', 'terminated'] as const;
export type ClientStatus = (typeof CLIENT_STATUSES)[number];

export const CONTRACT_STATUSES = ['draft', 'active', 'ended', 'voided'] as const;
export type ContractStatus = (typeof CONTRACT_STATUSES)[number];

export const CYCLES = ['monthly', 'quarterly'] as const;
export type Cycle = (typeof CYCLES)[number];

export const BILL_KINDS = ['receivable', 'payable', 'partner_share'] as const;
export type BillKind = (typeof BILL_KINDS)[number];

export const BILL_STATUSES = [
  'open',
  'partial',
  'overdue',
  'settled',
  'written_off',
  'voided',
] as const;
export type BillStatus = (typeof BILL_STATUSES)[number];

export const NOTIFICATION_TYPES = ['bill_due', 'payment_received', 'system'] as const;
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

export const NOTIFICATION_TARGET_TYPES = [
  'bill',
  'store',
  'contract',
  'bill_list',
  'statement',
] as const;
export type NotificationTargetType = (typeof NOTIFICATION_TARGET_TYPES)[number];

export const AUDIT_ACTIONS = [
  'created',
  'updated',
  'deleted',
  'imported',
  'status_changed',
  'stage_changed',
  'generated',
  'repriced',
  'voided',
  'payment_recorded',
  'payment_voided',
  'written_off',
  'write_off_undone',
  'closed',
  'reopened',
] as const;
export type AuditAction = (typeof AUDIT_ACTIONS)[number];
