import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppList } from '../../components/AppList';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ListGroup } from '../../components/ListGroup';
import { useFormatters } from '../../contexts/FormattersContext';
import { useLedger } from '../../contexts/LedgerContext';
import type { Instalment } from '../../domain/loans/loanStatus';
import {
  listScheduleYears,
  selectNearbyLines,
  type ScheduleLine,
} from '../../domain/loans/scheduleViews';
import { ScheduleHeader, ScheduleRow } from './ScheduleRow';
import { useScheduleLayout } from './useScheduleLayout';

export type ScheduleView = 'nearby' | 'all' | 'years';

interface ScheduleTableProps {
  lines: readonly ScheduleLine[];
  /** `all` is a virtualised list that fills its parent; the others go in a ScrollView. */
  view: ScheduleView;
  onSelect: (instalment: Instalment) => void;
}

export function ScheduleTable({ lines, view, onSelect }: ScheduleTableProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { fiscalYearStartMonth } = useLedger();
  const years = view === 'years' ? listScheduleYears(lines, fiscalYearStartMonth) : null;
  const shownLines = view === 'nearby' ? selectNearbyLines(lines) : lines;
  const layout = useScheduleLayout(years ?? shownLines);
  const header = layout.arrangement !== 'grid' && (
    <ScheduleHeader layout={layout} firstLabel={t(years ? 'loans.schedule.year' : 'common.date')} />
  );

  const renderLine = ({ instalment, key, ...line }: ScheduleLine): ReactElement => (
    <ScheduleRow
      key={view === 'all' ? undefined : key}
      label={formatDate(line.date, 'short')}
      state={line.state}
      amounts={line}
      layout={layout}
      onPress={instalment ? () => onSelect(instalment) : undefined}
    />
  );

  if (view === 'all') {
    return (
      <Card isPadded={false} style={styles.fill}>
        {header}
        {header && <Divider />}
        <View style={styles.fill}>
          <AppList
            data={lines}
            extraData={layout}
            keyExtractor={({ key }) => key}
            renderItem={({ item }) => renderLine(item)}
            ItemSeparatorComponent={LineSeparator}
          />
        </View>
      </Card>
    );
  }
  return (
    <ListGroup dividerInset="none">
      {header}
      {years
        ? years.map(({ label, state, ...amounts }) => (
            <ScheduleRow
              key={label}
              label={label}
              state={state}
              amounts={amounts}
              layout={layout}
            />
          ))
        : shownLines.map(renderLine)}
    </ListGroup>
  );
}

function LineSeparator(): ReactElement {
  return <Divider />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
