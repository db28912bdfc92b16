import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountText } from '../../components/AmountText';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { CategoryIcon } from '../../components/CategoryIcon';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Switch } from '../../components/Switch';
import { useFormatters } from '../../contexts/FormattersContext';
import { useAccounts } from '../../contexts/LedgerContext';
import { useTheme } from '../../contexts/ThemeContext';
import type { MerchantGroup } from '../../domain/classify/classifyQueue';
import {
  buildGroupChoice,
  isGroupRemembered,
  type AccountChoice,
  type GroupDraft,
} from '../../domain/classify/classifyRequest';
import { spacing, useLayout } from '../../theme';
import { CardHeading } from './CardHeading';
import { cardStyles, PILL_ICON_SIZE } from './cardStyles';

interface MerchantGroupCardProps {
  group: MerchantGroup;
  draft: GroupDraft | undefined;
  onOpen: () => void;
  onPickAccount: () => void;
  onAddLoan: () => void;
  onRememberChange: (isRemembered: boolean) => void;
  onConfirm: (choice: AccountChoice) => void;
}

export function MerchantGroupCard({
  group,
  draft,
  onOpen,
  onPickAccount,
  onAddLoan,
  onRememberChange,
  onConfirm,
}: MerchantGroupCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isNarrow } = useLayout();
  const { formatAmount, formatDate } = useFormatters();
  const { accountsById } = useAccounts();

  const { name, entries, rulePattern } = group;
  const choice = buildGroupChoice(group, draft);
  const account = choice && accountsById.get(choice.accountId);
  const isChosen = draft?.accountId !== undefined;
  const suggestedText = account && !isChosen ? t('classify.group.suggested') : undefined;
  const accountText = account?.name ?? t('classify.group.choose');
  const rememberText = t('classify.group.remember', { pattern: rulePattern });
  const onlyEntry = entries.length === 1 ? entries[0] : undefined;
  const details = onlyEntry
    ? formatDate(onlyEntry.date, 'medium')
    : t('common.entryCount', { count: entries.length });

  return (
    <Card accessibilityLabel={name} style={cardStyles.card}>
      <AppPressable
        role="button"
        accessibilityLabel={t('classify.group.open', {
          name,
          details,
          amount: formatAmount(group.amountCents),
        })}
        onPress={onOpen}
      >
        <CardHeading title={name} details={details}>
          <AmountText kind="signed" cents={group.amountCents} />
          <Icon name="chevron-forward" size={15} color="outline" />
        </CardHeading>
      </AppPressable>
      <View style={[cardStyles.row, !rulePattern && styles.lastRow]}>
        <AppPressable
          role="button"
          accessibilityLabel={[t('classify.group.account', { name }), accountText, suggestedText]
            .filter(Boolean)
            .join(', ')}
          onPress={onPickAccount}
          style={[cardStyles.pill, { backgroundColor: colors.surfaceMuted }]}
        >
          <CategoryIcon
            icon={account?.icon ?? 'help'}
            color={account?.color ?? 'slate'}
            size={PILL_ICON_SIZE}
          />
          <AppText
            weight="semibold"
            color={account ? 'text' : 'primaryText'}
            style={cardStyles.fill}
          >
            {accountText}
          </AppText>
          {suggestedText && !isNarrow && (
            <AppText variant="caption" color="textMuted">
              {suggestedText}
            </AppText>
          )}
          <Icon name="chevron-down" size={16} color="textMuted" />
        </AppPressable>
        <IconButton
          variant={isChosen ? 'primary' : 'tinted'}
          icon="checkmark"
          accessibilityLabel={t('classify.group.confirm', { name })}
          isDisabled={!choice}
          onPress={() => choice && onConfirm(choice)}
        />
      </View>
      {rulePattern && (
        <View style={[cardStyles.row, styles.rememberRow]}>
          <AppText aria-hidden variant="footnote" style={styles.rememberText}>
            {rememberText}
          </AppText>
          <Switch
            // A recycled card must not animate from the previous group's value.
            key={group.key}
            accessibilityLabel={rememberText}
            value={isGroupRemembered(group, draft)}
            onValueChange={onRememberChange}
          />
        </View>
      )}
      {group.isPossibleLoan && (
        <Banner
          message={t('classify.group.loanHint')}
          action={{ label: t('loans.addLoan'), onPress: onAddLoan }}
          style={styles.loanHint}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  loanHint: { marginBottom: spacing.md },
  lastRow: { paddingBottom: spacing.md },
  rememberRow: { paddingTop: 2 },
  rememberText: { flex: 1, paddingVertical: spacing.sm },
});
