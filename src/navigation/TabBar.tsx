import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../components/AppPressable';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { useTabBarBottom } from '../components/useSheetPadding';
import { useTheme } from '../contexts/ThemeContext';
import { useTourTarget } from '../screens/tour/tourTargets';
import { radii, sizes, spacing, useLayout } from '../theme';
import { TAB_GROUPS, type TabGroup } from './tabs';
import { useNewEntryAction } from './useNewEntryAction';

const CENTER_BUTTON_SIZE = 62;
const CENTER_BUTTON_RAISE = 14;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const bottom = useTabBarBottom();
  const margin = { marginHorizontal: useLayout().isNarrow ? spacing.sm : spacing.lg };
  const newEntry = useNewEntryAction();
  const tabsRef = useTourTarget('tabs');
  const journalTabRef = useTourTarget('journalTab');
  const visitedTabs = state.history.map(
    ({ key }) => state.routes.find((route) => route.key === key)?.name,
  );

  function renderGroup(group: TabGroup): ReactElement {
    const lastVisitedTab = visitedTabs.findLast((name) => group.tabs.some((tab) => tab === name));
    const isSelected = lastVisitedTab === state.routes[state.index]?.name;
    const color = isSelected ? 'onHeader' : 'onHeaderMuted';
    const label = t(`navigation.tabs.${group.name}`);
    return (
      <AppPressable
        key={group.name}
        ref={group.name === 'Journal' ? journalTabRef : undefined}
        role="tab"
        accessibilityLabel={label}
        aria-selected={isSelected}
        onPress={() => navigation.navigate(lastVisitedTab ?? group.tabs[0])}
        style={styles.tab}
      >
        <Icon name={isSelected ? group.selectedIcon : group.icon} size={23} color={color} />
        <AppText
          variant="caption2"
          weight={isSelected ? 'semibold' : 'medium'}
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
          style={styles.label}
        >
          {label}
        </AppText>
      </AppPressable>
    );
  }

  return (
    <View
      style={[
        styles.frame,
        { paddingBottom: bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View
        style={[
          styles.backdrop,
          { height: bottom + sizes.tabBarHeight / 2, backgroundColor: colors.background },
        ]}
      />
      <View
        role="tablist"
        style={[
          styles.bar,
          margin,
          { backgroundColor: colors.tabBar, borderColor: colors.tabBarBorder },
        ]}
      >
        <View style={styles.half}>{TAB_GROUPS.slice(0, 2).map(renderGroup)}</View>
        <View style={styles.centerGap} />
        <View style={styles.half}>{TAB_GROUPS.slice(2).map(renderGroup)}</View>
      </View>
      <View
        ref={tabsRef}
        style={[styles.tourTarget, margin, { bottom, left: insets.left, right: insets.right }]}
      />
      <View style={[styles.centerRing, { backgroundColor: colors.tabBar }]}>
        <AppPressable
          role="button"
          accessibilityLabel={newEntry.label}
          onPress={newEntry.onPress}
          style={[
            styles.centerButton,
            { backgroundColor: newEntry.isLocked ? colors.snackbar : colors.primary },
          ]}
        >
          <Icon
            name={newEntry.icon}
            size={newEntry.isLocked ? 22 : 30}
            color={newEntry.isLocked ? 'onHeaderMuted' : 'onPrimary'}
          />
        </AppPressable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    // Android delivers no touch to the part of a view that lies outside its parent.
    paddingTop: CENTER_BUTTON_RAISE,
    pointerEvents: 'box-none',
  },
  backdrop: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  bar: {
    height: sizes.tabBarHeight,
    flexDirection: 'row',
    paddingHorizontal: 6,
    borderRadius: radii.full,
    borderWidth: 1,
    boxShadow: '0 10px 18px #00000033',
  },
  // It spans the bar and the raised centre button.
  tourTarget: { position: 'absolute', top: 0, pointerEvents: 'none' },
  half: { flex: 1, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
  label: { letterSpacing: -0.1 },
  centerGap: { width: CENTER_BUTTON_SIZE },
  centerRing: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: CENTER_BUTTON_SIZE,
    height: CENTER_BUTTON_SIZE,
    padding: spacing.xs,
    borderRadius: radii.full,
  },
  centerButton: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
