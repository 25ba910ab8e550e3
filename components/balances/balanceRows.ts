import type { BillKind } from '@domain/enums';
import type { Balance } from '@/services/api/balances';

export type BalanceRow = Balance & { id: string };

/** Adds the `id` that lists require. The operating company has no `counterpartyId`. */
export function toBalanceRow(kind: BillKind, balance: Balance): BalanceRow {
  return { ...balance, id: balance.counterpartyId ?? kind };
}
