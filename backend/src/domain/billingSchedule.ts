import {
  addDaysToDate,
  addMonthsToDate,
  countMonthsBetween,
  getLastDayOfMonth,
  getMonthOfDate,
} from './calendar.ts';
import type { Cycle } from './enums.ts';

const MONTHS_PER_CYCLE: Record<Cycle, number> = { monthly: 1, quarterly: 3 };

export interface ContractTerm {
  startDate: string;
  endDate: string;
  cycle: Cycle;
}

export interface ScheduleTerms extends ContractTerm {
  paymentTermDays: number;
  /** Set on imported contracts: cycles of earlier months were billed outside Pactbook. */
  firstBillingMonth?: string | null;
}

export interface BillingCycle {
  startDate: string;
  periodMonth: string;
  dueDate: string;
}

export interface MonthRange {
  fromMonth?: string;
  toMonth?: string;
}

/** Counts from `term.startDate`, so that a short month does not shift the later cycles. */
export function getCycleStartDate(term: Omit<ContractTerm, 'endDate'>, cycleIndex: number): string {
  return addMonthsToDate(term.startDate, cycleIndex * MONTHS_PER_CYCLE[term.cycle]);
}

/** Returns the position of `month` in cycles from the start month; fractional inside a quarter. */
function getCycleOffset(term: ContractTerm, month: string): number {
  return countMonthsBetween(getMonthOfDate(term.startDate), month) / MONTHS_PER_CYCLE[term.cycle];
}

/** Counts the cycles that start before `term.endDate`. */
export function countCycles(term: ContractTerm): number {
  if (term.endDate <= term.startDate) return 0;
  const lastIndex = Math.floor(getCycleOffset(term, getMonthOfDate(term.endDate)));
  return getCycleStartDate(term, lastIndex) < term.endDate ? lastIndex + 1 : lastIndex;
}

/** Lists the cycles that Pactbook bills, limited to the period months in `range` (inclusive). */
export function listBillingCycles(terms: ScheduleTerms, range: MonthRange = {}): BillingCycle[] {
  const firstIndex = Math.ceil(
    Math.max(
      0,
      range.fromMonth ? getCycleOffset(terms, range.fromMonth) : 0,
      terms.firstBillingMonth ? getCycleOffset(terms, terms.firstBillingMonth) : 0,
    ),
  );
  const lastIndex = Math.min(
    countCycles(terms) - 1,
    range.toMonth ? getCycleOffset(terms, range.toMonth) : Infinity,
  );

  const cycles: BillingCycle[] = [];
  for (let index = firstIndex; index <= lastIndex; index += 1) {
    const startDate = getCycleStartDate(terms, index);
    const periodMonth = getMonthOfDate(startDate);
    const dueDate = addDaysToDate(getLastDayOfMonth(periodMonth), terms.paymentTermDays);
    cycles.push({ startDate, periodMonth, dueDate });
  }
  return cycles;
}

/** Returns the date on which the cycle after the last one of `term` would start. */
export function getNextCycleStartDate(term: ContractTerm): string {
  return getCycleStartDate(term, countCycles(term));
}

/** Returns the term that continues `term` with as many cycles, skipping and repeating no month. */
export function getRenewalTerm(term: ContractTerm): ContractTerm {
  const renewal = { startDate: getNextCycleStartDate(term), cycle: term.cycle };
  return { ...renewal, endDate: addDaysToDate(getCycleStartDate(renewal, countCycles(term)), -1) };
}
