import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountText } from '../../components/AmountText';
import { AppList } from '../../components/AppList';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { runAfterSheetDismissal } from '../../components/sheetPresentation';
import { useFormatters } from '../../contexts/FormattersContext';
import { useAccounts } from '../../contexts/LedgerContext';
import type { MerchantGroup, UnclassifiedEntry } from '../../domain/classify/classifyQueue';
import { useClassifyEntries } from '../../hooks/classify/useClassify';
import { radii, spacing } from '../../theme';
import { ErrorBanner } from '../shared/ErrorBanner';
import { useSheet } from '../shared/useSheet';
import { CategoryPickerSheet } from './CategoryPickerSheet';

interface GroupEntriesSheetProps {
  isVisible: boolean;
  onClose: () => void;
  group: MerchantGroup;
}

/** Above this, the sheet takes its full height and virtualises its rows. */
const MAX_FITTED_ENTRY_COUNT = 6;

/** Lists a group's entries, to classify or split one of them. */
export function GroupEntriesSheet({
  isVisible,
  onClose,
  group,
}: GroupEntriesSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const classify = useClassifyEntries({ hasInlineError: true });
  const picker = useSheet<UnclassifiedEntry>();
  const pickedEntry = picker.subject;
  const isList = group.entries.length > MAX_FITTED_ENTRY_COUNT;

  function classifyEntry(entryId: number, accountId: number): void {
    const isLastEntry = group.entries.length === 1;
    classify.run(
      { choices: [{ entryIds: [entryId], accountId }] },
      isLastEntry ? onClose : undefined,
    );
  }

  function splitEntry(entryId: number): void {
    onClose();
    runAfterSheetDismissal(() => navigation.navigate('EntryEditor', { entryId, mode: 'lines' }));
  }

  function renderEntry(entry: UnclassifiedEntry): ReactElement {
    return (
      <EntryRow
        entry={entry}
        onPress={() => picker.open(entry)}
        onSplit={() => splitEntry(entry.entryId)}
      />
    );
  }

  return (
    <BottomSheet
      isList={isList}
      isVisible={isVisible}
      onClose={onClose}
      title={group.name}
      header={
        <>
          <AppText variant="footnote" color="textMuted" style={styles.hint}>
            {t('classify.group.hint')}
          </AppText>
          <ErrorBanner message={classify.errorMessage} />
        </>
      }
    >
      {isList ? (
        <AppList
          data={group.entries}
          renderItem={({ item }) => renderEntry(item)}
          keyExtractor={({ entryId }) => String(entryId)}
          contentContainerStyle={styles.list}
        />
      ) : (
        <View>
          {group.entries.map((entry) => (
            <View key={entry.entryId}>{renderEntry(entry)}</View>
          ))}
        </View>
      )}
      {pickedEntry && (
        <CategoryPickerSheet
          isVisible={picker.isVisible}
          onClose={picker.close}
          title={group.name}
          value={group.suggestion?.accountId}
          amountCents={pickedEntry.amountCents}
          sourceAccountIds={[pickedEntry.accountId]}
          onSelect={(accountId) => classifyEntry(pickedEntry.entryId, accountId)}
        />
      )}
    </BottomSheet>
  );
}

interface EntryRowProps {
  entry: UnclassifiedEntry;
  onPress: () => void;
  onSplit: () => void;
}

function EntryRow({ entry, onPress, onSplit }: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const { accountsById } = useAccounts();
  const { description, date, accountId, amountCents } = entry;
  const details = `${formatDate(date, 'medium')} · ${accountsById.get(accountId)?.name}`;
  return (
    <>
      <Divider />
      <View style={styles.row}>
        <AppPressable
          role="button"
          accessibilityLabel={[description, formatAmount(amountCents), details].join(', ')}
          feedback="highlight"
          onPress={onPress}
          style={styles.main}
        >
          <AmountText kind="signed" cents={amountCents} />
          <AppText variant="footnote">{description}</AppText>
          <AppText variant="footnote" color="textMuted">
            {details}
          </AppText>
        </AppPressable>
        <Button
          isCompact
          variant="secondary"
          label={t('classify.group.split')}
          accessibilityLabel={t('classify.group.splitLabel', { description })}
          onPress={onSplit}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.xs },
  list: { paddingHorizontal: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  main: {
    flex: 1,
    gap: 1,
    paddingVertical: 10,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.small,
  },
});
