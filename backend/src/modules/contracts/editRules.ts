// Rules on editing a contract that has bills. They run no query.
import { listBillingCycles } from '../../domain/billingSchedule.ts';
import { getMonthOfDate } from '../../domain/calendar.ts';
import type { BillKind } from '../../domain/enums.ts';
import { listScheduledBills, type BillableContract } from '../../domain/scheduledBills.ts';
import { BusinessRuleError } from '../../http/problems.ts';

export const LOCKABLE_FIELDS = ['clientId', 'storeId', 'startDate', 'cycle', 'partnerId'] as const;
type LockableField = (typeof LOCKABLE_FIELDS)[number];

const PRICE_FIELDS = [
  'clientFeeCents',
  'payableCents',
  'partnerSharePct',
  'paymentTermDays',
] as const;

interface Terms extends BillableContract {
  clientId: string;
  storeId: string | null;
}

interface ExistingBill {
  kind: BillKind;
  periodMonth: string;
  voided: boolean;
  generationId: string | null;
}

/** Any bill, even a voided one, locks all but the partner, which a non-voided share bill locks. */
export function listLockedFields(bills: ExistingBill[]): LockableField[] {
  if (bills.length === 0) return [];
  const hasShareBill = bills.some(({ kind, voided }) => kind === 'partner_share' && !voided);
  return LOCKABLE_FIELDS.filter((field) => field !== 'partnerId' || hasShareBill);
}

export function hasPriceChange(oldTerms: Terms, newTerms: Terms): boolean {
  return PRICE_FIELDS.some((field) => oldTerms[field] !== newTerms[field]);
}

function getBillKey({ periodMonth, kind }: Pick<ExistingBill, 'periodMonth' | 'kind'>): string {
  return `${periodMonth} ${kind}`;
}

/** A bill up to `month` that was generated after the edit would get the new amounts too early. */
function assertBilledThrough(month: string, terms: Terms, bills: ExistingBill[]): void {
  const billedKeys = new Set(bills.map(getBillKey));
  const missingBill = listScheduledBills(terms, { toMonth: month }).find(
    (bill) => !billedKeys.has(getBillKey(bill)),
  );
  if (missingBill) {
    throw new BusinessRuleError(
      'unbilled_cycle',
      `The amounts cannot change before the ${missingBill.kind} bill of ${missingBill.periodMonth} is generated`,
      { params: { month: missingBill.periodMonth } },
    );
  }
}

/** Generation skips a month that has a bill made by hand, so a new cycle there would go unbilled. */
function assertNoManualBillInNewCycles(
  oldTerms: Terms,
  newTerms: Terms,
  bills: ExistingBill[],
): void {
  const newMonths = listBillingCycles(newTerms)
    .filter(({ startDate }) => startDate >= oldTerms.endDate)
    .map(({ periodMonth }) => periodMonth);
  const manualBill = bills.find(
    (bill) => !bill.generationId && !bill.voided && newMonths.includes(bill.periodMonth),
  );
  if (manualBill) {
    throw new BusinessRuleError(
      'manual_bill_in_extension',
      `endDate ${newTerms.endDate} adds a cycle in ${manualBill.periodMonth}, which has a manual bill`,
      { field: 'endDate', params: { month: manualBill.periodMonth } },
    );
  }
}

export function assertBillsAllowEdit(
  oldTerms: Terms,
  newTerms: Terms,
  bills: ExistingBill[],
  today: string,
): void {
  if (bills.length === 0) return;
  const field = listLockedFields(bills).find((name) => oldTerms[name] !== newTerms[name]);
  if (field) {
    throw new BusinessRuleError(
      field === 'partnerId' ? 'locked_by_share_bills' : 'locked_by_bills',
      `${field} cannot change because bills depend on it`,
      { field },
    );
  }
  if (newTerms.endDate < oldTerms.endDate) {
    throw new BusinessRuleError(
      'end_date_shortened',
      `endDate ${newTerms.endDate} is before ${oldTerms.endDate}; only ending the contract shortens it`,
      { field: 'endDate' },
    );
  }
  assertNoManualBillInNewCycles(oldTerms, newTerms, bills);
  if (hasPriceChange(oldTerms, newTerms)) {
    assertBilledThrough(getMonthOfDate(today), newTerms, bills);
  }
}

/**
 * Lists the months in which the edit schedules a bill that generation will not create, because a
 * voided bill of that kind exists. Finance has to replace it by hand.
 */
export function listMonthsNeedingReplacement(
  oldTerms: Terms,
  newTerms: Terms,
  bills: ExistingBill[],
): string[] {
  const oldKeys = new Set(listScheduledBills(oldTerms).map(getBillKey));
  const hasNewPartner = newTerms.partnerId !== oldTerms.partnerId;
  const months = listScheduledBills(newTerms)
    .filter((scheduledBill) => {
      const key = getBillKey(scheduledBill);
      const isNew = !oldKeys.has(key) || (hasNewPartner && scheduledBill.kind === 'partner_share');
      const existingBills = bills.filter((bill) => getBillKey(bill) === key);
      return isNew && existingBills.length > 0 && existingBills.every(({ voided }) => voided);
    })
    .map(({ periodMonth }) => periodMonth);
  return [...new Set(months)];
}
