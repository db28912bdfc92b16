import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Skeleton } from '../../components/Skeleton';
import { useFormatters } from '../../contexts/FormattersContext';
import { useFiscalYears } from '../../contexts/LedgerContext';
import { isDateLocked } from '../../domain/fiscalYears';
import type { JournalFilter, JournalSummary } from '../../domain/journal/journal';
import {
  MAX_SELECT_ALL_COUNT,
  useLoadEditableEntries,
  type EntrySelection,
} from '../../hooks/journal/useEntrySelection';
import { useJournalSummary } from '../../hooks/journal/useJournal';
import { sizes, spacing } from '../../theme';

interface JournalSummaryRowProps {
  filter: JournalFilter;
  isPageLoaded: boolean;
  selection: EntrySelection;
}

/** The count and total of the result, and the way into the selection mode. */
export function JournalSummaryRow({
  filter,
  isPageLoaded,
  selection,
}: JournalSummaryRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { lockedThroughDate } = useFiscalYears();
  const query = useJournalSummary(filter, isPageLoaded);
  const loadEntries = useLoadEditableEntries();
  const summary = query.isPlaceholderData ? undefined : query.data;
  const { endDate } = filter.range;
  const isPeriodLocked = endDate !== undefined && isDateLocked(endDate, lockedThroughDate);

  function renderSummary(): ReactElement {
    if (query.isError) {
      return (
        <Button variant="text" icon="refresh" label={t('common.retry')} onPress={query.refetch} />
      );
    }
    if (!summary) return <Skeleton width={180} />;
    const totalKind = getTotalKind(summary, filter);
    const sign = totalKind === 'net' || totalKind === 'change' ? 'always' : 'auto';
    return (
      <AppText variant="footnote" color="textMuted" aria-live="polite" style={styles.summary}>
        {t('common.entryCount', { count: summary.entryCount })}
        {` · ${t(`journal.totals.${totalKind}`)}\u00a0`}
        <AppText variant="footnote" weight="semibold" isTabular>
          {formatAmount(summary.totalCents, { sign })}
        </AppText>
      </AppText>
    );
  }

  return (
    <View style={styles.row}>
      {renderSummary()}
      {!selection.entriesById && !isPeriodLocked && (
        <TextAction label={t('journal.selection.start')} onPress={() => selection.select([])} />
      )}
      {selection.entriesById && summary && summary.entryCount <= MAX_SELECT_ALL_COUNT && (
        <TextAction
          label={t('journal.selection.all')}
          onPress={() => loadEntries.run(filter, selection.select)}
        />
      )}
    </View>
  );
}

function TextAction({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <AppPressable role="button" accessibilityLabel={label} onPress={onPress} style={styles.action}>
      <AppText variant="footnote" weight="semibold" color="primaryText">
        {label}
      </AppText>
    </AppPressable>
  );
}

/** The total of a balance-sheet account is its balance only when it counts every earlier entry. */
function getTotalKind(
  { accountType }: JournalSummary,
  { range, searchTerms = [], bankId, cashFlow }: JournalFilter,
): 'net' | 'expense' | 'income' | 'balance' | 'change' {
  if (accountType === null) return 'net';
  if (accountType === 'expense' || accountType === 'income') return accountType;
  const isPartial = range.startDate || searchTerms.length > 0 || bankId !== undefined || cashFlow;
  return isPartial ? 'change' : 'balance';
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
    paddingHorizontal: spacing.xs,
  },
  summary: { flexShrink: 1 },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
