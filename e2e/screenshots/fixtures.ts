import { join } from 'node:path';
import { test as appTest } from '../support/fixtures';

const OUTPUT_DIRECTORY = join(__dirname, '../../screenshots');
const TRANSITION_MS = 500;

/** `capture(name)` writes `screenshots/<project>/<name>.png`. */
export const test = appTest.extend<{ capture: (name: string) => Promise<void> }>({
  capture: async ({ app: { page } }, provide, { project }) => {
    await provide(async (name) => {
      await page.waitForTimeout(TRANSITION_MS);
      await page.screenshot({ path: join(OUTPUT_DIRECTORY, project.name, `${name}.png`) });
    });
  },
});
