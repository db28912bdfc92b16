import {
  ACCOUNT_IDS,
  createTestLedger,
  getBalance,
  postEntry,
} from '../../../test/createTestLedger';
import { buildImportRequest, importRows, type RowTuple } from '../../../test/statementFiles';
import { projectBalance } from '../../domain/imports/importPreview';
import { getKnownBalances, setOpeningBalances } from '../accounts/knownBalances';
import { previewImport } from './previewImport';

const MARCH_ROWS: RowTuple[] = [['2026-03-30', -900, 'CB FOURNIL']];

function closeAt(date: string, amountCents: number, accountId = ACCOUNT_IDS.checking) {
  return {
    accountId,
    fields: { closingBalance: { date, amountCents } },
    openingAccountIds: [accountId],
  };
}

describe('closing balance', () => {
  it('sets the opening balance on request', async () => {
    const ledger = await createTestLedger();
    await importRows(ledger, MARCH_ROWS, closeAt('2026-03-31', 50000));
    expect(await getBalance(ledger, 'openingBalance')).toBe(50900);
  });

  it('changes no balance when the offer is declined', async () => {
    const ledger = await createTestLedger();
    await importRows(ledger, MARCH_ROWS, {
      ...closeAt('2026-03-31', 50000),
      openingAccountIds: [],
    });
    expect(await getBalance(ledger, 'checking')).toBe(-900);
  });

  it('reads a negative card balance as a debt', async () => {
    const ledger = await createTestLedger();
    await importRows(ledger, MARCH_ROWS, closeAt('2026-03-31', -24338, ACCOUNT_IDS.creditCard));
    expect(await getBalance(ledger, 'creditCard')).toBe(24338);
  });

  it('counts once a linked entry that is dated after the closing date', async () => {
    const ledger = await createTestLedger();
    await postEntry(ledger, '2026-04-02', 'groceries', 'checking', 900);
    await importRows(ledger, MARCH_ROWS, closeAt('2026-03-31', 50000));
    expect(await getBalance(ledger, 'checking')).toBe(50000);
  });

  it('records a later closing balance as an assertion, and adjusts nothing', async () => {
    const ledger = await createTestLedger();
    await importRows(ledger, MARCH_ROWS, closeAt('2026-03-31', 50000));

    await importRows(ledger, [['2026-04-10', -1000, 'CB CAFÉ']], closeAt('2026-04-30', 48000));

    expect((await getKnownBalances(ledger))[0]).toMatchObject({
      isOpening: false,
      balanceCents: 48000,
      bookBalanceCents: 49000,
    });
  });

  it('keeps the opening entry when a row was posted later on the day of the first balance', async () => {
    const ledger = await createTestLedger();
    await importRows(ledger, MARCH_ROWS, closeAt('2026-03-31', 50000));

    await importRows(ledger, [['2026-03-31', -1000, 'CB CAFÉ']], closeAt('2026-04-30', 49000));

    expect(await getBalance(ledger, 'openingBalance')).toBe(50900);
  });

  it('previews the balance that follows from a later known balance', async () => {
    const ledger = await createTestLedger();
    const knownBalance = {
      accountId: ACCOUNT_IDS.checking,
      date: '2026-06-15',
      balanceCents: 50000,
    };
    await setOpeningBalances(ledger, [knownBalance]);
    const options = closeAt('2026-03-31', 50000);

    const [preview] = await previewImport(ledger, buildImportRequest(MARCH_ROWS, options));
    await importRows(ledger, MARCH_ROWS, options);

    expect(projectBalance(preview!.rows, preview!.balance!).afterCents).toBe(50000);
    expect(await getBalance(ledger, 'checking', '2026-03-31')).toBe(50000);
  });
});
