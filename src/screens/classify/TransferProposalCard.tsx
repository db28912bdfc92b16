import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountText } from '../../components/AmountText';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CategoryIcon } from '../../components/CategoryIcon';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { useFormatters } from '../../contexts/FormattersContext';
import { useAccounts } from '../../contexts/LedgerContext';
import { useTheme } from '../../contexts/ThemeContext';
import type { NamedAccount } from '../../domain/accounts';
import type { TransferProposal } from '../../domain/classify/classifyQueue';
import { spacing, useLayout } from '../../theme';
import { CardHeading } from './CardHeading';
import { cardStyles, PILL_ICON_SIZE } from './cardStyles';

interface TransferProposalCardProps {
  proposal: TransferProposal;
  onConfirm: () => void;
  onDecline: () => void;
}

export function TransferProposalCard({
  proposal,
  onConfirm,
  onDecline,
}: TransferProposalCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatAmount, formatDate } = useFormatters();
  const { accountsById } = useAccounts();
  const { outgoing, incoming, amountCents } = proposal;
  const fromAccount = accountsById.get(outgoing.accountId);
  const toAccount = accountsById.get(incoming.accountId);
  const title = t('classify.transfer.title');

  return (
    <Card accessibilityLabel={title} style={cardStyles.card}>
      <CardHeading title={title} details={formatDate(outgoing.date, 'medium')}>
        <AmountText kind="transfer" cents={amountCents} />
      </CardHeading>
      <View style={cardStyles.row}>
        <View
          accessible
          aria-label={t('classify.transfer.route', {
            from: fromAccount?.name,
            to: toAccount?.name,
          })}
          style={[cardStyles.pill, { backgroundColor: colors.surfaceMuted }]}
        >
          {fromAccount && <AccountLabel account={fromAccount} />}
          <Icon name="arrow-forward" size={15} color="textMuted" />
          {toAccount && <AccountLabel account={toAccount} />}
        </View>
        <IconButton
          variant="tinted"
          icon="checkmark"
          accessibilityLabel={t('classify.transfer.confirm', { amount: formatAmount(amountCents) })}
          onPress={onConfirm}
        />
      </View>
      <View style={[cardStyles.row, styles.footer]}>
        <View style={styles.labels}>
          {proposal.isDoubtful && (
            <Badge tone="warning" label={t('classify.transfer.doubtful')} style={styles.badge} />
          )}
          {[outgoing, incoming].map(({ entryId, description }) => (
            <AppText key={entryId} variant="caption" color="textMuted" numberOfLines={2}>
              {description}
            </AppText>
          ))}
        </View>
        <Button
          isCompact
          variant="text"
          label={t('classify.transfer.decline')}
          onPress={onDecline}
          style={styles.decline}
        />
      </View>
    </Card>
  );
}

function AccountLabel({ account }: { account: NamedAccount }): ReactElement {
  const { isNarrow } = useLayout();
  return (
    <View style={styles.account}>
      {!isNarrow && (
        <CategoryIcon icon={account.icon} color={account.color} size={PILL_ICON_SIZE} />
      )}
      <AppText
        variant="footnote"
        weight="semibold"
        style={[styles.accountName, isNarrow && styles.narrowName]}
      >
        {account.name}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  account: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  accountName: { flexShrink: 1 },
  narrowName: { paddingLeft: spacing.sm },
  footer: { paddingVertical: spacing.xs },
  labels: { flex: 1, paddingVertical: spacing.xs },
  badge: { alignSelf: 'flex-start', marginBottom: spacing.xs },
  decline: { maxWidth: '55%', paddingHorizontal: 0 },
});
