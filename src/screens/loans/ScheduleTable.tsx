import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ListGroup } from '../../components/ListGroup';
import { useFormatters } from '../../contexts/FormattersContext';
import { useLedger } from '../../contexts/LedgerContext';
import type { Instalment } from '../../domain/loans/loanStatus';
import {
  listScheduleYears,
  selectNearbyLines,
  type ScheduleAmounts,
  type ScheduleLine,
} from '../../domain/loans/scheduleViews';
import { sizes } from '../../theme';
import { ScheduleHeader, ScheduleRow } from './ScheduleRow';

export type ScheduleView = 'nearby' | 'all' | 'years';

interface ScheduleTableProps {
  lines: readonly ScheduleLine[];
  /** `all` is a virtualised list that fills its parent; the others go in a ScrollView. */
  view: ScheduleView;
  onSelect: (instalment: Instalment) => void;
}

/** In points: the margins and the first column, and one character across the four amounts. */
const FIXED_WIDTH = 120;
const CHARACTER_WIDTH = 26;

export function ScheduleTable({ lines, view, onSelect }: ScheduleTableProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { fiscalYearStartMonth } = useLedger();
  const years = view === 'years' ? listScheduleYears(lines, fiscalYearStartMonth) : null;
  const isStacked = useIsStacked(years ?? lines);
  const header = !isStacked && (
    <ScheduleHeader firstLabel={t(years ? 'loans.schedule.year' : 'common.date')} />
  );

  const renderLine = ({ instalment, key, ...line }: ScheduleLine): ReactElement => (
    <ScheduleRow
      key={view === 'all' ? undefined : key}
      label={formatDate(line.date, 'short')}
      state={line.state}
      amounts={line}
      isStacked={isStacked}
      onPress={instalment ? () => onSelect(instalment) : undefined}
    />
  );

  if (view === 'all') {
    return (
      <Card isPadded={false} style={styles.fill}>
        {header}
        {header && <Divider />}
        <View style={styles.fill}>
          <FlashList
            data={lines}
            extraData={isStacked}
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
              isStacked={isStacked}
            />
          ))
        : selectNearbyLines(lines).map(renderLine)}
    </ListGroup>
  );
}

function LineSeparator(): ReactElement {
  return <Divider />;
}

function useIsStacked(rows: readonly ScheduleAmounts[]): boolean {
  const { width, fontScale } = useWindowDimensions();
  const { formatAmount } = useFormatters();
  const countCharacters = (field: keyof ScheduleAmounts): number => {
    const largestCents = rows.reduce((cents, row) => Math.max(cents, row[field]), 0);
    return formatAmount(largestCents, { hasSymbol: false }).length;
  };
  // The last column is one character wider than the others.
  const characterCount = Math.max(
    countCharacters('remainingCents'),
    countCharacters('paymentCents') + 1,
  );
  const neededWidth = (FIXED_WIDTH + characterCount * CHARACTER_WIDTH) * Math.max(fontScale, 1);
  return neededWidth > Math.min(width, sizes.readableWidth);
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
