import { acceptAll, classifyByDescription, listGroups } from '../../../test/classifyQueue';
import {
  ACCOUNT_IDS,
  createTestLedger,
  dumpTables,
  getBalance,
} from '../../../test/createTestLedger';
import { importRows } from '../../../test/importRows';
import { addLoan, setToday } from '../../../test/wealthFixtures';
import { buildLine } from '../../domain/entries';
import { archiveAccount } from '../accounts/accounts';
import { createEntries } from '../entries/entries';
import { undoLastStep } from '../ledger/runLedgerCommand';
import { lockFiscalYear } from '../yearLock/yearLock';
import { classifyEntries } from './classifyEntries';
import { deleteRule, getRules, saveRule } from './rules';

const { checking, savings, groceries, fuel, pets, clothing, suspense } = ACCOUNT_IDS;

async function createLedgerWithRows(rows) {
  const ledger = await createTestLedger();
  await importRows(ledger, checking, rows);
  return ledger;
}

describe('classifyEntries', () => {
  it('credits an expense account with a refund', async () => {
    const ledger = await createLedgerWithRows([['2026-03-02', 2500, 'AVOIR KIABI']]);
    await classifyByDescription(ledger, 'AVOIR KIABI', clothing);
    expect(await getBalance(ledger, 'clothing')).toBe(-2500);
  });

  it('moves only the unclassified part of a split entry', async () => {
    const ledger = await createTestLedger();
    const lines = [buildLine(checking, -5000), buildLine(fuel, 3000), buildLine(suspense, 2000)];
    await createEntries(ledger, [{ date: '2026-03-02', description: 'CB AUCHAN', lines }]);
    await acceptAll(ledger);
    expect([await getBalance(ledger, 'groceries'), await getBalance(ledger, 'fuel')]).toEqual([
      2000, 3000,
    ]);
  });

  it('accepts every suggestion and leaves the rest', async () => {
    const ledger = await createLedgerWithRows([
      ['2026-03-02', -3000, 'CB LIDL'],
      ['2026-03-03', -5000, 'CB ETS PERRIN'],
    ]);
    await acceptAll(ledger);
    expect((await listGroups(ledger)).map(({ name }) => name)).toEqual(['Ets Perrin']);
  });

  it('undoes accepted groups, rules and transfers in one step', async () => {
    const ledger = await createLedgerWithRows([
      ['2026-03-02', -3000, 'CB LIDL'],
      ['2026-03-03', -4000, 'CB LIDL'],
      ['2026-03-04', -9000, 'VIR LIVRET'],
    ]);
    await importRows(ledger, savings, [['2026-03-05', 9000, 'VIR COMPTE JOINT']]);
    const expectedTables = await dumpTables(ledger);
    expect(await acceptAll(ledger)).toBe(4);
    await undoLastStep(ledger);
    expect(await dumpTables(ledger)).toEqual(expectedTables);
  });

  it('accepts a loan instalment as a split, not as a merchant', async () => {
    const ledger = await createTestLedger();
    await addLoan(ledger);
    setToday(ledger, '2026-07-20');
    await importRows(ledger, checking, [['2026-07-05', -99509, 'ECH PRET']]);
    expect(await listGroups(ledger)).toEqual([]);

    await acceptAll(ledger);

    expect(await getBalance(ledger, 'loanInterest')).toBe(18270);
  });

  it('skips the locked entries of a request', async () => {
    const ledger = await createLedgerWithRows([
      ['2025-12-30', -3000, 'CB LIDL'],
      ['2026-01-05', -4000, 'CB LIDL'],
    ]);
    const entryIds = (await listGroups(ledger))[0].entries.map(({ entryId }) => entryId);
    await lockFiscalYear(ledger, 2025);
    await classifyEntries(ledger, {
      choices: [{ entryIds, accountId: groceries, rulePattern: 'LIDL' }],
    });
    expect(await getBalance(ledger, 'groceries')).toBe(4000);
  });

  it.each([
    ['the account that it comes from', checking, 'classifyAccountInvalid'],
    ['a system account', ACCOUNT_IDS.transferClearing, 'classifyAccountInvalid'],
    ['an archived account', pets, 'accountArchived'],
    ['a missing account', 9999, 'accountNotFound'],
  ])('refuses to send an entry to %s', async (_, accountId, expectedCode) => {
    const ledger = await createLedgerWithRows([['2026-03-02', -3000, 'CB LIDL']]);
    await archiveAccount(ledger, pets);
    await expect(classifyByDescription(ledger, 'CB LIDL', accountId)).rejects.toMatchObject({
      code: expectedCode,
    });
  });
});

