import { fireEvent, screen } from 'expo-router/testing-library';
import * as profitCardModule from '@/components/contracts/ProfitCard';
import * as fieldFrameModule from '@/components/form/FieldFrame';
import * as screenModule from '@/components/shared/Screen';
import { colors } from '@/constants/theme';
import { advanceTime, fillFields, pressButton } from '../support/actions';
import { buildPage, FakeProblem } from '../support/FakeApi';
import { renderApp, signInAs } from '../support/renderApp';
import { signInWithContract } from './support';

describe('the new contract form', () => {
  it('renders only the edited field and the preview on a keystroke', async () => {
    const renderField = jest.spyOn(fieldFrameModule, 'FieldFrame');
    const renderPreview = jest.spyOn(profitCardModule, 'ProfitCard');
    const renderScreen = jest.spyOn(screenModule, 'Screen');
    signInAs('business');
    await renderApp('/contracts/new');
    await fillFields({ 'Client fee': '1000', Payable: '600' });
    for (const spy of [renderField, renderPreview, renderScreen]) spy.mockClear();

    await fillFields({ 'Client fee': '10000' });

    expect(renderField.mock.calls.map(([props]) => props.label)).toEqual(['Client fee']);
    expect(renderPreview).toHaveBeenCalledTimes(1);
    expect(renderScreen).not.toHaveBeenCalled();
  });

  it('shows a negative profit in red, with a warning', async () => {
    signInAs('business');
    await renderApp('/contracts/new');

    await fillFields({ 'Client fee': '500', Payable: '800' });

    expect(screen.getByText('-¥300.00')).toHaveStyle({ color: colors.danger });
    expect(screen.getByRole('alert')).toHaveTextContent(/This contract makes a loss/);
  });

  it("starts with the default share of the store's partner", async () => {
    signInAs('business').addRoute('GET /stores/:id', ({ id }) => ({
      id,
      name: 'Harbor Road',
      clientId: 'client-id',
      clientName: 'Sample Foods',
      partnerId: 'partner-record-id',
      partnerName: 'Eastbridge',
      partnerDefaultSharePct: 33.3,
    }));

    await renderApp('/contracts/new?storeId=store-id');

    expect(await screen.findByLabelText('Partner share (%)')).toHaveDisplayValue('33.3');
  });

  it('fills in the default share of a picked partner', async () => {
    signInAs('business').addRoute('GET /partners', () =>
      buildPage([{ id: 'partner-record-id', name: 'Eastbridge', defaultSharePct: 16.15 }]),
    );
    await renderApp('/contracts/new');
    await pressButton('Partner');

    fireEvent.press(await screen.findByRole('radio', { name: /Eastbridge/ }));
    await advanceTime(10);

    expect(screen.getByLabelText('Partner share (%)')).toHaveDisplayValue('16.15');
  });
});

describe('the edit form', () => {
  it('saves a negative profit and leaves the other terms exact', async () => {
    const terms = { clientFeeCents: 10_501, partnerSharePct: 16.15, paymentTermDays: 30 };
    const { api, contract, path } = signInWithContract('admin', terms);
    api.addRoute('PATCH /contracts/:id', ({ body }) => api.changeRecord(contract, body));
    await renderApp(path);
    await pressButton('Edit contract');
    await fillFields({ Payable: '800' });

    await pressButton('Save');

    expect(contract).toMatchObject({ ...terms, payableCents: 80_000 });
  });

  it('disables the fields that bills lock, and says why', async () => {
    const lockedFields = ['clientId', 'storeId', 'startDate', 'cycle', 'partnerId'];

    await renderApp(`${signInWithContract('admin', { lockedFields }).path}/edit`);

    expect(await screen.findByText(/^This contract has bills/)).toBeOnTheScreen();
    for (const name of ['Client', 'Store', 'Start date', 'Partner']) {
      expect(screen.getByRole('button', { name })).toBeDisabled();
    }
    expect(screen.queryByRole('radio', { name: 'Quarterly' })).toBeNull();
  });

  it('names the unbilled month that blocks new amounts', async () => {
    const { api, path } = signInWithContract('admin');
    api.addRoute('PATCH /contracts/:id', () => {
      throw new FakeProblem(422, 'unbilled_cycle', { params: { month: '2026-03' } });
    });
    await renderApp(`${path}/edit`);
    await fillFields({ 'Client fee': '12000' });

    await pressButton('Save');

    expect(await screen.findByText(/March 2026 is not fully billed/)).toBeOnTheScreen();
  });
});

describe('the renewal form', () => {
  it('starts with the next term and no number', async () => {
    await renderApp(`${signInWithContract('business').path}/renew`);

    expect(await screen.findByLabelText('Contract number')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Start date')).toHaveTextContent(/^1 Jan 2027/);
    expect(screen.getByLabelText('End date')).toHaveTextContent(/^31 Dec 2027/);
  });

  it("warns if the renewal leaves the contract's parent", async () => {
    const { path } = signInWithContract('business', {
      parentId: 'parent-id',
      parentNumber: 'HT-MAIN',
    });

    await renderApp(`${path}/renew`);

    expect(await screen.findByText(/HT-MAIN does not cover the new term/)).toBeOnTheScreen();
  });
});
