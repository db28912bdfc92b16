export const MAX_UNDO_STEP_COUNT = 100;

/** `undo.actions.<action>` in src/i18n names each one. */
export type UndoAction =
  // Entries
  | 'createEntries'
  | 'updateEntry'
  | 'deleteEntries'
  | 'recategorizeEntries'
  // Accounts
  | 'createAccount'
  | 'updateAccount'
  | 'archiveAccount'
  | 'unarchiveAccount'
  | 'deleteAccount'
  | 'saveBank'
  | 'deleteBank'
  | 'setOpeningBalance'
  | 'checkBalance'
  | 'deleteKnownBalance'
  // Import
  | 'importStatement'
  | 'deleteImport'
  // Classify
  | 'classifyEntries'
  | 'declineTransfer'
  | 'saveAndRunRule'
  | 'saveRule'
  | 'deleteRule'
  // Loans
  | 'saveLoan'
  | 'deleteLoan'
  | 'recordInstalments'
  | 'cancelInstalment'
  | 'repayLoanEarly'
  | 'changeLoanRate'
  | 'deleteLoanRevision'
  // Fixed assets
  | 'saveFixedAsset'
  | 'deleteFixedAsset'
  | 'revalueFixedAsset'
  | 'deleteValuation'
  | 'sellFixedAsset'
  | 'cancelFixedAssetSale'
  // Budgets
  | 'saveBudget'
  | 'removeBudget'
  | 'dismissSeries'
  | 'restoreSeries';

export interface UndoLabel {
  action: UndoAction;
  /** For actions whose name has a plural. */
  count?: number;
}

export interface UndoStep {
  id: number;
  label: UndoLabel;
  changedTables: readonly string[];
}
