import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { CategoryIcon } from '../../components/CategoryIcon';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import { useAccounts } from '../../contexts/LedgerContext';
import type { Bank } from '../../domain/accounts';
import { useDeleteBank } from '../../hooks/accounts/useAccountMutations';
import { useBanks } from '../../hooks/accounts/useAccountQueries';
import type { StackScreenProps } from '../../navigation/routes';
import { QueryContent } from '../shared/QueryContent';
import { useResumableSheet, useSheet } from '../shared/useSheet';
import { BankEditorSheet } from './BankEditorSheet';

export function BanksScreen({ navigation }: StackScreenProps<'Banks'>): ReactElement {
  const { t } = useTranslation();
  const { accounts } = useAccounts();
  const query = useBanks();
  const deleteBank = useDeleteBank();
  const editor = useResumableSheet<Bank | undefined>('bankEditor');
  const menu = useSheet<Bank>();

  function describeAccounts(bank: Bank): string {
    const names = accounts.filter(({ bankId }) => bankId === bank.id).map(({ name }) => name);
    return names.join(', ') || t('accounts.banks.noAccount');
  }

  const listActions = (bank: Bank): SheetAction[] => [
    { label: t('accounts.banks.rename'), icon: 'create-outline', onPress: () => editor.open(bank) },
    {
      label: t('common.delete'),
      description: t('accounts.banks.deleteHint'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => deleteBank.run(bank.id),
    },
  ];

  return (
    <StackScreenLayout
      title={t('accounts.banks.title')}
      onBack={navigation.goBack}
      footer={
        <Button icon="add" label={t('accounts.banks.add')} onPress={() => editor.open(undefined)} />
      }
    >
      <QueryContent query={query}>
        {(banks) =>
          banks.length === 0 ? (
            <EmptyState
              illustration="list"
              icon="business"
              title={t('accounts.banks.empty.title')}
              message={t('accounts.banks.empty.message')}
            />
          ) : (
            <ListGroup>
              {banks.map((bank) => (
                <ListRow
                  key={bank.id}
                  title={bank.name}
                  subtitle={describeAccounts(bank)}
                  leading={<CategoryIcon icon="business" color="blue" />}
                  onPress={() => menu.open(bank)}
                />
              ))}
            </ListGroup>
          )
        }
      </QueryContent>
      {menu.subject && (
        <ActionSheet
          isVisible={menu.isVisible}
          onClose={menu.close}
          title={menu.subject.name}
          actions={listActions(menu.subject)}
        />
      )}
      <BankEditorSheet
        key={editor.key}
        isVisible={editor.isVisible}
        onClose={editor.close}
        bank={editor.subject}
      />
    </StackScreenLayout>
  );
}
