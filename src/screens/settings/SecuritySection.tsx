import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryIcon } from '../../components/CategoryIcon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { AUTO_LOCK_SECONDS_OPTIONS } from '../../domain/profiles';
import { useProfile } from '../../hooks/session/useProfiles';
import { useUpdatePreferences } from '../../hooks/session/useProfileSettings';
import { BiometricSetting } from './BiometricSetting';
import { OptionRow } from './OptionRow';

export function SecuritySection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const updatePreferences = useUpdatePreferences();
  const autoLockOptions = AUTO_LOCK_SECONDS_OPTIONS.map((seconds) => ({
    value: seconds,
    label: t(`settings.autoLock.delays.${seconds}s`),
    description: seconds === 0 ? t('settings.autoLock.onLeaving') : undefined,
  }));

  return (
    <>
      <SectionHeader title={t('settings.sections.security')} />
      <ListGroup>
        <BiometricSetting />
        <OptionRow<number>
          title={t('settings.autoLock.title')}
          leading={<CategoryIcon icon="timer" color="blue" />}
          value={profile.autoLockSeconds}
          options={autoLockOptions}
          onSelect={(autoLockSeconds) => updatePreferences.run({ autoLockSeconds })}
        />
        <ListRow
          title={t('settings.password.title')}
          leading={<CategoryIcon icon="key" color="orange" />}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </ListGroup>
    </>
  );
}
