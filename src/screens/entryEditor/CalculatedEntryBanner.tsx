import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useAccounts } from '../../contexts/LedgerContext';
import type { EntryKind, EntryLine } from '../../domain/entries';
import { useFixedAssets } from '../../hooks/fixedAssets/useFixedAssets';
import { useLoanStatuses } from '../../hooks/loans/useLoanQueries';

interface CalculatedEntryBannerProps {
  kind: Exclude<EntryKind, 'standard'>;
  lines: readonly EntryLine[];
}

/** Leads to the asset, the loan or the account that the entry is calculated from. */
export function CalculatedEntryBanner({ kind, lines }: CalculatedEntryBannerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { accountsById } = useAccounts();
  const fixedAssets = useFixedAssets().data ?? [];
  const loanStatuses = useLoanStatuses().data ?? [];
  const account = lines
    .map(({ accountId }) => accountsById.get(accountId))
    .find((item) => item?.role === null);

  function openSource(accountId: number): void {
    const fixedAssetId = fixedAssets.find((asset) => asset.accountId === accountId)?.id;
    const loanId = loanStatuses.find(({ loan }) => loan.accountId === accountId)?.loan.id;
    const { replace } = StackActions;
    if (fixedAssetId) navigation.dispatch(replace('FixedAssetDetail', { fixedAssetId }));
    else if (loanId) navigation.dispatch(replace('LoanSchedule', { loanId }));
    else navigation.dispatch(replace('AccountDetail', { accountId }));
  }

  return (
    <Banner
      icon="calculator"
      title={t('entryEditor.readOnly.calculatedTitle')}
      message={t(`entryEditor.readOnly.${kind}`)}
      action={
        account && {
          label: t('entryEditor.readOnly.openAccount', { account: account.name }),
          onPress: () => openSource(account.id),
        }
      }
    />
  );
}
