import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryIcon } from '../../components/CategoryIcon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../contexts/FormattersContext';
import type { DateRange } from '../../domain/dates';
import { useUnclassifiedSummary } from '../../hooks/reports/useReports';
import { QueryContent } from '../shared/QueryContent';

/** Renders nothing when every entry of `range` has a category. */
export function UnclassifiedNotice({ range }: { range: Partial<DateRange> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount } = useFormatters();
  return (
    <QueryContent query={useUnclassifiedSummary(range)} skeleton={null}>
      {({ entryCount, inflowCents, outflowCents }) =>
        entryCount > 0 && (
          <ListGroup>
            <ListRow
              leading={<CategoryIcon icon="pricetags" color="amber" />}
              title={t('reports.unclassified.title', { count: entryCount })}
              subtitle={t('reports.unclassified.amounts', {
                inflow: formatAmount(inflowCents),
                outflow: formatAmount(outflowCents),
              })}
              onPress={() => navigation.navigate('Classify')}
            />
          </ListGroup>
        )
      }
    </QueryContent>
  );
}
