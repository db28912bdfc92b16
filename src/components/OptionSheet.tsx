import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { normalizeSearchText } from '../domain/text';
import { radii, spacing } from '../theme';
import { AppText } from './AppText';
import { type SheetProps, BottomSheet } from './BottomSheet';
import { ListRow } from './ListRow';
import { SearchField } from './SearchField';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface OptionSheetProps<Value> extends SheetProps {
  options: readonly SheetOption<Value>[];
  value: Value | undefined;
  /** The sheet also calls `onClose`, before this. */
  onSelect: (value: Value) => void;
  isSearchable?: boolean;
  footer?: ReactNode;
}

export function OptionSheet<Value extends string | number | boolean | null>({
  options,
  value,
  onSelect,
  isSearchable = false,
  onClose,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const searchText = normalizeSearchText(query);
  const matchingOptions = options.filter(({ label, description = '' }) =>
    normalizeSearchText(`${label} ${description}`).includes(searchText),
  );

  function closeSheet(): void {
    setQuery('');
    onClose();
  }

  function renderOption(option: SheetOption<Value>): ReactElement {
    return (
      <ListRow
        key={String(option.value)}
        title={option.label}
        subtitle={option.description}
        leading={option.leading}
        isSelected={option.value === value}
        onPress={() => {
          closeSheet();
          onSelect(option.value);
        }}
        style={styles.option}
      />
    );
  }

  if (!isSearchable) {
    return (
      <BottomSheet {...sheetProps} onClose={closeSheet}>
        <View role="radiogroup" style={styles.options}>
          {options.map(renderOption)}
        </View>
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      {...sheetProps}
      isList
      onClose={closeSheet}
      header={
        <SearchField value={query} onChangeText={setQuery} placeholder={t('common.search')} />
      }
    >
      <FlatList
        role="radiogroup"
        data={matchingOptions}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <AppText color="textMuted" align="center" style={styles.noResults}>
            {t('components.noResults')}
          </AppText>
        }
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  options: { marginHorizontal: -spacing.sm },
  option: { borderRadius: radii.banner },
  list: { paddingHorizontal: spacing.sm, paddingBottom: spacing.lg },
  noResults: { padding: spacing.xxl },
});
