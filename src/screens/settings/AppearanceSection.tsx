import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CategoryIcon } from '../../components/CategoryIcon';
import { ListGroup } from '../../components/ListGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { THEME_PREFERENCES } from '../../domain/profiles';
import { LANGUAGE_NAMES, LANGUAGES } from '../../domain/text';
import { useProfile } from '../../hooks/session/useProfiles';
import { useUpdatePreferences } from '../../hooks/session/useProfileSettings';
import { spacing, useLayout } from '../../theme';
import { OptionRow } from './OptionRow';

export function AppearanceSection(): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const profile = useProfile();
  const updatePreferences = useUpdatePreferences();
  return (
    <>
      <SectionHeader title={t('settings.sections.appearance')} />
      <ListGroup>
        <View style={styles.themeRow}>
          <View style={styles.themeLabel}>
            <CategoryIcon icon="moon" color="violet" />
            <AppText weight="semibold">{t('settings.theme.title')}</AppText>
          </View>
          <SegmentedControl
            accessibilityLabel={t('settings.theme.title')}
            value={profile.theme}
            onChange={(theme) => updatePreferences.run({ theme })}
            options={THEME_PREFERENCES.map((value) => ({
              value,
              label: t(`settings.theme.${value}`),
            }))}
            style={isNarrow && styles.fullWidth}
          />
        </View>
        <OptionRow
          title={t('profiles.language')}
          leading={<CategoryIcon icon="language" color="blue" />}
          value={profile.language}
          options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
          onSelect={(language) => updatePreferences.run({ language })}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  themeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  themeLabel: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fullWidth: { width: '100%' },
});
