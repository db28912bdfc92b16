import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { FieldError } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { useAccounts } from '../../contexts/LedgerContext';
import { findAccount } from '../../domain/journal/categories';
import type { LineValues } from '../../domain/journal/lineValues';
import { sizes, spacing } from '../../theme';
import { LineAmountInput } from './LineAmountInput';

interface LineRowProps {
  line: LineValues;
  /** From 1. */
  number: number;
  /** Puts the amounts below the account, at full width. */
  isStacked: boolean;
  error: string | undefined;
  onChange: (changes: Partial<LineValues>) => void;
  onChooseAccount: () => void;
  onRemove: () => void;
}

/** A line has one side: typing a debit clears its credit, and the reverse. */
export function LineRow({
  line,
  number,
  isStacked,
  error,
  onChange,
  onChooseAccount,
  onRemove,
}: LineRowProps): ReactElement {
  const { t } = useTranslation();
  const account = findAccount(useAccounts().accountsById, line.accountId);
  const name = account?.name ?? t('components.choose');
  const nameColor = account?.role === 'suspense' ? 'warning' : 'text';

  return (
    <>
      <View style={[styles.row, !isStacked && styles.inlineRow]}>
        <AppPressable
          role="button"
          accessibilityLabel={t('entryEditor.lines.accountLabel', { number, account: name })}
          onPress={() => onChooseAccount()}
          style={[styles.account, !isStacked && styles.inlineAccount]}
        >
          <AppText weight="semibold" color={account ? nameColor : 'primaryText'}>
            {name}
          </AppText>
          <View style={styles.code}>
            <AppText variant="caption" color="textMuted">
              {account?.code ?? t('entryEditor.lines.account')}
            </AppText>
            <Icon name="chevron-down" size={12} color="textMuted" />
          </View>
        </AppPressable>
        <View style={styles.amounts}>
          <LineAmountInput
            accessibilityLabel={t('entryEditor.lines.debitLabel', { number })}
            sideLabel={t('common.debit')}
            value={line.debit}
            onChangeText={(debit) => onChange({ debit, credit: '' })}
            isMuted={line.credit !== ''}
            isStacked={isStacked}
          />
          <LineAmountInput
            accessibilityLabel={t('entryEditor.lines.creditLabel', { number })}
            sideLabel={t('common.credit')}
            value={line.credit}
            onChangeText={(credit) => onChange({ credit, debit: '' })}
            isMuted={line.debit !== ''}
            isStacked={isStacked}
          />
          <IconButton
            icon="remove-circle-outline"
            accessibilityLabel={t('entryEditor.lines.remove', { number })}
            onPress={onRemove}
            style={styles.remove}
          />
        </View>
      </View>
      {error && (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      )}
      <Divider inset="text" />
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingVertical: spacing.sm, paddingLeft: spacing.lg, paddingRight: spacing.xs },
  inlineRow: { flexDirection: 'row', alignItems: 'center' },
  account: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  inlineAccount: { flex: 1 },
  code: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  amounts: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  remove: { marginLeft: -6 },
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
