import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { BottomSheet, type SheetProps } from '../../components/BottomSheet';
import { TextField } from '../../components/TextField';
import { isSameProfileName, type Profile } from '../../domain/profiles';
import { useDeleteProfile } from '../../hooks/session/useProfileSettings';
import { useLastBackupLabel } from '../backup/useLastBackupLabel';
import { PasswordPrompt } from '../shared/PasswordPrompt';

export function DeleteProfileSheet({
  profile,
  ...sheetProps
}: Omit<SheetProps, 'title'> & { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet {...sheetProps} title={t('profiles.delete.title', { name: profile.name })}>
      <DeleteConfirmation profile={profile} />
    </BottomSheet>
  );
}

/** It unmounts with the sheet, and the typed password with it. */
function DeleteConfirmation({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const [typedName, setTypedName] = useState('');
  const deleteProfile = useDeleteProfile(profile, typedName);
  const lastBackup = useLastBackupLabel(profile);
  return (
    <>
      <Banner
        tone="warning"
        title={t('profiles.delete.warning')}
        message={t('profiles.delete.message', { lastBackup })}
      />
      <TextField
        label={t('profiles.delete.typeName', { name: profile.name })}
        value={typedName}
        onChangeText={setTypedName}
        autoCorrect={false}
      />
      <PasswordPrompt
        profileId={profile.id}
        action={deleteProfile}
        submitLabel={t('profiles.delete.confirm')}
        submitVariant="destructive"
        isSubmitDisabled={!isSameProfileName(typedName, profile.name)}
      />
    </>
  );
}
