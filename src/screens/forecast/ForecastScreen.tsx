import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardSkeleton, ListSkeleton } from '../../components/Skeleton';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import type { Projection, ReadyForecast } from '../../domain/forecast/cashForecast';
import { useCashOutlook } from '../../hooks/forecast/useCashOutlook';
import type { StackScreenProps } from '../../navigation/routes';
import { Footnote } from '../shared/Footnote';
import { QueryContent } from '../shared/QueryContent';
import { ForecastBreakdown } from './ForecastBreakdown';
import { LowestPointFigure } from './LowestPointFigure';
import { MissingForecast } from './MissingForecast';
import { ProjectionOverview } from './ProjectionOverview';
import { RecurringPaymentsLink } from './RecurringPaymentsLink';
import { UpcomingList } from './UpcomingList';

export function ForecastScreen({ navigation }: StackScreenProps<'Forecast'>): ReactElement {
  const { t } = useTranslation();
  const query = useCashOutlook();
  const [accountId, setAccountId] = useState<number | null>(null);
  const findProjection = ({ accounts, allCash }: ReadyForecast): Projection =>
    accounts.find((projection) => projection.accountId === accountId) ?? allCash;
  const loadedForecast = query.data?.forecast;
  const projection =
    loadedForecast?.status === 'ready' ? findProjection(loadedForecast) : undefined;
  const skeleton = (
    <>
      <CardSkeleton />
      <ListSkeleton rowCount={4} />
    </>
  );

  return (
    <StackScreenLayout
      title={t('forecast.title')}
      onBack={navigation.goBack}
      hero={(projection || query.isPending) && <LowestPointFigure projection={projection} />}
    >
      <QueryContent query={query} skeleton={skeleton}>
        {({ forecast, seriesList }) =>
          forecast.status === 'ready' ? (
            <>
              <ProjectionOverview
                forecast={forecast}
                projection={findProjection(forecast)}
                onSelect={setAccountId}
              />
              <RecurringPaymentsLink seriesList={seriesList} />
              <ForecastBreakdown projection={findProjection(forecast)} />
              <UpcomingList key={accountId} items={findProjection(forecast).items} />
              <Footnote text={t('forecast.disclaimer')} />
            </>
          ) : (
            <>
              <MissingForecast forecast={forecast} />
              {seriesList.length > 0 && <RecurringPaymentsLink seriesList={seriesList} />}
            </>
          )
        }
      </QueryContent>
    </StackScreenLayout>
  );
}
