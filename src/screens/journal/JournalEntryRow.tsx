import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { CategoryIcon } from '../../components/CategoryIcon';
import { Icon } from '../../components/Icon';
import { ListGroupItem } from '../../components/ListGroupItem';
import { useFormatters } from '../../contexts/FormattersContext';
import { useAccounts } from '../../contexts/LedgerContext';
import { useTheme } from '../../contexts/ThemeContext';
import type { NamedAccount } from '../../domain/accounts';
import { sumLines, type Entry } from '../../domain/entries';
import { findMainAccount, listSideAccounts } from '../../domain/journal/categories';
import type { JournalRow } from '../../domain/journal/journal';
import { DISABLED_OPACITY, sizes, spacing } from '../../theme';
import { getEntryTitle } from './getEntryTitle';
import { JournalRowTexts } from './JournalRowTexts';

interface JournalEntryRowProps {
  row: JournalRow;
  isFirst: boolean;
  isLast: boolean;
  /** Undefined outside the selection mode. */
  isSelected: boolean | undefined;
  isSelectable: boolean;
  onOpen: (entry: Entry) => void;
  onToggle: (entry: Entry) => void;
}

const TRANSFER_ICON = { icon: 'swap-horizontal', color: 'slate' } as const;

export const JournalEntryRow = memo(function JournalEntryRow({
  row,
  isFirst,
  isLast,
  isSelected,
  isSelectable,
  onOpen,
  onToggle,
}: JournalEntryRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatAmount } = useFormatters();
  const { accountsById } = useAccounts();
  const { amountCents, balanceCents, lines } = row;

  const title = getEntryTitle(row, t);
  const { icon, color } = findMainAccount(lines, accountsById) ?? TRANSFER_ICON;
  const debitAccounts = listSideAccounts(lines, 'debitCents', accountsById);
  const creditAccounts = listSideAccounts(lines, 'creditCents', accountsById);
  const isMoneyReceived = amountCents > 0 && row.kind === 'standard';
  const amount = formatAmount(amountCents === 0 ? sumLines(lines).debitCents : amountCents, {
    sign: isMoneyReceived ? 'always' : 'auto',
  });
  const balance = balanceCents === undefined ? undefined : formatAmount(balanceCents);

  const isSelecting = isSelected !== undefined;
  const isDisabled = isSelecting && !isSelectable;
  const label = [
    title,
    amount,
    `${t('common.debit')} ${joinNames(debitAccounts)}`,
    `${t('common.credit')} ${joinNames(creditAccounts)}`,
    ...(balance ? [t('journal.balanceAfter', { amount: balance })] : []),
  ].join(', ');

  return (
    <ListGroupItem isFirst={isFirst} isLast={isLast}>
      <AppPressable
        role={isSelecting ? 'checkbox' : 'button'}
        accessibilityLabel={label}
        aria-checked={isSelected}
        feedback="highlight"
        isDisabled={isDisabled}
        onPress={() => (isSelecting ? onToggle(row) : onOpen(row))}
        onLongPress={isSelectable ? () => onToggle(row) : undefined}
        style={[
          styles.row,
          isSelected && { backgroundColor: colors.primaryTint },
          isDisabled && styles.disabled,
        ]}
      >
        {isSelecting ? (
          <View style={styles.checkbox}>
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={28}
              color={isSelected ? 'primaryText' : 'outline'}
            />
          </View>
        ) : (
          <CategoryIcon icon={icon} color={color} />
        )}
        <JournalRowTexts
          title={title}
          amount={amount}
          isMoneyReceived={isMoneyReceived}
          balance={balance}
          debitAccounts={debitAccounts}
          creditAccounts={creditAccounts}
        />
      </AppPressable>
    </ListGroupItem>
  );
});

function joinNames(accounts: readonly NamedAccount[]): string {
  return accounts.map(({ name }) => name).join(', ');
}

const styles = StyleSheet.create({
  row: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  disabled: { opacity: DISABLED_OPACITY },
  checkbox: { width: sizes.categoryIcon, alignItems: 'center' },
});
