import { fireEvent, screen } from 'expo-router/testing-library';
import { BarChart } from 'react-native-gifted-charts';
import { listMonths } from '@domain/calendar';
import { colors } from '@/constants/theme';
import { advanceTime, pressButton } from '../support/actions';
import { buildBillPage } from '../support/builders';
import { renderApp, signInAs } from '../support/renderApp';

const ZERO_FIGURES = { incomeCents: 0, expenseCents: 0, profitCents: 0 };
const PROFIT_FIGURES = { incomeCents: 1_000_000, expenseCents: 700_000, profitCents: 300_000 };
const LOSS_FIGURES = { incomeCents: 50_000, expenseCents: 80_001, profitCents: -30_001 };

/** Opens a report in which only the last month, March 2026, has `figures`. */
async function openReport(figures) {
  const api = signInAs('finance');
  const lastMonth = { month: '2026-03', ...figures };
  const emptyMonths = listMonths('2025-04', '2026-02').map((month) => ({ month, ...ZERO_FIGURES }));
  api.addRoute('GET /reports', () => ({ ...lastMonth, months: [...emptyMonths, lastMonth] }));
  api.addRoute('GET /bills', () => buildBillPage([]));
  await renderApp('/reports');
  return api;
}

it.each([
  ['¥3,000.00', PROFIT_FIGURES],
  ['-¥300.01', LOSS_FIGURES],
])('draws a profit bar that equals the profit card of %s', async (cardText, figures) => {
  await openReport(figures);

  expect(await screen.findByText(cardText)).toBeOnTheScreen();
  const bars = screen.UNSAFE_getAllByType(BarChart).flatMap(({ props }) => props.data);
  expect(bars.findLast(({ frontColor }) => frontColor === colors.profit).value).toBe(
    figures.profitCents,
  );
});

it("opens the bills paid in a month from that month's labelled target", async () => {
  await openReport(PROFIT_FIGURES);

  await pressButton('March 2026: income ¥10,000.00, expense ¥7,000.00, profit ¥3,000.00');

  expect(await screen.findByRole('radio', { name: 'Paid in Mar' })).toBeChecked();
});

it('shows the empty state for 12 months without payments', async () => {
  await openReport(ZERO_FIGURES);

  expect(await screen.findByText('No bills in this period')).toBeOnTheScreen();
});

it("shows the forecast's totals without the cash figures", async () => {
  const api = await openReport(LOSS_FIGURES);
  const months = listMonths('2026-04', '2027-03').map((month) => ({ month, ...PROFIT_FIGURES }));
  api.addRoute('GET /reports/forecast', () => ({ months }));

  fireEvent.press(await screen.findByRole('tab', { name: 'Forecast' }));
  await advanceTime(10);

  expect(await screen.findByText('¥36,000.00')).toBeOnTheScreen();
  expect(screen.queryByText('-¥300.01')).not.toBeOnTheScreen();
});
