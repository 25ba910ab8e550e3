import { spawn, spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

if (!existsSync('backend/node_modules')) {
  console.error('The server\'s packages are missing. Run "npm ci --prefix backend".');
  process.exit(1);
}

const tsxPath = require.resolve('tsx/cli');
const setup = spawnSync(process.execPath, [tsxPath, 'dev/setup.ts'], {
  cwd: 'backend',
  stdio: 'inherit',
});
if (setup.status !== 0) process.exit(1);

const server = spawn(
  process.execPath,
  [tsxPath, 'watch', '--clear-screen=false', 'dev/server.ts'],
  {
    cwd: 'backend',
    stdio: ['ignore', 'inherit', 'inherit'],
  },
);

const serverSettings: { PORT?: string } = existsSync('backend/.env')
  ? parseEnv(readFileSync('backend/.env', 'utf8'))
  : {};

// Expo inherits the terminal; without it Expo prints no QR code.
const expo = spawn(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'start', 'dev', ...process.argv.slice(2)],
  {
    stdio: 'inherit',
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_DEV_API_PORT: process.env.PORT ?? serverSettings.PORT,
      ...process.env,
    },
  },
);

function stopChildProcesses(): void {
  server.kill();
  expo.kill();
}

for (const child of [server, expo]) {
  child.on('exit', (exitCode) => {
    process.exitCode ??= exitCode ?? 0;
    stopChildProcesses();
  });
}
process.on('SIGINT', stopChildProcesses);
process.on('SIGTERM', stopChildProcesses);
