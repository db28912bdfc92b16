import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { FilterChip, FilterChipRow } from '../../components/FilterChip';
import { HeaderFigure } from '../../components/HeaderFigure';
import { ListGroup } from '../../components/ListGroup';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import { useFormatters } from '../../contexts/FormattersContext';
import { groupByKey } from '../../domain/collections';
import {
  getMonthlyCents,
  getSeriesGroup,
  SERIES_GROUPS,
  sumYearlyCents,
  type RecurringSeries,
  type SeriesGroup,
} from '../../domain/forecast/recurringSeries';
import { useCashOutlook } from '../../hooks/forecast/useCashOutlook';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing, useLayout } from '../../theme';
import { QueryContent } from '../shared/QueryContent';
import { useSheet } from '../shared/useSheet';
import { Statistics } from '../wealth/Statistics';
import { SeriesRow } from './SeriesRow';
import { SeriesSheet } from './SeriesSheet';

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

function YearlyBillsFigure({
  seriesList,
}: {
  seriesList: readonly RecurringSeries[] | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  return (
    <HeaderFigure
      label={t('forecast.recurring.yearlyBills')}
      cents={seriesList && sumYearlyCents(seriesList, 'bill')}
    >
      {seriesList && (
        <View style={styles.statistics}>
          <Statistics
            isOnHeader
            items={(['bill', 'income'] as const).map((group) => ({
              label: t(`forecast.recurring.monthly.${group}`),
              value: formatAmount(getMonthlyCents(sumYearlyCents(seriesList, group))),
            }))}
          />
        </View>
      )}
    </HeaderFigure>
  );
}

interface SeriesGroupsProps {
  seriesList: readonly RecurringSeries[];
  onSelect: (series: RecurringSeries) => void;
}

function SeriesGroups({ seriesList, onSelect }: SeriesGroupsProps): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const [chosenGroup, setChosenGroup] = useState<SeriesGroup>('bill');
  const seriesByGroup = groupByKey(seriesList, getSeriesGroup);
  const groups = SERIES_GROUPS.filter((group) => seriesByGroup.has(group));
  const shownGroup = seriesByGroup.has(chosenGroup) ? chosenGroup : (groups[0] ?? chosenGroup);

  return (
    <>
      <FilterChipRow>
        {groups.map((group) => (
          <FilterChip
            key={group}
            label={t(`forecast.recurring.groups.${group}`)}
            isSelected={group === shownGroup}
            onPress={() => setChosenGroup(group)}
          />
        ))}
      </FilterChipRow>
      <ListGroup dividerInset={isNarrow ? 'text' : 'icon'}>
        {seriesByGroup.get(shownGroup)?.map((series) => (
          <SeriesRow key={series.key} series={series} onPress={() => onSelect(series)} />
        ))}
      </ListGroup>
      <AppText variant="footnote" color="textMuted" style={styles.note}>
        {t(`forecast.recurring.notes.${shownGroup}`)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  statistics: { paddingTop: spacing.sm },
  note: { paddingHorizontal: spacing.xs },
});
