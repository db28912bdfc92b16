import { useEffect, type ReactElement } from 'react';
import {
  AccessibilityInfo,
  Animated,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { radii, sizes, spacing } from '../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnimatedNumber } from './useAnimatedNumber';

interface SnackbarProps {
  message: string;
  tone?: 'positive' | 'error';
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** The caller positions it and removes it. */
export function Snackbar({
  message,
  tone = 'positive',
  action,
  style,
}: SnackbarProps): ReactElement {
  const { colors, shadows } = useTheme();
  const opacity = useAnimatedNumber(1, { initialValue: 0 });
  const isError = tone === 'error';

  // iOS has no live regions.
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <Animated.View
      style={[
        styles.snackbar,
        { opacity, backgroundColor: colors.snackbar, boxShadow: shadows.floating },
        style,
      ]}
    >
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        color={isError ? 'onHeaderError' : 'onHeaderPositive'}
      />
      <AppText
        role={isError ? 'alert' : 'status'}
        weight="medium"
        color="onHeader"
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <AppPressable
          role="button"
          accessibilityLabel={action.label}
          onPress={() => action.onPress()}
          style={styles.action}
        >
          <AppText weight="semibold" color="onHeaderAccent">
            {action.label}
          </AppText>
        </AppPressable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    width: '100%',
    maxWidth: 480,
    minHeight: sizes.button,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.banner,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
