import { DEMO_PASSWORD } from '../../dev/demoLogin';
import { addEntry } from '../support/entrySteps';
import { lockYear } from '../support/lockSteps';
import { setBudget, waitForPlanningCards } from '../support/planningSteps';
import { goBack, pressRow } from '../support/profileSteps';
import { test } from './fixtures';

test('budget', async ({ app, page, capture }) => {
  const { t } = app;
  await app.openDemo();
  await waitForPlanningCards(app);
  await app.scrollToTop(app.getText(t('budget.title')));
  await capture('planning-cards');

  await app.getButton(t('budget.card.open')).click();
  await capture('budget');
  await page.getByRole('tab', { name: t('budget.periods.yearToDate') }).click();
  await capture('budget-year-to-date');
  await page.getByRole('tab', { name: t('budget.periods.month'), exact: true }).click();

  await pressRow(app, `${app.getAccountName('groceries')},`);
  await capture('budget-actions');
  await app.getText(t('budget.actions.edit')).click();
  await capture('budget-editor');
  await app.closeSheet();

  await app.scrollToTop(app.getText(t('budget.unbudgeted')));
  await capture('budget-unbudgeted');
  await app.getText(t('budget.proposals.open')).click();
  await capture('budget-proposals');
});

test('read states of the budget', async ({ app, captureReadStates }) => {
  await app.launch('/');
  async function openBudget(): Promise<void> {
    await app.submitPassword(DEMO_PASSWORD);
    await app.getButton(app.t('budget.card.open')).click();
  }
  await captureReadStates('budget', openBudget, 'FROM budget_change');
});

test('budget in the millions', async ({ app, capture, captureScrolled }) => {
  const { t } = app;
  await app.openDemo('/?extreme');
  await waitForPlanningCards(app);
  await app.scrollToTop(app.getText(t('budget.title')));
  await capture('extreme-planning-cards');
  await app.getButton(t('budget.card.open')).click();
  await setBudget(app, 'schooling', '1500000');
  await captureScrolled('extreme-budget', 3);
  await app.getText(t('budget.proposals.open')).click();
  await capture('extreme-budget-proposals');
});

test('first budget, then a locked year', async ({ app, capture }) => {
  const { t } = app;
  await app.openEmptyProfile();
  await addEntry(app, { amount: '42', category: 'groceries' });
  await app.scrollToTop(app.getText(t('budget.card.promptTitle')));
  await capture('planning-cards-empty');

  await app.getText(t('budget.card.promptTitle')).click();
  await capture('budget-empty');
  await app.getButton(t('budget.add')).click();
  await app.getButton(t('common.save')).click();
  await capture('budget-editor-errors');
  await app.closeSheet();
  await setBudget(app, 'groceries', '400');
  await goBack(app);

  await lockYear(app, '2026');
  await app.openTab('Dashboard');
  await app.getButton(t('budget.card.open')).click();
  await capture('budget-locked');
});
