import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../contexts/FormattersContext';
import { useLedger } from '../../contexts/LedgerContext';
import { shiftMonth } from '../../domain/dates';
import { useProfile, useSessionActions } from '../../hooks/session/useProfiles';
import { spacing, useLayout } from '../../theme';
import { ProfileAvatar } from '../shared/ProfileAvatar';
import { useSheet } from '../shared/useSheet';
import { RenameProfileSheet } from './RenameProfileSheet';

export function CurrentProfileCard(): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const { isNarrow } = useLayout();
  const { currency, fiscalYearStartMonth } = useLedger();
  const profile = useProfile();
  const { lockProfile } = useSessionActions();
  const renameSheet = useSheet();
  const subtitle = t('settings.profileSummary', {
    currencyCode: currency.code,
    month: formatMonth(shiftMonth('2000-01', fiscalYearStartMonth - 1), 'name'),
  });

  return (
    <Card isPadded={false}>
      <ListRow
        title={profile.name}
        subtitle={subtitle}
        accessibilityLabel={`${t('profiles.rename.title')}, ${profile.name}, ${subtitle}`}
        leading={!isNarrow && <ProfileAvatar profile={profile} />}
        trailing={<Icon name="pencil" size={17} color="textMuted" />}
        onPress={renameSheet.open}
        action={
          <Button
            variant="text"
            label={t('settings.switch')}
            accessibilityLabel={t('profiles.unlock.switchProfile')}
            onPress={() => void lockProfile('switch')}
            style={styles.switchButton}
          />
        }
        style={styles.row}
      />
      <RenameProfileSheet
        key={renameSheet.key}
        isVisible={renameSheet.isVisible}
        onClose={renameSheet.close}
        profile={profile}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 72 },
  switchButton: { paddingHorizontal: spacing.sm },
});