describe('rules', () => {
  const LIDL_RULE = { pattern: 'lidl', accountId: groceries, isMerchantOnly: false };

  it('classifies the next import with a remembered rule', async () => {
    const ledger = await createLedgerWithRows([['2026-03-02', -3000, 'CB ETS PERRIN 01/03']]);
    await classifyByDescription(ledger, 'CB ETS PERRIN 01/03', pets, 'ETS PERRIN');
    await importRows(ledger, checking, [['2026-04-02', -1000, 'CB ETS PERRIN 01/04']]);
    expect(await getBalance(ledger, 'pets')).toBe(4000);
  });

  it('keeps a remembered rule away from another merchant that contains its name', async () => {
    const ledger = await createLedgerWithRows([
      ['2026-03-02', -3000, 'CB UBER'],
      ['2026-03-03', -2000, 'CB UBER EATS'],
    ]);
    await classifyByDescription(ledger, 'CB UBER', ACCOUNT_IDS.publicTransport, 'UBER');
    expect((await listGroups(ledger)).map(({ name }) => name)).toEqual(['Uber Eats']);
  });

  it('runs a new rule on unclassified entries, never over a choice', async () => {
    const ledger = await createLedgerWithRows([
      ['2026-03-02', -3000, 'CB LIDL 01/03'],
      ['2026-03-03', -4000, 'CB LIDL 02/03'],
    ]);
    await classifyByDescription(ledger, 'CB LIDL 01/03', pets);
    await saveRule(ledger, LIDL_RULE);
    expect([await getBalance(ledger, 'pets'), await getBalance(ledger, 'groceries')]).toEqual([
      3000, 4000,
    ]);
  });

  it('runs an edited rule', async () => {
    const ledger = await createLedgerWithRows([['2026-03-02', -3000, 'CB ALDI']]);
    await saveRule(ledger, LIDL_RULE);
    const [rule] = await getRules(ledger);
    expect(await saveRule(ledger, { ...rule, pattern: 'aldi' })).toBe(1);
    expect(await getRules(ledger)).toMatchObject([{ pattern: 'aldi' }]);
  });

  it('treats SQL wildcards in a pattern as text', async () => {
    const ledger = await createLedgerWithRows([['2026-03-02', -3000, 'CB LIDL']]);
    expect(await saveRule(ledger, { ...LIDL_RULE, pattern: '%l_dl%' })).toBe(0);
  });

  it.each([
    [' li ', 'rulePatternTooShort'],
    ['LÏDL', 'rulePatternTaken'],
  ])('refuses the pattern %j', async (pattern, expectedCode) => {
    const ledger = await createTestLedger();
    await saveRule(ledger, LIDL_RULE);
    await expect(saveRule(ledger, { ...LIDL_RULE, pattern })).rejects.toMatchObject({
      code: expectedCode,
    });
  });

  it('keeps the entries of a deleted rule classified', async () => {
    const ledger = await createLedgerWithRows([['2026-03-02', -3000, 'CB LIDL']]);
    await saveRule(ledger, LIDL_RULE);
    await deleteRule(ledger, (await getRules(ledger))[0].id);
    expect([await getRules(ledger), await getBalance(ledger, 'groceries')]).toEqual([[], 3000]);
  });
});
