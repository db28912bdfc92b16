import { spawn } from 'node:child_process';
import { DEMO_PASSWORD, DEMO_PROFILE_NAME } from '../dev/demoLogin';

const port = process.env.PORT ?? '8081';
const expoOptions = ['--web', '--localhost', '--port', port, ...process.argv.slice(2)];

console.log(`
Foyer preview, unencrypted  http://localhost:${port}
As a fresh install          http://localhost:${port}/?empty
Long names, large amounts   http://localhost:${port}/?extreme
Demo profile                ${DEMO_PROFILE_NAME}
Demo password               ${DEMO_PASSWORD}
`);

const expo = spawn(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'start', 'dev', ...expoOptions],
  {
    stdio: 'inherit',
    // Headless mode skips the DevTools download and the mDNS announcement.
    env: { ...process.env, BROWSER: 'none', EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  },
);

for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
