import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { IconButton } from '../../components/IconButton';
import type { Profile } from '../../domain/profiles';
import { DeleteProfileSheet } from '../settings/DeleteProfileSheet';
import { RenameProfileSheet } from '../settings/RenameProfileSheet';
import { useSheet } from '../shared/useSheet';

export function ProfileMenu({
  profile,
  onOpen,
}: {
  profile: Profile;
  onOpen: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const menuSheet = useSheet();
  const renameSheet = useSheet();
  const deleteSheet = useSheet();
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel={t('profiles.picker.menu', { name: profile.name })}
        onPress={menuSheet.open}
      />
      <ActionSheet
        isVisible={menuSheet.isVisible}
        onClose={menuSheet.close}
        title={profile.name}
        actions={[
          { label: t('profiles.picker.open'), icon: 'lock-open', onPress: onOpen },
          { label: t('profiles.rename.title'), icon: 'pencil', onPress: renameSheet.open },
          {
            label: t('profiles.delete.action'),
            icon: 'trash',
            isDestructive: true,
            onPress: deleteSheet.open,
          },
        ]}
      />
      <RenameProfileSheet
        key={renameSheet.key}
        isVisible={renameSheet.isVisible}
        onClose={renameSheet.close}
        profile={profile}
      />
      <DeleteProfileSheet
        isVisible={deleteSheet.isVisible}
        onClose={deleteSheet.close}
        profile={profile}
      />
    </>
  );
}
