import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { useAccounts } from '../../contexts/LedgerContext';
import type { Entry } from '../../domain/entries';
import { findAccount, hasSingleCategory } from '../../domain/journal/categories';
import { useRecategorizeEntries } from '../../hooks/journal/useEntries';
import { useSnackbar } from '../../hooks/useSnackbar';
import { spacing, useLayout } from '../../theme';
import { AccountPickerSheet } from '../shared/AccountPickerSheet';
import { useSheet } from '../shared/useSheet';
import { DeleteEntriesSheet } from './DeleteEntriesSheet';

interface SelectionBarProps {
  entries: readonly Entry[];
  onEnd: () => void;
}

/** Replaces the title while entries are selected, and acts on them. */
export function SelectionBar({ entries, onEnd }: SelectionBarProps): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const { accountsById } = useAccounts();
  const showSnackbar = useSnackbar();
  const recategorize = useRecategorizeEntries();
  const categorySheet = useSheet();
  const partialSheet = useSheet<number>();
  const deleteSheet = useSheet();

  const count = entries.length;
  const ids = entries
    .filter(({ lines }) => hasSingleCategory(lines, accountsById))
    .map(({ id }) => id);
  const skippedCount = count - ids.length;

  function openCategorySheet(): void {
    if (ids.length > 0) categorySheet.open();
    else showSnackbar({ message: t('errors.entryHasNoSingleCategory'), tone: 'error' });
  }

  function selectCategory(accountId: number): void {
    if (skippedCount > 0) partialSheet.open(accountId);
    else recategorize.run({ ids, accountId }, onEnd);
  }

  function confirmPartialChange(): void {
    partialSheet.close();
    if (partialSheet.subject) recategorize.run({ ids, accountId: partialSheet.subject }, onEnd);
  }

  const recategorizeProps = { isDisabled: count === 0, onPress: openCategorySheet };
  return (
    <View style={styles.bar}>
      <IconButton
        variant="header"
        icon="close"
        accessibilityLabel={t('journal.selection.end')}
        onPress={onEnd}
      />
      <AppText
        role="heading"
        aria-live="polite"
        weight="semibold"
        color="onHeader"
        style={styles.count}
      >
        {count === 0 ? t('journal.selection.none') : t('journal.selection.count', { count })}
      </AppText>
      <IconButton
        variant="header"
        icon="trash-outline"
        accessibilityLabel={t('journal.selection.delete')}
        isDisabled={count === 0}
        onPress={deleteSheet.open}
      />
      {isNarrow ? (
        <IconButton
          {...recategorizeProps}
          variant="primary"
          icon="pricetags-outline"
          accessibilityLabel={t('journal.selection.recategorize')}
        />
      ) : (
        <Button
          {...recategorizeProps}
          isCompact
          isOnHeader
          label={t('journal.selection.recategorize')}
        />
      )}

      <AccountPickerSheet
        isVisible={categorySheet.isVisible}
        onClose={categorySheet.close}
        title={t('journal.selection.chooseCategory')}
        types={['expense', 'income']}
        value={null}
        onSelect={selectCategory}
      />
      <ConfirmSheet
        isVisible={partialSheet.isVisible}
        onClose={partialSheet.close}
        title={t('journal.selection.partialTitle', {
          count: ids.length,
          category: findAccount(accountsById, partialSheet.subject)?.name,
        })}
        message={t('journal.selection.partialMessage', { count: skippedCount })}
        confirmLabel={t('journal.selection.recategorize')}
        onConfirm={confirmPartialChange}
      />
      <DeleteEntriesSheet
        isVisible={deleteSheet.isVisible}
        onClose={deleteSheet.close}
        entryIds={entries.map(({ id }) => id)}
        onDeleted={onEnd}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  count: { flex: 1 },
});
