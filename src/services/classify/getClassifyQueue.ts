import { listAccounts } from '../../db/accounts/accounts';
import { getPastChoices } from '../../db/classify/merchantChoices';
import { listDeclinedPairs } from '../../db/classify/transfers';
import {
  countLockedUnclassifiedEntries,
  listUnclassifiedEntries,
} from '../../db/classify/unclassifiedEntries';
import type { Db } from '../../db/Db';
import { mapInChunks } from '../../domain/chunks';
import {
  buildClassifyItems,
  type ClassifyQueue,
  type MerchantEntry,
} from '../../domain/classify/classifyQueue';
import { findMerchant } from '../../domain/classify/merchants';
import {
  createSuggester,
  getChoiceKey,
  type ChoiceHistory,
} from '../../domain/classify/suggestions';
import { groupByKey } from '../../domain/collections';
import type { Ledger } from '../ledger/Ledger';
import { proposeInstalmentSplits } from '../loans/instalments';

export async function getClassifyQueue(ledger: Ledger): Promise<ClassifyQueue> {
  const { db } = ledger;
  const entries = await mapInChunks(await listUnclassifiedEntries(db), (entry) => ({
    ...entry,
    merchant: findMerchant(entry.description),
  }));
  const instalmentEntryIds = new Set(
    (await proposeInstalmentSplits(ledger)).map(({ entryId }) => entryId),
  );
  const otherEntries = entries.filter(({ entryId }) => !instalmentEntryIds.has(entryId));
  const accounts = await listAccounts(db);
  const suggest = createSuggester(accounts, await getChoiceHistory(db, otherEntries));
  return {
    entryCount: entries.length,
    lockedEntryCount: await countLockedUnclassifiedEntries(db),
    sources: [...groupByKey(entries, (entry) => entry.accountId)]
      .map(([accountId, accountEntries]) => ({ accountId, entryCount: accountEntries.length }))
      .sort((first, second) => second.entryCount - first.entryCount),
    instalmentEntryIds: [...instalmentEntryIds],
    items: buildClassifyItems(otherEntries, accounts, await listDeclinedPairs(db), suggest),
  };
}

async function getChoiceHistory(db: Db, entries: readonly MerchantEntry[]): Promise<ChoiceHistory> {
  const keys = entries.flatMap((entry) => getChoiceKey(entry.description, entry.merchant) ?? []);
  const byKey = await getPastChoices(db, keys, 'exact');
  // One word is too little to call two merchants the same chain: "uber" and "uber eats".
  const stems = entries.flatMap(({ merchant }) =>
    merchant && !byKey.has(merchant.key) && merchant.stem.includes(' ') ? merchant.stem : [],
  );
  return { byKey, byStem: await getPastChoices(db, stems, 'stem') };
}
