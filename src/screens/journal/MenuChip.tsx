import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChip } from '../../components/FilterChip';
import type { JournalChoices } from '../../domain/journal/journalChoices';

export interface ChoicesProps {
  choices: JournalChoices;
  onChange: (changes: JournalChoices) => void;
}

interface MenuChipProps {
  name: string;
  /** Undefined while the filter is off. */
  value: string | undefined;
  onPress: () => void;
  onClear?: () => void;
}

/** A chip that shows the name of its filter, or the value once there is one. */
export function MenuChip({ name, value, ...handlers }: MenuChipProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FilterChip
      {...handlers}
      hasMenu
      label={value ?? name}
      isSelected={value !== undefined}
      accessibilityLabel={value ? t('journal.filters.label', { filter: name, value }) : name}
    />
  );
}
