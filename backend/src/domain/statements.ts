export const STATEMENT_LINE_TYPES = ['bill', 'payment', 'write_off'] as const;
export type StatementLineType = (typeof STATEMENT_LINE_TYPES)[number];

export const REVIEW_DECISIONS = ['confirmed', 'disputed'] as const;
export type ReviewDecision = (typeof REVIEW_DECISIONS)[number];

/** `outdated` means that the figures changed after the partner's decision. */
export const REVIEW_STATUSES = [...REVIEW_DECISIONS, 'outdated'] as const;
export type ReviewStatus = (typeof REVIEW_STATUSES)[number];

export interface StatementFigures {
  openingBalanceCents: number;
  billedCents: number;
  paidCents: number;
  writtenOffCents: number;
  closingBalanceCents: number;
}

/** A sum of one counterparty's lines of one type and month. */
export interface LineTotal {
  type: StatementLineType;
  month: string;
  amountCents: number;
}

export function getBalanceChangeCents({ type, amountCents }: Omit<LineTotal, 'month'>): number {
  return type === 'bill' ? amountCents : -amountCents;
}

/** `totals` covers at least `month` and every earlier month. */
export function calculateStatementFigures(totals: LineTotal[], month: string): StatementFigures {
  let openingBalanceCents = 0;
  const monthCents = { bill: 0, payment: 0, write_off: 0 };
  for (const total of totals) {
    if (total.month < month) openingBalanceCents += getBalanceChangeCents(total);
    if (total.month === month) monthCents[total.type] += total.amountCents;
  }
  const { bill: billedCents, payment: paidCents, write_off: writtenOffCents } = monthCents;
  const closingBalanceCents = openingBalanceCents + billedCents - paidCents - writtenOffCents;
  return { openingBalanceCents, billedCents, paidCents, writtenOffCents, closingBalanceCents };
}
