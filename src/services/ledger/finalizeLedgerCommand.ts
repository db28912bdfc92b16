import { findArchivedAccountWithBalance } from '../../db/accounts/accounts';
import type { Db } from '../../db/Db';
import { findInconsistentEntry, updateEntryAmounts } from '../../db/ledger/changedEntries';
import { AppError } from '../../domain/errors';
import { synchronizeFixedAssets } from '../fixedAssets/synchronizeFixedAssets';
import { repairLoanLinks } from '../loans/synchronizeLoan';
import { synchronizeClassification } from '../classify/synchronizeClassification';
import { synchronizeFiscalYears } from './fiscalYears';
import type { Ledger } from './Ledger';
import { synchronizeOpeningEntries } from './synchronizeOpeningEntries';

/**
 * Ends every command, inside its transaction: recomputes what follows from the entries, then checks
 * the invariants. No feature has to remember either, and undo covers the result.
 */
export async function finalizeLedgerCommand(db: Db, ledger: Ledger): Promise<void> {
  await repairLoanLinks(db, ledger);
  await synchronizeFixedAssets(db, ledger);
  await synchronizeClassification(db);
  await synchronizeOpeningEntries(db, ledger);
  await synchronizeFiscalYears(db, ledger);
  await updateEntryAmounts(db);

  const inconsistentEntry = await findInconsistentEntry(db);
  if (inconsistentEntry) {
    throw new Error(`Entry lines are unbalanced or misdated: entryId=${inconsistentEntry.id}`);
  }
  const archivedAccount = await findArchivedAccountWithBalance(db);
  if (archivedAccount) throw new AppError('accountArchived', { code: archivedAccount.code });
}
