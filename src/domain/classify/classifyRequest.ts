import type { ClassifyQueue, MerchantGroup } from './classifyQueue';
import type { TransferPair } from './transfers';

export interface AccountChoice {
  entryIds: readonly number[];
  accountId: number;
  /** Remembers the choice as a rule for this merchant. */
  rulePattern?: string | null;
}

/** Everything that one tap classifies. */
export interface ClassifyRequest {
  choices?: readonly AccountChoice[];
  transfers?: readonly TransferPair[];
  instalmentEntryIds?: readonly number[];
}

/** What the user changed on a group's card and has not confirmed yet. */
export interface GroupDraft {
  accountId?: number;
  isRemembered?: boolean;
}

export function isGroupRemembered(group: MerchantGroup, draft?: GroupDraft): boolean {
  return draft?.isRemembered ?? group.isRememberedByDefault;
}

/** The choice that a group's card shows, or null while it has no account. */
export function buildGroupChoice(group: MerchantGroup, draft?: GroupDraft): AccountChoice | null {
  const accountId = draft?.accountId ?? group.suggestion?.accountId;
  if (accountId === undefined) return null;
  return {
    entryIds: group.entries.map(({ entryId }) => entryId),
    accountId,
    rulePattern: isGroupRemembered(group, draft) ? group.rulePattern : null,
  };
}

/** Confirms every card as it stands, except the doubtful transfers. `drafts` is by group key. */
export function buildAcceptAllRequest(
  { items, instalmentEntryIds }: ClassifyQueue,
  drafts: ReadonlyMap<string, GroupDraft> = new Map(),
): Required<ClassifyRequest> {
  return {
    choices: items.flatMap((item) =>
      item.kind === 'group' ? (buildGroupChoice(item, drafts.get(item.key)) ?? []) : [],
    ),
    transfers: items.flatMap((item) => (item.kind === 'transfer' && !item.isDoubtful ? item : [])),
    instalmentEntryIds,
  };
}

export function countRequestEntries(request: Required<ClassifyRequest>): number {
  const choiceEntryCount = request.choices.flatMap(({ entryIds }) => entryIds).length;
  return choiceEntryCount + 2 * request.transfers.length + request.instalmentEntryIds.length;
}
