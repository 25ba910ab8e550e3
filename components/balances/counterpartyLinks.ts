import { router } from 'expo-router';
import type { BillKind } from '@domain/enums';
import type { Counterparty } from '@/services/api/balances';

function buildCounterparty(kind: BillKind, counterpartyId?: string | null): Counterparty {
  if (!counterpartyId) return { kind };
  return kind === 'receivable'
    ? { kind, clientId: counterpartyId }
    : { kind, partnerId: counterpartyId };
}

/** The operating company has no `counterpartyId`. */
export function openTransfer(kind: BillKind, counterpartyId?: string | null): void {
  router.push({ pathname: '/transfer', params: buildCounterparty(kind, counterpartyId) });
}

export function openStatement(month: string, kind: BillKind, counterpartyId?: string | null): void {
  router.push({
    pathname: '/statements',
    params: { ...buildCounterparty(kind, counterpartyId), month },
  });
}
