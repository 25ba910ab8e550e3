import { screen } from 'expo-router/testing-library';
import { pressButton } from '../support/actions';
import { buildBillPage } from '../support/builders';
import { FakeProblem } from '../support/FakeApi';
import { renderApp, signInAs } from '../support/renderApp';

it('shows a refusal of `month`, for which the generation dialog has no field', async () => {
  const api = signInAs('finance');
  const params = { month: '2026-01' };
  api.addRoute('GET /bills', () => buildBillPage([]));
  api.addRoute('GET /bills/generation-preview', () => ({ billCount: 2, kinds: [] }));
  api.addRoute('POST /bills/generate', () => {
    throw new FakeProblem(422, 'month_closed', {
      params,
      errors: [{ field: 'month', code: 'month_closed', params }],
    });
  });
  await renderApp('/reconciliation?dialog=generate');
  await screen.findByText('2 bills will be created.');

  await pressButton('Generate');

  expect(await screen.findByText(/^January 2026 is closed/)).toBeOnTheScreen();
});
