import type { dashboard as english } from '../en/dashboard';

export const dashboard: typeof english = {
  cash: {
    label: 'Trésorerie',
    labelAt: 'Trésorerie au {{date}}',
    since: 'depuis le {{date}}',
    noEntries: 'Aucune écriture en {{year}}',
    sparkline: 'Trésorerie à la fin de chaque mois',
  },
  figures: {
    income: 'Revenus',
    expenses: 'Dépenses',
    surplus: 'Excédent',
    versus: 'vs {{year}}',
    period: 'Du {{start}} au {{end}}',
    samePeriod: 'Du {{start}} au {{end}}, vs même période l’an dernier',
  },
  classify: {
    title: '{{count, number}} à classer',
    subtitle_one: 'Catégorie à choisir',
    subtitle_other: 'Catégories à choisir',
    action: 'Classer',
  },
  cashFlow: {
    title: 'Flux mensuels',
    inflow: 'Entrées',
    outflow: 'Sorties',
    net: 'Net',
    previous: 'Mois précédent',
    next: 'Mois suivant',
    chart: 'Entrées et sorties, par mois',
    month: '{{month}} : {{inflow}} d’entrées, {{outflow}} de sorties',
  },
  topExpenses: {
    title: 'Principales dépenses',
    other: 'Autres',
    caption: 'en {{year}}',
    chart: 'Part de chaque poste de dépenses en {{year}}',
    seeAll: 'Voir toutes les dépenses',
  },
  years: {
    title: 'D’année en année',
    details: 'Détails',
    open: 'Ouvrir la synthèse annuelle',
    netWorth: 'Patrimoine net',
    surplus: 'Excédent',
    savingsRate: 'Taux d’épargne',
    running: 'En cours',
    point: '{{year}} : patrimoine net {{netWorth}}, excédent {{surplus}}.',
  },
  empty: {
    title: 'Importez un relevé ou ajoutez une écriture',
    message:
      'Téléchargez un fichier OFX ou CSV auprès de votre banque. Il est lu ici, sur cet appareil.',
    import: 'Importer un relevé',
    addEntry: 'Ajouter une écriture',
  },
};
