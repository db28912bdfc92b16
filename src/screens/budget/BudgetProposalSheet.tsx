import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountText } from '../../components/AmountText';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { BottomSheet, type SheetProps } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { CategoryIcon } from '../../components/CategoryIcon';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { useFormatters } from '../../contexts/FormattersContext';
import { useAccounts } from '../../contexts/LedgerContext';
import type { BudgetProposal } from '../../domain/budget/budgetProposals';
import type { IsoMonth } from '../../domain/dates';
import { sumCents } from '../../domain/money';
import { useSaveBudgets, type BudgetPlan } from '../../hooks/budget/useBudgets';
import { sizes, spacing, useLayout } from '../../theme';
import { ErrorBanner } from '../shared/ErrorBanner';
import { useToggleSet } from '../shared/useToggleSet';

interface BudgetProposalSheetProps extends Omit<SheetProps, 'title'> {
  month: IsoMonth;
  plan: BudgetPlan;
}

export function BudgetProposalSheet({
  month,
  plan,
  ...sheetProps
}: BudgetProposalSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const saveBudgets = useSaveBudgets();
  // Saving empties the plan's proposals while the sheet is still closing.
  const [proposals] = useState(plan.proposals);
  // An amount that the user has chosen is replaced only on request.
  const [selectedProposals, toggleProposal] = useToggleSet(
    proposals.filter(({ currentCents }) => currentCents === null),
  );
  const selection = proposals.filter((proposal) => selectedProposals.has(proposal));

  return (
    <BottomSheet
      {...sheetProps}
      title={t('budget.proposals.title')}
      footer={
        <>
          <Divider />
          <ErrorBanner message={saveBudgets.errorMessage} />
          <View accessible style={styles.total}>
            <AppText color="textMuted" style={styles.texts}>
              {t('budget.proposals.total')}
            </AppText>
            <AmountText
              cents={sumCents(selection, (item) => item.amountCents)}
              variant="headline"
            />
          </View>
          <Button
            label={t('budget.proposals.apply', { count: selection.length })}
            isDisabled={selection.length === 0}
            isLoading={saveBudgets.isPending}
            onPress={() =>
              saveBudgets.run({ startMonth: month, amounts: selection }, sheetProps.onClose)
            }
          />
        </>
      }
    >
      <AppText color="textMuted">
        {t('budget.proposals.explanation', {
          count: plan.averages.monthCount,
          month: formatMonth(month, 'long'),
        })}
      </AppText>
      <View>
        {proposals.map((proposal) => (
          <ProposalRow
            key={proposal.accountId}
            proposal={proposal}
            isSelected={selectedProposals.has(proposal)}
            onPress={() => toggleProposal(proposal)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

interface ProposalRowProps {
  proposal: BudgetProposal;
  isSelected: boolean;
  onPress: () => void;
}

function ProposalRow({ proposal, isSelected, onPress }: ProposalRowProps): ReactElement | null {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const { formatAmount } = useFormatters();
  const account = useAccounts().accountsById.get(proposal.accountId);
  if (!account) return null;
  return (
    <AppPressable
      role="checkbox"
      aria-checked={isSelected}
      accessibilityLabel={undefined}
      onPress={onPress}
      style={styles.row}
    >
      {!isNarrow && <CategoryIcon icon={account.icon} color={account.color} />}
      <View style={styles.texts}>
        <AppText weight="semibold">{account.name}</AppText>
        {proposal.currentCents !== null && (
          <AppText variant="footnote" color="textMuted">
            {t('budget.proposals.current', { amount: formatAmount(proposal.currentCents) })}
          </AppText>
        )}
      </View>
      <AmountText cents={proposal.amountCents} color={isSelected ? 'text' : 'textMuted'} />
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'primaryText' : 'outline'}
      />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  total: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
