import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormTextField } from '../../components/FormTextField';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import { hasErrorCode } from '../../domain/errors';
import { MIN_PASSWORD_LENGTH } from '../../domain/profiles';
import { useProfile } from '../../hooks/session/useProfiles';
import { useChangePassword } from '../../hooks/session/useProfileSettings';
import { useLockoutSeconds } from '../../hooks/session/useUnlock';
import type { StackScreenProps } from '../../navigation/routes';
import { NewPasswordFields } from '../onboarding/NewPasswordFields';
import { PasswordWarning } from '../onboarding/PasswordWarning';
import { useNewPasswordSchemas } from '../onboarding/useNewPasswordSchemas';
import { ErrorBanner } from '../shared/ErrorBanner';
import { LockoutBanner } from '../shared/LockoutBanner';
import { useFormGuard } from '../shared/useFormGuard';

const DEFAULT_VALUES = { currentPassword: '', password: '', confirmation: '' };

export function ChangePasswordScreen({
  navigation,
}: StackScreenProps<'ChangePassword'>): ReactElement {
  const { t } = useTranslation();
  const changePassword = useChangePassword();
  const lockoutSeconds = useLockoutSeconds(useProfile().id);
  const schema = object({
    currentPassword: string().required(t('common.validation.required')),
    ...useNewPasswordSchemas(),
  });
  const form = useForm({ defaultValues: DEFAULT_VALUES, resolver: yupResolver(schema) });
  const { guardSheet, leave } = useFormGuard(form, { hasPassword: true });

  const { error, errorMessage } = changePassword;
  const isPasswordWrong = hasErrorCode(error, 'wrongPassword');
  const hasOwnDisplay = isPasswordWrong || hasErrorCode(error, 'passwordLockedOut');
  const submitForm = form.handleSubmit(({ currentPassword, password }) =>
    changePassword.run({ currentPassword, newPassword: password }, () => leave()),
  );

  return (
    <StackScreenLayout
      title={t('settings.password.title')}
      onBack={navigation.goBack}
      footer={
        <>
          <ErrorBanner message={hasOwnDisplay ? undefined : errorMessage} />
          <Button
            label={t('settings.password.submit')}
            isDisabled={lockoutSeconds > 0}
            isLoading={changePassword.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormProvider {...form}>
        <Card>
          {lockoutSeconds > 0 && <LockoutBanner remainingSeconds={lockoutSeconds} />}
          <FormTextField
            isPassword
            control={form.control}
            name="currentPassword"
            label={t('settings.password.current')}
            error={isPasswordWrong ? errorMessage : undefined}
            isDisabled={lockoutSeconds > 0}
            autoComplete="current-password"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('password')}
          />
        </Card>
        <Card>
          <NewPasswordFields label={t('settings.password.new', { minimum: MIN_PASSWORD_LENGTH })} />
        </Card>
      </FormProvider>
      <Banner
        icon="archive"
        title={t('settings.password.oldBackups.title')}
        message={t('settings.password.oldBackups.message')}
      />
      <PasswordWarning />
      {guardSheet}
    </StackScreenLayout>
  );
}
