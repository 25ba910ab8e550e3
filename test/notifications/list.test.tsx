import { fireEvent, screen } from 'expo-router/testing-library';
import { POLL_INTERVAL_MS } from '@/hooks/useNotifications';
import { getTargetHref } from '@/utils/notifications';
import { advanceTime, pressButton } from '../support/actions';
import { FakeProblem } from '../support/FakeApi';
import { signInWithNotifications } from '../support/notifications';
import { renderApp } from '../support/renderApp';

const BOLD_STYLE = { fontWeight: '700' };

describe('the list', () => {
  it('shows only unread notifications in bold', async () => {
    const { addNotification } = signInWithNotifications();
    addNotification({ title: 'Old', read: true });
    addNotification({ title: 'New' });

    await renderApp('/notifications');

    expect(await screen.findByText('New')).toHaveStyle(BOLD_STYLE);
    expect(screen.getByText('Old')).not.toHaveStyle(BOLD_STYLE);
  });

  it('has an empty state', async () => {
    signInWithNotifications();

    await renderApp('/notifications');

    expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
  });

  it('hides read notifications under the Unread filter', async () => {
    signInWithNotifications().addNotification({ read: true });
    await renderApp('/notifications');

    fireEvent.press(await screen.findByRole('radio', { name: 'Unread' }));

    expect(await screen.findByText('You have read everything')).toBeOnTheScreen();
  });

  it('shows a notification that the poll finds', async () => {
    const { addNotification } = signInWithNotifications();
    await renderApp('/notifications');
    await screen.findByText('No notifications yet');

    addNotification({ title: 'New' });
    await advanceTime(POLL_INTERVAL_MS);

    expect(await screen.findByText('New')).toBeOnTheScreen();
  });

  it('shows a notification as soon as its push message arrives', async () => {
    const { addNotification } = signInWithNotifications();
    const { pushGateway } = await renderApp('/notifications');
    await screen.findByText('No notifications yet');

    pushGateway.emitMessage(addNotification({ title: 'New' }));

    expect(await screen.findByText('New')).toBeOnTheScreen();
  });
});

describe('pressing a notification', () => {
  it.each([
    ['bill', '/bills/record-id'],
    ['store', '/stores/record-id'],
    ['contract', '/contracts/record-id'],
  ])('opens its %s', async (targetType, expectedPathname) => {
    signInWithNotifications().addNotification({ targetType, targetId: 'record-id' });
    await renderApp('/notifications');

    await pressButton(/Office closed/);

    expect(screen).toHavePathname(expectedPathname);
  });

  it('opens the bill list of a summary with its filters', async () => {
    const { api, addNotification } = signInWithNotifications();
    const targetParams = { kind: 'payable', status: 'overdue', dueDateTo: '2026-03-31' };
    addNotification({ targetType: 'bill_list', targetParams });
    await renderApp('/notifications');

    await pressButton(/Office closed/);

    expect(screen).toHavePathname('/bills/list');
    expect(api.requests).toContainEqual({ signature: 'GET /bills', query: targetParams });
  });

  it('links to a statement with its parameters', () => {
    const params = { kind: 'payable', month: '2026-03' };

    const href = getTargetHref({ targetType: 'statement', targetParams: params });

    expect(href).toEqual({ pathname: '/statements', params });
  });

  it('marks it as read', async () => {
    signInWithNotifications().addNotification();
    await renderApp('/notifications');

    await pressButton(/Office closed/);

    expect(screen.getByText('Office closed')).not.toHaveStyle(BOLD_STYLE);
  });

  it('marks it as read on reconnect if the app is offline', async () => {
    const { api, addNotification } = signInWithNotifications();
    const notification = addNotification();
    await renderApp('/notifications');
    await screen.findByText('Office closed');
    api.isReachable = false;
    await advanceTime(POLL_INTERVAL_MS);

    await pressButton(/Office closed/);
    api.isReachable = true;
    await advanceTime(POLL_INTERVAL_MS);
    await advanceTime(10);

    expect(notification.read).toBe(true);
  });
});

describe('Mark all read', () => {
  it('removes the badge', async () => {
    signInWithNotifications().addNotifications(2);
    await renderApp('/notifications');

    await pressButton('Mark all read');

    expect(screen.queryByLabelText(/unread/)).toBeNull();
  });

  it('reports a failure', async () => {
    const { api, addNotification } = signInWithNotifications();
    addNotification();
    api.addRoute('POST /notifications/read-all', () => {
      throw new FakeProblem(500, 'internal_error');
    });
    await renderApp('/notifications');

    await pressButton('Mark all read');

    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  });

  it('is disabled while the app is offline', async () => {
    const { api, addNotification } = signInWithNotifications();
    addNotification();
    await renderApp('/notifications');
    await screen.findByText('Office closed');

    api.isReachable = false;
    await advanceTime(POLL_INTERVAL_MS);

    expect(screen.getByRole('button', { name: 'Mark all read' })).toBeDisabled();
  });
});

describe('the badge', () => {
  it.each([
    ['finance', 'Notifications'],
    ['admin', 'Menu'],
  ])('of the %s role is on the %s tab', async (role, tabTitle) => {
    signInWithNotifications(role).addNotifications(2);

    await renderApp('/menu');

    expect(await screen.findByLabelText(`${tabTitle}, 2 unread`)).toHaveTextContent(/2/);
  });

  it("is also on the administrator's Menu row", async () => {
    signInWithNotifications('admin').addNotifications(2);

    await renderApp('/menu');

    expect(await screen.findByText('2 unread')).toBeOnTheScreen();
  });

  it('abbreviates a count above 99', async () => {
    signInWithNotifications().addNotifications(100);

    await renderApp('/menu');

    expect(await screen.findByText('99+')).toBeOnTheScreen();
  });
});
