import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import type { SheetProps } from '../../components/BottomSheet';
import { FormTextField } from '../../components/FormTextField';
import { MAX_PROFILE_NAME_LENGTH, type Profile } from '../../domain/profiles';
import { useRenameProfile } from '../../hooks/session/useProfileSettings';
import { FormSheet } from '../shared/FormSheet';
import { useFieldSchemas } from '../shared/useFieldSchemas';

export function RenameProfileSheet({
  profile,
  ...sheetProps
}: Omit<SheetProps, 'title'> & { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const renameProfile = useRenameProfile(profile.id);
  const schema = object({ name: useFieldSchemas().requiredText(MAX_PROFILE_NAME_LENGTH) });
  const form = useForm({ defaultValues: { name: profile.name }, resolver: yupResolver(schema) });
  const submitForm = form.handleSubmit(({ name }) => renameProfile.run(name, sheetProps.onClose));

  return (
    <FormSheet
      {...sheetProps}
      title={t('profiles.rename.title')}
      form={form}
      action={renameProfile}
      onSubmit={submitForm}
    >
      <FormTextField
        autoFocus
        control={form.control}
        name="name"
        label={t('profiles.name')}
        hint={t('profiles.rename.hint')}
        autoCapitalize="words"
        onSubmitEditing={() => submitForm()}
      />
    </FormSheet>
  );
}
