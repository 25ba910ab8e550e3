import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { test as base, expect } from '@playwright/test';

async function readSignInCode(stack, email) {
  const messages = await (await fetch(`${stack.appUrl}/mail`)).json();
  return messages.findLast(({ to }) => to === email).text.match(/\d{6}/)[0];
}

function createApiClient(stack, token?) {
  async function sendRequest(method, apiPath, body?) {
    const response = await fetch(`${stack.apiUrl}${apiPath}`, {
      method,
      headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${token}` },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${apiPath} failed: ${text}`);
    return text ? JSON.parse(text) : undefined;
  }
  return {
    get: (apiPath) => sendRequest('GET', apiPath),
    post: (apiPath, body?) => sendRequest('POST', apiPath, body),
    patch: (apiPath, body) => sendRequest('PATCH', apiPath, body),
  };
}

/** A `login` is the part of a test login before `@example.com`, such as `finance`. */
export const test = base.extend({
  /** The addresses of this test's own server, which starts with only the test logins. */
  stack: async ({}, provide) => {
    const child = fork('test/support/e2eStack.ts', [path.resolve('dev/dist')], {
      cwd: 'backend',
      execArgv: ['--import', 'tsx'],
    });
    const exit = once(child, 'exit');
    const [addresses] = await Promise.race([once(child, 'message'), exit]);
    expect(addresses, 'e2eStack.ts exited before it was ready').toHaveProperty('apiUrl');
    await provide(addresses);
    child.disconnect();
    await exit;
  },

  /** Returns an API client that is signed in as `login`, for arranging data. */
  connectApi: async ({ stack }, provide) => {
    await provide(async (login) => {
      const email = `${login}@example.com`;
      const api = createApiClient(stack);
      await api.post('/auth/code', { email });
      const { token } = await api.post('/auth/verify', {
        email,
        code: await readSignInCode(stack, email),
      });
      return createApiClient(stack, token);
    });
  },

  /** Signs in through the Sign-in screen that `page` shows. */
  signIn: async ({ stack }, provide) => {
    await provide(async (page, login) => {
      const email = `${login}@example.com`;
      await page.getByRole('textbox').fill(email);
      await page.keyboard.press('Enter');
      const codeInput = page.getByRole('textbox', { name: /Sign-in code|验证码/ });
      await codeInput.waitFor();
      await codeInput.fill(await readSignInCode(stack, email));
      await codeInput.waitFor({ state: 'detached' });
    });
  },

  /** Opens the app in a new browser context and, given a `login`, signs in. */
  openApp: async ({ browser, stack, signIn }, provide) => {
    const contexts = [];
    const pageErrors = [];
    await provide(async (login, contextOptions = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      await context.addInitScript(
        (apiUrl) => localStorage.setItem('pactbook.dev.apiUrl', apiUrl),
        stack.apiUrl,
      );
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      await page.goto(stack.appUrl);
      if (login) await signIn(page, login);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});
