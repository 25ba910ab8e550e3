import { formatDecimal } from '../../domain/moneyFormat.ts';
import type { ContractRecord } from './records.ts';
import type { ImportRow } from './rows.ts';

/** Describes each term of `other` that differs from `contract`, which was read from `row`. */
export function listDifferentTerms(
  row: ImportRow,
  contract: ContractRecord,
  other: ContractRecord,
): string[] {
  const descriptions: [keyof ContractRecord, string][] = [
    ['clientId', 'another client'],
    ['storeId', other.storeId ? 'another store' : 'no store'],
    ['parentId', other.parentId ? 'another parent contract' : 'no parent contract'],
    ['startDate', `start date ${other.startDate}`],
    ['endDate', `end date ${other.endDate}`],
    ['cycle', `cycle ${other.cycle}`],
    ['clientFeeCents', `client fee ${formatDecimal(other.clientFeeCents)}`],
    ['payableCents', `payable ${formatDecimal(other.payableCents)}`],
    ['partnerSharePct', `share ${other.partnerSharePct}%`],
  ];
  // A blank cell means the store's partner, which may have changed since an earlier import.
  if (row.values.partner) {
    descriptions.push(['partnerId', other.partnerId ? 'another partner' : 'no partner']);
  }
  return descriptions
    .filter(([field]) => contract[field] !== other[field])
    .map(([, description]) => description);
}
