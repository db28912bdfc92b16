import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { CSV_DELIMITERS, switchAmountColumns } from '../../domain/imports/csvMapping';
import type { CsvMappingEditor } from '../../hooks/imports/useCsvMappingEditor';
import { listCsvColumns } from '../../importers/csv/csvExamples';
import type { CsvFile } from '../../importers/csv/parseCsvFile';
import { spacing } from '../../theme';
import { ChoiceRow, ColumnRow, ColumnsRow } from './MappingRow';

interface MappingFieldsProps {
  file: CsvFile;
  editor: CsvMappingEditor;
}

type OptionalColumn = `${'debit' | 'credit' | 'direction' | 'fee' | 'status' | 'currency'}Column`;

const DELIMITER_NAMES = { ';': 'semicolon', ',': 'comma', '\t': 'tab', '|': 'bar' } as const;
const HEADER_OPTION_COUNT = 20;
const MAX_HEADER_TEXT_LENGTH = 80;

export function MainMappingFields({ file, editor }: MappingFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { columns, renderOptionalColumn } = useColumnFields({ file, editor });
  const { mapping } = file;
  const { changeMapping } = editor;
  const isSingleAmount = mapping.amountColumn !== null;

  return (
    <ListGroup dividerInset="text">
      <ColumnRow
        label={t('common.date')}
        columns={columns}
        value={mapping.dateColumn}
        onChange={(column) => changeMapping({ dateColumn: column ?? mapping.dateColumn })}
      />
      <ColumnsRow
        label={t('imports.columns.description')}
        columns={columns}
        value={mapping.descriptionColumns}
        onChange={(descriptionColumns) => changeMapping({ descriptionColumns })}
      />
      <View style={styles.amountsRow}>
        <AppText>{t('imports.columns.amounts')}</AppText>
        <SegmentedControl
          accessibilityLabel={t('imports.columns.amounts')}
          options={[
            { value: true, label: t('imports.columns.oneColumn') },
            { value: false, label: t('imports.columns.twoColumns') },
          ]}
          value={isSingleAmount}
          onChange={(isSingle) => changeMapping(switchAmountColumns(mapping, isSingle))}
          style={styles.amountsControl}
        />
      </View>
      {isSingleAmount && (
        <ColumnRow
          label={t('imports.columns.amount')}
          columns={columns}
          value={mapping.amountColumn}
          onChange={(amountColumn) => changeMapping({ amountColumn })}
        />
      )}
      {!isSingleAmount && renderOptionalColumn('debitColumn')}
      {!isSingleAmount && renderOptionalColumn('creditColumn')}
      <ChoiceRow
        label={t('imports.columns.dateFormat')}
        options={(['dayFirst', 'monthFirst'] as const).map((value) => ({
          value,
          label: t(`imports.columns.${value}`),
        }))}
        value={mapping.dateOrder}
        onChange={(dateOrder) => changeMapping({ dateOrder }, 'dateFormat')}
      />
      <ChoiceRow
        label={t('imports.columns.decimalSeparator')}
        options={[
          { value: ',', label: t('imports.columns.comma'), description: '1.234,56' },
          { value: '.', label: t('imports.columns.point'), description: '1,234.56' },
        ]}
        value={mapping.decimalSeparator}
        onChange={(decimalSeparator) => changeMapping({ decimalSeparator }, 'decimalSeparator')}
      />
    </ListGroup>
  );
}

/** The settings that few files need. */
export function OtherMappingFields({ file, editor }: MappingFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { renderOptionalColumn } = useColumnFields({ file, editor });
  const { mapping, records } = file;
  const isSingleAmount = mapping.amountColumn !== null;
  const headerOptions = records
    .slice(0, Math.max(HEADER_OPTION_COUNT, (mapping.headerIndex ?? 0) + 1))
    .map(({ rowNumber, cells }, index) => ({
      value: index,
      label: t('imports.rowNumber', { rowNumber }),
      description: cells.filter(Boolean).join(' · ').slice(0, MAX_HEADER_TEXT_LENGTH),
    }));

  return (
    <>
      <SectionHeader title={t('imports.columns.more')} />
      <ListGroup dividerInset="text">
        {isSingleAmount && mapping.directionColumn === null && (
          <ChoiceRow
            label={t('imports.columns.positiveAmounts')}
            options={[
              { value: false, label: t('imports.columns.moneyIn') },
              { value: true, label: t('imports.columns.moneyOut') },
            ]}
            value={mapping.isSignInverted}
            onChange={(isSignInverted) => editor.changeMapping({ isSignInverted }, 'sign')}
          />
        )}
        {isSingleAmount && renderOptionalColumn('directionColumn')}
        {renderOptionalColumn('feeColumn')}
        {renderOptionalColumn('statusColumn')}
        {renderOptionalColumn('currencyColumn')}
        <ChoiceRow
          label={t('imports.columns.headerRow')}
          options={[{ value: null, label: t('imports.columns.none') }, ...headerOptions]}
          value={mapping.headerIndex}
          onChange={(headerIndex) =>
            editor.changeLayout({ delimiter: mapping.delimiter, headerIndex })
          }
        />
        <ChoiceRow
          label={t('imports.columns.delimiter')}
          options={CSV_DELIMITERS.map((value) => ({
            value,
            label: t(`imports.columns.${DELIMITER_NAMES[value]}`),
          }))}
          value={mapping.delimiter}
          onChange={(delimiter) => editor.changeLayout({ delimiter })}
        />
      </ListGroup>
    </>
  );
}

function useColumnFields({ file, editor }: MappingFieldsProps) {
  const { t } = useTranslation();
  const columns = useMemo(() => listCsvColumns(file), [file]);
  const renderOptionalColumn = (key: OptionalColumn) => (
    <ColumnRow
      isOptional
      label={t(`imports.columns.${key}`)}
      columns={columns}
      value={file.mapping[key]}
      onChange={(column) => editor.changeMapping({ [key]: column })}
    />
  );
  return { columns, renderOptionalColumn };
}

const styles = StyleSheet.create({
  amountsRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  amountsControl: { flexGrow: 1, flexBasis: 230 },
});
