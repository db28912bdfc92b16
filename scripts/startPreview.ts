import { spawn } from 'node:child_process';
import { DEMO_PASSWORD, DEMO_PROFILE_NAME } from '../dev/demoLogin';

const port = process.env.PORT ?? '8081';

console.log(`
Foyer preview, unencrypted  http://localhost:${port}
As a fresh install          http://localhost:${port}/?empty
Demo profile                ${DEMO_PROFILE_NAME}
Demo password               ${DEMO_PASSWORD}
`);

const expo = spawn(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'start', 'dev', '--web', '--localhost', '--port', port],
  {
    stdio: 'inherit',
    // Headless mode skips the DevTools download and the mDNS announcement.
    env: { ...process.env, BROWSER: 'none', EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  },
);

for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
