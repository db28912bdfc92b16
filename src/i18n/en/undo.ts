export const undo = {
  undo: 'Undo',
  redo: 'Redo',
  undone: 'Undone: {{step}}',
  redone: 'Redone: {{step}}',
  actions: {
    // Entries
    createEntries_one: 'entry added',
    createEntries_other: '{{count, number}} entries added',
    updateEntry: 'entry changed',
    deleteEntries_one: 'entry deleted',
    deleteEntries_other: '{{count, number}} entries deleted',
    recategorizeEntries_one: 'entry recategorised',
    recategorizeEntries_other: '{{count, number}} entries recategorised',
    // Accounts
    createAccount: 'account added',
    updateAccount: 'account changed',
    archiveAccount: 'account archived',
    unarchiveAccount: 'account unarchived',
    deleteAccount: 'account deleted',
    saveBank: 'bank saved',
    deleteBank: 'bank deleted',
    setOpeningBalance_one: 'opening balance set',
    setOpeningBalance_other: 'opening balances set',
    checkBalance: 'bank balance recorded',
    deleteKnownBalance: 'balance removed',
    // Import
    importStatement: 'statement imported',
    deleteImport: 'import deleted',
    // Classify
    classifyEntries_one: 'entry classified',
    classifyEntries_other: '{{count, number}} entries classified',
    saveRule: 'rule saved',
    deleteRule: 'rule deleted',
    // Loans
    saveLoan: 'loan saved',
    deleteLoan: 'loan deleted',
    recordInstalments_one: 'loan payment recorded',
    recordInstalments_other: '{{count, number}} loan payments recorded',
    cancelInstalment: 'loan payment removed',
    repayLoanEarly: 'early repayment recorded',
    changeLoanRate: 'rate changed',
    deleteLoanRevision: 'loan change removed',
    // Fixed assets
    saveFixedAsset: 'asset saved',
    deleteFixedAsset: 'asset deleted',
    revalueFixedAsset: 'asset revalued',
    deleteValuation: 'valuation removed',
    sellFixedAsset: 'sale recorded',
    cancelFixedAssetSale: 'sale cancelled',
    // Budgets
    saveBudget: 'budget saved',
  },
};
