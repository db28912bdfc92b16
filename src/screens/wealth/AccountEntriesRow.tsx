import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryIcon } from '../../components/CategoryIcon';
import { ListRow } from '../../components/ListRow';
import { useOpenJournal } from '../../navigation/useOpenJournal';

/** Opens the Journal on every entry of a loan's or an asset's account. */
export function AccountEntriesRow({ accountId }: { accountId: number }): ReactElement {
  const { t } = useTranslation();
  const openJournal = useOpenJournal();
  return (
    <ListRow
      title={t('assets.linked.seeEntries')}
      leading={<CategoryIcon icon="receipt" color="slate" />}
      onPress={() => openJournal({ accountIds: [accountId], range: {} })}
    />
  );
}
