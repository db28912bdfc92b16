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
  accountNotFound: 'This account no longer exists.',
  accountCodeTaken: 'Another account already has the code {{code}}.',
  accountCashNotAsset: 'Only an asset account can count as cash.',
  accountParentInvalid: 'Choose a parent account of the same type that is not archived.',
  accountParentCycle: 'An account cannot go inside itself or one of its sub-accounts.',
  accountIsSystem: 'Foyer needs this account as it is. You can only rename or move it.',
  accountHasChildren: 'This account has sub-accounts. Move or remove them first.',
  accountHasBalance:
    'This account still has a balance of {{balanceCents}}. Bring it to zero first.',
  accountHasLines: 'This account has entries, so it can be archived but not deleted.',
  bankNameTaken: '“{{name}}” is already in your banks.',
  balanceDateInFuture: 'Choose today or an earlier date.',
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
