import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { FilterChip, FilterChipRow } from '../../components/FilterChip';
import { SectionHeader } from '../../components/SectionHeader';
import { useFormatters } from '../../contexts/FormattersContext';
import { countDaysBetween } from '../../domain/dates';
import {
  findFirstOverdraft,
  type Projection,
  type ReadyForecast,
} from '../../domain/forecast/cashForecast';
import { useToday } from '../../hooks/useToday';
import { useLayout } from '../../theme';
import { OpeningBalancesPrompt } from '../dashboard/OpeningBalancesPrompt';
import { Footnote } from '../shared/Footnote';
import { ForecastChart } from './ForecastChart';
import { useForecastTexts } from './useForecastTexts';

/** Books that end this many days ago are said to be behind. */
const NOTICEABLE_DELAY_DAY_COUNT = 7;

interface ProjectionOverviewProps {
  forecast: ReadyForecast;
  projection: Projection;
  onSelect: (accountId: number | null) => void;
}

export function ProjectionOverview(props: ProjectionOverviewProps): ReactElement {
  const { forecast, projection, onSelect } = props;
  const { t } = useTranslation();
  const { hasRail } = useLayout();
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
      <Card>
        <SectionHeader
          variant="card"
          title={t('forecast.nextDays')}
          trailing={<Badge tone="info" label={t('forecast.estimate')} />}
        />
        <ForecastChart projection={projection} height={hasRail ? 240 : 180} />
      </Card>
      {isBehind && (
        <Footnote
          text={t('forecast.behind', { date: formatDate(forecast.lastDate, 'dayMonth') })}
        />
      )}
      <OpeningBalancesPrompt />
    </>
  );
}
