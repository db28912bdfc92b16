import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryIcon } from '../../components/CategoryIcon';
import { ListRow } from '../../components/ListRow';
import type { AccountLink } from '../../domain/linkedAccounts/linkedAccounts';

/** Opens the loan or the fixed asset that an account belongs to. */
export function AccountOwnerRow({ link }: { link: AccountLink }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return link.use === 'fixedAsset' ? (
    <ListRow
      title={t('accounts.detail.openFixedAsset')}
      subtitle={link.name}
      leading={<CategoryIcon icon="home" color="teal" />}
      onPress={() => navigation.navigate('FixedAssetDetail', { fixedAssetId: link.ownerId })}
    />
  ) : (
    <ListRow
      title={t('accounts.detail.openLoan')}
      subtitle={link.name}
      leading={<CategoryIcon icon="document-text" color="orange" />}
      onPress={() => navigation.navigate('LoanSchedule', { loanId: link.ownerId })}
    />
  );
}
