// Runs the production entry points as child processes, on the calling test file's database.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import supertest from 'supertest';
import { beforeEach, onTestFinished, vi } from 'vitest';
import { clock, config, setUpTestServer } from './server.ts';
import { startSmtpServer } from './smtpServer.ts';

const SOURCE_DIRECTORY = path.resolve(import.meta.dirname, '../../src');
const APP_TIMEOUT_MS = 10_000;
const TEST_TIMEOUT_MS = 120_000;

export const WAIT_OPTIONS = { timeout: 60_000, interval: 20 };

/** Like `setUpTestServer`, but the factories use the system time, as the child processes do. */
export function setUpProcessTests() {
  vi.setConfig({ testTimeout: TEST_TIMEOUT_MS });
  setUpTestServer();
  beforeEach(() => clock.setNow(new Date()));
}

function spawnEntryPoint(entryPoint, commandArguments, settings) {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPoint, ...commandArguments], {
    // Unlike its parent, this directory has no .env file.
    cwd: SOURCE_DIRECTORY,
    env: {
      USER: process.env.USER,
      DATABASE_URL: config.databaseUrl,
      SMTP_URL: config.smtpUrl,
      MAIL_FROM: config.mailFrom,
      UPLOAD_DIR: config.uploadDirectory,
      PORT: '0',
      ...settings,
    },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text) => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text) => (output.stderr += text));
  const exit = once(child, 'close').then(([exitCode]) => exitCode);

  function stop(signal) {
    child.kill(signal);
    return exit;
  }
  onTestFinished(() => stop('SIGKILL'));
  const isRunning = () => child.exitCode === null && child.signalCode === null;
  return { output, exit, stop, isRunning };
}

/** Runs `entryPoint`, a path in src/, until it exits. */
export async function runEntryPoint(entryPoint, { commandArguments = [], settings = {} } = {}) {
  const { output, exit } = spawnEntryPoint(entryPoint, commandArguments, settings);
  return { exitCode: await exit, ...output };
}

/** Starts a server process with its own SMTP server. Both stop when the test ends. */
export async function startServerProcess(settings = {}) {
  const smtpServer = await startSmtpServer();
  onTestFinished(smtpServer.close);
  const { output, stop, isRunning } = spawnEntryPoint('server.ts', [], {
    SMTP_URL: smtpServer.url,
    ...settings,
  });

  function listLogEntries() {
    const completeLines = output.stdout.split('\n').slice(0, -1);
    return completeLines.map((line) => JSON.parse(line));
  }

  function waitForLogEntry(message) {
    return vi.waitUntil(() => {
      if (!isRunning()) throw new Error(`The server exited: ${output.stdout}${output.stderr}`);
      return listLogEntries().find(({ msg }) => msg === message);
    }, WAIT_OPTIONS);
  }

  const { address } = await waitForLogEntry('Server is listening');
  const url = `http://127.0.0.1:${address.port}`;

  /** Returns a supertest agent whose requests fail after the app's timeout. */
  function requestAs(user?) {
    const agent = supertest.agent(url).timeout(APP_TIMEOUT_MS);
    return user ? agent.auth(user.token, { type: 'bearer' }) : agent;
  }

  const { messages } = smtpServer;
  return { url, output, messages, requestAs, listLogEntries, waitForLogEntry, stop, isRunning };
}

/** Signs in through the code that `server` mails, and returns the session with that `code`. */
export async function signInByMail(server, email) {
  await server.requestAs().post('/auth/code').send({ email }).expect(204);
  const [code] = server.messages.at(-1).text.match(/\d{6}/);
  const response = await server.requestAs().post('/auth/verify').send({ email, code }).expect(200);
  return { ...response.body, code };
}
