import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import type { RecurringSeries } from '../../domain/forecast/recurringSeries';
import { useCashOutlook } from '../../hooks/forecast/useCashOutlook';
import type { StackScreenProps } from '../../navigation/routes';
import { QueryContent } from '../shared/QueryContent';
import { useSheet } from '../shared/useSheet';
import { SeriesGroups } from './SeriesGroups';
import { SeriesSheet } from './SeriesSheet';
import { YearlyBillsFigure } from './YearlyBillsFigure';

export function RecurringPaymentsScreen({
  navigation,
}: StackScreenProps<'RecurringPayments'>): ReactElement {
  const { t } = useTranslation();
  const query = useCashOutlook();
  const detailSheet = useSheet<RecurringSeries>();
  const hasFigure = !query.isError && query.data?.seriesList.length !== 0;

  return (
    <StackScreenLayout
      title={t('forecast.recurring.title')}
      onBack={navigation.goBack}
      hero={hasFigure && <YearlyBillsFigure seriesList={query.data?.seriesList} />}
    >
      <QueryContent query={query}>
        {({ seriesList }) =>
          seriesList.length > 0 ? (
            <SeriesGroups seriesList={seriesList} onSelect={detailSheet.open} />
          ) : (
            <EmptyState
              illustration="list"
              icon="repeat"
              title={t('forecast.recurring.empty.title')}
              message={t('forecast.recurring.empty.message')}
              action={{
                label: t('forecast.import'),
                icon: 'download-outline',
                onPress: () => navigation.navigate('Import'),
              }}
            />
          )
        }
      </QueryContent>
      {detailSheet.subject && (
        <SeriesSheet
          key={detailSheet.key}
          isVisible={detailSheet.isVisible}
          onClose={detailSheet.close}
          series={detailSheet.subject}
        />
      )}
    </StackScreenLayout>
  );
}
