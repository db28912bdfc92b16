export const reports = {
  surplus: '{{year}} surplus',
  deficit: '{{year}} deficit',
  retainedEarnings: 'Retained earnings',
  ownLines: '{{name}}, no sub-account',
  groupEntries: 'All entries in {{name}}',
  inCurrency: 'In {{currency}}',
  export: 'Export this report',
  mismatchRemedy: 'The stored totals are damaged. Restore your latest backup from Settings.',
  unclassified: {
    title_one: '{{count, number}} entry to classify',
    title_other: '{{count, number}} entries to classify',
    amounts: '{{inflow}} in, {{outflow}} out',
  },
  empty: {
    title: 'Nothing to show for {{year}}',
    balanceSheet: 'What you own and what you owe appear here once your accounts have a balance.',
    profitAndLoss: 'Income and expenses appear here once your entries have a category.',
    trialBalance: 'The debits and credits of each account appear here with your first entry.',
    import: 'Import a statement',
    addEntry: 'Add an entry',
  },
  balanceSheet: {
    netWorth: 'Net worth, {{date}}',
    liabilitiesAndEquity: 'Liabilities and equity',
    negativeNote: 'The bar and the percentages leave out negative amounts.',
    balanced: 'Both sides are equal',
    mismatch: 'The two sides differ by {{amount}}',
  },
  profitAndLoss: {
    surplus: 'Surplus',
    change: 'Change',
    versus: 'vs {{amount}}',
    basis: 'Period to compare',
    fullYears: 'Full years',
    samePeriod: 'Same period',
    samePeriodNote: 'From {{start}} to {{end}}, in both years',
  },
  trialBalance: {
    account: 'Account',
    code: 'Code',
    balance: 'Balance',
    balanced: 'Debits equal credits',
    mismatch: 'Debits and credits differ',
    sortBy: 'Sort by',
    sort: {
      inactive: 'Sort by {{column}}',
      ascending: 'Sorted by {{column}}, ascending',
      descending: 'Sorted by {{column}}, descending',
    },
    note: 'In {{currency}}, balances brought forward included. A balance is debit minus credit for assets and expenses, and the reverse for other accounts.',
  },
  lock: {
    button: 'Lock year',
    title: 'Lock {{year}}?',
    message:
      'Entries dated up to {{date}} become read-only, and the undo history is cleared. You can unlock with your password.',
    earlierYears_one:
      '{{first}} will be locked too, because its entries count in this year’s balances.',
    earlierYears_other:
      '{{first}} to {{last}} will be locked too, because their entries count in this year’s balances.',
    unknownBalances:
      'No opening balance yet for {{names}}. The balance sheet is incomplete without it.',
    provisionalBalances:
      '{{names}}: Foyer starts from a balance dated after {{year}}. Import your latest statements first, or what moved since stays in this balance sheet.',
    notEnded:
      '{{year}} has not ended. You will not be able to add or import its remaining entries.',
    unclassified_one: '{{count, number}} entry is not classified, and will stay so while locked.',
    unclassified_other:
      '{{count, number}} entries are not classified, and will stay so while locked.',
    confirm_one: 'Lock {{year}}',
    confirm_other: 'Lock {{count, number}} years',
    done: '{{year}} locked',
  },
  unlock: {
    button: 'Unlock',
    title: 'Unlock {{year}}?',
    message: 'Its entries can then be changed again. The undo history is cleared.',
    laterYears_one: '{{first}} will be unlocked too, because its balances depend on this year.',
    laterYears_other:
      '{{first}} to {{last}} will be unlocked too, because their balances depend on this year.',
    confirm_one: 'Unlock {{year}}',
    confirm_other: 'Unlock {{count, number}} years',
    done: '{{year}} unlocked',
  },
};
