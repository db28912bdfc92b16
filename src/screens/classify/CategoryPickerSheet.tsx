import type { ReactElement } from 'react';
import type { SheetProps } from '../../components/BottomSheet';
import { AccountPickerSheet } from '../shared/AccountPickerSheet';

interface CategoryPickerSheetProps extends SheetProps {
  value: number | undefined;
  /** Positive for money in, which opens the picker on income. */
  amountCents: number;
  sourceAccountIds: readonly number[];
  onSelect: (accountId: number) => void;
}

const MONEY_IN_TYPES = ['income', 'expense', 'asset', 'liability', 'equity'] as const;
const MONEY_OUT_TYPES = ['expense', 'income', 'asset', 'liability', 'equity'] as const;

/** Offers every account but the entries' own: an asset or a liability makes them a transfer. */
export function CategoryPickerSheet({
  amountCents,
  sourceAccountIds,
  ...pickerProps
}: CategoryPickerSheetProps): ReactElement {
  return (
    <AccountPickerSheet
      {...pickerProps}
      types={amountCents > 0 ? MONEY_IN_TYPES : MONEY_OUT_TYPES}
      filter={(account) => !sourceAccountIds.includes(account.id)}
    />
  );
}
