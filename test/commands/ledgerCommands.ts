import fc from 'fast-check';
import { ACCOUNT_TYPES, type Account } from '../../src/domain/accounts';
import { addDays, toIsoMonth } from '../../src/domain/dates';
import { buildLine, type EntryDraft } from '../../src/domain/entries';
import { AppError } from '../../src/domain/errors';
import { sumCents } from '../../src/domain/money';
import {
  archiveAccount,
  createAccount,
  deleteAccount,
  getAccounts,
  unarchiveAccount,
  updateAccount,
} from '../../src/services/accounts/accounts';
import { createBank, deleteBank, getBanks, renameBank } from '../../src/services/accounts/banks';
import {
  addBalanceAssertion,
  deleteKnownBalance,
  getKnownBalances,
  setOpeningBalances,
} from '../../src/services/accounts/knownBalances';
import { removeBudget, saveBudgets } from '../../src/services/budget/budgets';
import {
  createEntries,
  deleteEntries,
  recategorizeEntries,
  updateEntry,
} from '../../src/services/entries/entries';
import type { Ledger } from '../../src/services/ledger/Ledger';
import { redoLastStep, undoLastStep } from '../../src/services/ledger/runLedgerCommand';
import { ACCOUNT_IDS } from '../createTestLedger';

/** One user action. Its arguments are indexes, resolved against the ledger when it runs. */
export interface LedgerCommand {
  run(ledger: Ledger): Promise<unknown>;
  toString(): string;
}

/** A counterexample prints as `name(arguments)`. */
export function defineCommand<Args>(
  name: string,
  argsArbitrary: fc.Arbitrary<Args>,
  run: (ledger: Ledger, args: Args) => Promise<unknown>,
): fc.Arbitrary<LedgerCommand> {
  return argsArbitrary.map((args) => ({
    run: (ledger) => run(ledger, args),
    toString: () => `${name}(${JSON.stringify(args)})`,
  }));
}

/** A refusal is a valid outcome; any other error fails the test. */
export async function runCommands(ledger: Ledger, commands: readonly LedgerCommand[]) {
  for (const command of commands) {
    try {
      await command.run(ledger);
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
    }
  }
}

/** Wraps `index` around `items`, and does nothing when there are none. */
export async function applyToItem<Item>(
  items: readonly Item[],
  index: number,
  action: (item: Item) => Promise<unknown>,
) {
  if (items.length > 0) await action(items[index % items.length]!);
}

export const indexArbitrary = fc.nat(99);
/** From 2024-01-01 to the test ledger's today, 2026-06-15. */
export const dateArbitrary = fc.nat(896).map((dayCount) => addDays('2024-01-01', dayCount));
const signedCentsArbitrary = fc
  .integer({ min: -500_000, max: 500_000 })
  .filter((cents) => cents !== 0);

// Few accounts, so that commands often meet on the same one.
const SEEDED_ACCOUNT_IDS = (
  [
    'checking',
    'savings',
    'investments',
    'creditCard',
    'suspense',
    'salaries',
    'groceries',
    'energy',
  ] as const
).map((key) => ACCOUNT_IDS[key]);

async function listTargetAccounts(ledger: Ledger): Promise<Account[]> {
  const accounts = await getAccounts(ledger);
  return accounts.filter(({ id, seedKey }) => seedKey === null || SEEDED_ACCOUNT_IDS.includes(id));
}

async function applyToAccount(
  ledger: Ledger,
  index: number,
  action: (account: Account) => Promise<unknown>,
) {
  await applyToItem(await listTargetAccounts(ledger), index, action);
}

async function applyToEntry(
  ledger: Ledger,
  index: number,
  action: (id: number) => Promise<unknown>,
) {
  const entries = await ledger.db.getAll<{ id: number }>('SELECT id FROM entry ORDER BY id');
  await applyToItem(entries, index, ({ id }) => action(id));
}

const draftArbitrary = fc.record({
  date: dateArbitrary,
  description: fc.constantFrom('Marché', 'Salary', "L'été 100%"),
  lines: fc.array(fc.tuple(indexArbitrary, signedCentsArbitrary), { minLength: 1, maxLength: 3 }),
  lastAccountIndex: indexArbitrary,
});

async function buildDraft(
  ledger: Ledger,
  args: typeof draftArbitrary extends fc.Arbitrary<infer Args> ? Args : never,
): Promise<EntryDraft> {
  const accounts = await listTargetAccounts(ledger);
  const balancingCents = -sumCents(args.lines, ([, netCents]) => netCents);
  const lines = [...args.lines, [args.lastAccountIndex, balancingCents] as const].map(
    ([index, netCents]) => buildLine(accounts[index % accounts.length]!.id, netCents),
  );
  return { date: args.date, description: args.description, lines };
}

const createEntryCommand = defineCommand('createEntry', draftArbitrary, async (ledger, args) =>
  createEntries(ledger, [await buildDraft(ledger, args)]),
);

