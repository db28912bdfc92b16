import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../contexts/ThemeContext';
import { radii, spacing, useLayout } from '../theme';
import { AppSwitcherCover } from './AppSwitcherCover';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SHEET_EXIT_MS, ParentSheetContext, useSheetPresentation } from './sheetPresentation';
import { useAnimatedNumber } from './useAnimatedNumber';

export interface SheetProps {
  isVisible: boolean;
  /** Called for the close button, the scrim and the system back action. */
  onClose: () => void;
  title: string;
}

interface BottomSheetProps extends SheetProps {
  /** Fixed below the title, for a search field or chips. */
  header?: ReactNode;
  /** Fixed at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Gives the sheet its full height and no ScrollView or padding, to host a virtualised list. */
  isList?: boolean;
  children?: ReactNode;
}

const ENTER_MS = 220;
const SLIDE_DISTANCE = 96;
const MAX_WIDTH = 540;
const MAX_HEIGHT = 720;

/** Sheets may be nested, or closed and opened in the same update: see sheetPresentation.ts. */
export function BottomSheet({ isVisible, ...panelProps }: BottomSheetProps): ReactElement | null {
  const { id, isMounted, isOpen } = useSheetPresentation(isVisible);

  // Runs before the modal mounts, so a field of the sheet can still take the focus.
  useEffect(() => {
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);

  if (!isMounted) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={panelProps.title}
      onRequestClose={() => panelProps.onClose()}
    >
      <ParentSheetContext value={id}>
        <SheetPanel {...panelProps} isVisible={isOpen} />
      </ParentSheetContext>
    </Modal>
  );
}

function SheetPanel({
  isVisible,
  onClose,
  title,
  header,
  footer,
  isList = false,
  children,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { hasRail: isCentered } = useLayout();
  const insets = useSafeAreaInsets();
  const opacity = useAnimatedNumber(isVisible ? 1 : 0, {
    initialValue: 0,
    durationMs: isVisible ? ENTER_MS : SHEET_EXIT_MS,
  });
  const translateY = opacity.interpolate({ inputRange: [0, 1], outputRange: [SLIDE_DISTANCE, 0] });
  const bottomInset = isCentered ? 0 : insets.bottom;

  return (
    <Animated.View
      aria-hidden={!isVisible}
      style={[styles.fill, { opacity, backgroundColor: colors.scrim }, !isVisible && styles.inert]}
    >
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onClose()}
        style={StyleSheet.absoluteFill}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={[styles.fill, styles.passThrough]}
      >
        <View
          style={[
            styles.frame,
            styles.passThrough,
            isCentered && styles.centeredFrame,
            { paddingTop: insets.top + spacing.xxl },
          ]}
        >
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[
              styles.panel,
              isList && styles.fill,
              isCentered && styles.centeredPanel,
              {
                backgroundColor: colors.surface,
                paddingBottom: bottomInset,
                transform: [{ translateY }],
              },
            ]}
          >
            <View style={styles.titleRow}>
              <AppText role="heading" variant="title2" style={styles.fill}>
                {title}
              </AppText>
              <IconButton
                variant="muted"
                icon="close"
                accessibilityLabel={t('common.close')}
                onPress={onClose}
              />
            </View>
            {header ? <View style={styles.header}>{header}</View> : null}
            {isList ? (
              <View style={styles.fill}>{children}</View>
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                alwaysBounceVertical={false}
                style={styles.scroll}
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            )}
            {footer ? (
              <View
                style={[styles.footer, isList && styles.listFooter, { borderColor: colors.border }]}
              >
                {footer}
              </View>
            ) : null}
            <AppSwitcherCover />
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inert: { pointerEvents: 'none' },
  passThrough: { pointerEvents: 'box-none' },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centeredFrame: { justifyContent: 'center', paddingBottom: spacing.xxl },
  panel: {
    width: '100%',
    maxWidth: MAX_WIDTH,
    maxHeight: MAX_HEIGHT,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    overflow: 'hidden',
  },
  centeredPanel: { borderRadius: radii.sheet },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    paddingLeft: spacing.xl,
    paddingRight: spacing.lg,
  },
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  scroll: { flexGrow: 0 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xs },
  listFooter: { paddingTop: spacing.md, borderTopWidth: 1 },
});
