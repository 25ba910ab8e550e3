import { fireEvent, screen } from 'expo-router/testing-library';
import { advanceTime, fillFields, pressButton } from '../support/actions';
import { signInWithNotifications } from '../support/notifications';
import { renderApp } from '../support/renderApp';

/** Opens the form with a title and a message, and returns the request bodies that it sends. */
async function openFilledForm() {
  const sentBodies = [];
  signInWithNotifications('admin').api.addRoute('POST /notifications', ({ body }) => {
    sentBodies.push(body);
    return { ...body, recipientCount: 7 };
  });
  await renderApp('/menu');
  await pressButton('Send message');
  await fillFields({ Title: 'Office closed', Message: 'Back on Monday.' });
  return sentBodies;
}

async function toggleRoles(names) {
  for (const name of names) {
    fireEvent.press(screen.getByRole('checkbox', { name }));
    await advanceTime(0);
  }
}

it('sends the message to the selected roles', async () => {
  const sentBodies = await openFilledForm();
  await toggleRoles(['Administrator', 'Partner', 'Engineer']);

  await pressButton('Send');

  expect(sentBodies).toEqual([
    { title: 'Office closed', body: 'Back on Monday.', roles: ['finance', 'business'] },
  ]);
});

it('reports the number of recipients', async () => {
  await openFilledForm();

  await pressButton('Send');

  expect(await screen.findByText('Message sent to 7 people')).toBeOnTheScreen();
});

it('requires at least one role', async () => {
  await openFilledForm();
  await toggleRoles(['Administrator', 'Finance', 'Business', 'Partner', 'Engineer']);

  await pressButton('Send');

  expect(await screen.findByText('Choose at least one role.')).toBeOnTheScreen();
});

it('is not in the Menu of another role', async () => {
  signInWithNotifications('finance');

  await renderApp('/menu');
  await screen.findByText('Settings');

  expect(screen.queryByText('Send message')).toBeNull();
});
