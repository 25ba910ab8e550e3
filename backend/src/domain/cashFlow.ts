import type { BillKind } from './enums.ts';

export const CASH_FLOWS = ['income', 'expense'] as const;
export type CashFlow = (typeof CASH_FLOWS)[number];

export const KINDS_BY_CASH_FLOW: Record<CashFlow, [BillKind, ...BillKind[]]> = {
  income: ['receivable'],
  expense: ['payable', 'partner_share'],
};

export interface KindAmount {
  kind: BillKind;
  amountCents: number;
}

export interface CashFigures {
  incomeCents: number;
  expenseCents: number;
  profitCents: number;
}

export function sumField<Field extends string>(
  rows: Record<NoInfer<Field>, number>[],
  field: Field,
): number {
  return rows.reduce((sum, row) => sum + row[field], 0);
}

function sumCashFlow(amounts: KindAmount[], cashFlow: CashFlow): number {
  const matchingAmounts = amounts.filter(({ kind }) => KINDS_BY_CASH_FLOW[cashFlow].includes(kind));
  return sumField(matchingAmounts, 'amountCents');
}

export function calculateCashFigures(amounts: KindAmount[]): CashFigures {
  const incomeCents = sumCashFlow(amounts, 'income');
  const expenseCents = sumCashFlow(amounts, 'expense');
  return { incomeCents, expenseCents, profitCents: incomeCents - expenseCents };
}

export function sumCashFigures(figures: CashFigures[]): CashFigures {
  return {
    incomeCents: sumField(figures, 'incomeCents'),
    expenseCents: sumField(figures, 'expenseCents'),
    profitCents: sumField(figures, 'profitCents'),
  };
}
