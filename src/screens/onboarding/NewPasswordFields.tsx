import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/FormTextField';
import { Icon } from '../../components/Icon';
import { MIN_PASSWORD_LENGTH } from '../../domain/profiles';
import type { NewPasswordValues } from './useNewPasswordSchemas';

/** A new password, typed twice. Render it inside the form's `FormProvider`. */
export function NewPasswordFields({ label }: { label: string }): ReactElement {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<NewPasswordValues>();
  const [password, confirmation] = useWatch({ control, name: ['password', 'confirmation'] });
  const isConfirmed = password.length >= MIN_PASSWORD_LENGTH && confirmation === password;

  return (
    <>
      <FormTextField
        isPassword
        control={control}
        name="password"
        label={label}
        autoComplete="new-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('confirmation')}
      />
      <FormTextField
        isPassword
        control={control}
        name="confirmation"
        label={t('profiles.confirmPassword')}
        autoComplete="new-password"
        trailing={isConfirmed && <Icon name="checkmark-circle" color="positive" />}
      />
    </>
  );
}
