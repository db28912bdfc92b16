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
  entryHasNoSingleCategory: 'A transfer or a split entry has no single category to change.',
  dateInvalid: 'This date does not exist.',
  yearLocked: 'This would change a locked year. Unlock the year from the balance sheet first.',
  // Accounts
  accountNotFound: 'This account no longer exists.',
  accountCodeTaken: 'Another account already has the code {{code}}.',
  accountCashNotAsset: 'Only an asset account can count as cash.',
  accountParentInvalid:
    'Put it inside an account of the same type that is neither archived nor one of its own sub-accounts.',
  accountIsSystem: 'Foyer needs this account as it is. You can only rename or move it.',
  accountHasChildren: 'This account has sub-accounts. Move or delete them first.',
  accountHasBalance:
    'This account still has a balance of {{balanceCents}}. Bring it to zero first.',
  accountHasLines: 'This account has entries, so it can be archived but not deleted.',
  bankNameTaken: '“{{name}}” is already in your banks.',
  balanceDateInFuture: 'Choose today or an earlier date.',
  accountArchived:
    'This would change the balance of the archived account {{code}}. Unarchive it in Accounts first.',
  // Import
  fileUnrecognized: 'File not recognised',
  fileTypeUnsupported:
    'Foyer cannot read {{fileType}} files. Download the statement as OFX or CSV instead.',
  statementTooLarge: 'The limit is {{maxMegabytes, number}} MB a file. Download a shorter period.',
  statementTooManyRows:
    'The limit is {{maxRowCount, number}} rows a file. Download a shorter period.',
  statementCurrencyMismatch:
    'This statement is in {{statementCurrency}}, and this profile is in {{profileCurrency}}. Create a profile in {{statementCurrency}} to import it.',
  statementAccountInvalid: 'Choose a bank account or a card for this statement.',
  importNotFound: 'This import no longer exists.',
  // Classify
  classifyAccountInvalid:
    'Choose a category, or an account other than the one the entry comes from.',
  nothingToClassify: 'These entries are already classified, or are in a locked year.',
  transferSideLocked:
    'The other side of this transfer is in a locked year. Unlock that year first.',
  rulePatternTaken: 'There is already a rule for “{{pattern}}”. Edit that one instead.',
  rulePatternTooShort: 'A rule needs at least {{minimum}} characters.',
  // Loans
  loanNotFound: 'This loan no longer exists.',
  loanTermsInvalid: 'Check the amount, the rate (0 to 100%) and the term (1 to 600 months).',
  instalmentNotPayable: 'This payment is already recorded, or no longer in the schedule.',
  instalmentAmountTooLow:
    'This payment includes {{minimumCents}} of principal and insurance, so it cannot be less.',
  revisionDateInvalid: 'Choose a date between the start of the loan and its last payment.',
  repaymentTooLarge:
    'An early repayment on {{repaymentDate}} cannot exceed the {{remainingCents}} left to repay.',
  linkedAccountInvalid: 'This account cannot be linked. Choose another, or let Foyer create one.',
  paymentAccountInvalid: 'Choose a bank account or a card.',
  accountLinkedToLoan:
    'This account belongs to the loan “{{name}}”. Change or delete it from Loans.',
  accountPaysLoan:
    'This account pays the loan “{{name}}”. Give the loan another paying account first.',
  revisionOutsideTerms:
    'An early repayment or a rate change is dated {{revisionDate}}, outside these terms. Remove it first.',
  // Fixed assets
  fixedAssetNotFound: 'This asset no longer exists.',
  fixedAssetInvalid: 'An asset needs a name, and amounts of zero or more.',
  fixedAssetSold: 'This asset is sold. Cancel the sale to change its value.',
  valuationDateInvalid: 'Choose a date between {{earliestDate}} and today.',
  acquisitionDateInvalid: 'The purchase cannot be after {{latestDate}}.',
  accountLinkedToFixedAsset:
    'This account belongs to the asset “{{name}}”. Change, sell or delete it from Fixed assets.',
  // Budgets
  budgetAmountInvalid: 'Enter a budget of zero or more.',
  budgetAccountInvalid: 'Choose an expense category that is not archived.',
  // Profiles and backups
  wrongPassword: 'Wrong password',
  passwordLockedOut: 'Too many wrong passwords. Try again in {{seconds}} s.',
  passwordTooShort: 'A password needs at least {{minimum}} characters.',
  passwordDue: 'Enter your password every 30 days, so that you do not forget it.',
  passwordUnchanged: 'The password could not be changed. The current one still works.',
  passwordChangeInterrupted:
    'The change was interrupted, and your books are intact. Unlock with the new password, or else the old one.',
  biometricsChanged:
    'The fingerprints or face on this device have changed. Enter your password, then turn biometric unlock on again.',
  encryptionUnavailable: 'This build of Foyer has no encryption, so it cannot open a profile.',
  profileNotFound: 'This profile no longer exists.',
  profileNameInvalid: 'A profile needs a name of 1 to {{maximum}} characters.',
  profileNameTaken: 'Another profile already has this name.',
  profileNameMismatch: 'This is not the name of the profile.',
  profileFilesMissing: 'The data of this profile is missing from this device. Restore a backup.',
  backupUnrecognized: 'This file is not a Foyer backup.',
  backupTooLarge: 'Foyer cannot handle a backup of more than {{maximumMegabytes}} MB.',
  backupTooNew: 'This backup comes from a newer version of Foyer. Update the app to restore it.',
  backupDamaged: 'This backup is damaged or incomplete. Try another copy.',
  backupWrongPassword:
    'Wrong password. Use the one that the profile had when this backup was made.',
  backupVerificationFailed:
    'The backup failed its check and was not saved. Keep your earlier backups.',
  databaseTooNew: 'This profile comes from a newer version of Foyer. Update the app to open it.',
};
