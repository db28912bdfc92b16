import {
  acceptAll,
  classifyByDescription,
  listGroups,
  listProposals,
} from '../../../test/classifyQueue';
import { ACCOUNT_IDS, createTestLedger, getBalance } from '../../../test/createTestLedger';
import { importRows, type TestRow } from '../../../test/importRows';
import { buildLinePair } from '../../domain/entries';
import { deleteEntries, findEntry, updateEntry } from '../entries/entries';
import { deleteImport, getImportHistory } from '../imports/importHistory';
import { lockFiscalYear } from '../yearLock/yearLock';
import { classifyEntries, declineTransfer } from './classifyEntries';
import { saveRule } from './rules';

const { checking, savings, transferClearing, otherIncome, groceries } = ACCOUNT_IDS;
const SAVINGS_RULE = { pattern: 'VIR LIVRET', accountId: savings, isMerchantOnly: false };
const PAIRED_BALANCES = { checking: -30000, savings: 30000 };

/** 300.00 leaves checking and reaches savings, both imported and unclassified. */
async function importTransfer(outgoingDate = '2026-03-02', incomingDate = '2026-03-04') {
  const ledger = await createTestLedger();
  await importRows(ledger, checking, [[outgoingDate, -30000, 'VIR LIVRET']]);
  await importRows(ledger, savings, [[incomingDate, 30000, 'VIR COMPTE JOINT']]);
  const [proposal] = await listProposals(ledger);
  return { ledger, proposal };
}

async function getNonZeroBalances(ledger) {
  const keys = [
    'checking',
    'savings',
    'transferClearing',
    'suspense',
    'otherIncome',
    'groceries',
  ] as const;
  const balances = await Promise.all(keys.map(async (key) => [key, await getBalance(ledger, key)]));
  return Object.fromEntries(balances.filter(([, cents]) => cents !== 0));
}

async function repostEntry(ledger, entryId, lines) {
  await updateEntry(ledger, entryId, { ...(await findEntry(ledger, entryId)), lines });
}

describe('a proposed transfer', () => {
  it('leaves both balances right once confirmed', async () => {
    const { ledger } = await importTransfer();
    await acceptAll(ledger);
    expect(await getNonZeroBalances(ledger)).toEqual(PAIRED_BALANCES);
  });

  it('holds the money in transit between the two dates', async () => {
    const { ledger } = await importTransfer();
    await acceptAll(ledger);
    expect(await getBalance(ledger, 'transferClearing', '2026-03-03')).toBe(30000);
  });

  it('returns to the merchant groups once declined', async () => {
    const { ledger, proposal } = await importTransfer();
    await declineTransfer(ledger, proposal);
    expect((await listGroups(ledger)).map(({ name }) => name)).toEqual(['Compte Joint', 'Livret']);
  });

  it('lets a declined side be deleted', async () => {
    const { ledger, proposal } = await importTransfer();
    await declineTransfer(ledger, proposal);
    await deleteEntries(ledger, [proposal.incomingEntryId]);
    expect(await getNonZeroBalances(ledger)).toEqual({ checking: -30000, suspense: -30000 });
  });

  it('is doubtful when a side looks like a purchase', async () => {
    const ledger = await createTestLedger();
    await importRows(ledger, checking, [['2026-03-02', -5000, 'CB LIDL']]);
    await importRows(ledger, savings, [['2026-03-04', 5000, 'VIR MME ROCHE']]);
    expect(await listProposals(ledger)).toMatchObject([{ isDoubtful: true }]);
  });

  it('teaches the account of a later side that comes alone', async () => {
    const { ledger } = await importTransfer();
    await acceptAll(ledger);
    await importRows(ledger, checking, [['2026-04-02', -10000, 'VIR LIVRET']]);
    expect((await listGroups(ledger))[0].suggestion.accountId).toBe(savings);
  });
});

describe('a confirmed pair', () => {
  it('returns one side to suspense when the other is deleted', async () => {
    const { ledger, proposal } = await importTransfer();
    await acceptAll(ledger);
    await deleteEntries(ledger, [proposal.outgoingEntryId]);
    expect(await getNonZeroBalances(ledger)).toEqual({ savings: 30000, suspense: 30000 });
  });

  it('returns one side to suspense when the other’s import is deleted', async () => {
    const { ledger } = await importTransfer();
    await acceptAll(ledger);
    await deleteImport(ledger, (await getImportHistory(ledger))[0].id);
    expect(await getNonZeroBalances(ledger)).toEqual({ checking: -30000, suspense: -30000 });
  });

  it('returns one side to suspense when the other gets a category', async () => {
    const { ledger, proposal } = await importTransfer();
    await acceptAll(ledger);
    await repostEntry(ledger, proposal.outgoingEntryId, buildLinePair(checking, groceries, -30000));
    expect(await getNonZeroBalances(ledger)).toEqual({
      ...PAIRED_BALANCES,
      groceries: 30000,
      suspense: 30000,
    });
  });

  it('returns both sides to suspense when an amount changes', async () => {
    const { ledger, proposal } = await importTransfer();
    await acceptAll(ledger);
    await repostEntry(
      ledger,
      proposal.outgoingEntryId,
      buildLinePair(checking, transferClearing, -25000),
    );
    expect(await getNonZeroBalances(ledger)).toEqual({
      checking: -25000,
      savings: 30000,
      suspense: 5000,
    });
  });

  it('survives a new description', async () => {
    const { ledger, proposal } = await importTransfer();
    await acceptAll(ledger);
    const entry = await findEntry(ledger, proposal.outgoingEntryId);
    await updateEntry(ledger, entry.id, { ...entry, description: 'Holiday fund' });
    expect(await listProposals(ledger)).toEqual([]);
  });

  it('refuses to lose a side while the other is locked', async () => {
    const { ledger, proposal } = await importTransfer('2025-12-31', '2026-01-02');
    await acceptAll(ledger);
    await lockFiscalYear(ledger, 2025);
    await expect(deleteEntries(ledger, [proposal.incomingEntryId])).rejects.toMatchObject({
      code: 'transferSideLocked',
    });
  });
});

