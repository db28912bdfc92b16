import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../contexts/ThemeContext';
import { radii, sizes, spacing, useLayout } from '../theme';
import { useSheetPadding } from './useSheetPadding';

export interface ScreenLayoutProps {
  /** Fixed at the top of the dark header. */
  topBar: ReactNode;
  /** The rest of the dark header. It scrolls away, unless `isList` is set. */
  hero?: ReactNode;
  /** Fixed at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** No ScrollView and no padding: `children` hold a list that pads with `useSheetPadding`. */
  isList?: boolean;
  /** A tab takes the full width and clears the tab bar; other screens keep a readable width. */
  isTab?: boolean;
  sheetColor?: 'background' | 'surface';
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** The dark header over a rounded sheet. */
export function ScreenLayout({
  topBar,
  hero,
  footer,
  isList = false,
  isTab = false,
  sheetColor = 'background',
  scrollRef,
  children,
}: ScreenLayoutProps): ReactElement {
  const { colors } = useTheme();
  const { hasRail, isWide } = useLayout();
  const insets = useSafeAreaInsets();
  const stackBottomEdge = footer ? 'footer' : 'safeArea';
  const sheetPadding = useSheetPadding(isTab ? 'tabBar' : stackBottomEdge);

  const headerFill = { backgroundColor: colors.header };
  const sheetFill = { backgroundColor: colors[sheetColor] };
  // The navigation rail already covers the left inset.
  const sideInsets = {
    paddingLeft: isTab && hasRail ? 0 : insets.left,
    paddingRight: insets.right,
  };
  const column = [styles.column, !isTab && styles.readable];
  const footerPadding = Math.max(insets.bottom, spacing.lg);
  const isHeroBesideTopBar = isTab && isWide;
  const heroBlock =
    hero && !isHeroBesideTopBar ? (
      <View style={[styles.heroBackdrop, headerFill, sideInsets]}>
        <View style={[column, styles.hero]}>{hero}</View>
      </View>
    ) : null;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={footer ? spacing.md - footerPadding : 0}
      style={[styles.fill, headerFill]}
    >
      <View style={[sideInsets, { paddingTop: Math.max(insets.top, spacing.sm) + spacing.xs }]}>
        <View style={[styles.topBar, isHeroBesideTopBar && styles.wideTopBar]}>
          <View style={isHeroBesideTopBar && styles.wideControls}>{topBar}</View>
          {isHeroBesideTopBar && <View style={styles.wideHero}>{hero}</View>}
        </View>
      </View>

      <View style={styles.fill}>
        {isList ? (
          <>
            {heroBlock}
            <View style={[styles.fill, styles.roundedTop, sheetFill, sideInsets]}>
              <View style={[styles.fill, column]}>{children}</View>
            </View>
          </>
        ) : (
          // Clipping keeps the sheet's corners round after the hero has scrolled away.
          <View style={[styles.fill, styles.roundedTop]}>
            <View style={[styles.overscrollFill, sheetFill]} />
            <ScrollView
              ref={scrollRef}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.grow}
            >
              {heroBlock}
              <View style={[styles.grow, styles.roundedTop, sheetFill, sideInsets]}>
                <View style={[styles.content, column, sheetPadding]}>{children}</View>
              </View>
            </ScrollView>
          </View>
        )}
      </View>

      {footer ? (
        <View
          style={[
            sideInsets,
            sheetColor === 'background' && styles.footerBorder,
            {
              backgroundColor: colors.surface,
              borderColor: colors.border,
              paddingBottom: footerPadding,
            },
          ]}
        >
          <View style={[column, styles.footer]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  column: { width: '100%', alignSelf: 'center' },
  readable: { maxWidth: sizes.readableWidth },
  topBar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  wideTopBar: {
    flexDirection: 'row-reverse',
    gap: spacing.xxl,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
  },
  wideControls: { maxWidth: 400 },
  wideHero: { flex: 1, gap: spacing.md },
  // It extends behind the sheet's rounded corners.
  heroBackdrop: { paddingBottom: radii.sheet, marginBottom: -radii.sheet },
  hero: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
  roundedTop: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    overflow: 'hidden',
  },
  // Visible when iOS bounces past the end of the content.
  overscrollFill: { position: 'absolute', top: '50%', bottom: 0, left: 0, right: 0 },
  content: { flexGrow: 1, gap: spacing.md },
  footerBorder: { borderTopWidth: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
