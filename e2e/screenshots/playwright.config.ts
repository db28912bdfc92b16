import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  portrait: { width: 820, height: 1180 },
  landscape: { width: 1180, height: 820 },
};
const LOCALES = { en: 'en-GB', fr: 'fr-FR' };

/** One project per size, language and theme: `npm run screenshots -- --project phone-fr-dark`. */
export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  outputDir: '../../test-results',
  projects: Object.entries(VIEWPORTS).flatMap(([size, viewport]) =>
    Object.entries(LOCALES).flatMap(([language, locale]) =>
      (['light', 'dark'] as const).map((colorScheme) => ({
        name: `${size}-${language}-${colorScheme}`,
        use: { viewport, locale, colorScheme },
      })),
    ),
  ),
});
