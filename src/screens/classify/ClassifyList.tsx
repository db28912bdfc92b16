import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppList } from '../../components/AppList';
import { Banner } from '../../components/Banner';
import { useSheetPadding } from '../../components/useSheetPadding';
import type {
  ClassifyItem,
  ClassifyQueue,
  MerchantGroup,
} from '../../domain/classify/classifyQueue';
import { buildGroupChoice, type GroupDraft } from '../../domain/classify/classifyRequest';
import { useClassifyEntries, useDeclineTransfer } from '../../hooks/classify/useClassify';
import { spacing } from '../../theme';
import { InstalmentProposalCard } from '../loans/InstalmentProposalCard';
import { useSheet } from '../shared/useSheet';
import { CategoryPickerSheet } from './CategoryPickerSheet';
import { GroupEntriesSheet } from './GroupEntriesSheet';
import { MerchantGroupCard } from './MerchantGroupCard';
import { TransferProposalCard } from './TransferProposalCard';

interface ClassifyListProps {
  queue: ClassifyQueue;
  /** By group key. */
  drafts: ReadonlyMap<string, GroupDraft>;
  onChangeDraft: (groupKey: string, changes: GroupDraft) => void;
}

/** Each confirmation shows a snackbar: the last card must scroll clear of it. */
const SNACKBAR_CLEARANCE = 80;

export function ClassifyList({ queue, drafts, onChangeDraft }: ClassifyListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheetPadding = useSheetPadding('footer');
  const classify = useClassifyEntries();
  const decline = useDeclineTransfer();
  const picker = useSheet<MerchantGroup>();
  const entriesSheet = useSheet<MerchantGroup>();

  const pickedGroup = picker.subject;
  // The open group shrinks as its entries are classified.
  const openGroup =
    queue.items.find(
      (item): item is MerchantGroup =>
        item.kind === 'group' && item.key === entriesSheet.subject?.key,
    ) ?? entriesSheet.subject;

  function renderCard(item: ClassifyItem): ReactElement {
    if (item.kind === 'transfer') {
      return (
        <TransferProposalCard
          proposal={item}
          onConfirm={() => classify.run({ transfers: [item] })}
          onDecline={() => decline.run(item)}
        />
      );
    }
    return (
      <MerchantGroupCard
        group={item}
        draft={drafts.get(item.key)}
        onOpen={() => entriesSheet.open(item)}
        onPickAccount={() => picker.open(item)}
        onAddLoan={() => navigation.navigate('LoanEditor')}
        onRememberChange={(isRemembered) => onChangeDraft(item.key, { isRemembered })}
        onConfirm={(choice) => classify.run({ choices: [choice] })}
      />
    );
  }

  return (
    <>
      <AppList
        data={queue.items}
        renderItem={({ item }) => <View style={styles.item}>{renderCard(item)}</View>}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.kind}
        contentContainerStyle={{ ...sheetPadding, paddingBottom: SNACKBAR_CLEARANCE }}
        ListHeaderComponent={
          queue.instalmentEntryIds.length > 0 ? (
            <View style={styles.item}>
              <InstalmentProposalCard />
            </View>
          ) : null
        }
        ListFooterComponent={
          queue.lockedEntryCount > 0 ? (
            <Banner
              icon="lock-closed"
              message={t('classify.locked', { count: queue.lockedEntryCount })}
            />
          ) : null
        }
      />
      {pickedGroup && (
        <CategoryPickerSheet
          isVisible={picker.isVisible}
          onClose={picker.close}
          title={pickedGroup.name}
          value={buildGroupChoice(pickedGroup, drafts.get(pickedGroup.key))?.accountId}
          amountCents={pickedGroup.amountCents}
          sourceAccountIds={pickedGroup.sourceAccountIds}
          onSelect={(accountId) => onChangeDraft(pickedGroup.key, { accountId })}
        />
      )}
      {openGroup && (
        <GroupEntriesSheet
          key={entriesSheet.key}
          isVisible={entriesSheet.isVisible}
          onClose={entriesSheet.close}
          group={openGroup}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.md },
});
