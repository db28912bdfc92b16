import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppList } from '../../components/AppList';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { CategoryIcon } from '../../components/CategoryIcon';
import { FilterChip, FilterChipRow } from '../../components/FilterChip';
import { ListRow } from '../../components/ListRow';
import { SearchField } from '../../components/SearchField';
import { SectionHeader } from '../../components/SectionHeader';
import { useAccounts } from '../../contexts/LedgerContext';
import { searchAccounts } from '../../domain/accountNames';
import type { AccountType, NamedAccount } from '../../domain/accounts';
import { buildAccountTree, flattenAccountTree } from '../../domain/accountTree';
import { useRecentAccountIds } from '../../hooks/accounts/useAccountQueries';
import { radii, spacing } from '../../theme';
import { AccountEditorSheet } from '../accounts/AccountEditorSheet';
import { useSheet } from './useSheet';

export interface AccountChoice {
  /** The types on offer, in the order of their chips. */
  types?: readonly [AccountType, ...AccountType[]];
  filter?: (account: NamedAccount) => boolean;
  /** For a search filter: archived and system accounts are on offer, and none can be created. */
  isForSearch?: boolean;
}

interface AccountPickerSheetProps extends AccountChoice {
  isVisible: boolean;
  onClose: () => void;
  title?: string;
  value: number | null | undefined;
  /** The sheet also calls `onClose`, before this. */
  onSelect: (accountId: number) => void;
}

type PickerItem =
  { key: string; heading: string } | { key: string; account: NamedAccount; depth: number };

const ALL_TYPES = ['expense', 'income', 'asset', 'liability', 'equity'] as const;
const RECENT_ACCOUNT_COUNT = 3;
const MIN_COUNT_FOR_RECENTS = 9;

export function AccountPickerSheet({
  isVisible,
  onClose,
  title,
  onSelect,
  ...contentProps
}: AccountPickerSheetProps): ReactElement {
  const { t } = useTranslation();

  function selectAccount(accountId: number): void {
    onClose();
    onSelect(accountId);
  }

  return (
    <BottomSheet
      isList
      isVisible={isVisible}
      onClose={onClose}
      title={title ?? t('accounts.picker.title')}
    >
      <PickerContent {...contentProps} onSelect={selectAccount} />
    </BottomSheet>
  );
}

/** It mounts with the sheet, so each opening starts from an empty search. */
function PickerContent({
  value,
  onSelect,
  types = ALL_TYPES,
  filter = () => true,
  isForSearch = false,
}: Omit<AccountPickerSheetProps, 'isVisible' | 'onClose' | 'title'>): ReactElement {
  const { t } = useTranslation();
  const { accounts } = useAccounts();
  const { data: recentIds = [] } = useRecentAccountIds();
  const editor = useSheet();
  const candidates = accounts.filter(
    (account) =>
      types.includes(account.type) &&
      (isForSearch || (!account.isArchived && !account.role)) &&
      filter(account),
  );
  const [searchText, setSearchText] = useState('');
  const [type, setType] = useState(candidates.find(({ id }) => id === value)?.type ?? types[0]);

  function listItems(): PickerItem[] {
    const toItem = (account: NamedAccount, depth = 0) => ({ key: `${account.id}`, account, depth });
    if (searchText.trim())
      return searchAccounts(candidates, searchText).map((item) => toItem(item));

    const typeAccounts = candidates.filter((account) => account.type === type);
    const treeItems = flattenAccountTree(buildAccountTree(typeAccounts)).map(({ account, depth }) =>
      toItem(account, depth),
    );
    const recentItems = recentIds
      .flatMap((id) => typeAccounts.filter((account) => account.id === id))
      .slice(0, RECENT_ACCOUNT_COUNT)
      .map((account) => ({ ...toItem(account), key: `recent-${account.id}` }));
    if (recentItems.length === 0 || treeItems.length < MIN_COUNT_FOR_RECENTS) return treeItems;
    return [
      { key: 'recent', heading: t('accounts.picker.recent') },
      ...recentItems,
      { key: 'all', heading: t('accounts.picker.all') },
      ...treeItems,
    ];
  }

  function renderItem({ item }: { item: PickerItem }): ReactElement {
    if ('heading' in item) return <SectionHeader title={item.heading} style={styles.heading} />;
    const { account, depth } = item;
    return (
      <ListRow
        title={account.name}
        subtitle={account.isArchived ? t('accounts.archived') : undefined}
        value={account.code}
        leading={<CategoryIcon icon={account.icon} color={account.color} />}
        isSelected={account.id === value}
        onPress={() => onSelect(account.id)}
        style={[styles.row, { marginLeft: Math.min(depth, 2) * spacing.xl }]}
      />
    );
  }

  return (
    <>
      <View style={styles.header}>
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('accounts.picker.search')}
        />
        {types.length > 1 && !searchText && (
          <FilterChipRow>
            {types.map((option) => (
              <FilterChip
                key={option}
                label={t(`common.accountTypes.${option}`)}
                isSelected={option === type}
                onPress={() => setType(option)}
              />
            ))}
          </FilterChipRow>
        )}
      </View>
      <AppList
        key={type}
        data={listItems()}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => ('heading' in item ? 'heading' : 'account')}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <AppText color="textMuted" align="center" style={styles.noResult}>
            {t('accounts.noResult.title')}
          </AppText>
        }
      />
      {!isForSearch && (
        <Button
          variant="secondary"
          icon="add"
          label={t('accounts.newAccount')}
          onPress={() => editor.open()}
          style={styles.newAccount}
        />
      )}
      <AccountEditorSheet
        key={`editor-${editor.key}`}
        isVisible={editor.isVisible}
        onClose={editor.close}
        subject={{ type, name: searchText.trim() }}
        types={types}
        onSaved={onSelect}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  list: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  heading: { paddingHorizontal: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  row: { borderRadius: radii.banner },
  noResult: { padding: spacing.xxl },
  newAccount: { margin: spacing.lg, marginTop: spacing.sm },
});
