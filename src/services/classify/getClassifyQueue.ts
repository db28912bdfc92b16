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
  type ClassifyItem,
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

export interface ClassifyQueue {
  /** The unclassified entries of unlocked years. */
  entryCount: number;
  lockedEntryCount: number;
  /** The accounts that the entries come from, most entries first. */
  sources: { accountId: number; entryCount: number }[];
  items: ClassifyItem[];
}

export async function getClassifyQueue({ db }: Ledger): Promise<ClassifyQueue> {
  const entries = await mapInChunks(await listUnclassifiedEntries(db), (entry) => ({
    ...entry,
    merchant: findMerchant(entry.description),
  }));
  const accounts = await listAccounts(db);
  const suggest = createSuggester(accounts, await getChoiceHistory(db, entries));
  return {
    entryCount: entries.length,
    lockedEntryCount: await countLockedUnclassifiedEntries(db),
    sources: [...groupByKey(entries, (entry) => entry.accountId)]
      .map(([accountId, accountEntries]) => ({ accountId, entryCount: accountEntries.length }))
      .sort((first, second) => second.entryCount - first.entryCount),
    items: buildClassifyItems(entries, accounts, await listDeclinedPairs(db), suggest),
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
