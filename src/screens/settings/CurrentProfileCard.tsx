import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { CategoryIcon } from '../../components/CategoryIcon';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../contexts/FormattersContext';
import { useLedger } from '../../contexts/LedgerContext';
import { shiftMonth } from '../../domain/dates';
import { useProfile, useSessionActions } from '../../hooks/session/useProfiles';
import { sizes, spacing, useLayout } from '../../theme';
import { ProfileAvatar } from '../shared/ProfileAvatar';
import { useResumableSheet } from '../shared/useSheet';
import { RenameProfileSheet } from './RenameProfileSheet';

export function CurrentProfileCard(): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const { isNarrow } = useLayout();
  const { currency, fiscalYearStartMonth } = useLedger();
  const profile = useProfile();
  const { lockProfile } = useSessionActions();
  const renameSheet = useResumableSheet('rename');
  const subtitle = t('settings.profileSummary', {
    currencyCode: currency.code,
    month: formatMonth(shiftMonth('2000-01', fiscalYearStartMonth - 1), 'name'),
  });
  const switchProfile = (): void => void lockProfile('switch');
  const switchLabel = t('profiles.unlock.switchProfile');

  return (
    <>
      <ListGroup>
        <ListRow
          title={profile.name}
          subtitle={subtitle}
          accessibilityLabel={`${t('profiles.rename.title')}, ${profile.name}, ${subtitle}`}
          leading={
            <ProfileAvatar
              profile={profile}
              size={isNarrow ? sizes.categoryIcon : sizes.touchTarget}
            />
          }
          trailing={<Icon name="create-outline" size={20} color="textMuted" />}
          hasChevron={false}
          onPress={renameSheet.open}
          action={
            !isNarrow && (
              <Button
                variant="text"
                label={t('settings.switch')}
                accessibilityLabel={switchLabel}
                onPress={switchProfile}
                style={styles.switchButton}
              />
            )
          }
          style={styles.row}
        />
        {isNarrow && (
          <ListRow
            title={switchLabel}
            leading={<CategoryIcon icon="people" color="blue" />}
            onPress={switchProfile}
          />
        )}
      </ListGroup>
      <RenameProfileSheet
        key={renameSheet.key}
        isVisible={renameSheet.isVisible}
        onClose={renameSheet.close}
        profile={profile}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 72 },
  switchButton: { paddingHorizontal: spacing.sm },
});
