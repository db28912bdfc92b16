import type { AppErrorCode } from '../../domain/errors';

export const errors: Record<AppErrorCode | 'diskFull' | 'unexpected', string> = {
  diskFull: 'This device is out of storage. Free some space, then try again.',
  unexpected: 'That did not work, and nothing was changed. Please try again.',
  // Entries
  entryUnbalanced:
    'This entry is unbalanced: {{debitCents}} of debits, {{creditCents}} of credits.',
  entryLineInvalid: 'Each line needs an account and either a debit or a credit.',
  entryNotFound: 'This entry no longer exists.',
  entryManaged: 'Foyer calculates this entry. Change it from its account, loan or asset.',
  dateInvalid: 'This date does not exist.',
  yearLocked: 'This would change a locked year. Unlock the year from the balance sheet first.',
  // Accounts
  accountArchived: 'This would change the balance of an archived account. Unarchive it first.',
  // Import
  fileUnrecognized: 'File not recognised',
  // Classify
  rulePatternTooShort: 'A rule needs at least {{minimum}} characters.',
  // Loans
  loanNotFound: 'This loan no longer exists.',
  // Fixed assets
  fixedAssetNotFound: 'This asset no longer exists.',
  // Budgets
  budgetAmountInvalid: 'A budget cannot be negative.',
  // Profiles and backups
  wrongPassword: 'Wrong password',
  databaseTooNew: 'This profile comes from a newer version of Foyer. Update the app to open it.',
};
