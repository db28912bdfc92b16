import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChip, FilterChipRow } from '../../components/FilterChip';
import { ListGroup } from '../../components/ListGroup';
import { groupByKey } from '../../domain/collections';
import {
  getSeriesGroup,
  SERIES_GROUPS,
  type RecurringSeries,
  type SeriesGroup,
} from '../../domain/forecast/recurringSeries';
import { useLayout } from '../../theme';
import { Footnote } from '../shared/Footnote';
import { SeriesRow } from './SeriesRow';

interface SeriesGroupsProps {
  seriesList: readonly RecurringSeries[];
  onSelect: (series: RecurringSeries) => void;
}

export function SeriesGroups({ seriesList, onSelect }: SeriesGroupsProps): ReactElement {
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
      <Footnote text={t(`forecast.recurring.notes.${shownGroup}`)} />
    </>
  );
}
