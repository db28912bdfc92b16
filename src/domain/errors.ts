export type AppErrorCode =
  // Entries
  | 'entryUnbalanced'
  | 'entryLineInvalid'
  | 'entryNotFound'
  | 'entryManaged'
  | 'entryHasNoSingleCategory'
  | 'dateInvalid'
  | 'yearLocked'
  // Accounts
  | 'accountNotFound'
  | 'accountCodeTaken'
  | 'accountCashNotAsset'
  | 'accountParentInvalid'
  | 'accountIsSystem'
  | 'accountHasChildren'
  | 'accountHasBalance'
  | 'accountHasLines'
  | 'bankNameTaken'
  | 'balanceDateInFuture'
  | 'accountArchived'
  // Import
  | 'fileUnrecognized'
  | 'fileTypeUnsupported'
  | 'statementTooLarge'
  | 'statementTooManyRows'
  | 'statementCurrencyMismatch'
  | 'statementAccountInvalid'
  | 'importNotFound'
  // Classify
  | 'classifyAccountInvalid'
  | 'nothingToClassify'
  | 'transferSideLocked'
  | 'rulePatternTaken'
  | 'rulePatternTooShort'
  // Loans
  | 'loanNotFound'
  | 'loanTermsInvalid'
  | 'instalmentNotPayable'
  | 'instalmentAmountTooLow'
  | 'revisionDateInvalid'
  | 'repaymentTooLarge'
  | 'linkedAccountInvalid'
  | 'paymentAccountInvalid'
  | 'accountLinkedToLoan'
  | 'accountPaysLoan'
  | 'revisionOutsideTerms'
  // Fixed assets
  | 'fixedAssetNotFound'
  | 'fixedAssetInvalid'
  | 'fixedAssetSold'
  | 'valuationDateInvalid'
  | 'acquisitionDateInvalid'
  | 'accountLinkedToFixedAsset'
  // Budgets
  | 'budgetAmountInvalid'
  | 'budgetAccountInvalid'
  // Profiles and backups
  | 'wrongPassword'
  | 'passwordLockedOut'
  | 'passwordTooShort'
  | 'passwordDue'
  | 'passwordUnchanged'
  | 'passwordChangeInterrupted'
  | 'biometricsChanged'
  | 'encryptionUnavailable'
  | 'profileNotFound'
  | 'profileNameInvalid'
  | 'profileNameTaken'
  | 'profileNameMismatch'
  | 'profileFilesMissing'
  | 'backupUnrecognized'
  | 'backupTooLarge'
  | 'backupTooNew'
  | 'backupDamaged'
  | 'backupWrongPassword'
  | 'backupVerificationFailed'
  | 'databaseTooNew';

/** Parameters named `...Cents` or `...Date` are formatted before they reach the message. */
export type AppErrorParams = Record<string, string | number>;

/** An error that a user can cause. `errors.<code>` in src/i18n holds its translated message. */
export class AppError extends Error {
  constructor(
    readonly code: AppErrorCode,
    readonly params: AppErrorParams = {},
    options?: ErrorOptions,
  ) {
    const details = Object.entries(params).map(([name, value]) => `${name}=${value}`);
    super([code, ...details].join(', '), options);
    this.name = 'AppError';
  }
}

export function hasErrorCode(error: unknown, code: AppErrorCode): error is AppError {
  return error instanceof AppError && error.code === code;
}
