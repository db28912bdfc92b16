import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { CategoryIcon } from '../../components/CategoryIcon';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorState } from '../../components/ErrorState';
import { HeaderFigure } from '../../components/HeaderFigure';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import { useAccounts, useFiscalYears } from '../../contexts/LedgerContext';
import { calculateSubtreeBalance } from '../../domain/accountOutline';
import { isBalanceSheetType, type NamedAccount } from '../../domain/accounts';
import type { DateRange } from '../../domain/dates';
import { useDeleteAccount, useSetAccountArchived } from '../../hooks/accounts/useAccountMutations';
import { useAccountTotals, useBanks } from '../../hooks/accounts/useAccountQueries';
import { useBankAccounts } from '../../hooks/accounts/useBankAccounts';
import { useAccountLinks } from '../../hooks/linkedAccounts/useLinkedAccounts';
import type { StackScreenProps } from '../../navigation/routes';
import { useOpenJournal } from '../../navigation/useOpenJournal';
import { useResumableSheet, useSheet } from '../shared/useSheet';
import { AccountEditorSheet } from './AccountEditorSheet';
import { AccountOwnerRow } from './AccountOwnerRow';
import { KnownBalanceList } from './KnownBalanceList';
import type { NewAccountSubject } from './useAccountForm';

export function AccountDetailScreen({
  navigation,
  route,
}: StackScreenProps<'AccountDetail'>): ReactElement {
  const { t } = useTranslation();
  const account = useAccounts().accountsById.get(route.params.accountId);
  if (account) return <AccountDetail account={account} />;
  return (
    <StackScreenLayout onBack={navigation.goBack}>
      <ErrorState title={t('accounts.detail.missing')} message="" />
    </StackScreenLayout>
  );
}

function AccountDetail({ account }: { account: NamedAccount }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openJournal = useOpenJournal();
  const { startDate, endDate } = useFiscalYears().selectedYear;
  const range = isBalanceSheetType(account.type) ? {} : { startDate, endDate };
  const isBankAccount = useBankAccounts().some(({ id }) => id === account.id);
  const ownerLink = useAccountLinks().find(
    ({ accountId, use }) => accountId === account.id && use !== 'loanPayment',
  );
  const editor = useResumableSheet<NamedAccount | NewAccountSubject>('accountEditor');

  return (
    <StackScreenLayout
      title={account.name}
      onBack={navigation.goBack}
      action={
        <IconButton
          variant="header"
          icon="create-outline"
          accessibilityLabel={t('accounts.editAccount')}
          onPress={() => editor.open(account)}
        />
      }
      hero={<AccountFigure account={account} range={range} />}
    >
      {account.isArchived && (
        <Banner icon="archive" message={t('accounts.detail.archivedNotice')} />
      )}
      {account.role && <Banner message={t('accounts.detail.systemNotice')} />}
      <ListGroup>
        {ownerLink && <AccountOwnerRow link={ownerLink} />}
        <ListRow
          title={t('accounts.detail.entries')}
          leading={<CategoryIcon icon="receipt" color="blue" />}
          onPress={() => openJournal({ accountIds: [account.id], range })}
        />
        {!account.role && !ownerLink && !account.isArchived && (
          <ListRow
            title={t('accounts.detail.addChild')}
            leading={<CategoryIcon icon="add" color="violet" />}
            onPress={() => editor.open({ type: account.type, parentId: account.id })}
          />
        )}
      </ListGroup>
      {isBankAccount && <KnownBalanceList account={account} />}
      {!account.role && !ownerLink && <RemovalActions account={account} />}
      {editor.subject && (
        <AccountEditorSheet
          key={editor.key}
          isVisible={editor.isVisible}
          onClose={editor.close}
          subject={editor.subject}
          types={[account.type]}
        />
      )}
    </StackScreenLayout>
  );
}

function AccountFigure({
  account,
  range,
}: {
  account: NamedAccount;
  range: Partial<DateRange>;
}): ReactElement {
  const { t } = useTranslation();
  const { accounts } = useAccounts();
  const { label: year } = useFiscalYears().selectedYear;
  const { data: totals, isError } = useAccountTotals(range);
  const bank = useBanks().data?.find(({ id }) => id === account.bankId);
  const details = [t(`accounts.editor.types.${account.type}`), account.code, bank?.name];
  const balanceLabel = t(
    `accounts.detail.${account.type === 'liability' ? 'amountOwed' : 'balance'}`,
  );

  return (
    <HeaderFigure
      label={
        isBalanceSheetType(account.type) ? balanceLabel : t('accounts.detail.yearTotal', { year })
      }
      isError={isError}
      cents={totals && calculateSubtreeBalance(accounts, account.id, ({ id }) => totals.get(id))}
    >
      <AppText variant="footnote" color="onHeaderMuted">
        {details.filter(Boolean).join(' · ')}
      </AppText>
    </HeaderFigure>
  );
}

function RemovalActions({ account }: { account: NamedAccount }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: totals } = useAccountTotals();
  const setArchived = useSetAccountArchived(account.id);
  const deleteAccount = useDeleteAccount();
  const confirmation = useSheet();

  function confirmDeletion(): void {
    deleteAccount.reset();
    confirmation.open();
  }

  return (
    <>
      <ListGroup>
        <ListRow
          title={t(account.isArchived ? 'accounts.detail.unarchive' : 'accounts.detail.archive')}
          subtitle={account.isArchived ? undefined : t('accounts.detail.archiveHint')}
          leading={<CategoryIcon icon="archive" color="slate" />}
          hasChevron={false}
          onPress={() => setArchived.run(!account.isArchived)}
        />
        {totals && !totals.has(account.id) && (
          <ListRow
            title={t('common.delete')}
            titleColor="error"
            leading={<CategoryIcon icon="trash" color="slate" />}
            hasChevron={false}
            onPress={confirmDeletion}
          />
        )}
      </ListGroup>
      <ConfirmSheet
        isDestructive
        isVisible={confirmation.isVisible}
        onClose={confirmation.close}
        title={t('accounts.detail.deleteTitle', { name: account.name })}
        message={t('accounts.detail.deleteMessage')}
        confirmLabel={t('common.delete')}
        isLoading={deleteAccount.isPending}
        error={deleteAccount.errorMessage}
        onConfirm={() => deleteAccount.run(account.id, () => navigation.goBack())}
      />
    </>
  );
}
