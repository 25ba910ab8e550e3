import { screen } from 'expo-router/testing-library';
import { HEALTH_CHECK_INTERVAL_MS } from '@/hooks/useConnectivityMonitor';
import { getToday } from '@/utils/companyTime';
import { advanceTime, fillFields, pressButton } from '../support/actions';
import { FakeProblem } from '../support/FakeApi';
import { restartApp } from '../support/renderApp';
import { openPaymentDialog } from './support';

async function payWithLostResponse() {
  const { api, bill } = await openPaymentDialog();
  await fillFields({ Amount: '4000' });
  api.dropsNextWriteResponse = true;
  await pressButton('Save');
  return { api, bill };
}

function restartAppNextDay() {
  jest.setSystemTime(Date.now() + 24 * 3_600_000);
  return restartApp();
}

describe('a payment whose response was lost', () => {
  it('is recorded once when it is retried after a reconnect', async () => {
    const { bill } = await payWithLostResponse();
    await advanceTime(HEALTH_CHECK_INTERVAL_MS);

    await pressButton('Save');

    expect(await screen.findByText('Payment recorded')).toBeOnTheScreen();
    expect(bill.payments).toHaveLength(1);
  });

  it('is recorded once when it is retried after an app kill, on the next day', async () => {
    const { bill } = await payWithLostResponse();
    await restartAppNextDay();

    await pressButton('Save');

    expect(await screen.findByText('Payment recorded')).toBeOnTheScreen();
    expect(bill.payments).toHaveLength(1);
  });

  it('is reported as saved when it is retried with another amount', async () => {
    const { bill } = await payWithLostResponse();
    await restartApp();
    await fillFields({ Amount: '5000' });

    await pressButton('Save');

    expect(screen.getByRole('status')).toHaveTextContent(/earlier attempt was saved after all/);
    expect(bill.paidCents).toBe(400_000);
  });

  describe('and that was then voided', () => {
    async function repeatVoidedPayment() {
      const { api, bill } = await payWithLostResponse();
      api.changeRecord(bill, { paidCents: 0, balanceCents: 1_000_000, payments: [] });
      await restartApp();
      await pressButton('Save');
      return bill;
    }

    it('is not reported as recorded when it is sent again', async () => {
      await repeatVoidedPayment();

      expect(screen.getByRole('status')).toHaveTextContent(/earlier attempt was saved after all/);
    });

    it('is recorded anew when the user saves after that warning', async () => {
      const bill = await repeatVoidedPayment();

      await pressButton('Save');

      expect(bill.paidCents).toBe(400_000);
    });
  });

  it('stays unconfirmed after a refusal that precedes the idempotency check', async () => {
    const { api } = await payWithLostResponse();
    await restartApp();
    await screen.findByLabelText('Amount');
    jest
      .spyOn(api, 'handleRequest')
      .mockRejectedValueOnce(new FakeProblem(400, 'malformed_request'));
    await pressButton('Save');

    await restartApp();

    expect(await screen.findByText(/Your last attempt got no answer/)).toBeOnTheScreen();
  });
});

it("keeps an unsent payment's date through a conflict on the next day", async () => {
  const { api, bill } = await openPaymentDialog();
  const paidOn = getToday();
  await fillFields({ Amount: '4000' });
  api.isReachable = false;
  await pressButton('Save');
  api.isReachable = true;
  api.changeRecord(bill, {});
  await restartAppNextDay();
  await pressButton('Save');
  await restartApp();

  await pressButton('Save');

  expect(getToday()).not.toBe(paidOn);
  expect(bill.payments).toMatchObject([{ paidOn }]);
});
