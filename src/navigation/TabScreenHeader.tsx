import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { IconButton } from '../components/IconButton';
import { SegmentedControl } from '../components/SegmentedControl';
import { useLedger } from '../contexts/LedgerContext';
import { useProfile } from '../hooks/session/useProfiles';
import { ProfileAvatar } from '../screens/shared/ProfileAvatar';
import { useTourTarget } from '../screens/tour/tourTargets';
import { spacing, useLayout } from '../theme';
import { FiscalYearSelector } from './FiscalYearSelector';
import { findTabGroup, type TabName } from './tabs';

/** The top bar of every tab. On a phone it also switches between the tabs of a group. */
export function TabScreenHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tabName = useRoute().name as TabName;
  const profile = useProfile();
  const { hasRail, isWide, isNarrow } = useLayout();
  const { fiscalYearStartMonth } = useLedger();
  // A label such as "2026–2027" leaves a narrow window no room for the name.
  const hasRoomForName = !isNarrow || fiscalYearStartMonth === 1;
  const group = findTabGroup(tabName);
  const settingsRef = useTourTarget('settings');

  return (
    <View style={styles.header}>
      <View style={styles.bar}>
        <ProfileAvatar profile={profile} />
        <AppText
          weight="semibold"
          color="onHeader"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={[styles.name, isWide ? styles.wideName : styles.fill]}
        >
          {hasRoomForName && profile.name}
        </AppText>
        <FiscalYearSelector />
        <IconButton
          ref={tabName === 'Dashboard' ? settingsRef : undefined}
          variant="header"
          icon="settings-outline"
          accessibilityLabel={t('navigation.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      {!hasRail && group && group.tabs.length > 1 && (
        <SegmentedControl
          variant="header"
          accessibilityLabel={t(`navigation.tabs.${group.name}`)}
          value={tabName}
          options={group.tabs.map((tab) => ({ value: tab, label: t(`navigation.tabs.${tab}`) }))}
          onChange={(screen) => navigation.navigate('Tabs', { screen })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { minWidth: 0, marginLeft: 2 },
  fill: { flex: 1 },
  wideName: { flexShrink: 1, marginRight: spacing.sm },
});
