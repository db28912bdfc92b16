import { test as baseTest, expect } from '@playwright/test';
import { getLocaleLanguage } from '../../src/domain/text';
import { AppDriver } from './AppDriver';

/** The date of the design boards. The clock runs on from it. */
const START_TIME = new Date('2026-12-29T09:41:00');

/** `app` drives the preview. Any console error or warning fails the test. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page, locale }, provide) => {
    const consoleProblems: string[] = [];
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) consoleProblems.push(message.text());
    });
    page.on('pageerror', (error) => consoleProblems.push(String(error)));
    await page.clock.setSystemTime(START_TIME);

    await provide(new AppDriver(page, getLocaleLanguage(locale ?? 'en')));

    expect(consoleProblems).toEqual([]);
  },
});

export { expect };
