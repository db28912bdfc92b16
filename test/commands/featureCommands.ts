import fc from 'fast-check';
import { classifyEntries } from '../../src/services/classify/classifyEntries';
import { saveRule } from '../../src/services/classify/rules';
import {
  cancelFixedAssetSale,
  createFixedAsset,
  deleteFixedAsset,
  deleteValuation,
  getFixedAssets,
  revalueFixedAsset,
  sellFixedAsset,
  updateFixedAsset,
} from '../../src/services/fixedAssets/fixedAssets';
import { deleteImport, getImportHistory } from '../../src/services/imports/importHistory';
import { cancelInstalment, recordInstalment } from '../../src/services/loans/instalments';
import {
  createLoan,
  deleteLoan,
  getLoanStatuses,
  updateLoan,
} from '../../src/services/loans/loans';
import {
  changeLoanRate,
  deleteLoanRevision,
  repayLoanEarly,
} from '../../src/services/loans/revisions';
import { ACCOUNT_IDS } from '../createTestLedger';
import { importRows } from '../importRows';
import {
  applyToItem,
  dateArbitrary,
  defineCommand,
  indexArbitrary,
  type LedgerCommand,
} from './ledgerCommands';

const { checking, savings, groceries, salaries } = ACCOUNT_IDS;

const descriptionArbitrary = fc.constantFrom('CARREFOUR', 'VIR EPARGNE', 'SALAIRE');
const targetAccountArbitrary = fc.constantFrom(groceries, salaries, savings);
const centsArbitrary = fc.integer({ min: 100_000, max: 5_000_000 });
// Few amounts, so that rows meet as duplicates and as the two sides of a transfer.
const rowArbitrary = fc.tuple(
  dateArbitrary,
  fc.constantFrom(-5000, 5000, -1234),
  descriptionArbitrary,
);

const IMPORT_COMMANDS = [
  defineCommand(
    'importRows',
    fc.tuple(fc.constantFrom(checking, savings), fc.array(rowArbitrary, { minLength: 3 })),
    (ledger, [accountId, rows]) => importRows(ledger, accountId, rows),
  ),
  defineCommand('deleteImport', indexArbitrary, async (ledger, index) =>
    applyToItem(await getImportHistory(ledger), index, ({ id }) => deleteImport(ledger, id)),
  ),
  defineCommand(
    'saveRule',
    fc.record({ pattern: descriptionArbitrary, accountId: targetAccountArbitrary }),
    (ledger, rule) => saveRule(ledger, { ...rule, isMerchantOnly: false }),
  ),
  defineCommand('classifyAllEntries', targetAccountArbitrary, async (ledger, accountId) => {
    const entries = await ledger.db.getAll<{ id: number }>('SELECT id FROM entry');
    const entryIds = entries.map(({ id }) => id);
    await classifyEntries(ledger, { choices: [{ entryIds, accountId }] });
  }),
];

const loanArbitrary = fc.record({
  name: fc.constant('Car loan'),
  principalCents: centsArbitrary,
  annualRatePct: fc.constantFrom(0, 3.5),
  termMonths: fc.constantFrom(12, 48),
  startDate: dateArbitrary,
  payingAccountId: fc.constant(checking),
  insuranceCents: fc.constantFrom(0, 500),
});

