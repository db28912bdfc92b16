import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Logo } from '../../components/Logo';
import { sizes, spacing } from '../../theme';

/** The logo and the app's name, for a dark background. */
export function BrandMark(): ReactElement {
  return (
    <View style={styles.row}>
      <Logo />
      <AppText variant="title2" color="onHeader">
        Foyer
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
