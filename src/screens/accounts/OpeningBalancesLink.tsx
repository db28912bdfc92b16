import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryIcon } from '../../components/CategoryIcon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';

export function OpeningBalancesLink({ hint }: { hint?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        title={t('accounts.balances.prompt')}
        subtitle={hint ?? t('accounts.balances.promptHint')}
        leading={<CategoryIcon icon="wallet" color="teal" />}
        onPress={() => navigation.navigate('OpeningBalances')}
      />
    </ListGroup>
  );
}
