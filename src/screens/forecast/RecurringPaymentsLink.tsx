import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryIcon } from '../../components/CategoryIcon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { getSeriesGroup, type RecurringSeries } from '../../domain/forecast/recurringSeries';

export function RecurringPaymentsLink({
  seriesList,
}: {
  seriesList: readonly RecurringSeries[];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bills = seriesList.filter((series) => getSeriesGroup(series) === 'bill');
  const riseCount = bills.filter(({ priceRise }) => priceRise).length;
  const details = [
    t('forecast.recurring.billCount', { count: bills.length }),
    riseCount > 0 && t('forecast.recurring.riseCount', { count: riseCount }),
  ];
  return (
    <ListGroup>
      <ListRow
        title={t('forecast.recurring.title')}
        subtitle={details.filter(Boolean).join(' · ')}
        leading={<CategoryIcon icon="repeat" color="violet" />}
        onPress={() => navigation.navigate('RecurringPayments')}
      />
    </ListGroup>
  );
}
