import type { Actor } from '../../context.ts';
import { escapeValue } from '../../db/sql.ts';
import { hasPermission } from '../../domain/permissions.ts';
import { buildContractScope } from '../contracts/scope.ts';

/**
 * Returns the SQL condition for the non-voided bills or payments that `user` may read. Only share
 * bills have a partner.
 */
export function buildLedgerScope(user: Actor, tableAlias: string): string {
  if (user.role === 'partner') return `${tableAlias}.partner_id = ${escapeValue(user.partnerId)}`;
  return hasPermission(user.role, 'bill.read') ? 'TRUE' : 'FALSE';
}

/** Returns the SQL condition for the bills that `user` may read, voided ones included. */
export function buildBillScope(user: Actor, tableAlias = '"Bill"'): string {
  const ledgerScope = buildLedgerScope(user, tableAlias);
  if (user.role !== 'partner') return ledgerScope;
  // The contract of a voided share bill may since have gone to another partner.
  return `${ledgerScope} AND (NOT ${tableAlias}.voided OR ${tableAlias}.contract_id IN (
    SELECT id FROM contracts WHERE ${buildContractScope(user, 'contracts')}))`;
}

/** A reason is free text by company staff that may name another partner, so no partner gets it. */
export function canReadReasons(user: Actor): boolean {
  return user.role !== 'partner';
}
