import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../../components/AppText';
import { useTheme } from '../../contexts/ThemeContext';
import type { NamedAccount } from '../../domain/accounts';
import { spacing } from '../../theme';

interface EntrySidesProps {
  debitAccounts: readonly NamedAccount[];
  creditAccounts: readonly NamedAccount[];
  tagColor?: 'surface' | 'surfaceMuted';
  style?: StyleProp<ViewStyle>;
}

/** "Debit Groceries  Credit Wallet". A side with several accounts names the first and counts the rest. */
export function EntrySides({
  debitAccounts,
  creditAccounts,
  tagColor = 'surfaceMuted',
  style,
}: EntrySidesProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function renderSide(
    label: string,
    [account, ...others]: readonly NamedAccount[],
  ): ReactElement | null {
    if (!account) return null;
    const isUnclassified = account.role === 'suspense';
    return (
      <View style={styles.side}>
        <AppText
          variant="caption2"
          color="textMuted"
          style={[styles.tag, { backgroundColor: colors[tagColor] }]}
        >
          {label}
        </AppText>
        <AppText
          variant="caption"
          color={isUnclassified ? 'warning' : 'textMuted'}
          weight={isUnclassified ? 'semibold' : undefined}
          numberOfLines={1}
          style={styles.name}
        >
          {others.length > 0 ? `${account.name} +${others.length}` : account.name}
        </AppText>
      </View>
    );
  }

  return (
    <View style={[styles.sides, style]}>
      {renderSide(t('common.debit'), debitAccounts)}
      {renderSide(t('common.credit'), creditAccounts)}
    </View>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: 3 },
  side: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  tag: {
    flexShrink: 0,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: 5,
    overflow: 'hidden',
  },
  name: { flexShrink: 1 },
});
