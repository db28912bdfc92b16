import type { undo as english } from '../en/undo';

export const undo: typeof english = {
  undo: 'Annuler',
  redo: 'Rétablir',
  undone: 'Annulé : {{step}}',
  redone: 'Rétabli : {{step}}',
  actions: {
    // Entries
    createEntries_one: 'écriture ajoutée',
    createEntries_other: '{{count, number}} écritures ajoutées',
    updateEntry: 'écriture modifiée',
    deleteEntries_one: 'écriture supprimée',
    deleteEntries_other: '{{count, number}} écritures supprimées',
    recategorizeEntries_one: 'écriture reclassée',
    recategorizeEntries_other: '{{count, number}} écritures reclassées',
    // Accounts
    createAccount: 'compte ajouté',
    updateAccount: 'compte modifié',
    archiveAccount: 'compte archivé',
    unarchiveAccount: 'compte désarchivé',
    deleteAccount: 'compte supprimé',
    saveBank: 'banque enregistrée',
    deleteBank: 'banque supprimée',
    setOpeningBalance_one: 'solde d’ouverture enregistré',
    setOpeningBalance_other: 'soldes d’ouverture enregistrés',
    checkBalance: 'solde bancaire enregistré',
    deleteKnownBalance: 'solde retiré',
    // Import
    importStatement: 'relevé importé',
    deleteImport: 'import supprimé',
    // Classify
    classifyEntries_one: 'écriture classée',
    classifyEntries_other: '{{count, number}} écritures classées',
    declineTransfer: 'virement interne écarté',
    saveAndRunRule_one: 'règle enregistrée et 1 écriture classée',
    saveAndRunRule_other: 'règle enregistrée et {{count, number}} écritures classées',
    saveRule: 'règle enregistrée',
    deleteRule: 'règle supprimée',
    // Loans
    saveLoan: 'emprunt enregistré',
    deleteLoan: 'emprunt supprimé',
    recordInstalments_one: 'échéance enregistrée',
    recordInstalments_other: '{{count, number}} échéances enregistrées',
    cancelInstalment: 'paiement d’échéance retiré',
    repayLoanEarly: 'remboursement anticipé enregistré',
    changeLoanRate: 'taux modifié',
    deleteLoanRevision: 'révision d’emprunt supprimée',
    // Fixed assets
    saveFixedAsset: 'bien enregistré',
    deleteFixedAsset: 'bien supprimé',
    revalueFixedAsset: 'bien réévalué',
    deleteValuation: 'estimation supprimée',
    sellFixedAsset: 'vente enregistrée',
    cancelFixedAssetSale: 'vente annulée',
    // Budgets
    saveBudget: 'budget enregistré',
    removeBudget: 'budget supprimé',
    dismissSeries: 'opération récurrente ignorée',
    restoreSeries: 'opération récurrente rétablie',
  },
};
