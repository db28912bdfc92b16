import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CategoryIcon } from '../../components/CategoryIcon';
import { FilterChip, FilterChipRow } from '../../components/FilterChip';
import { OptionSheet } from '../../components/OptionSheet';
import { useAccounts } from '../../contexts/LedgerContext';
import { findAccount } from '../../domain/journal/categories';
import type { JournalChoices } from '../../domain/journal/journalChoices';
import { useBanks } from '../../hooks/accounts/useAccountQueries';
import { AccountPickerSheet } from '../shared/AccountPickerSheet';
import { useSheet } from '../shared/useSheet';
import { useTourTarget } from '../tour/tourTargets';
import { MenuChip, type ChoicesProps } from './MenuChip';
import { MonthChip, YearChip } from './PeriodChips';

export const JournalFilterBar = memo(function JournalFilterBar(props: ChoicesProps): ReactElement {
  const { t } = useTranslation();
  const filtersRef = useTourTarget('filters');
  const { cashFlow } = props.choices;
  const clearCashFlow = (): void => props.onChange({ cashFlow: undefined });
  return (
    <FilterChipRow chipsRef={filtersRef}>
      {cashFlow && (
        <FilterChip
          isSelected
          label={t(`journal.filters.${cashFlow}`)}
          onPress={clearCashFlow}
          onClear={clearCashFlow}
        />
      )}
      <BankChip {...props} />
      <AccountChip {...props} />
      <YearChip {...props} />
      <MonthChip {...props} />
    </FilterChipRow>
  );
});

function BankChip({ choices: { bankId }, onChange }: ChoicesProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const banks = useBanks().data ?? [];
  const sheet = useSheet();
  const bankName = banks.find(({ id }) => id === bankId)?.name ?? t('journal.filters.bank');

  function openBanks(): void {
    sheet.close();
    navigation.navigate('Banks');
  }

  return (
    <>
      <MenuChip
        name={t('journal.filters.bank')}
        value={bankId === undefined ? undefined : bankName}
        onPress={sheet.open}
        onClear={() => onChange({ bankId: undefined })}
      />
      <OptionSheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        title={t('journal.filters.bank')}
        value={bankId ?? null}
        onSelect={(id) => onChange({ bankId: id ?? undefined })}
        options={[
          {
            value: null,
            label: t('journal.filters.allBanks'),
            leading: <CategoryIcon icon="albums" color="slate" />,
          },
          ...banks.map(({ id, name }) => ({
            value: id,
            label: name,
            leading: <CategoryIcon icon="business" color="blue" />,
          })),
        ]}
        footer={
          <Button
            variant="secondary"
            label={t('journal.filters.manageBanks')}
            onPress={openBanks}
          />
        }
      />
    </>
  );
}

function AccountChip({ choices, onChange }: ChoicesProps): ReactElement {
  const { t } = useTranslation();
  const { accountsById } = useAccounts();
  const sheet = useSheet();
  const { accountIds, title } = choices;
  const accountId = accountIds?.length === 1 ? accountIds[0] : undefined;
  const accountName = findAccount(accountsById, accountId)?.name;

  const selectAccounts = (ids: JournalChoices['accountIds']): void =>
    onChange({ accountIds: ids, excludesDescendants: undefined, title: undefined });

  return (
    <>
      <MenuChip
        name={t('journal.filters.account')}
        value={
          accountIds &&
          (title ?? accountName ?? t('journal.filters.accountCount', { count: accountIds.length }))
        }
        onPress={sheet.open}
        onClear={() => selectAccounts(undefined)}
      />
      <AccountPickerSheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        title={t('journal.filters.chooseAccount')}
        value={accountId}
        isForSearch
        onSelect={(id) => selectAccounts([id])}
      />
    </>
  );
}
