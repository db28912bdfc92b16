import type { errors as english } from '../en/errors';

export const errors: typeof english = {
  diskFull: 'Le stockage de cet appareil est plein. Libérez de l’espace, puis réessayez.',
  unexpected: 'L’opération a échoué et rien n’a été modifié. Veuillez réessayer.',
  // Entries
  entryUnbalanced:
    'Cette écriture est déséquilibrée : {{debitCents}} au débit, {{creditCents}} au crédit.',
  entryLineInvalid: 'Chaque ligne demande un compte et soit un débit, soit un crédit.',
  entryNotFound: 'Cette écriture n’existe plus.',
  entryManaged:
    'Foyer calcule cette écriture. Modifiez-la depuis son compte, son emprunt ou son bien.',
  dateInvalid: 'Cette date n’existe pas.',
  yearLocked: 'Cela modifierait un exercice verrouillé. Déverrouillez-le d’abord depuis le bilan.',
  // Accounts
  accountArchived: 'Cela modifierait le solde d’un compte archivé. Désarchivez-le d’abord.',
  // Import
  fileUnrecognized: 'Fichier non reconnu',
  // Classify
  rulePatternTooShort: 'Une règle demande au moins {{minimum}} caractères.',
  // Loans
  loanNotFound: 'Cet emprunt n’existe plus.',
  // Fixed assets
  fixedAssetNotFound: 'Ce bien n’existe plus.',
  // Budgets
  budgetAmountInvalid: 'Un budget ne peut pas être négatif.',
  // Profiles and backups
  wrongPassword: 'Mot de passe incorrect',
  databaseTooNew:
    'Ce profil provient d’une version plus récente de Foyer. Mettez l’application à jour pour l’ouvrir.',
};
