import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CategoryIcon } from '../../components/CategoryIcon';
import { useAccounts } from '../../contexts/LedgerContext';
import { spacing } from '../../theme';

interface CardHeadingProps {
  /** The account whose icon and colour the heading shows. */
  accountId: number;
  title: string;
  subtitle: string;
  trailing?: ReactNode;
}

export function CardHeading({
  accountId,
  title,
  subtitle,
  trailing,
}: CardHeadingProps): ReactElement {
  const account = useAccounts().accountsById.get(accountId);
  return (
    <View style={styles.row}>
      <CategoryIcon icon={account?.icon ?? 'help'} color={account?.color ?? 'slate'} size={44} />
      <View style={styles.texts}>
        <AppText weight="semibold">{title}</AppText>
        <AppText variant="footnote" color="textMuted">
          {subtitle}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
