import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/Field';
import { FilterChip } from '../../components/FilterChip';
import { SectionHeader } from '../../components/SectionHeader';
import { useAccounts } from '../../contexts/LedgerContext';
import type { EntryDefaults } from '../../domain/journal/entryDefaults';
import { spacing, useLayout } from '../../theme';
import { AccountPickerSheet } from '../shared/AccountPickerSheet';
import { useSheet } from '../shared/useSheet';
import { CategoryTile } from './CategoryTile';
import type { EntryFormControls } from './useEntryForm';

interface CategoryCardProps {
  controls: EntryFormControls;
  categoryIds: EntryDefaults['categoryIds'];
}

/** The most used categories, and the selected one. A transfer has none. */
export function CategoryCard({ controls, categoryIds }: CategoryCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { accountsById } = useAccounts();
  const { isNarrow } = useLayout();
  const sheet = useSheet();
  const { kind, isInflow, counterAccountId } = controls.values.simple;
  if (kind === 'transfer') return null;

  const [columnCount, categoryCount] = isNarrow ? [3, 5] : [4, 7];
  const ids = categoryIds[kind].slice(0, categoryCount);
  if (counterAccountId !== null && !ids.includes(counterAccountId)) {
    ids.splice(categoryCount - 1, 1, counterAccountId);
  }
  const isReversed = isInflow === (kind === 'expense');
  const error = controls.errors.simple?.counterAccountId?.message;
  const selectCategory = (id: number): void => controls.changeSimple({ counterAccountId: id });

  return (
    <Card>
      <SectionHeader
        variant="card"
        title={t('entryEditor.category')}
        trailing={
          (kind === 'expense' || isReversed) && (
            <View style={styles.reversal}>
              <FilterChip
                icon={isReversed ? 'checkmark' : 'return-down-back'}
                label={t(`entryEditor.reversal.${kind}`)}
                isSelected={isReversed}
                onPress={() => controls.changeSimple({ isInflow: !isInflow })}
              />
            </View>
          )
        }
      />
      {error && <FieldError message={error} />}
      <View role="radiogroup" aria-label={t('entryEditor.category')} style={styles.grid}>
        {ids
          .flatMap((id) => accountsById.get(id) ?? [])
          .map(({ id, name, icon, color }) => (
            <CategoryTile
              key={id}
              label={name}
              icon={icon}
              color={color}
              columnCount={columnCount}
              isSelected={id === counterAccountId}
              onPress={() => selectCategory(id)}
            />
          ))}
        <CategoryTile
          label={t('entryEditor.allCategories')}
          accessibilityLabel={t('entryEditor.allCategoriesLabel')}
          icon="ellipsis-horizontal"
          color="slate"
          columnCount={columnCount}
          onPress={sheet.open}
        />
      </View>
      <AccountPickerSheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        title={t('entryEditor.chooseCategory')}
        types={kind === 'expense' ? ['expense', 'income'] : ['income', 'expense']}
        value={counterAccountId}
        onSelect={selectCategory}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  reversal: { marginVertical: -spacing.sm },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    marginHorizontal: -spacing.md,
  },
});
