/** What deleting a loan or a fixed asset does to the entries on its account. */
export interface DeletionEffects {
  /** An entry that would change is in a locked year, so the deletion is refused. */
  isLocked: boolean;
  /** Its payments, which return to suspense. */
  unclassifiedCount: number;
  /** The user's own entries, which stay, and the account with them. */
  keptCount: number;
}
