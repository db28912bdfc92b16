import { deleteBankById, insertBank, listBanks, rewriteBank } from '../../db/accounts/banks';
import type { Db } from '../../db/Db';
import type { Bank } from '../../domain/accounts';
import { AppError } from '../../domain/errors';
import { normalizeSearchText } from '../../domain/text';
import type { Ledger } from '../ledger/Ledger';
import { runLedgerCommand } from '../ledger/runLedgerCommand';

export function getBanks(ledger: Ledger): Promise<Bank[]> {
  return listBanks(ledger.db);
}

export function createBank(ledger: Ledger, name: string): Promise<number> {
  return runLedgerCommand(ledger, { action: 'saveBank' }, async (db) => {
    await assertUniqueName(db, name);
    return insertBank(db, name);
  });
}

export function renameBank(ledger: Ledger, bank: Bank): Promise<void> {
  return runLedgerCommand(ledger, { action: 'saveBank' }, async (db) => {
    await assertUniqueName(db, bank.name, bank.id);
    await rewriteBank(db, bank);
  });
}

export function deleteBank(ledger: Ledger, id: number): Promise<void> {
  return runLedgerCommand(ledger, { action: 'deleteBank' }, (db) => deleteBankById(db, id));
}

async function assertUniqueName(db: Db, name: string, ownId?: number): Promise<void> {
  const duplicate = (await listBanks(db)).find(
    (bank) => bank.id !== ownId && normalizeSearchText(bank.name) === normalizeSearchText(name),
  );
  if (duplicate) throw new AppError('bankNameTaken', { name: duplicate.name });
}
