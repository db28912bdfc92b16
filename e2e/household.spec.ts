import { buildOfxText } from '../test/buildOfxText';
import { acceptAllSuggestions, finishClassifying } from './support/classifySteps';
import { expect, test } from './support/fixtures';
import { importFile } from './support/importSteps';
import { addLoan } from './support/wealthSteps';

/** A salary, a mortgage instalment, a purchase and its refund, savings, and the card's settlement. */
const CHECKING_STATEMENT = buildOfxText({
  rows: [
    ['2026-12-01', 3000_00, 'VIR SALAIRE NOVALIS'],
    ['2026-12-05', -995_09, 'ECHEANCE PRET 0012345'],
    ['2026-12-08', -120_00, 'CB LIDL 07/12'],
    ['2026-12-10', 20_00, 'AVOIR CB LIDL 09/12'],
    ['2026-12-15', -500_00, 'VIR LIVRET A'],
    ['2026-12-28', -60_00, 'RELEVE CARTE DEBIT DIFFERE'],
  ],
  closingBalance: { date: '2026-12-28', amountCents: 2344_91 },
});
const CARD_STATEMENT = buildOfxText({
  accountNumber: '4970',
  rows: [
    ['2026-12-12', -60_00, 'CB CARREFOUR 11/12'],
    ['2026-12-28', 60_00, 'RELEVE CARTE DEBIT DIFFERE'],
  ],
  closingBalance: { date: '2026-12-28', amountCents: 0 },
});
const SAVINGS_STATEMENT = 'Date;Libellé;Débit;Crédit\n16/12/2026;VIR COMPTE JOINT;;500,00\n';

test.use({ locale: 'fr-FR' });

test('a French couple goes from three statements and a mortgage to a true balance sheet', async ({
  app,
}) => {
  await app.openEmptyProfile('Camille et Jo');
  await addLoan(app, {
    name: 'Prêt immobilier',
    principal: '200 000',
    rate: '1,5',
    term: '240',
    startDate: '2020-12-05',
    insurance: '30',
  });

  await importFile(app, { name: 'compte.ofx', content: CHECKING_STATEMENT }, 'Compte courant');
  await app.getButton('Fermer').click();
  await importFile(app, { name: 'carte.ofx', content: CARD_STATEMENT }, 'Carte à débit différé');
  await app.getButton('Fermer').click();
  await importFile(app, { name: 'livret.csv', content: SAVINGS_STATEMENT }, 'Livret d’épargne');
  await acceptAllSuggestions(app);
  await finishClassifying(app);

  await test.step('the dashboard asks for the balance that the CSV file lacks', async () => {
    await app.getButton(/Reste à saisir\s: Livret d’épargne$/).click();
    await app.getButton(/^Livret d’épargne/).click();
    await app.getField('Solde').fill('8 500');
    await app.getButton('Enregistrer').click();
    await app.waitForSheetsToClose();
    await app.getButton('Terminé').click();
  });

  await test.step('transfers, the refund and the principal are not expenses', async () => {
    await app.openTab('ProfitAndLoss');
    await expect(app.getButton(/^Revenus, 2026 3\s000,00\s€/)).toBeVisible();
    await expect(app.getButton(/^Dépenses, 2026 373,68\s€/)).toBeVisible();
  });

  await test.step('cash equals the banks, and the debt equals the schedule', async () => {
    await app.openTab('BalanceSheet');
    await expect(app.getButton(/^Compte courant, 2\s344,91\s€/)).toBeVisible();
    await expect(app.getButton(/^Livret d’épargne, 8\s500,00\s€/)).toBeVisible();
    await expect(app.getButton(/^Emprunts, 146\s160,69\s€/)).toBeVisible();
  });
});
