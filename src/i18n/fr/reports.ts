import type { reports as english } from '../en/reports';

export const reports: typeof english = {
  surplus: 'Excédent {{year}}',
  deficit: 'Déficit {{year}}',
  retainedEarnings: 'Report à nouveau',
  ownLines: '{{name}}, hors sous-comptes',
  groupEntries: 'Toutes les écritures : {{name}}',
  inCurrency: 'En {{currency}}',
  export: 'Exporter ce rapport',
  mismatchRemedy:
    'Les totaux enregistrés sont endommagés. Restaurez votre dernière sauvegarde depuis les réglages.',
  unclassified: {
    title_one: '{{count, number}} écriture à classer',
    title_other: '{{count, number}} écritures à classer',
    amounts: '{{inflow}} d’entrées, {{outflow}} de sorties',
  },
  empty: {
    title: 'Rien à afficher pour {{year}}',
    balanceSheet: 'Vos biens et vos dettes apparaîtront ici dès que vos comptes auront un solde.',
    profitAndLoss:
      'Les revenus et les dépenses apparaîtront ici dès que vos écritures auront une catégorie.',
    trialBalance:
      'Les débits et les crédits de chaque compte apparaîtront ici dès la première écriture.',
    import: 'Importer un relevé',
    addEntry: 'Ajouter une écriture',
  },
  balanceSheet: {
    netWorth: 'Patrimoine net au {{date}}',
    liabilitiesAndEquity: 'Passif',
    negativeNote: 'La barre et les pourcentages excluent les montants négatifs.',
    balanced: 'L’actif est égal au passif',
    mismatch: 'L’actif et le passif diffèrent de {{amount}}',
  },
  profitAndLoss: {
    surplus: 'Excédent',
    change: 'Écart',
    versus: 'vs {{amount}}',
    basis: 'Période à comparer',
    fullYears: 'Exercices entiers',
    samePeriod: 'Même période',
    samePeriodNote: 'Du {{start}} au {{end}}, pour les deux exercices',
  },
  trialBalance: {
    account: 'Compte',
    code: 'Code',
    balance: 'Solde',
    balanced: 'Balance équilibrée',
    mismatch: 'Balance déséquilibrée',
    sortBy: 'Trier par',
    sort: {
      inactive: 'Trier par {{column}}',
      ascending: 'Tri par {{column}}, croissant',
      descending: 'Tri par {{column}}, décroissant',
    },
    note: 'En {{currency}}, à-nouveaux compris. Le solde est le débit moins le crédit pour l’actif et les dépenses, et l’inverse pour les autres comptes.',
  },
  lock: {
    button: 'Verrouiller',
    title: 'Verrouiller {{year}} ?',
    message:
      'Les écritures datées jusqu’au {{date}} passent en lecture seule et l’historique d’annulation est effacé. Votre mot de passe permet de déverrouiller.',
    earlierYears_one:
      'L’exercice {{first}} sera aussi verrouillé, car ses écritures entrent dans les soldes de celui-ci.',
    earlierYears_other:
      'Les exercices {{first}} à {{last}} seront aussi verrouillés, car leurs écritures entrent dans les soldes de celui-ci.',
    unknownBalances: 'Solde d’ouverture non saisi : {{names}}. Sans lui, le bilan est incomplet.',
    provisionalBalances:
      '{{names}} : Foyer part d’un solde postérieur à {{year}}. Importez d’abord vos derniers relevés, sinon les mouvements survenus depuis resteront dans ce bilan.',
    notEnded:
      'L’exercice {{year}} n’est pas terminé. Vous ne pourrez ni saisir ni importer ses prochaines écritures.',
    unclassified_one:
      '{{count, number}} écriture reste à classer et ne pourra pas l’être sans déverrouiller.',
    unclassified_other:
      '{{count, number}} écritures restent à classer et ne pourront pas l’être sans déverrouiller.',
    confirm_one: 'Verrouiller {{year}}',
    confirm_other: 'Verrouiller {{count, number}} exercices',
    done: 'Exercice {{year}} verrouillé',
  },
  unlock: {
    button: 'Déverrouiller',
    title: 'Déverrouiller {{year}} ?',
    message: 'Ses écritures redeviennent modifiables. L’historique d’annulation est effacé.',
    laterYears_one:
      'L’exercice {{first}} sera aussi déverrouillé, car ses soldes dépendent de celui-ci.',
    laterYears_other:
      'Les exercices {{first}} à {{last}} seront aussi déverrouillés, car leurs soldes dépendent de celui-ci.',
    confirm_one: 'Déverrouiller {{year}}',
    confirm_other: 'Déverrouiller {{count, number}} exercices',
    done: 'Exercice {{year}} déverrouillé',
  },
};
