import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { radii, spacing, TONES, type Tone } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { type IconName, Icon } from './Icon';
import { useIosAnnouncement } from './useIosAnnouncement';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  info: 'information-circle',
  positive: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
};

interface BannerProps {
  tone?: Tone;
  title?: string;
  message?: string;
  icon?: IconName;
  /** Replaces the icon. */
  leading?: ReactNode;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  tone = 'info',
  title,
  message,
  icon = DEFAULT_ICONS[tone],
  leading,
  action,
  style,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  useIosAnnouncement(tone === 'error' ? (title ?? message) : undefined);
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <View
        accessible
        role={tone === 'error' ? 'alert' : undefined}
        aria-live="polite"
        style={styles.row}
      >
        {leading ?? <Icon name={icon} size={22} color={foreground} />}
        <View style={styles.texts}>
          {title ? (
            <AppText weight="semibold" color={foreground}>
              {title}
            </AppText>
          ) : null}
          {message ? (
            <AppText
              variant="footnote"
              weight={title ? 'regular' : 'semibold'}
              color={title ? 'text' : foreground}
            >
              {message}
            </AppText>
          ) : null}
        </View>
      </View>
      {action && (
        <Button variant="surface" isCompact label={action.label} onPress={action.onPress} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.banner,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
