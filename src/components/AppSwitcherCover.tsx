import { useEffect, useState, type ReactElement } from 'react';
import { AppState, Platform, StyleSheet, View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';

/** Covers its parent while the app is inactive: the blur of iOS's app switcher lies under a modal. */
export function AppSwitcherCover(): ReactElement | null {
  const { colors } = useTheme();
  const [isAppActive, setIsAppActive] = useState(true);

  useEffect(() => {
    if (Platform.OS !== 'ios') return undefined;
    const subscription = AppState.addEventListener('change', (state) =>
      setIsAppActive(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  if (isAppActive) return null;
  return (
    <View
      testID="app-switcher-cover"
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.surface }]}
    />
  );
}
