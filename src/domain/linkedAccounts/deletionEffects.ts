/** What deleting a loan or a fixed asset does to the entries on its account. */
export interface DeletionEffects {
  /** An entry that would change is in a locked year, so the deletion is refused. */
  isLocked: boolean;
  /** Imported payments, which return to suspense. */
  unclassifiedCount: number;
  /** Payments recorded by hand, which are deleted. */
  deletedCount: number;
  /** The user's own entries, which stay, and the account with them. */
  keptCount: number;
}
