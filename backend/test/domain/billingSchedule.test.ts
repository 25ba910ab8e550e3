import { expect, it } from 'vitest';
import { listBillingCycles } from '../../src/domain/billingSchedule.ts';

const TERMS = {
  startDate: '2026-02-15',
  endDate: '2027-02-14',
  cycle: 'quarterly',
  paymentTermDays: 0,
};

function listPeriodMonths(terms, range?) {
  return listBillingCycles({ ...TERMS, ...terms }, range).map(({ periodMonth }) => periodMonth);
}

it.each([
  ['2026-01-01', '2026-12-31', 'monthly', 12, '2026-01', '2026-12'],
  ['2026-01-15', '2027-01-15', 'monthly', 12, '2026-01', '2026-12'],
  ['2026-01-15', '2027-01-16', 'monthly', 13, '2026-01', '2027-01'],
  ['2026-01-31', '2026-05-30', 'monthly', 4, '2026-01', '2026-04'],
  ['2026-02-15', '2027-02-14', 'quarterly', 4, '2026-02', '2026-11'],
  ['2026-03-01', '2026-03-02', 'quarterly', 1, '2026-03', '2026-03'],
])(
  'bills %s to %s, %s, in %i cycles from %s to %s',
  (startDate, endDate, cycle, count, firstMonth, lastMonth) => {
    const months = listPeriodMonths({ startDate, endDate, cycle });

    expect([months.length, months[0], months.at(-1)]).toEqual([count, firstMonth, lastMonth]);
  },
);

it('clamps a cycle to a short month without shifting the later cycles', () => {
  const cycles = listBillingCycles({
    ...TERMS,
    startDate: '2026-01-31',
    endDate: '2026-05-30',
    cycle: 'monthly',
  });

  expect(cycles.map(({ startDate }) => startDate)).toEqual([
    '2026-01-31',
    '2026-02-28',
    '2026-03-31',
    '2026-04-30',
  ]);
});

it('bills a quarterly contract every third month', () => {
  expect(listPeriodMonths({})).toEqual(['2026-02', '2026-05', '2026-08', '2026-11']);
});

it('limits the cycles to a month range', () => {
  expect(listPeriodMonths({}, { fromMonth: '2026-03', toMonth: '2026-10' })).toEqual([
    '2026-05',
    '2026-08',
  ]);
});

it('skips the cycles before firstBillingMonth', () => {
  expect(listPeriodMonths({ firstBillingMonth: '2026-08' })).toEqual(['2026-08', '2026-11']);
});

it.each([
  [0, '2026-02-28'],
  [30, '2026-03-30'],
])('sets the due date %i days after the end of the period month', (paymentTermDays, dueDate) => {
  expect(listBillingCycles({ ...TERMS, paymentTermDays })[0].dueDate).toBe(dueDate);
});
