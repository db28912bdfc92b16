import { classifyByDescription, listGroups } from '../../../test/classifyQueue';
import { ACCOUNT_IDS, createTestLedger, postEntry } from '../../../test/createTestLedger';
import { importRows } from '../../../test/importRows';
import { archiveAccount } from '../accounts/accounts';
import { deleteEntries } from '../entries/entries';
import { undoLastStep } from '../ledger/runLedgerCommand';
import { lockFiscalYear } from '../yearLock/yearLock';
import { getClassifyQueue } from './getClassifyQueue';

const { checking, groceries, fuel, clothing, salaries, otherExpenses } = ACCOUNT_IDS;

async function getSuggestion(ledger, description, amountCents = -1000) {
  await importRows(ledger, checking, [['2026-06-10', amountCents, description]]);
  return (await listGroups(ledger))[0].suggestion;
}

describe('groups', () => {
  it('gathers a merchant’s entries, the largest total first', async () => {
    const ledger = await createTestLedger();
    await importRows(ledger, checking, [
      ['2026-03-02', -3000, 'CB LIDL 01/03 CARTE 1111'],
      ['2026-03-05', -5000, 'PRLV SEPA EDF REF 1A2B3C'],
      ['2026-03-09', -4000, 'CB LIDL 08/03 CARTE 2222'],
    ]);
    expect(await listGroups(ledger)).toMatchObject([
      { name: 'Lidl', amountCents: -7000, rulePattern: 'LIDL', isRememberedByDefault: true },
      { name: 'EDF', amountCents: -5000, rulePattern: 'EDF', isRememberedByDefault: false },
    ]);
  });

  it('lists each cheque and withdrawal alone, with no rule on offer', async () => {
    const ledger = await createTestLedger();
    await importRows(ledger, checking, [
      ['2026-03-02', -4000, 'CHEQUE 0001234'],
      ['2026-03-03', -3000, 'CHEQUE 0001235'],
      ['2026-03-04', -2000, 'RETRAIT DAB 04/03 NANTES'],
    ]);
    expect(await listGroups(ledger)).toMatchObject([
      { name: 'CHEQUE 0001234', rulePattern: null },
      { name: 'CHEQUE 0001235', rulePattern: null },
      { name: 'RETRAIT DAB 04/03 NANTES', rulePattern: null },
    ]);
  });

  it('keeps money in apart from money out', async () => {
    const ledger = await createTestLedger();
    await importRows(ledger, checking, [
      ['2026-03-02', -3000, 'CB AUCHAN 01/03'],
      ['2026-03-28', 180000, 'VIR SEPA AUCHAN'],
    ]);
    expect((await listGroups(ledger)).map((group) => group.amountCents)).toEqual([180000, -3000]);
  });

  it('counts the entries of a locked year without offering them', async () => {
    const ledger = await createTestLedger();
    await importRows(ledger, checking, [
      ['2025-12-30', -3000, 'CB LIDL'],
      ['2026-01-05', -4000, 'CB LIDL'],
    ]);
    await lockFiscalYear(ledger, 2025);
    expect(await getClassifyQueue(ledger)).toMatchObject({
      entryCount: 1,
      lockedEntryCount: 1,
      items: [{ amountCents: -4000 }],
    });
  });
});

describe('suggestions', () => {
  it('uses keywords for a new merchant', async () => {
    const suggestion = await getSuggestion(await createTestLedger(), 'CB E.LECLERC 09/06');
    expect(suggestion).toMatchObject({ accountId: groceries, source: 'keyword' });
  });

  it('prefers the user’s past choice to a keyword', async () => {
    const ledger = await createTestLedger();
    await importRows(ledger, checking, [['2026-03-02', -6000, 'CB E.LECLERC 01/03']]);
    await classifyByDescription(ledger, 'CB E.LECLERC 01/03', fuel);
    const suggestion = await getSuggestion(ledger, 'CARTE 09/06/26 E.LECLERC CB*4821');
    expect(suggestion).toMatchObject({ accountId: fuel, source: 'history' });
  });

  it.each([
    ['outvotes one exception', [groceries, groceries, fuel], groceries],
    ['takes the latest choice in a tie', [groceries, fuel], fuel],
    ['follows a new habit', [groceries, groceries, groceries, groceries, fuel, fuel, fuel], fuel],
  ])('%s', async (_, pastAccountIds, expectedAccountId) => {
    const ledger = await createTestLedger();
    for (const [index, accountId] of pastAccountIds.entries()) {
      await postEntry(ledger, `2026-03-0${index + 1}`, accountId, checking, 500, 'Ets Perrin');
    }
    expect((await getSuggestion(ledger, 'CB ETS PERRIN')).accountId).toBe(expectedAccountId);
  });

  it('learns from another branch of a chain', async () => {
    const ledger = await createTestLedger();
    await postEntry(ledger, '2026-03-01', clothing, checking, 500, 'CB BELLE RIVE NANTES');
    expect((await getSuggestion(ledger, 'CB BELLE RIVE LYON')).accountId).toBe(clothing);
  });

  it('sends a refund to the expense account of the purchase', async () => {
    const ledger = await createTestLedger();
    await postEntry(ledger, '2026-03-01', clothing, checking, 500, 'CB ETS PERRIN');
    expect((await getSuggestion(ledger, 'AVOIR CB ETS PERRIN', 500)).accountId).toBe(clothing);
  });

  it('never sends a payment to the income account of a salary', async () => {
    const ledger = await createTestLedger();
    await postEntry(ledger, '2026-03-01', checking, salaries, 180000, 'VIR AUCHAN');
    expect((await getSuggestion(ledger, 'CB AUCHAN')).accountId).toBe(groceries);
  });

  it('learns where cash withdrawals go', async () => {
    const ledger = await createTestLedger();
    await postEntry(ledger, '2026-03-01', otherExpenses, checking, 500, 'RETRAIT DAB NANTES');
    expect((await getSuggestion(ledger, 'RETRAIT DAB LYON')).accountId).toBe(otherExpenses);
  });

  it('never suggests an archived account', async () => {
    const ledger = await createTestLedger();
    await postEntry(ledger, '2026-03-01', groceries, checking, 500, 'CB LIDL');
    await archiveAccount(ledger, groceries);
    expect(await getSuggestion(ledger, 'CB LIDL')).toBeNull();
  });

  it('forgets a deleted entry', async () => {
    const ledger = await createTestLedger();
    const entry = await postEntry(ledger, '2026-03-01', clothing, checking, 500, 'CB ETS PERRIN');
    await deleteEntries(ledger, [entry.id]);
    expect(await getSuggestion(ledger, 'CB ETS PERRIN')).toBeNull();
  });

  it('forgets an undone choice', async () => {
    const ledger = await createTestLedger();
    await importRows(ledger, checking, [['2026-03-02', -6000, 'CB ETS PERRIN']]);
    await classifyByDescription(ledger, 'CB ETS PERRIN', fuel);
    await undoLastStep(ledger);
    expect((await listGroups(ledger))[0].suggestion).toBeNull();
  });
});
