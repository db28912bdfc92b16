import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { OptionSheet, type SheetOption } from '../../components/OptionSheet';
import { useTheme } from '../../contexts/ThemeContext';
import type { CsvColumn } from '../../importers/csv/csvExamples';
import { radii, sizes, spacing } from '../../theme';
import { useSheet } from '../shared/useSheet';

interface ChoiceRowProps<Value> {
  label: string;
  options: readonly SheetOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  letters?: readonly string[];
}

/** One setting of the mapping, which opens a sheet of its options. */
export function ChoiceRow<Value extends string | number | boolean | null>({
  label,
  options,
  value,
  onChange,
  letters,
}: ChoiceRowProps<Value>): ReactElement {
  const sheet = useSheet();
  const text = options.find((option) => option.value === value)?.label ?? '';
  return (
    <>
      <SettingButton label={label} text={text} letters={letters} onPress={() => sheet.open()} />
      <OptionSheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        title={label}
        options={options}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}

interface ColumnRowProps<Value> {
  label: string;
  columns: readonly CsvColumn[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ColumnRow({
  columns,
  isOptional = false,
  ...rowProps
}: ColumnRowProps<number | null> & { isOptional?: boolean }): ReactElement {
  const { t } = useTranslation();
  const getName = useColumnName();
  const options: SheetOption<number | null>[] = columns.map((column) => ({
    value: column.index,
    label: getName(column),
    description: column.example,
    leading: <ColumnLetter letter={column.letter} />,
  }));
  return (
    <ChoiceRow
      {...rowProps}
      options={
        isOptional ? [{ value: null, label: t('imports.columns.none') }, ...options] : options
      }
      letters={columns.filter(({ index }) => index === rowProps.value).map(({ letter }) => letter)}
    />
  );
}

/** Several columns, joined in the file's order. */
export function ColumnsRow({
  label,
  columns,
  value,
  onChange,
}: ColumnRowProps<number[]>): ReactElement {
  const { t } = useTranslation();
  const getName = useColumnName();
  const sheet = useSheet();
  const selectedColumns = columns.filter(({ index }) => value.includes(index));
  const [firstColumn] = selectedColumns;

  function toggleColumn(toggledIndex: number): void {
    const indexes = columns.map(({ index }) => index);
    onChange(indexes.filter((index) => value.includes(index) !== (index === toggledIndex)));
  }

  function getText(): string {
    if (selectedColumns.length > 1) return t('imports.columns.count', { count: value.length });
    return firstColumn ? getName(firstColumn) : t('imports.columns.none');
  }

  return (
    <>
      <SettingButton
        label={label}
        text={getText()}
        letters={selectedColumns.slice(0, 3).map(({ letter }) => letter)}
        onPress={() => sheet.open()}
      />
      <BottomSheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        title={label}
        footer={<Button label={t('common.done')} onPress={sheet.close} />}
      >
        <View style={styles.options}>
          {columns.map((column) => (
            <ListRow
              key={column.index}
              role="checkbox"
              title={getName(column)}
              subtitle={column.example}
              leading={<ColumnLetter letter={column.letter} />}
              isSelected={value.includes(column.index)}
              onPress={() => toggleColumn(column.index)}
              style={styles.option}
            />
          ))}
        </View>
      </BottomSheet>
    </>
  );
}

function useColumnName(): (column: CsvColumn) => string {
  const { t } = useTranslation();
  return ({ header, letter }) => header || t('imports.columns.unnamed', { letter });
}

interface SettingButtonProps {
  label: string;
  text: string;
  letters?: readonly string[];
  onPress: () => void;
}

function SettingButton({ label, text, letters = [], onPress }: SettingButtonProps): ReactElement {
  return (
    <AppPressable
      role="button"
      accessibilityLabel={`${label}, ${text}`}
      feedback="highlight"
      onPress={onPress}
      style={styles.row}
    >
      <AppText style={styles.label}>{label}</AppText>
      <View style={styles.choice}>
        {letters.map((letter) => (
          <ColumnLetter key={letter} letter={letter} />
        ))}
        <AppText weight="semibold" color="primaryText" numberOfLines={1} style={styles.value}>
          {text}
        </AppText>
        <Icon name="chevron-down" size={16} color="primaryText" />
      </View>
    </AppPressable>
  );
}

function ColumnLetter({ letter }: { letter: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.letter, { backgroundColor: colors.primaryTint }]}>
      <AppText variant="caption" weight="semibold" color="primaryText">
        {letter}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.field,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  label: { flexGrow: 1, flexShrink: 1 },
  // A choice that does not fit beside its label moves under it.
  choice: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  value: { flexShrink: 1 },
  letter: { minWidth: 22, alignItems: 'center', paddingVertical: 3, borderRadius: 6 },
  options: { marginHorizontal: -spacing.md, gap: spacing.xs },
  option: { borderRadius: radii.banner },
});
