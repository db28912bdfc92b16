import fc from 'fast-check';
import { ACCOUNT_TYPES } from '../../src/domain/accounts';
import { addDays } from '../../src/domain/dates';
import { buildLine } from '../../src/domain/entries';
import { createAccount, getAccounts } from '../../src/services/accounts/accounts';
import { setOpeningBalances } from '../../src/services/accounts/knownBalances';
import { createEntries } from '../../src/services/entries/entries';
import type { Ledger } from '../../src/services/ledger/Ledger';
import { ACCOUNT_IDS, createTestLedger } from '../createTestLedger';

/** Text that has a meaning in hledger's syntax. Each is used as a name twice, under one parent. */
const RESERVED_TEXTS = [
  'Café; thé',
  'Payee | note',
  'Parent:child',
  'Two  spaces',
  '(unclosed',
  '(virtual)',
  '[balanced]',
  '* cleared',
  '! pending',
  '= 5 @ 2',
  'Tab\tand\nline',
  'No\u00a0\u00a0break 🏠',
];

const { checking, savings, groceries, suspense } = ACCOUNT_IDS;

/**
 * Three and a half years of entries on any account, parents included. Lines have either sign and
 * entries up to five of them, which gives splits and refunds; some accounts are drawn more often,
 * which gives transfers.
 */
export async function createRandomLedger(seed: number): Promise<Ledger> {
  const ledger = await createTestLedger({
    today: '2026-06-15',
    currencyCode: ['EUR', 'JPY', 'TND'][seed % 3],
    fiscalYearStartMonth: [1, 9, 3, 12][seed % 4],
  });
  await createAccountsWithReservedNames(ledger, seed);

  const accountId = fc.oneof(
    fc.constantFrom(checking, savings, groceries, suspense),
    fc.constantFrom(...(await getAccounts(ledger)).map((account) => account.id)),
  );
  const netCents = fc
    .oneof(fc.integer({ min: -20_000, max: 20_000 }), fc.integer())
    .filter((cents) => cents !== 0);
  const draft = fc
    .record({
      dayOffset: fc.nat(1300),
      description: fc.oneof(fc.constantFrom(...RESERVED_TEXTS), fc.string()),
      lines: fc.array(fc.tuple(accountId, netCents), { minLength: 1, maxLength: 4 }),
      balancingAccountId: accountId,
    })
    .map(({ dayOffset, description, lines, balancingAccountId }) => {
      const totalCents = lines.reduce((sum, [, cents]) => sum + cents, 0);
      return {
        date: addDays('2023-01-01', dayOffset),
        description,
        lines: [...lines, [balancingAccountId, -totalCents]]
          .filter(([, cents]) => cents !== 0)
          .map(([id, cents]) => buildLine(id, cents)),
      };
    });

  await createEntries(ledger, fc.sample(fc.noBias(draft), { seed, numRuns: 20 * seed }));
  await setOpeningBalances(ledger, [
    { accountId: checking, date: '2024-06-30', balanceCents: 1000 * seed },
  ]);
  return ledger;
}

async function createAccountsWithReservedNames(ledger: Ledger, seed: number): Promise<void> {
  const type = ACCOUNT_TYPES[seed % ACCOUNT_TYPES.length];
  let parentId: number | null = null;
  for (const [index, customName] of RESERVED_TEXTS.entries()) {
    const account = { customName, type, parentId, bankId: null, isCash: false, icon: 'help' };
    await createAccount(ledger, { ...account, code: `A${index}`, color: 'blue' });
    const id = await createAccount(ledger, { ...account, code: `B;${index}`, color: 'blue' });
    parentId = index % 3 === 2 ? null : id;
  }
}
