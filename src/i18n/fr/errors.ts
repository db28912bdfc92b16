import type { errors as english } from '../en/errors';

export const errors: typeof english = {
  diskFull: 'Le stockage de cet appareil est plein. Libérez de l’espace, puis réessayez.',
  unexpected: 'L’opération a échoué et rien n’a été modifié. Veuillez réessayer.',
  // Entries
  entryUnbalanced:
    'Cette écriture est déséquilibrée : {{debitCents}} au débit, {{creditCents}} au crédit.',
  entryLineInvalid: 'Chaque ligne doit avoir un compte et un montant, au débit ou au crédit.',
  entryNotFound: 'Cette écriture n’existe plus.',
  entryManaged:
    'Foyer calcule cette écriture. Modifiez-la depuis son compte, son emprunt ou son bien.',
  entryHasNoSingleCategory:
    'Un virement ou une écriture ventilée n’a pas de catégorie unique à modifier.',
  dateInvalid: 'Cette date n’existe pas.',
  yearLocked: 'Cela modifierait un exercice verrouillé. Déverrouillez-le d’abord depuis le bilan.',
  // Accounts
  accountNotFound: 'Ce compte n’existe plus.',
  accountCodeTaken: 'Un autre compte porte déjà le code {{code}}.',
  accountCashNotAsset: 'Seul un compte d’actif peut compter dans la trésorerie.',
  accountParentInvalid:
    'Rattachez-le à un compte du même type, qui ne soit ni archivé ni l’un de ses sous-comptes.',
  accountIsSystem:
    'Foyer a besoin de ce compte tel quel. Vous pouvez seulement le renommer ou le déplacer.',
  accountHasChildren: 'Ce compte a des sous-comptes. Déplacez-les ou supprimez-les d’abord.',
  accountHasBalance: 'Ce compte présente encore un solde de {{balanceCents}}. Soldez-le d’abord.',
  accountHasLines: 'Ce compte a des écritures : il peut être archivé, mais pas supprimé.',
  bankNameTaken: '« {{name}} » figure déjà dans vos banques.',
  balanceDateInFuture: 'Choisissez aujourd’hui ou une date passée.',
  accountArchived:
    'Cela modifierait le solde du compte archivé {{code}}. Désarchivez-le d’abord dans Comptes.',
  // Import
  fileUnrecognized: 'Fichier non reconnu',
  fileTypeUnsupported:
    'Foyer ne lit pas les fichiers {{fileType}}. Téléchargez plutôt le relevé en OFX ou en CSV.',
  statementTooLarge:
    'La limite est de {{maxMegabytes, number}} Mo par fichier. Téléchargez une période plus courte.',
  statementTooManyRows:
    'La limite est de {{maxRowCount, number}} lignes par fichier. Téléchargez une période plus courte.',
  statementCurrencyMismatch:
    'Ce relevé est en {{statementCurrency}}, et ce profil en {{profileCurrency}}. Créez un profil en {{statementCurrency}} pour l’importer.',
  statementAccountInvalid: 'Choisissez un compte bancaire ou une carte pour ce relevé.',
  importNotFound: 'Cet import n’existe plus.',
  // Classify
  classifyAccountInvalid: 'Choisissez une catégorie, ou un autre compte que celui de l’écriture.',
  nothingToClassify: 'Ces écritures sont déjà classées, ou dans un exercice verrouillé.',
  transferSideLocked:
    'La contrepartie de ce virement est dans un exercice verrouillé. Déverrouillez-le d’abord.',
  rulePatternTaken: 'Une règle existe déjà pour « {{pattern}} ». Modifiez-la plutôt.',
  rulePatternTooShort: 'Une règle doit comporter au moins {{minimum}} caractères.',
  // Loans
  loanNotFound: 'Cet emprunt n’existe plus.',
  loanTermsInvalid: 'Vérifiez le montant, le taux (0 à 100 %) et la durée (1 à 600 mois).',
  instalmentNotPayable: 'Cette échéance est déjà enregistrée, ou ne figure plus dans l’échéancier.',
  instalmentAmountTooLow:
    'Cette échéance comprend {{minimumCents}} de capital et d’assurance : elle ne peut pas être inférieure.',
  revisionDateInvalid: 'Choisissez une date entre le début de l’emprunt et sa dernière échéance.',
  repaymentTooLarge:
    'Un remboursement anticipé le {{repaymentDate}} ne peut pas dépasser les {{remainingCents}} restant dus.',
  linkedAccountInvalid:
    'Ce compte ne peut pas être lié. Choisissez-en un autre, ou laissez Foyer en créer un.',
  paymentAccountInvalid: 'Choisissez un compte bancaire ou une carte.',
  accountLinkedToLoan:
    'Ce compte appartient à l’emprunt « {{name}} ». Modifiez-le ou supprimez-le depuis Emprunts.',
  accountPaysLoan:
    'Ce compte rembourse l’emprunt « {{name}} ». Choisissez d’abord un autre compte de prélèvement pour cet emprunt.',
  revisionOutsideTerms:
    'Un remboursement anticipé ou un changement de taux est daté du {{revisionDate}}, hors de ces conditions. Supprimez-le d’abord.',
  // Fixed assets
  fixedAssetNotFound: 'Ce bien n’existe plus.',
  fixedAssetInvalid: 'Un bien doit avoir un nom et des montants positifs ou nuls.',
  fixedAssetSold: 'Ce bien est vendu. Annulez la vente pour modifier sa valeur.',
  valuationDateInvalid: 'Choisissez une date entre le {{earliestDate}} et aujourd’hui.',
  acquisitionDateInvalid: 'L’achat ne peut pas être postérieur au {{latestDate}}.',
  accountLinkedToFixedAsset:
    'Ce compte appartient au bien « {{name}} ». Modifiez-le, vendez-le ou supprimez-le depuis Immobilisations.',
  // Budgets
  budgetAmountInvalid: 'Saisissez un budget positif ou nul.',
  budgetAccountInvalid: 'Choisissez une catégorie de dépenses non archivée.',
  // Profiles and backups
  wrongPassword: 'Mot de passe incorrect',
  passwordLockedOut: 'Trop de mots de passe incorrects. Réessayez dans {{seconds}} s.',
  passwordTooShort: 'Un mot de passe doit comporter au moins {{minimum}} caractères.',
  passwordDue: 'Saisissez votre mot de passe tous les 30 jours, pour ne pas l’oublier.',
  passwordUnchanged: 'Le mot de passe n’a pas pu être modifié. L’actuel reste valable.',
  passwordChangeInterrupted:
    'La modification a été interrompue et vos comptes sont intacts. Déverrouillez avec le nouveau mot de passe, ou à défaut l’ancien.',
  biometricsChanged:
    'Les empreintes ou le visage enregistrés sur cet appareil ont changé. Saisissez votre mot de passe, puis réactivez le déverrouillage biométrique.',
  encryptionUnavailable:
    'Cette version de Foyer est dépourvue de chiffrement et ne peut pas ouvrir de profil.',
  profileNotFound: 'Ce profil n’existe plus.',
  profileNameInvalid: 'Le nom d’un profil doit comporter de 1 à {{maximum}} caractères.',
  profileNameTaken: 'Un autre profil porte déjà ce nom.',
  profileNameMismatch: 'Ce n’est pas le nom du profil.',
  profileFilesMissing:
    'Les données de ce profil sont introuvables sur cet appareil. Restaurez une sauvegarde.',
  backupUnrecognized: 'Ce fichier n’est pas une sauvegarde Foyer.',
  backupTooLarge:
    'Foyer ne prend pas en charge les sauvegardes de plus de {{maximumMegabytes}} Mo.',
  backupTooNew:
    'Cette sauvegarde provient d’une version plus récente de Foyer. Mettez l’application à jour pour la restaurer.',
  backupDamaged: 'Cette sauvegarde est endommagée ou incomplète. Essayez une autre copie.',
  backupWrongPassword:
    'Mot de passe incorrect. Utilisez celui qu’avait le profil lors de cette sauvegarde.',
  backupVerificationFailed:
    'La sauvegarde a échoué à la vérification et n’a pas été enregistrée. Conservez vos sauvegardes précédentes.',
  databaseTooNew:
    'Ce profil provient d’une version plus récente de Foyer. Mettez l’application à jour pour l’ouvrir.',
};
