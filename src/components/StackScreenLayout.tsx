import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { type ScreenLayoutProps, ScreenLayout } from './ScreenLayout';

interface StackScreenLayoutProps extends Omit<ScreenLayoutProps, 'topBar' | 'isTab'> {
  title?: string;
  /** Without it the screen has no back button. */
  onBack?: () => void;
  /** `close` is for editors, which the user leaves rather than goes back from. */
  backIcon?: 'back' | 'close';
  /** A header IconButton or Button. */
  action?: ReactNode;
}

export function StackScreenLayout({
  title,
  onBack,
  backIcon = 'back',
  action,
  ...layoutProps
}: StackScreenLayoutProps): ReactElement {
  const { t } = useTranslation();
  const topBar = (
    <View style={styles.bar}>
      <View style={styles.side}>
        {onBack && (
          <IconButton
            variant="header"
            icon={backIcon === 'back' ? 'arrow-back' : 'close'}
            accessibilityLabel={t(`common.${backIcon}`)}
            onPress={onBack}
          />
        )}
      </View>
      {title ? (
        <AppText
          role="heading"
          variant="headline"
          color="onHeader"
          align="center"
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </AppText>
      ) : null}
      <View style={[styles.side, styles.actions]}>{action}</View>
    </View>
  );
  return <ScreenLayout {...layoutProps} topBar={topBar} />;
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  side: { flexGrow: 1, minWidth: sizes.touchTarget, flexDirection: 'row' },
  actions: { justifyContent: 'flex-end', gap: spacing.sm },
  title: { flexShrink: 1 },
});
