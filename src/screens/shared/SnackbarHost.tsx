import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Snackbar } from '../../components/Snackbar';
import { useTabBarBottom } from '../../components/useSheetPadding';
import { useSession } from '../../contexts/SessionContext';
import { useSnackbar } from '../../hooks/useSnackbar';
import { sizes, spacing } from '../../theme';

const DURATION_MS = 5000;

/** Shows the current snackbar above the tab bar, or above the footer of a stack screen. */
export function SnackbarHost(): ReactElement | null {
  const snackbar = useStore(useSession().snackbarStore, (state) => state.snackbar);
  const showSnackbar = useSnackbar();
  const bottom = useTabBarBottom() + sizes.tabBarHeight + spacing.xl;

  useEffect(() => {
    if (!snackbar) return undefined;
    const timeout = setTimeout(() => showSnackbar(null), DURATION_MS);
    return () => clearTimeout(timeout);
  }, [snackbar, showSnackbar]);

  if (!snackbar) return null;
  return (
    <View style={[styles.frame, { bottom }]}>
      <Snackbar {...snackbar} style={styles.snackbar} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  snackbar: { width: '100%', maxWidth: 480 },
});
