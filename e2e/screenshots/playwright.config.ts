import { join } from 'node:path';
import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  portrait: { width: 820, height: 1180 },
  landscape: { width: 1180, height: 820 },
};
const LOCALES = { en: 'en-GB', fr: 'fr-FR' };

// The default differs from that of `npm run dev`, whose development bundle is much slower.
const port = process.env.PORT ?? '8082';
const baseURL = `http://localhost:${port}`;

/** One project per size and language: `npm run screenshots -- --project phone-fr`. */
export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  outputDir: '../../test-results/screenshots',
  fullyParallel: true,
  workers: '75%',
  use: { ...baseConfig.use, baseURL, contextOptions: { reducedMotion: 'reduce' } },
  webServer: {
    command: 'npm run dev -- --no-dev --minify',
    cwd: join(__dirname, '../..'),
    env: { PORT: port },
    url: baseURL,
    reuseExistingServer: true,
    timeout: 180_000,
  },
  projects: Object.entries(VIEWPORTS).flatMap(([size, viewport]) =>
    Object.entries(LOCALES).map(([language, locale]) => ({
      name: `${size}-${language}`,
      use: { viewport, locale },
    })),
  ),
});
