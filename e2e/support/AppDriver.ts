import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { DEMO_PASSWORD } from '../../dev/demoLogin';
import { SEED_ACCOUNTS, type SeedKey } from '../../src/domain/seedAccounts';
import type { Language } from '../../src/domain/text';
import { createI18n } from '../../src/i18n/createI18n';
import { findTabGroup, type TabName } from '../../src/navigation/tabs';

const LAUNCH_TIMEOUT_MS = 150_000;

/** The steps that every flow shares. Labels come from `t`, so they work in both languages. */
export class AppDriver {
  readonly t: TFunction;

  constructor(
    readonly page: Page,
    readonly language: Language,
  ) {
    this.t = createI18n(language).t;
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  getField(label: string): Locator {
    return this.page.getByRole('textbox', { name: label, exact: true }).last();
  }

  /** Ignores the text of the screens and tabs that are mounted but not shown. */
  getText(text: string | RegExp): Locator {
    const shownElements = this.page.locator('*:not([aria-hidden="true"] *):visible');
    return this.page.getByText(text, { exact: true }).and(shownElements);
  }

  getAccountName(key: SeedKey): string {
    return SEED_ACCOUNTS[key][this.language];
  }

  async scrollToTop(locator: Locator): Promise<void> {
    await locator.evaluate((element) => {
      element.style.scrollMarginTop = '32px';
      element.scrollIntoView();
    });
  }

  async waitForSheetsToClose(): Promise<void> {
    await expect(this.page.locator('[aria-modal="true"]')).toHaveCount(0);
  }

  async closeSheet(): Promise<void> {
    await this.getButton(this.t('common.close')).click();
    await this.waitForSheetsToClose();
  }

  async launch(path: '/' | '/?empty' | '/?extreme'): Promise<void> {
    await this.page.goto(path);
    await this.page.getByRole('button').first().waitFor({ timeout: LAUNCH_TIMEOUT_MS });
  }

  /** Opens the demo household on its dashboard. */
  async openDemo(path: '/' | '/?extreme' = '/'): Promise<void> {
    await this.launch(path);
    await this.submitPassword(DEMO_PASSWORD);
    await this.waitForTabs();
  }

  /** Creates a profile on a fresh install, and stops on its empty dashboard. */
  async openEmptyProfile(name = 'Camille'): Promise<void> {
    await this.launch('/?empty');
    await this.createProfile(name);
    await this.skipTour();
    await this.waitForTabs();
  }

  async createProfile(name: string): Promise<void> {
    await this.getButton(this.t('profiles.create')).click();
    await this.getField(this.t('profiles.name')).fill(name);
    await this.getField(this.t('profiles.newPassword', { minimum: 8 })).fill(DEMO_PASSWORD);
    await this.getField(this.t('profiles.confirmPassword')).fill(DEMO_PASSWORD);
    await this.getButton(this.t('profiles.submit')).click();
  }

  async skipTour(): Promise<void> {
    await this.getButton(this.t('tour.skip')).click();
    await this.getButton(this.t('tour.skip')).waitFor({ state: 'detached' });
  }

  async submitPassword(password: string): Promise<void> {
    const field = this.getField(this.t('profiles.password'));
    await field.fill(password);
    await field.press('Enter');
  }

  async failPassword(attemptCount: number): Promise<void> {
    for (let attempt = 0; attempt < attemptCount; attempt += 1) {
      await this.submitPassword('incorrect');
      await expect(this.page.locator('[aria-busy="true"]')).toHaveCount(0);
    }
  }

  async waitForTabs(): Promise<void> {
    await this.getTab('Dashboard').waitFor();
  }

  async openTab(tabName: TabName): Promise<void> {
    await this.waitForTabs();
    const group = findTabGroup(tabName);
    if (group && !(await this.getTab(tabName).isVisible())) await this.getTab(group.name).click();
    await this.getTab(tabName).click();
  }

  async selectYear(label: string): Promise<void> {
    const selectorName = new RegExp(`^${this.t('navigation.yearLabel', { year: '\\d{4}' })}`);
    await this.getButton(selectorName).click();
    await this.chooseOption(label);
  }

  /** Chooses, in the open sheet, the option whose name starts with `label`. */
  async chooseOption(label: string): Promise<void> {
    const sheet = this.page.getByRole('dialog').last();
    const option = sheet
      .getByRole('radio')
      .filter({ has: this.page.getByText(label, { exact: true }) });
    await option.first().click();
    await expect(option).toHaveCount(0);
  }

  /** Chooses an account in the open account picker. */
  async chooseAccount(name: string): Promise<void> {
    await this.page.getByPlaceholder(this.t('accounts.picker.search')).last().fill(name);
    await this.chooseOption(name);
  }

  /** Opens the date field labelled `label`, and picks `date`. */
  async chooseDate(label: string, date: string): Promise<void> {
    await this.getButton(new RegExp(`^${label}\\b`)).click();
    const picker = this.page.getByTestId('date-picker');
    await picker.fill(date);
    await picker.press('Enter');
  }

  private getTab(name: TabName | 'Reports' | 'Wealth'): Locator {
    return this.page.getByRole('tab', { name: this.t(`navigation.tabs.${name}`), exact: true });
  }
}
