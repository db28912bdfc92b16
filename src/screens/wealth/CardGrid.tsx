import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionHeader } from '../../components/SectionHeader';
import { spacing, useLayout } from '../../theme';

interface CardGridProps {
  title?: string;
  /** Each has a key. */
  cards: readonly ReactElement[];
}

/** One column of cards, or two on a wide screen. Renders nothing without cards. */
export function CardGrid({ title, cards }: CardGridProps): ReactElement {
  const columnCount = useLayout().isWide ? 2 : 1;
  const rows = Array.from({ length: Math.ceil(cards.length / columnCount) }, (_, index) =>
    cards.slice(index * columnCount, (index + 1) * columnCount),
  );
  return (
    <>
      {title && cards.length > 0 ? <SectionHeader title={title} /> : null}
      {rows.map((rowCards) => (
        <View key={rowCards[0]?.key} style={styles.row}>
          {Array.from({ length: columnCount }, (_, index) => (
            <View key={index} style={styles.cell}>
              {rowCards[index]}
            </View>
          ))}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  cell: { flex: 1 },
});
