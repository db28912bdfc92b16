import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AmountText } from '../../components/AmountText';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useFormatters } from '../../contexts/FormattersContext';
import type { ForecastItem } from '../../domain/forecast/forecastItems';
import { spacing, useLayout } from '../../theme';
import { PayeeIcon } from './PayeeIcon';
import { useForecastTexts } from './useForecastTexts';

const INITIAL_ITEM_COUNT = 8;
const PAGE_ITEM_COUNT = 24;

export function UpcomingList({ items }: { items: readonly ForecastItem[] }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { getPayeeName } = useForecastTexts();
  const { isNarrow } = useLayout();
  const [shownCount, setShownCount] = useState(INITIAL_ITEM_COUNT);
  if (items.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('forecast.upcoming.title')} style={styles.header} />
      <ListGroup dividerInset={isNarrow ? 'text' : 'icon'}>
        {items.slice(0, shownCount).map((item, index) => {
          const date = formatDate(item.dueDate, 'dayMonth');
          const note = t(`forecast.upcoming.${item.isLate ? 'late' : item.source}`);
          return (
            <ListRow
              key={index}
              title={getPayeeName(item)}
              subtitle={`${date} · ${note}`}
              leading={!isNarrow && <PayeeIcon accountId={item.counterAccountId} />}
              trailing={<AmountText cents={item.amountCents} kind="signed" />}
            />
          );
        })}
      </ListGroup>
      {shownCount < items.length && (
        <Button
          variant="text"
          label={t('forecast.upcoming.more')}
          onPress={() => setShownCount(shownCount + PAGE_ITEM_COUNT)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.sm },
});
