import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useAccounts, useFiscalYears } from '../../contexts/LedgerContext';
import type { OutlineSection } from '../../domain/accountOutline';
import { isBalanceSheetType, type AccountType } from '../../domain/accounts';
import { useAccountOutline } from '../../hooks/accounts/useAccountOutline';
import { TabScreenHeader } from '../../navigation/TabScreenHeader';
import { spacing, useLayout } from '../../theme';
import { QueryContent } from '../shared/QueryContent';
import { useResumableSheet } from '../shared/useSheet';
import { useToggleSet } from '../shared/useToggleSet';
import { AccountEditorSheet } from './AccountEditorSheet';
import { AccountSection } from './AccountSection';
import { AccountTools } from './AccountTools';
import { OpeningBalancesLink } from './OpeningBalancesLink';

export function AccountsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const { selectedYear } = useFiscalYears();
  const archivedCount = useAccounts().accounts.filter(({ isArchived }) => isArchived).length;
  const [searchText, setSearchText] = useState('');
  const [showsArchived, setShowsArchived] = useState(false);
  const [expandedTypes, toggleType] = useToggleSet<AccountType>(
    isWide ? ['asset', 'income', 'expense'] : ['asset'],
  );
  const [collapsedIds, toggleAccount] = useToggleSet<number>([]);
  const outline = useAccountOutline({ searchText, showsArchived, collapsedIds });
  const editor = useResumableSheet('accountEditor');
  const isSearching = searchText.trim() !== '';

  const hero = (
    <AccountTools searchText={searchText} onSearch={setSearchText} onAdd={() => editor.open()} />
  );

  function renderSection(section: OutlineSection): ReactElement {
    return (
      <AccountSection
        key={section.type}
        section={section}
        isExpanded={isSearching || expandedTypes.has(section.type)}
        onToggle={() => toggleType(section.type)}
        collapsedIds={collapsedIds}
        onToggleAccount={toggleAccount}
      />
    );
  }

  function renderSections(sections: OutlineSection[]): ReactNode {
    if (!isWide || isSearching) return sections.map(renderSection);
    return (
      <View style={styles.columns}>
        <View style={styles.column}>
          {sections.filter(({ type }) => isBalanceSheetType(type)).map(renderSection)}
        </View>
        <View style={styles.column}>
          {sections.filter(({ type }) => !isBalanceSheetType(type)).map(renderSection)}
        </View>
      </View>
    );
  }

  return (
    <ScreenLayout isTab topBar={<TabScreenHeader />} hero={hero}>
      <QueryContent query={outline}>
        {(sections) =>
          sections.length === 0 ? (
            <EmptyState
              illustration="list"
              icon="search"
              title={t('accounts.noResult.title')}
              message={t('accounts.noResult.message')}
              action={{
                label: t('accounts.newAccount'),
                icon: 'add',
                onPress: () => editor.open(),
              }}
            />
          ) : (
            renderSections(sections)
          )
        }
      </QueryContent>
      {outline.data && !isSearching && (
        <>
          <AppText variant="caption" color="textMuted" align="center">
            {t('accounts.tree.period', { year: selectedYear.label })}
          </AppText>
          <OpeningBalancesLink />
          {archivedCount > 0 && (
            <Button
              variant="text"
              label={
                showsArchived
                  ? t('accounts.tree.hideArchived')
                  : t('accounts.tree.showArchived', { count: archivedCount })
              }
              onPress={() => setShowsArchived(!showsArchived)}
            />
          )}
        </>
      )}
      <AccountEditorSheet
        key={editor.key}
        isVisible={editor.isVisible}
        onClose={editor.close}
        subject={{ type: 'asset', name: searchText.trim() }}
        onSaved={(accountId) => navigation.navigate('AccountDetail', { accountId })}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1, gap: spacing.md },
});
