import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AmountText } from '../../components/AmountText';
import { SectionHeader } from '../../components/SectionHeader';
import { useFormatters } from '../../contexts/FormattersContext';
import { splitDate, type IsoDate } from '../../domain/dates';
import { useToday } from '../../hooks/useToday';
import { capitalize } from '../../i18n/formatDates';
import { spacing } from '../../theme';

interface DayHeaderProps {
  date: IsoDate;
  totalCents: number;
}

export const DayHeader = memo(function DayHeader({
  date,
  totalCents,
}: DayHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const isThisYear = splitDate(date).year === splitDate(today).year;
  const title =
    date === today
      ? `${t('common.today')}, ${formatDate(date, 'dayMonth')}`
      : capitalize(formatDate(date, isThisYear ? 'weekday' : 'weekdayYear'));

  return (
    <SectionHeader
      title={title}
      style={styles.header}
      trailing={
        totalCents !== 0 && (
          <AmountText
            cents={totalCents}
            sign="always"
            variant="footnote"
            weight="medium"
            color="textMuted"
          />
        )
      }
    />
  );
});

const styles = StyleSheet.create({
  header: { paddingTop: 14, paddingBottom: spacing.sm },
});
