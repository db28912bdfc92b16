import type { AccountPreview, PreviewRow } from './importPreview';
import type { SkippedRow } from './statement';

export const REVIEW_GROUPS = ['new', 'possibleDuplicate', 'duplicate', 'skipped'] as const;
export type ReviewGroup = (typeof REVIEW_GROUPS)[number];

/** A row keeps its group whatever the user decides, so the list does not move under their finger. */
export interface ReviewItem {
  accountId: number;
  group: ReviewGroup;
  row: PreviewRow | SkippedRow;
}

const GROUPS_BY_FLAG: Record<PreviewRow['flag']['kind'], ReviewGroup> = {
  new: 'new',
  similarEntry: 'possibleDuplicate',
  similarImport: 'possibleDuplicate',
  duplicate: 'duplicate',
  implausibleDate: 'skipped',
};
/** What needs a look comes first. */
const GROUP_ORDER: ReviewGroup[] = ['possibleDuplicate', 'skipped', 'new', 'duplicate'];

export function listReviewItems(previews: readonly AccountPreview[]): ReviewItem[] {
  const items = previews.flatMap(({ accountId, rows, skippedRows }) => [
    ...skippedRows.map((row): ReviewItem => ({ accountId, row, group: 'skipped' })),
    ...rows.map((row): ReviewItem => ({ accountId, row, group: GROUPS_BY_FLAG[row.flag.kind] })),
  ]);
  return GROUP_ORDER.flatMap((group) => items.filter((item) => item.group === group));
}
