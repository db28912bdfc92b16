import {
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type NavigationState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTheme } from '../contexts/ThemeContext';
import type { StackParams } from './routes';

export const Stack = createNativeStackNavigator<StackParams>();

interface AppNavigationContainerProps {
  initialState?: InitialState;
  onStateChange?: (state: NavigationState | undefined) => void;
  /** Rendered over every screen, with access to `useNavigation`. */
  overlay?: ReactNode;
  /** `Stack.Screen` elements. */
  children: ReactNode;
}

/** A stack of screens that draw their own header. */
export function AppNavigationContainer({
  overlay,
  children,
  ...containerProps
}: AppNavigationContainerProps): ReactElement {
  const { colors } = useTheme();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.background } }),
    [colors],
  );
  return (
    <NavigationContainer {...containerProps} theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>{children}</Stack.Navigator>
      {overlay}
    </NavigationContainer>
  );
}