const LOAN_COMMANDS = [
  defineCommand('createLoan', loanArbitrary, createLoan),
  defineCommand(
    'updateLoan',
    fc.tuple(indexArbitrary, loanArbitrary),
    async (ledger, [index, input]) =>
      applyToItem(await getLoanStatuses(ledger), index, ({ loan }) =>
        updateLoan(ledger, loan.id, input),
      ),
  ),
  defineCommand('recordInstalment', indexArbitrary, async (ledger, index) =>
    applyToItem(await getLoanStatuses(ledger), index, ({ loan }) =>
      recordInstalment(ledger, { loanId: loan.id, period: 1 + (index % loan.termMonths) }),
    ),
  ),
  defineCommand('cancelInstalment', indexArbitrary, async (ledger, index) =>
    applyToItem(await getLoanStatuses(ledger), index, ({ loan }) =>
      applyToItem(loan.payments, index, ({ period }) => cancelInstalment(ledger, loan.id, period)),
    ),
  ),
  defineCommand(
    'repayLoanEarly',
    fc.tuple(indexArbitrary, dateArbitrary, fc.constantFrom('shorterTerm', 'lowerPayment')),
    async (ledger, [index, date, effect]) =>
      applyToItem(await getLoanStatuses(ledger), index, ({ loan }) =>
        repayLoanEarly(ledger, { loanId: loan.id, date, effect, amountCents: 5000 }),
      ),
  ),
  defineCommand(
    'changeLoanRate',
    fc.tuple(indexArbitrary, dateArbitrary),
    async (ledger, [index, date]) =>
      applyToItem(await getLoanStatuses(ledger), index, ({ loan }) =>
        changeLoanRate(ledger, { loanId: loan.id, date, annualRatePct: 2 }),
      ),
  ),
  defineCommand('deleteLoanRevision', indexArbitrary, async (ledger, index) =>
    applyToItem(await getLoanStatuses(ledger), index, ({ loan }) =>
      applyToItem(loan.revisions, index, ({ id }) => deleteLoanRevision(ledger, loan.id, id)),
    ),
  ),
  defineCommand('deleteLoan', indexArbitrary, async (ledger, index) =>
    applyToItem(await getLoanStatuses(ledger), index, ({ loan }) => deleteLoan(ledger, loan.id)),
  ),
];

const assetArbitrary = fc.record({
  name: fc.constant('Car'),
  kind: fc.constant('vehicle' as const),
  acquiredOn: dateArbitrary,
  costCents: centsArbitrary,
});
const valuationArbitrary = fc.tuple(indexArbitrary, dateArbitrary, centsArbitrary);

const FIXED_ASSET_COMMANDS = [
  defineCommand('createFixedAsset', assetArbitrary, createFixedAsset),
  defineCommand(
    'updateFixedAsset',
    fc.tuple(indexArbitrary, assetArbitrary),
    async (ledger, [index, input]) =>
      applyToItem(await getFixedAssets(ledger), index, ({ id }) =>
        updateFixedAsset(ledger, id, input),
      ),
  ),
  defineCommand('revalueFixedAsset', valuationArbitrary, async (ledger, [index, date, cents]) =>
    applyToItem(await getFixedAssets(ledger), index, ({ id }) =>
      revalueFixedAsset(ledger, { fixedAssetId: id, date, valueCents: cents }),
    ),
  ),
  defineCommand('sellFixedAsset', valuationArbitrary, async (ledger, [index, date, priceCents]) =>
    applyToItem(await getFixedAssets(ledger), index, ({ id }) =>
      sellFixedAsset(ledger, { fixedAssetId: id, date, priceCents, receivingAccountId: checking }),
    ),
  ),
  defineCommand('cancelFixedAssetSale', indexArbitrary, async (ledger, index) =>
    applyToItem(await getFixedAssets(ledger), index, ({ id }) => cancelFixedAssetSale(ledger, id)),
  ),
  defineCommand('deleteValuation', indexArbitrary, async (ledger, index) =>
    applyToItem(await getFixedAssets(ledger), index, (asset) =>
      applyToItem(asset.valuations, index, ({ id }) => deleteValuation(ledger, asset.id, id)),
    ),
  ),
  defineCommand('deleteFixedAsset', indexArbitrary, async (ledger, index) =>
    applyToItem(await getFixedAssets(ledger), index, ({ id }) => deleteFixedAsset(ledger, id)),
  ),
];

/** The commands of imports, rules, loans and fixed assets, which post entries of their own. */
export const featureCommandArbitrary: fc.Arbitrary<LedgerCommand> = fc.oneof(
  { weight: 2, arbitrary: fc.oneof(...IMPORT_COMMANDS) },
  { weight: 1, arbitrary: fc.oneof(...LOAN_COMMANDS) },
  { weight: 1, arbitrary: fc.oneof(...FIXED_ASSET_COMMANDS) },
);
