import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/Field';
import { EMPTY_LINE, type LineValues } from '../../domain/journal/lineValues';
import { sizes, spacing, useLayout } from '../../theme';
import { AccountPickerSheet } from '../shared/AccountPickerSheet';
import { useSheet } from '../shared/useSheet';
import { AMOUNT_COLUMN_WIDTH } from './LineAmountInput';
import { LineRow } from './LineRow';
import type { EntryFormControls } from './useEntryForm';

const MIN_LINE_COUNT = 2;
/** The longest amount that fits an amount column. */
const MAX_INLINE_AMOUNT_LENGTH = 7;

export function LinesCard({ controls }: { controls: EntryFormControls }): ReactElement {
  const { t } = useTranslation();
  const { isNarrow, fontScale } = useLayout();
  const picker = useSheet<number>();
  const {
    values: { lines },
    errors,
    change,
  } = controls;
  const isStacked =
    isNarrow ||
    fontScale > 1.1 ||
    lines.some(({ debit, credit }) => (debit + credit).length > MAX_INLINE_AMOUNT_LENGTH);
  const countError = errors.lines?.message ?? errors.lines?.root?.message;

  function changeLine(lineIndex: number | undefined, changes: Partial<LineValues>): void {
    change({
      lines: lines.map((line, index) => (index === lineIndex ? { ...line, ...changes } : line)),
    });
  }

  function removeLine(lineIndex: number): void {
    const otherLines = lines.filter((_, index) => index !== lineIndex);
    change({
      lines: otherLines.length < MIN_LINE_COUNT ? [...otherLines, EMPTY_LINE] : otherLines,
    });
  }

  function addLine(): void {
    change({ lines: [...lines, EMPTY_LINE] });
    picker.open(lines.length);
  }

  return (
    <Card isPadded={false}>
      {!isStacked && <ColumnHeadings />}
      {lines.map((line, index) => {
        const lineErrors = errors.lines?.[index];
        return (
          <LineRow
            key={index}
            line={line}
            number={index + 1}
            isStacked={isStacked}
            error={(lineErrors?.accountId ?? lineErrors?.debit ?? lineErrors?.credit)?.message}
            onChange={(changes) => changeLine(index, changes)}
            onChooseAccount={() => picker.open(index)}
            onRemove={() => removeLine(index)}
          />
        );
      })}
      <View style={styles.footer}>
        {countError && <FieldError message={countError} />}
        <Button
          variant="text"
          icon="add-circle"
          label={t('entryEditor.lines.add')}
          onPress={addLine}
          style={styles.addButton}
        />
      </View>
      <AccountPickerSheet
        isVisible={picker.isVisible}
        onClose={picker.close}
        value={lines[picker.subject ?? 0]?.accountId}
        onSelect={(accountId) => changeLine(picker.subject, { accountId })}
      />
    </Card>
  );
}

function ColumnHeadings(): ReactElement {
  const { t } = useTranslation();
  const textProps = { variant: 'caption', weight: 'semibold', color: 'textMuted' } as const;
  return (
    <View aria-hidden style={styles.headings}>
      <AppText {...textProps} style={styles.fill}>
        {t('entryEditor.lines.account')}
      </AppText>
      <AppText {...textProps} align="right" style={styles.amountHeading}>
        {t('common.debit')}
      </AppText>
      <AppText {...textProps} align="right" style={styles.amountHeading}>
        {t('common.credit')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  headings: {
    flexDirection: 'row',
    gap: 6,
    paddingTop: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: sizes.touchTarget + spacing.xs,
  },
  fill: { flex: 1 },
  amountHeading: { width: AMOUNT_COLUMN_WIDTH, paddingRight: spacing.sm },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  addButton: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
