import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountText } from '../../components/AmountText';
import { BottomSheet, type SheetProps } from '../../components/BottomSheet';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { ToneIcon } from '../../components/ToneIcon';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTheme } from '../../contexts/ThemeContext';
import {
  getRowAction,
  isRowUndecided,
  type PreviewRow,
  type RowAction,
} from '../../domain/imports/importPreview';
import type { BookLine } from '../../domain/imports/matchRows';
import type { ImportConfirmation } from '../../hooks/imports/useImportConfirmation';
import { radii, spacing } from '../../theme';

interface RowActionSheetProps extends Omit<SheetProps, 'title'> {
  row: PreviewRow;
  confirmation: ImportConfirmation;
}

const ACTION_ICONS = { link: 'link', create: 'add', skip: 'remove' } as const;

/** Shows a row beside the entry that it matches, and overrides what happens to it. */
export function RowActionSheet({
  row,
  confirmation,
  ...sheetProps
}: RowActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const { decisions, decide } = confirmation;
  const { flag } = row;
  const currentAction = isRowUndecided(row, decisions) ? null : getRowAction(row, decisions);
  const actions: RowAction[] =
    flag.kind === 'similarEntry' ? ['link', 'create', 'skip'] : ['create', 'skip'];

  function renderMovement(overline: string, movement: Omit<BookLine, 'lineId' | 'entryId'>) {
    return (
      <ListRow
        overline={overline}
        title={movement.description || t('imports.review.noDescription')}
        subtitle={formatDate(movement.date, 'long')}
        trailing={<AmountText kind="signed" weight="semibold" cents={movement.amountCents} />}
      />
    );
  }

  return (
    <BottomSheet {...sheetProps} title={t('imports.rowNumber', { rowNumber: row.rowNumber })}>
      <View style={[styles.comparison, { borderColor: colors.border }]}>
        {renderMovement(t('imports.review.inFile'), row)}
        {'line' in flag && <Divider />}
        {'line' in flag && renderMovement(t('imports.review.inJournal'), flag.line)}
      </View>
      <View role="radiogroup" style={styles.options}>
        {actions.map((action) => (
          <ListRow
            key={action}
            title={t(`imports.actions.${action}`)}
            subtitle={t(`imports.actions.${action}Hint`)}
            leading={<ToneIcon icon={ACTION_ICONS[action]} tone="neutral" />}
            isSelected={action === currentAction}
            onPress={() => {
              sheetProps.onClose();
              decide([row], action);
            }}
            style={styles.option}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  comparison: { borderWidth: 1, borderRadius: radii.banner },
  options: { marginHorizontal: -spacing.md },
  option: { borderRadius: radii.banner },
});
