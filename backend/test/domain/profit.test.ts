import { expect, it } from 'vitest';
import { calculateCycleProfit } from '../../src/domain/profit.ts';

it.each([
  [1_000_000, 600_000, 25, 100_000, 300_000],
  [645, 0, 30, 194, 451],
  [10_500, 0, 33.3, 3_497, 7_003],
  [1_000, 0, 16.15, 162, 838],
  [50_000, 80_000, 25, 0, -30_000],
  [10_000_000_000, 0, 99.99, 9_999_000_000, 1_000_000],
])(
  'splits fee %i less payable %i at %d percent into share %i and profit %i',
  (clientFeeCents, payableCents, partnerSharePct, partnerShareCents, profitPerCycleCents) => {
    expect(calculateCycleProfit({ clientFeeCents, payableCents, partnerSharePct })).toEqual({
      partnerShareCents,
      profitPerCycleCents,
    });
  },
);
