import type { navigation as english } from '../en/navigation';

export const navigation: typeof english = {
  tabs: {
    Dashboard: 'Synthèse',
    Journal: 'Journal',
    Reports: 'Rapports',
    Wealth: 'Patrimoine',
    BalanceSheet: 'Bilan',
    ProfitAndLoss: 'Résultat',
    TrialBalance: 'Balance',
    FixedAssets: 'Immobilisations',
    Loans: 'Emprunts',
    Accounts: 'Comptes',
  },
  newEntry: 'Nouvelle écriture',
  newEntryInYear: 'Saisir en {{year}}',
  yearLocked: 'Exercice verrouillé',
  settings: 'Réglages',
  onlyOnDevice: 'Sur cet appareil uniquement',
  chooseYear: 'Exercice',
  yearLabel: 'Exercice {{year}}',
  lockedYearLabel: 'Exercice {{year}}, verrouillé',
  locked: 'Verrouillé',
};