const ENTRY_COMMANDS = [
  defineCommand('updateEntry', fc.tuple(indexArbitrary, draftArbitrary), (ledger, [index, args]) =>
    applyToEntry(ledger, index, async (id) =>
      updateEntry(ledger, id, await buildDraft(ledger, args)),
    ),
  ),
  defineCommand('deleteEntry', indexArbitrary, (ledger, index) =>
    applyToEntry(ledger, index, (id) => deleteEntries(ledger, [id])),
  ),
  defineCommand(
    'recategorizeEntry',
    fc.tuple(indexArbitrary, indexArbitrary),
    (ledger, [entryIndex, accountIndex]) =>
      applyToEntry(ledger, entryIndex, (id) =>
        applyToAccount(ledger, accountIndex, (account) =>
          recategorizeEntries(ledger, [id], account.id),
        ),
      ),
  ),
];

const ACCOUNT_COMMANDS = [
  defineCommand(
    'createAccount',
    fc.tuple(fc.nat(9), fc.constantFrom(...ACCOUNT_TYPES), fc.boolean()),
    (ledger, [number, type, isCash]) =>
      createAccount(ledger, {
        code: `T${number}`,
        customName: `Account ${number}`,
        type,
        parentId: null,
        bankId: null,
        isCash: isCash && type === 'asset',
        icon: 'card',
        color: 'blue',
      }),
  ),
  defineCommand('toggleCashFlag', indexArbitrary, async (ledger, index) => {
    const assets = (await listTargetAccounts(ledger)).filter(({ type }) => type === 'asset');
    await applyToItem(assets, index, ({ id, isCash }) =>
      updateAccount(ledger, id, { isCash: !isCash }),
    );
  }),
  defineCommand('toggleArchived', indexArbitrary, (ledger, index) =>
    applyToAccount(ledger, index, ({ id, isArchived }) =>
      isArchived ? unarchiveAccount(ledger, id) : archiveAccount(ledger, id),
    ),
  ),
  // Seeded accounts stay, because the commands of other features name them by id.
  defineCommand('deleteAccount', indexArbitrary, async (ledger, index) => {
    const accounts = (await getAccounts(ledger)).filter(({ seedKey }) => seedKey === null);
    await applyToItem(accounts, index, ({ id }) => deleteAccount(ledger, id));
  }),
];

const BANK_COMMANDS = [
  defineCommand('createBank', fc.nat(3), (ledger, number) => createBank(ledger, `Bank ${number}`)),
  defineCommand('renameBank', indexArbitrary, async (ledger, index) =>
    applyToItem(await getBanks(ledger), index, ({ id }) =>
      renameBank(ledger, { id, name: `Bank ${index}` }),
    ),
  ),
  defineCommand('assignBank', indexArbitrary, async (ledger, index) =>
    applyToItem(await getBanks(ledger), index, (bank) =>
      applyToAccount(ledger, index, ({ id }) => updateAccount(ledger, id, { bankId: bank.id })),
    ),
  ),
  defineCommand('deleteBank', indexArbitrary, async (ledger, index) =>
    applyToItem(await getBanks(ledger), index, ({ id }) => deleteBank(ledger, id)),
  ),
];

const balanceArbitrary = fc.record({
  accountId: fc.constantFrom(ACCOUNT_IDS.checking, ACCOUNT_IDS.savings, ACCOUNT_IDS.creditCard),
  date: dateArbitrary,
  balanceCents: signedCentsArbitrary,
});

const KNOWN_BALANCE_COMMANDS = [
  defineCommand('setOpeningBalance', balanceArbitrary, (ledger, input) =>
    setOpeningBalances(ledger, [input]),
  ),
  defineCommand('addBalanceAssertion', balanceArbitrary, addBalanceAssertion),
  defineCommand('deleteKnownBalance', indexArbitrary, async (ledger, index) =>
    applyToItem(await getKnownBalances(ledger), index, (knownBalance) =>
      deleteKnownBalance(ledger, knownBalance),
    ),
  ),
];

const BUDGET_COMMANDS = [
  defineCommand(
    'changeBudget',
    fc.tuple(
      indexArbitrary,
      dateArbitrary.map(toIsoMonth),
      fc.option(fc.nat(100_000), { freq: 3 }),
    ),
    async (ledger, [index, startMonth, amountCents]) => {
      const expenses = (await listTargetAccounts(ledger)).filter(({ type }) => type === 'expense');
      await applyToItem(expenses, index, ({ id: accountId }) =>
        amountCents === null
          ? removeBudget(ledger, { accountId, startMonth })
          : saveBudgets(ledger, { startMonth, amounts: [{ accountId, amountCents }] }),
      );
    },
  ),
];

/** Every undoable command, with undo and redo. A feature adds its own list here. */
export const ledgerCommandArbitrary: fc.Arbitrary<LedgerCommand> = fc.oneof(
  { weight: 8, arbitrary: createEntryCommand },
  { weight: 3, arbitrary: defineCommand('undo', fc.constant(null), undoLastStep) },
  { weight: 2, arbitrary: defineCommand('redo', fc.constant(null), redoLastStep) },
  ...ENTRY_COMMANDS,
  ...ACCOUNT_COMMANDS,
  ...BANK_COMMANDS,
  ...KNOWN_BALANCE_COMMANDS,
  ...BUDGET_COMMANDS,
);
