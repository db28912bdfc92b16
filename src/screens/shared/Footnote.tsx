import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { spacing } from '../../theme';

/** A quiet explanation under a card. What needs attention goes in a Banner. */
export function Footnote({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name="information-circle-outline" size={18} color="textMuted" />
      <AppText variant="footnote" color="textMuted" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.xs },
  text: { flex: 1 },
});
