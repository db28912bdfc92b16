import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppList } from '../../components/AppList';
import { AppText } from '../../components/AppText';
import { CategoryIcon } from '../../components/CategoryIcon';
import { EmptyState } from '../../components/EmptyState';
import { ListGroupItem } from '../../components/ListGroupItem';
import { ListRow } from '../../components/ListRow';
import { useSheetPadding } from '../../components/useSheetPadding';
import { useAccounts } from '../../contexts/LedgerContext';
import type { ClassifyRule } from '../../domain/classify/rules';
import { normalizeSearchText } from '../../domain/text';
import { spacing } from '../../theme';

interface RuleListProps {
  rules: readonly ClassifyRule[];
  /** Matches the pattern or the account's name. */
  searchText: string;
  onPressRule: (rule: ClassifyRule) => void;
}

export function RuleList({ rules, searchText, onPressRule }: RuleListProps): ReactElement {
  const { t } = useTranslation();
  const { accountsById } = useAccounts();
  const sheetPadding = useSheetPadding('safeArea');
  const searchedText = normalizeSearchText(searchText);
  const rows = rules
    .flatMap((rule) => {
      const account = accountsById.get(rule.accountId);
      return account ? { rule, account } : [];
    })
    .filter(({ rule, account }) =>
      normalizeSearchText(`${rule.pattern} ${account.name}`).includes(searchedText),
    );

  return (
    <AppList
      data={rows}
      keyExtractor={({ rule }) => String(rule.id)}
      renderItem={({ item: { rule, account }, index }) => (
        <ListGroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
          <ListRow
            title={rule.pattern}
            subtitle={account.name}
            leading={<CategoryIcon icon={account.icon} color={account.color} />}
            onPress={() => onPressRule(rule)}
          />
        </ListGroupItem>
      )}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={sheetPadding}
      ListHeaderComponent={
        rows.length > 0 ? (
          <AppText variant="footnote" color="textMuted" style={styles.hint}>
            {t('classify.rules.hint')}
          </AppText>
        ) : null
      }
      ListEmptyComponent={
        <EmptyState
          illustration="list"
          icon="search"
          title={t('classify.rules.noResult.title')}
          message={t('classify.rules.noResult.message')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
});