describe('a side sent straight to the other account', () => {
  it('is linked by the later import of that account', async () => {
    const ledger = await createTestLedger();
    await importRows(ledger, checking, [['2026-03-02', -30000, 'VIR LIVRET']]);
    await classifyByDescription(ledger, 'VIR LIVRET', savings);
    await importRows(ledger, savings, [['2026-03-04', 30000, 'VIR COMPTE JOINT']]);
    expect(await getNonZeroBalances(ledger)).toEqual(PAIRED_BALANCES);
  });

  it.each([
    ['in Classify', (ledger) => classifyByDescription(ledger, 'VIR LIVRET', savings)],
    ['by a rule', (ledger) => saveRule(ledger, SAVINGS_RULE)],
    [
      'in the editor',
      (ledger, pair) =>
        repostEntry(ledger, pair.outgoingEntryId, buildLinePair(checking, savings, -30000)),
    ],
    [
      'at the same time as the other side',
      (ledger, pair) =>
        classifyEntries(ledger, {
          choices: [
            { entryIds: [pair.outgoingEntryId], accountId: savings },
            { entryIds: [pair.incomingEntryId], accountId: checking },
          ],
        }),
    ],
  ])('is paired with its imported other side when sent %s', async (_, sendToSavings) => {
    const { ledger, proposal } = await importTransfer();
    await sendToSavings(ledger, proposal);
    expect(await getNonZeroBalances(ledger)).toEqual(PAIRED_BALANCES);
  });

  it('takes back an other side that was filed as income', async () => {
    const { ledger } = await importTransfer();
    await classifyByDescription(ledger, 'VIR COMPTE JOINT', otherIncome);
    await classifyByDescription(ledger, 'VIR LIVRET', savings);
    expect(await getNonZeroBalances(ledger)).toEqual(PAIRED_BALANCES);
  });

  it('is left alone by a rule when the user filed the other side as income', async () => {
    const { ledger } = await importTransfer();
    await classifyByDescription(ledger, 'VIR COMPTE JOINT', otherIncome);
    await saveRule(ledger, SAVINGS_RULE);
    expect(await getNonZeroBalances(ledger)).toEqual({
      ...PAIRED_BALANCES,
      otherIncome: 30000,
      suspense: -30000,
    });
  });

  it('is refused when its other side is locked', async () => {
    const { ledger } = await importTransfer('2026-01-02', '2025-12-31');
    await lockFiscalYear(ledger, 2025);
    await expect(classifyByDescription(ledger, 'VIR LIVRET', savings)).rejects.toMatchObject({
      code: 'transferSideLocked',
    });
  });

  it('is skipped in a group when its other side is locked', async () => {
    const { ledger } = await importTransfer('2026-01-02', '2025-12-31');
    await importRows(ledger, checking, [['2026-02-02', -10000, 'VIR LIVRET']]);
    await lockFiscalYear(ledger, 2025);
    await classifyByDescription(ledger, 'VIR LIVRET', savings);
    expect(await getBalance(ledger, 'savings')).toBe(40000);
  });
});

describe('a weekly transfer whose last side is not imported yet', () => {
  const OUTGOING_ROWS: TestRow[] = [
    ['2026-03-02', -5000, 'VIR LIVRET'],
    ['2026-03-09', -5000, 'VIR LIVRET'],
  ];

  async function importSavings() {
    const ledger = await createTestLedger();
    await importRows(ledger, savings, [['2026-03-03', 5000, 'VIR COMPTE JOINT']]);
    return ledger;
  }

  it('leaves the week before its side when it is classified', async () => {
    const ledger = await importSavings();
    await importRows(ledger, checking, OUTGOING_ROWS);
    const [group] = await listGroups(ledger);
    await classifyEntries(ledger, {
      choices: [{ entryIds: [group.entries[0].entryId], accountId: savings }],
    });
    expect(await listProposals(ledger)).toMatchObject([{ outgoing: { date: '2026-03-02' } }]);
  });

  it('leaves the week before its side when a rule posts it', async () => {
    const ledger = await importSavings();
    await saveRule(ledger, SAVINGS_RULE);
    await importRows(ledger, checking, OUTGOING_ROWS);
    expect(await listProposals(ledger)).toMatchObject([{ outgoing: { date: '2026-03-02' } }]);
  });
});
