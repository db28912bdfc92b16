import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { AmountText } from '../../components/AmountText';
import { Button } from '../../components/Button';
import { CategoryIcon } from '../../components/CategoryIcon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { ListSkeleton } from '../../components/Skeleton';
import { useFormatters } from '../../contexts/FormattersContext';
import type { NamedAccount } from '../../domain/accounts';
import { getBalanceGap, type KnownBalance } from '../../domain/openingEntries';
import { useDeleteKnownBalance } from '../../hooks/accounts/useAccountMutations';
import { useKnownBalances } from '../../hooks/accounts/useAccountQueries';
import { spacing } from '../../theme';
import { QueryContent } from '../shared/QueryContent';
import { useResumableSheet, useSheet } from '../shared/useSheet';
import { KnownBalanceSheet, type KnownBalanceSubject } from './KnownBalanceSheet';

/** The opening balance of an account, and its checks against the bank. */
export function KnownBalanceList({ account }: { account: NamedAccount }): ReactElement {
  const { t } = useTranslation();
  const query = useKnownBalances();
  const deleteBalance = useDeleteKnownBalance();
  const editor = useResumableSheet<KnownBalanceSubject>('balanceEditor');
  const menu = useSheet<KnownBalance>();

  function listActions(knownBalance: KnownBalance): SheetAction[] {
    const { isOpening } = knownBalance;
    const removal: SheetAction = {
      label: t('accounts.balances.remove'),
      description: isOpening ? t('accounts.balances.removeOpeningHint') : undefined,
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => deleteBalance.run(knownBalance),
    };
    const onPress = (): void => editor.open({ account, isOpening, knownBalance });
    return isOpening
      ? [{ label: t('accounts.balances.change'), icon: 'create-outline', onPress }, removal]
      : [removal];
  }

  function renderBalances(allBalances: KnownBalance[]): ReactElement {
    const balances = allBalances.filter(({ accountId }) => accountId === account.id);
    const hasOpening = balances.some(({ isOpening }) => isOpening);
    return (
      <>
        {balances.length > 0 && (
          <ListGroup>
            {balances.map((balance) => (
              <KnownBalanceRow
                key={balance.id}
                balance={balance}
                onPress={() => menu.open(balance)}
              />
            ))}
          </ListGroup>
        )}
        <View style={styles.buttons}>
          {!hasOpening && (
            <Button
              icon="flag-outline"
              label={t('accounts.balances.setOpening')}
              onPress={() => editor.open({ account, isOpening: true })}
            />
          )}
          <Button
            variant="secondary"
            icon="checkmark-done"
            label={t('accounts.balances.check')}
            onPress={() => editor.open({ account, isOpening: false })}
          />
        </View>
      </>
    );
  }

  return (
    <>
      <SectionHeader title={t('accounts.balances.section')} />
      <QueryContent query={query} skeleton={<ListSkeleton rowCount={1} />}>
        {renderBalances}
      </QueryContent>
      {menu.subject && (
        <ActionSheet
          isVisible={menu.isVisible}
          onClose={menu.close}
          title={t(
            menu.subject.isOpening ? 'accounts.balances.opening' : 'accounts.balances.section',
          )}
          actions={listActions(menu.subject)}
        />
      )}
      {editor.subject && (
        <KnownBalanceSheet
          key={editor.key}
          isVisible={editor.isVisible}
          onClose={editor.close}
          subject={editor.subject}
        />
      )}
    </>
  );
}

function KnownBalanceRow({
  balance,
  onPress,
}: {
  balance: KnownBalance;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const gapCents = getBalanceGap(balance);
  const date = formatDate(balance.date, 'medium');

  function describeBalance(): { title: string; leading: ReactElement } {
    if (gapCents !== 0) {
      const amount = formatAmount(gapCents, { sign: 'never' });
      return {
        title: t(`accounts.balances.${gapCents > 0 ? 'higher' : 'lower'}`, { amount }),
        leading: <CategoryIcon icon="alert" color="amber" />,
      };
    }
    return balance.isOpening
      ? {
          title: t('accounts.balances.start'),
          leading: <CategoryIcon icon="flag" color="violet" />,
        }
      : {
          title: t('accounts.balances.matches'),
          leading: <CategoryIcon icon="checkmark-done" color="green" />,
        };
  }

  return (
    <ListRow
      {...describeBalance()}
      subtitle={t('accounts.balances.onDate', { date })}
      trailing={<AmountText cents={balance.balanceCents} />}
      hasChevron={false}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
});
