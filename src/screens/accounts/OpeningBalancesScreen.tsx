import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountText } from '../../components/AmountText';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { CategoryIcon } from '../../components/CategoryIcon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import { useFormatters } from '../../contexts/FormattersContext';
import type { NamedAccount } from '../../domain/accounts';
import type { KnownBalance } from '../../domain/openingEntries';
import { useKnownBalances } from '../../hooks/accounts/useAccountQueries';
import { useBankAccounts } from '../../hooks/accounts/useBankAccounts';
import type { StackScreenProps } from '../../navigation/routes';
import { QueryContent } from '../shared/QueryContent';
import { useResumableSheet } from '../shared/useSheet';
import { AccountEditorSheet } from './AccountEditorSheet';
import { KnownBalanceSheet, type KnownBalanceSubject } from './KnownBalanceSheet';

export function OpeningBalancesScreen({
  navigation,
}: StackScreenProps<'OpeningBalances'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const accounts = useBankAccounts();
  const query = useKnownBalances();
  const balanceEditor = useResumableSheet<KnownBalanceSubject>('balanceEditor');
  const accountEditor = useResumableSheet('accountEditor');

  function renderAccount(account: NamedAccount, balances: KnownBalance[]): ReactElement {
    const knownBalance = balances.find((item) => item.isOpening && item.accountId === account.id);
    return (
      <ListRow
        key={account.id}
        title={account.name}
        subtitle={
          knownBalance &&
          t('accounts.balances.onDate', { date: formatDate(knownBalance.date, 'medium') })
        }
        leading={<CategoryIcon icon={account.icon} color={account.color} />}
        trailing={
          knownBalance ? (
            <AmountText cents={knownBalance.balanceCents} />
          ) : (
            <Badge label={t('accounts.balances.notSet')} />
          )
        }
        onPress={() => balanceEditor.open({ account, isOpening: true, knownBalance })}
      />
    );
  }

  return (
    <StackScreenLayout
      title={t('accounts.balances.title')}
      onBack={navigation.goBack}
      hero={<AppText color="onHeaderMuted">{t('accounts.balances.intro')}</AppText>}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <QueryContent query={query}>
        {(balances) => (
          <ListGroup>{accounts.map((account) => renderAccount(account, balances))}</ListGroup>
        )}
      </QueryContent>
      <Button
        variant="secondary"
        icon="add"
        label={t('accounts.balances.addAccount')}
        onPress={() => accountEditor.open()}
      />
      {balanceEditor.subject && (
        <KnownBalanceSheet
          key={`balance-${balanceEditor.key}`}
          isVisible={balanceEditor.isVisible}
          onClose={balanceEditor.close}
          subject={balanceEditor.subject}
        />
      )}
      <AccountEditorSheet
        key={`account-${accountEditor.key}`}
        isVisible={accountEditor.isVisible}
        onClose={accountEditor.close}
        subject={{ type: 'asset' }}
        types={['asset', 'liability']}
      />
    </StackScreenLayout>
  );
}
