import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountText } from '../../components/AmountText';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CategoryIcon } from '../../components/CategoryIcon';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { useTheme } from '../../contexts/ThemeContext';
import { getTypeAppearance } from '../../domain/accountDefaults';
import type { OutlineRow, OutlineSection } from '../../domain/accountOutline';
import { useBanks } from '../../hooks/accounts/useAccountQueries';
import { sizes, spacing, useLayout } from '../../theme';

const MAX_INDENT_DEPTH = 3;
/** Below this width, in points, the balance moves under the name. */
const MIN_NAME_WIDTH = 104;

interface AccountSectionProps {
  section: OutlineSection;
  isExpanded: boolean;
  onToggle: () => void;
  collapsedIds: ReadonlySet<number>;
  onToggleAccount: (accountId: number) => void;
}

/** The accounts of one type, as a card that folds. */
export function AccountSection({
  section,
  isExpanded,
  onToggle,
  collapsedIds,
  onToggleAccount,
}: AccountSectionProps): ReactElement {
  const { t } = useTranslation();
  const { data: banks = [] } = useBanks();
  return (
    <Card isPadded={false} style={styles.card}>
      <AppPressable
        role="button"
        accessibilityLabel={undefined}
        aria-expanded={isExpanded}
        feedback="highlight"
        onPress={onToggle}
        style={styles.header}
      >
        <CategoryIcon {...getTypeAppearance(section.type)} size={32} />
        <View style={styles.content}>
          <AppText weight="semibold" style={styles.typeName}>
            {t(`common.accountTypes.${section.type}`)}
          </AppText>
          <AmountText cents={section.balanceCents} style={styles.amount} />
        </View>
        <View style={styles.chevron}>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={21} color="textMuted" />
        </View>
      </AppPressable>
      {isExpanded && (
        <View style={styles.rows}>
          {section.rows.map((row) => (
            <AccountRow
              key={row.account.id}
              row={row}
              bankName={banks.find(({ id }) => id === row.account.bankId)?.name}
              isCollapsed={collapsedIds.has(row.account.id)}
              onToggle={() => onToggleAccount(row.account.id)}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

interface AccountRowProps {
  row: OutlineRow;
  bankName: string | undefined;
  isCollapsed: boolean;
  onToggle: () => void;
}

function AccountRow({ row, bankName, isCollapsed, onToggle }: AccountRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { isNarrow, fontScale } = useLayout();
  const { account, depth, balanceCents, hasChildren } = row;
  const details = [account.code, bankName, account.isArchived && t('accounts.archived')];

  return (
    <View style={[styles.row, isNarrow && styles.narrowRow]}>
      {Array.from({ length: Math.min(depth, MAX_INDENT_DEPTH) + 1 }, (_, level) => (
        <View key={level} style={[styles.guide, { borderColor: colors.border }]} />
      ))}
      <AppPressable
        role="button"
        accessibilityLabel={undefined}
        feedback="highlight"
        onPress={() => navigation.navigate('AccountDetail', { accountId: account.id })}
        style={styles.rowButton}
      >
        <View style={styles.content}>
          <View style={[styles.name, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
            <AppText
              variant="footnote"
              weight={depth === 0 ? 'semibold' : 'medium'}
              color={account.isArchived ? 'textMuted' : 'text'}
            >
              {account.name}
            </AppText>
            <AppText variant="caption" color="textMuted" numberOfLines={2}>
              {details.filter(Boolean).join(' · ')}
            </AppText>
          </View>
          <AmountText
            cents={balanceCents}
            variant="footnote"
            weight={depth === 0 ? 'semibold' : 'regular'}
            style={styles.amount}
          />
        </View>
        {!hasChildren && (
          <View style={styles.chevron}>
            <Icon name="chevron-forward" size={16} color="outline" />
          </View>
        )}
      </AppPressable>
      {hasChildren && (
        <IconButton
          icon={isCollapsed ? 'chevron-down' : 'chevron-up'}
          accessibilityLabel={t(`accounts.tree.${isCollapsed ? 'expand' : 'collapse'}`, {
            name: account.name,
          })}
          onPress={onToggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingLeft: spacing.md,
    paddingVertical: 6,
  },
  typeName: { flexShrink: 1 },
  name: { flexGrow: 1, flexShrink: 1 },
  amount: { marginLeft: 'auto' },
  chevron: { width: sizes.touchTarget, alignItems: 'center' },
  rows: { paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg },
  narrowRow: { paddingLeft: 0 },
  guide: { width: spacing.lg, alignSelf: 'stretch', borderRightWidth: 1 },
  rowButton: { flex: 1, minHeight: 48, flexDirection: 'row', alignItems: 'center' },
});
