import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FilterChip, FilterChipRow } from '../../components/FilterChip';
import { HeaderFigure } from '../../components/HeaderFigure';
import { SectionHeader } from '../../components/SectionHeader';
import { CardSkeleton, ListSkeleton } from '../../components/Skeleton';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import { useFormatters } from '../../contexts/FormattersContext';
import { countDaysBetween } from '../../domain/dates';
import {
  findFirstOverdraft,
  FORECAST_DAY_COUNT,
  getProjectedCents,
  type CashForecast,
  type Projection,
  type ReadyForecast,
} from '../../domain/forecast/cashForecast';
import { useCashOutlook } from '../../hooks/forecast/useCashOutlook';
import { useToday } from '../../hooks/useToday';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { OpeningBalancesPrompt } from '../dashboard/OpeningBalancesPrompt';
import { QueryContent } from '../shared/QueryContent';
import { Statistics } from '../wealth/Statistics';
import { ForecastBreakdown } from './ForecastBreakdown';
import { ForecastChart } from './ForecastChart';
import { RecurringPaymentsLink } from './RecurringPaymentsLink';
import { UpcomingList } from './UpcomingList';
import { useForecastTexts } from './useForecastTexts';

const HORIZON_DAY_COUNTS = [30, FORECAST_DAY_COUNT];
/** Books that end this many days ago are said to be behind. */
const NOTICEABLE_DELAY_DAY_COUNT = 7;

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
              <AppText variant="footnote" color="textMuted" style={styles.note}>
                {t('forecast.disclaimer')}
              </AppText>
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

function LowestPointFigure({ projection }: { projection: Projection | undefined }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { formatLowestPointLabel } = useForecastTexts();
  return (
    <HeaderFigure
      label={projection ? formatLowestPointLabel(projection) : t('forecast.lowestPoint')}
      cents={projection?.lowestPoint.balanceCents}
    >
      {projection && (
        <View style={styles.statistics}>
          <Statistics
            isOnHeader
            items={[
              { label: t('forecast.bookBalance'), value: formatAmount(projection.bookCents) },
              ...HORIZON_DAY_COUNTS.map((count) => ({
                label: t('forecast.inDays', { days: count }),
                value: formatAmount(getProjectedCents(projection, count)),
              })),
            ]}
          />
        </View>
      )}
    </HeaderFigure>
  );
}

interface ProjectionOverviewProps {
  forecast: ReadyForecast;
  projection: Projection;
  onSelect: (accountId: number | null) => void;
}

function ProjectionOverview(props: ProjectionOverviewProps): ReactElement {
  const { forecast, projection, onSelect } = props;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatOverdraft, getProjectionName } = useForecastTexts();
  const isBehind = countDaysBetween(forecast.lastDate, useToday()) >= NOTICEABLE_DELAY_DAY_COUNT;
  const overdraft = projection.firstNegativeDate ? projection : findFirstOverdraft(forecast);

  return (
    <>
      <FilterChipRow>
        {[forecast.allCash, ...forecast.accounts].map((option) => (
          <FilterChip
            key={option.accountId}
            label={getProjectionName(option)}
            isSelected={option === projection}
            onPress={() => onSelect(option.accountId)}
          />
        ))}
      </FilterChipRow>
      {overdraft && <Banner tone="warning" icon="warning" message={formatOverdraft(overdraft)} />}
      {isBehind && (
        <Banner
          tone="info"
          icon="time"
          message={t('forecast.behind', { date: formatDate(forecast.lastDate, 'dayMonth') })}
        />
      )}
      <OpeningBalancesPrompt />
      <Card>
        <SectionHeader
          variant="card"
          title={t('forecast.nextDays')}
          trailing={<Badge tone="info" label={t('forecast.estimate')} />}
        />
        <ForecastChart projection={projection} height={180} />
      </Card>
    </>
  );
}

function MissingForecast({
  forecast,
}: {
  forecast: Exclude<CashForecast, ReadyForecast>;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMissingReason } = useForecastTexts();
  return (
    <EmptyState
      illustration="chart"
      icon="time"
      title={t(`forecast.${forecast.status}.title`)}
      message={formatMissingReason(forecast)}
      action={{
        label: t('forecast.import'),
        icon: 'download-outline',
        onPress: () => navigation.navigate('Import'),
      }}
    />
  );
}

const styles = StyleSheet.create({
  statistics: { paddingTop: spacing.sm },
  note: { paddingHorizontal: spacing.xs },
});
