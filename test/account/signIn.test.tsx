import { screen } from 'expo-router/testing-library';
import { configureApi } from '@/services/api/httpClient';
import { advanceTime, fillFields, pressButton } from '../support/actions';
import { buildProfile } from '../support/builders';
import { FakeApi, FakeProblem } from '../support/FakeApi';
import { renderApp } from '../support/renderApp';

const VALID_CODE = '123456';

async function openSignIn(role = 'business') {
  const api = new FakeApi(buildProfile(role));
  api.addRoute('POST /auth/code', () => undefined);
  api.addRoute('POST /auth/verify', ({ body }) => {
    if (body.code === VALID_CODE) return { token: 'token', user: api.user };
    throw new FakeProblem(422, 'wrong_code', { errors: [{ field: 'code', code: 'wrong_code' }] });
  });
  configureApi({ baseURL: 'http://localhost', adapter: api.adapter });
  await renderApp();
  return api;
}

async function requestCode() {
  await fillFields({ 'Work e-mail': 'li@example.com' });
  await pressButton('Send code');
}

async function enterCode(code) {
  await fillFields({ 'Sign-in code': code });
  await advanceTime(10);
}

it.each([
  ['admin', '/overview'],
  ['business', '/overview'],
  ['finance', '/reconciliation'],
  ['engineer', '/stores'],
  ['partner', '/overview'],
])('opens the home screen of the %s role', async (role, expectedPathname) => {
  await openSignIn(role);
  await requestCode();

  await enterCode(VALID_CODE);

  expect(screen).toHavePathname(expectedPathname);
});

it.each([
  ['an unknown e-mail', 404, 'no_account', 'No account; ask an administrator.'],
  [
    'a disabled account',
    403,
    'account_disabled',
    'This account is disabled. Ask an administrator.',
  ],
])('refuses %s', async (_description, status, code, expectedMessage) => {
  const api = await openSignIn();
  api.addRoute('POST /auth/code', () => Promise.reject(new FakeProblem(status, code)));

  await requestCode();

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Sign-in code')).toBeNull();
});

it('refuses a wrong code', async () => {
  await openSignIn();
  await requestCode();

  await enterCode('000000');

  expect(screen.getByText('That code is not right. Check the latest e-mail.')).toBeOnTheScreen();
});

it('accepts the valid code after a wrong one', async () => {
  await openSignIn();
  await requestCode();
  await enterCode('000000');

  await enterCode(VALID_CODE);

  expect(screen).toHavePathname('/overview');
});

it('says so when the server is unreachable', async () => {
  const api = await openSignIn();
  api.isReachable = false;

  await requestCode();

  expect(screen.getByText(/^The server could not be reached/)).toBeOnTheScreen();
});
