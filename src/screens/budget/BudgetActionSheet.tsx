import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import type { SheetProps } from '../../components/BottomSheet';
import { useFormatters } from '../../contexts/FormattersContext';
import { useAccounts } from '../../contexts/LedgerContext';
import type { DateRange, IsoMonth } from '../../domain/dates';
import { useRemoveBudget } from '../../hooks/budget/useBudgets';
import { capitalize } from '../../i18n/formatDates';
import { useOpenJournal } from '../../navigation/useOpenJournal';
import { useBudgetTexts } from './useBudgetTexts';

export interface BudgetSubject {
  accountId: number;
  range: DateRange;
  excludesDescendants?: boolean;
}

interface BudgetActionSheetProps extends Omit<SheetProps, 'title'> {
  subject: BudgetSubject;
  month: IsoMonth;
  /** The account's own budget in `month`. */
  budgetCents: number | null;
  isLocked: boolean;
  onEdit: (accountId: number) => void;
}

export function BudgetActionSheet({
  subject: { accountId, range, excludesDescendants },
  month,
  budgetCents,
  isLocked,
  onEdit,
  ...sheetProps
}: BudgetActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatMonth } = useFormatters();
  const { formatMonths } = useBudgetTexts();
  const openJournal = useOpenJournal();
  const removeBudget = useRemoveBudget();
  const account = useAccounts().accountsById.get(accountId);

  const actions: SheetAction[] = [
    {
      label: t('budget.actions.entries'),
      description: capitalize(formatMonths(range)),
      icon: 'receipt-outline',
      onPress: () => openJournal({ accountIds: [accountId], range, excludesDescendants }),
    },
    {
      label: t(budgetCents === null ? 'budget.add' : 'budget.actions.edit'),
      description:
        budgetCents === null
          ? undefined
          : t('budget.perMonth', { amount: formatAmount(budgetCents) }),
      icon: 'create-outline',
      isDisabled: isLocked || account?.isArchived,
      onPress: () => onEdit(accountId),
    },
  ];
  if (budgetCents !== null) {
    actions.push({
      label: t('budget.actions.remove'),
      description: t('budget.actions.removeHint', { month: formatMonth(month, 'long') }),
      icon: 'trash-outline',
      isDestructive: true,
      isDisabled: isLocked,
      onPress: () => removeBudget.run({ accountId, startMonth: month }),
    });
  }
  return <ActionSheet {...sheetProps} title={account?.name ?? ''} actions={actions} />;
}
