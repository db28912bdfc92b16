import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppPressable } from '../components/AppPressable';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Icon } from '../components/Icon';
import { useTheme } from '../contexts/ThemeContext';
import { useClassifiableCount } from '../hooks/dashboard/useDashboard';
import { BrandMark } from '../screens/shared/BrandMark';
import { useTourTarget } from '../screens/tour/tourTargets';
import { radii, sizes, spacing, useLayout } from '../theme';
import { TAB_GROUPS, TAB_ICONS, type TabName } from './tabs';
import { useNewEntryAction } from './useNewEntryAction';

const MAX_LABEL_SCALE = 1.3;
/** The longest label at a font scale of 1, in points. The rail grows by what large text adds to it. */
const LABEL_WIDTH = 120;

export function NavigationRail({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useLayout();
  const extraWidth = LABEL_WIDTH * (Math.min(Math.max(fontScale, 1), MAX_LABEL_SCALE) - 1);
  const newEntry = useNewEntryAction();
  const tabsRef = useTourTarget('tabs');
  const journalTabRef = useTourTarget('journalTab');
  const classifiableCount = useClassifiableCount();

  function renderTab(tab: TabName): ReactElement {
    const isSelected = state.routes[state.index]?.name === tab;
    const color = isSelected ? 'tabBar' : 'onHeaderMuted';
    const label = t(`navigation.tabs.${tab}`);
    return (
      <AppPressable
        key={tab}
        ref={tab === 'Journal' ? journalTabRef : undefined}
        role="tab"
        accessibilityLabel={label}
        aria-selected={isSelected}
        onPress={() => navigation.navigate(tab)}
        style={[styles.tab, isSelected && { backgroundColor: colors.onHeader }]}
      >
        <Icon name={TAB_ICONS[tab][isSelected ? 'selectedIcon' : 'icon']} color={color} />
        <AppText
          color={color}
          weight={isSelected ? 'semibold' : 'medium'}
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
        {tab === 'Journal' && classifiableCount > 0 && (
          <View style={[styles.count, { backgroundColor: colors.snackbar }]}>
            <AppText variant="caption" weight="semibold" color="onHeaderWarning">
              {classifiableCount}
            </AppText>
          </View>
        )}
      </AppPressable>
    );
  }

  return (
    <View
      style={{ width: sizes.railWidth + extraWidth + insets.left, backgroundColor: colors.tabBar }}
    >
      <ScrollView
        contentContainerStyle={[
          styles.content,
          {
            paddingTop: insets.top + spacing.xxl,
            paddingBottom: insets.bottom + spacing.xl,
            paddingLeft: insets.left + spacing.md,
          },
        ]}
      >
        <View style={styles.brand}>
          <BrandMark />
        </View>
        <Button
          label={newEntry.label}
          icon={newEntry.icon}
          variant={newEntry.isLocked ? 'header' : 'primary'}
          onPress={newEntry.onPress}
        />
        <View ref={tabsRef} role="tablist" style={styles.tabs}>
          {TAB_GROUPS.map((group) => (
            <Fragment key={group.name}>
              {group.tabs.length > 1 && (
                <AppText
                  variant="caption"
                  weight="semibold"
                  color="onHeaderMuted"
                  style={styles.group}
                >
                  {t(`navigation.tabs.${group.name}`)}
                </AppText>
              )}
              {group.tabs.map(renderTab)}
            </Fragment>
          ))}
        </View>
        <View style={styles.note}>
          <Icon name="shield-checkmark" size={15} color="onHeaderMuted" />
          <AppText variant="caption" color="onHeaderMuted" style={styles.label}>
            {t('navigation.onlyOnDevice')}
          </AppText>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingRight: spacing.md },
  brand: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  tabs: { gap: 2, marginBottom: 'auto' },
  group: { paddingHorizontal: spacing.md, paddingTop: spacing.xl, paddingBottom: spacing.xs },
  tab: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
  },
  count: {
    marginLeft: 'auto',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: spacing.md },
});
