import { ACCOUNT_IDS, createTestLedger } from '../../../test/createTestLedger';
import { getAccounts, updateAccount } from './accounts';
import { createBank, deleteBank } from './banks';

it('rejects a name that differs from another only by case and accents', async () => {
  const ledger = await createTestLedger();
  await createBank(ledger, 'Crédit Mutuel');

  await expect(createBank(ledger, 'credit mutuel')).rejects.toMatchObject({
    code: 'bankNameTaken',
  });
});

it('keeps the accounts of a deleted bank', async () => {
  const ledger = await createTestLedger();
  const bankId = await createBank(ledger, 'Crédit Mutuel');
  await updateAccount(ledger, ACCOUNT_IDS.checking, { bankId });

  await deleteBank(ledger, bankId);

  expect(await getAccounts(ledger)).toContainEqual(
    expect.objectContaining({ id: ACCOUNT_IDS.checking, bankId: null }),
  );
});
