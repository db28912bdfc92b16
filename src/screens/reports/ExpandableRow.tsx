import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { Icon, type IconName } from '../../components/Icon';
import { useOpenJournal } from '../../navigation/useOpenJournal';
import { sizes, spacing } from '../../theme';
import type { DisplayRow } from './useDisplayRows';

/** Deeper rows indent no further, which leaves room for their figures. */
const MAX_INDENT_DEPTH = 3;

export interface RowState {
  depth: number;
  /** In points. */
  indent: number;
  /** Undefined for a row that opens the Journal instead of expanding. */
  expansionIcon: IconName | undefined;
}

interface ExpandableRowProps {
  row: DisplayRow;
  depth?: number;
  isInitiallyExpanded?: boolean;
  /** Lines up the first level of sub-accounts with the name of their group, in points. */
  firstIndent: number;
  getAccessibilityLabel: (row: DisplayRow) => string;
  renderContent: (row: DisplayRow, state: RowState) => ReactNode;
}

/** A group expands to its accounts; any other row opens the entries behind it. */
export function ExpandableRow({
  row,
  depth = 0,
  ...commonProps
}: ExpandableRowProps): ReactElement {
  const { t } = useTranslation();
  const openJournal = useOpenJournal();
  const [isExpanded, setIsExpanded] = useState(commonProps.isInitiallyExpanded ?? false);
  const isGroup = row.children.length > 0;
  const groupIcon = isExpanded ? 'chevron-up' : 'chevron-down';

  function openEntries(): void {
    if (row.drillDown) openJournal(row.drillDown);
  }

  return (
    <View>
      <Divider inset="text" />
      <AppPressable
        role="button"
        accessibilityLabel={commonProps.getAccessibilityLabel(row)}
        aria-expanded={isGroup ? isExpanded : undefined}
        feedback="highlight"
        isDisabled={!isGroup && !row.drillDown}
        onPress={isGroup ? () => setIsExpanded(!isExpanded) : openEntries}
        style={styles.row}
      >
        {commonProps.renderContent(row, {
          depth,
          indent: getIndent(depth, commonProps.firstIndent),
          expansionIcon: isGroup ? groupIcon : undefined,
        })}
      </AppPressable>
      {isExpanded &&
        row.children.map((child) => (
          <ExpandableRow key={child.key} row={child} depth={depth + 1} {...commonProps} />
        ))}
      {isGroup && isExpanded && row.drillDown && (
        <AppPressable
          role="button"
          accessibilityLabel={undefined}
          feedback="highlight"
          onPress={openEntries}
          style={[
            styles.link,
            { paddingLeft: spacing.lg + getIndent(depth + 1, commonProps.firstIndent) },
          ]}
        >
          <AppText variant="footnote" weight="semibold" color="primaryText" style={styles.linkText}>
            {t('reports.groupEntries', { name: row.name })}
          </AppText>
          <Icon name="arrow-forward" size={14} color="primaryText" />
        </AppPressable>
      )}
    </View>
  );
}

function getIndent(depth: number, firstIndent: number): number {
  return depth === 0 ? 0 : firstIndent + (Math.min(depth, MAX_INDENT_DEPTH) - 1) * spacing.md;
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.lg,
  },
  linkText: { flexShrink: 1 },
});
