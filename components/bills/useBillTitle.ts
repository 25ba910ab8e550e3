import { useCurrentUser } from '@/context/CurrentUserContext';
import type { Bill } from '@/services/api/bills';

/** A share bill is named after its partner, except for that partner, who sees the client. */
export function useBillTitle(bill: Bill): string {
  const isPartner = useCurrentUser().role === 'partner';
  return isPartner ? bill.clientName : (bill.partnerName ?? bill.clientName);
}
