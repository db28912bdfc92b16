import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryIcon } from '../../components/CategoryIcon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import type { DateRange } from '../../domain/dates';
import { useUnclassifiedSummary } from '../../hooks/reports/useReports';

/** Renders nothing when every entry of `range` has a category. */
export function UnclassifiedSpendingNotice({ range }: { range: DateRange }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnclassifiedSummary(range).data?.entryCount ?? 0;
  if (count === 0) return null;
  return (
    <ListGroup>
      <ListRow
        leading={<CategoryIcon icon="pricetags" color="amber" />}
        title={t('budget.unclassified.title', { count })}
        subtitle={t('budget.unclassified.message', { count })}
        onPress={() => navigation.navigate('Classify')}
      />
    </ListGroup>
  );
}
