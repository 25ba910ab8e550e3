import { fireEvent, screen } from 'expo-router/testing-library';
import { advanceTime, pressButton } from '../support/actions';
import { FakeProblem } from '../support/FakeApi';
import { renderApp } from '../support/renderApp';
import { buildContract, signInWithContract } from './support';

const ACTIONS = [
  'Edit contract',
  'Activate',
  'Renew',
  'End early',
  'Delete draft',
  'Void contract',
];

async function openContract(role, values = {}) {
  const { api, path } = signInWithContract(role, values);
  await renderApp(path);
  await screen.findByText('Terms');
  return api;
}

describe('the contract detail', () => {
  it.each([
    ['admin', { status: 'draft' }, ['Edit contract', 'Activate', 'Delete draft', 'Void contract']],
    ['admin', { status: 'active' }, ['Edit contract', 'Renew', 'End early', 'Void contract']],
    ['admin', { status: 'voided' }, []],
    ['business', { status: 'draft' }, ['Edit contract', 'Delete draft']],
    ['business', { status: 'draft', createdBy: 'other-id' }, ['Edit contract']],
    ['business', { status: 'ended' }, ['Renew']],
    ['business', { status: 'active', renewalId: 'renewal-id', renewalNumber: 'HT-002' }, []],
    ['finance', { status: 'draft' }, ['Activate']],
    ['finance', { status: 'active' }, ['End early']],
    ['partner', { status: 'active' }, []],
  ])('offers %s on %j the actions %j', async (role, values, expectedActions) => {
    await openContract(role, values);

    expect(ACTIONS.filter((name) => screen.queryByRole('button', { name }))).toEqual(
      expectedActions,
    );
  });

  it('shows why an activation was refused', async () => {
    const api = await openContract('finance', { status: 'draft' });
    api.addRoute('POST /contracts/:id/activate', () => {
      const code = 'client_terminated';
      throw new FakeProblem(422, code, { errors: [{ field: 'clientId', code }] });
    });
    await pressButton('Activate');

    await pressButton('Activate');

    expect(await screen.findByRole('alert')).toHaveTextContent(/terminated/);
  });

  it('says that the company keeps the share of a contract without a partner', async () => {
    await openContract('finance', { partnerId: null, partnerName: null });

    expect(screen.getByText(/the company keeps the ¥1,000.00 share/)).toBeOnTheScreen();
  });

  it("shows a parent's children and rolled-up totals", async () => {
    await openContract('finance', {
      children: [buildContract({ number: 'HT-001-A' })],
      totals: {
        clientFeeCents: 24_000_000,
        payableCents: 14_400_000,
        partnerShareCents: 2_400_000,
        profitCents: 7_200_000,
      },
    });

    expect(screen.getByText('HT-001-A')).toBeOnTheScreen();
    expect(screen.getByText('¥72,000.00')).toBeOnTheScreen();
  });

  it('shows the rest of the billing schedule on request', async () => {
    await openContract('finance');
    expect(screen.queryByText('December 2026')).toBeNull();

    await pressButton('Show more');

    expect(screen.getByText('December 2026')).toBeOnTheScreen();
  });

  it('counts the cycles that an early end date drops', async () => {
    await openContract('finance');
    await pressButton('End early');
    await pressButton('End date');

    fireEvent(screen.getByTestId('date-picker'), 'select', '2026-03-15');
    await advanceTime(10);

    expect(screen.getByText(/^9 cycles are dropped/)).toBeOnTheScreen();
  });
});
