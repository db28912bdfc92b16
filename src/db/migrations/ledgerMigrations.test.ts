import { createTestLedger, postEntry } from '../../../test/createTestLedger';

it.each([
  ['a fractional amount', 'UPDATE entry_line SET debit_cents = 1.5 WHERE debit_cents > 0', 'REAL'],
  ['a line with two sides', 'UPDATE entry_line SET debit_cents = 1, credit_cents = 1', 'CHECK'],
  ['a line with no amount', 'UPDATE entry_line SET debit_cents = 0, credit_cents = 0', 'CHECK'],
  ['a negative amount', 'UPDATE entry_line SET debit_cents = -1, credit_cents = 0', 'CHECK'],
  ['a date that does not exist', `UPDATE entry SET date = '2026-02-30'`, 'CHECK'],
  ['a line without its entry', 'DELETE FROM entry', 'FOREIGN KEY'],
  [
    'a child of another type',
    `UPDATE account SET type = 'income' WHERE seed_key = 'rent'`,
    'FOREIGN KEY',
  ],
])('refuses %s', async (_, sql, expectedMessage) => {
  const ledger = await createTestLedger();
  await postEntry(ledger, '2026-03-01', 'groceries', 'checking', 4250);

  await expect(ledger.db.run(sql)).rejects.toThrow(expectedMessage);
});
