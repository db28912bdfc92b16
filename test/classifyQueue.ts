import type { MerchantGroup, TransferProposal } from '../src/domain/classify/classifyQueue';
import { buildAcceptAllRequest } from '../src/domain/classify/classifyRequest';
import { classifyEntries } from '../src/services/classify/classifyEntries';
import { getClassifyQueue } from '../src/services/classify/getClassifyQueue';
import type { Ledger } from '../src/services/ledger/Ledger';

export async function listGroups(ledger: Ledger): Promise<MerchantGroup[]> {
  return (await getClassifyQueue(ledger)).items.filter((item) => item.kind === 'group');
}

export async function listProposals(ledger: Ledger): Promise<TransferProposal[]> {
  return (await getClassifyQueue(ledger)).items.filter((item) => item.kind === 'transfer');
}

export async function acceptAll(ledger: Ledger): Promise<number> {
  return classifyEntries(ledger, buildAcceptAllRequest(await getClassifyQueue(ledger)));
}

/** Classifies the unclassified entries whose description is `description`. */
export async function classifyByDescription(
  ledger: Ledger,
  description: string,
  accountId: number,
  rulePattern?: string,
): Promise<number> {
  const entryIds = (await getClassifyQueue(ledger)).items
    .flatMap((item) => (item.kind === 'group' ? item.entries : [item.outgoing, item.incoming]))
    .filter((entry) => entry.description === description)
    .map(({ entryId }) => entryId);
  return classifyEntries(ledger, { choices: [{ entryIds, accountId, rulePattern }] });
}
