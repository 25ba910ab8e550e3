import { describe, expect, it } from 'vitest';
import { createUser } from '../support/factories.ts';
import {
  runEntryPoint,
  setUpProcessTests,
  signInByMail,
  startServerProcess,
} from '../support/serverProcess.ts';

setUpProcessTests();

function runCreateAdmin(...commandArguments) {
  return runEntryPoint('cli/createAdmin.ts', { commandArguments });
}

describe('create-admin', () => {
  it('creates an administrator who can sign in', async () => {
    const { exitCode } = await runCreateAdmin('--email', 'Li@Example.com', '--name', '李明');

    const { user } = await signInByMail(await startServerProcess(), 'li@example.com');

    expect(exitCode).toBe(0);
    expect(user).toMatchObject({ role: 'admin', displayName: '李明' });
  });

  it('refuses an e-mail address that has an account', async () => {
    const { email } = await createUser('finance');

    const result = await runCreateAdmin('--email', email, '--name', 'Li Ming');

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: `email ${email} already has an account\n`,
    });
  });

  it('prints the usage when an option is missing', async () => {
    const result = await runCreateAdmin('--email', 'li@example.com');

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringMatching(/^Usage: /) });
  });
});
