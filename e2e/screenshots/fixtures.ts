import { join } from 'node:path';
import type { Page } from '@playwright/test';
import type { ReadFault } from '../../dev/preview/injectReadFaults';
import { test as appTest, expect } from '../support/fixtures';
import { findLayoutProblems } from './findLayoutProblems';
import { measurePage } from './measurePage';

const OUTPUT_DIRECTORY = join(__dirname, '../../screenshots');
const SETTLE_MS = 400;
const AUDIT_TIMEOUT_MS = 5000;

interface ScreenshotFixtures {
  /** Writes `screenshots/<project>-<theme>/<name>.png` in both themes, and audits the layout. */
  capture: (name: string) => Promise<void>;
  /** Captures `<name>`, then `<name>-2`, `<name>-3`... a screen further down each time. */
  captureScrolled: (name: string, maximumPageCount?: number) => Promise<void>;
  /**
   * Runs `openScreen` while reads stall, captures `<name>-loading` and `<name>-error`, then retries.
   * The screen's data must not be in the cache yet.
   */
  captureReadStates: (
    name: string,
    openScreen: () => Promise<unknown>,
    sqlFragment?: string,
  ) => Promise<void>;
}

export const test = appTest.extend<ScreenshotFixtures>({
  capture: async ({ app: { page } }, provide, { project }) => {
    await provide(async (name) => {
      await waitForData(page);
      await page.waitForTimeout(SETTLE_MS);
      // Figures and charts take their size one render after they are measured, hence the retries.
      await expect
        .configure({ soft: true, timeout: AUDIT_TIMEOUT_MS })
        .poll(
          async () => findLayoutProblems(await page.evaluate(measurePage)),
          `Layout problems in ${name}`,
        )
        .toEqual([]);
      // Light comes last, so that the scenario continues in it.
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        await waitForPaint(page);
        const path = join(OUTPUT_DIRECTORY, `${project.name}-${colorScheme}`, `${name}.png`);
        await page.screenshot({ path });
      }
    });
  },

  captureScrolled: async ({ page, capture }, provide) => {
    await provide(async (name, maximumPageCount = 4) => {
      await capture(name);
      for (let pageNumber = 2; pageNumber <= maximumPageCount; pageNumber += 1) {
        if (!(await scrollOnePage(page))) return;
        await capture(`${name}-${pageNumber}`);
      }
    });
  },

  captureReadStates: async ({ app, capture }, provide) => {
    await provide(async (name, openScreen, sqlFragment) => {
      await setReadFault(app.page, { kind: 'stall', sqlFragment });
      await openScreen();
      await capture(`${name}-loading`);
      await setReadFault(app.page, { kind: 'fail', sqlFragment });
      const retryButton = app.getButton(app.t('common.retry'));
      await retryButton.waitFor();
      await capture(`${name}-error`);
      await setReadFault(app.page, undefined);
      await retryButton.click();
    });
  },
});

async function setReadFault(page: Page, fault: ReadFault | undefined): Promise<void> {
  await page.evaluate((value) => void (globalThis.readFault = value), fault);
}

async function waitForData(page: Page): Promise<void> {
  await page.waitForFunction(
    () => globalThis.readFault ?? !document.querySelector('[role=progressbar][aria-busy=true]'),
  );
}

/** Two frames: media query listeners run in the first, and React commits before the second. */
async function waitForPaint(page: Page): Promise<void> {
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

/** Scrolls the view that is under the centre of the window. Resolves to false at its end. */
function scrollOnePage(page: Page): Promise<boolean> {
  return page.evaluate(() => {
    let view = document.elementFromPoint(innerWidth / 2, innerHeight * 0.7);
    while (view && getComputedStyle(view).overflowY !== 'auto') view = view.parentElement;
    if (!view) return false;
    const initialOffset = view.scrollTop;
    view.scrollTop += view.clientHeight * 0.8;
    return view.scrollTop > initialOffset;
  });
}
