import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { boolean, number, object, string } from 'yup';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormTextField } from '../../components/FormTextField';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import { useFormatters } from '../../contexts/FormattersContext';
import { DEFAULT_CURRENCY_CODE } from '../../domain/currencies';
import { MAX_PROFILE_NAME_LENGTH, MIN_PASSWORD_LENGTH } from '../../domain/profiles';
import { useCreateProfile } from '../../hooks/session/useUnlock';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { ErrorBanner } from '../shared/ErrorBanner';
import { useFieldSchemas } from '../shared/useFieldSchemas';
import { useFormGuard } from '../shared/useFormGuard';
import { BiometricSwitchRow } from './BiometricSwitchRow';
import { LanguageControl } from './LanguageControl';
import { LedgerOptionFields } from './LedgerOptionFields';
import { NewPasswordFields } from './NewPasswordFields';
import { PasswordWarning } from './PasswordWarning';
import { useNewPasswordSchemas } from './useNewPasswordSchemas';

const DEFAULT_VALUES = {
  name: '',
  currencyCode: DEFAULT_CURRENCY_CODE,
  fiscalYearStartMonth: 1,
  password: '',
  confirmation: '',
  hasBiometrics: false,
};

export function CreateProfileScreen({
  navigation,
}: StackScreenProps<'CreateProfile'>): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const createProfile = useCreateProfile();
  const schema = object({
    name: useFieldSchemas().requiredText(MAX_PROFILE_NAME_LENGTH),
    currencyCode: string().required(),
    fiscalYearStartMonth: number().required(),
    ...useNewPasswordSchemas(),
    hasBiometrics: boolean().required(),
  });
  const form = useForm({ defaultValues: DEFAULT_VALUES, resolver: yupResolver(schema) });
  const { guardSheet } = useFormGuard(form, { hasPassword: true });

  const submitForm = form.handleSubmit(({ confirmation, hasBiometrics, ...values }) => {
    const biometricPrompt = hasBiometrics ? t('profiles.biometricPrompt') : undefined;
    createProfile.run({ ...values, language, biometricPrompt });
  });

  return (
    <StackScreenLayout
      title={t('profiles.create')}
      onBack={navigation.goBack}
      footer={
        <>
          <ErrorBanner message={createProfile.errorMessage} />
          <Button
            label={t('profiles.submit')}
            isLoading={createProfile.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormProvider {...form}>
        <Card>
          <FormTextField
            control={form.control}
            name="name"
            label={t('profiles.name')}
            placeholder={t('profiles.namePlaceholder')}
            autoCapitalize="words"
          />
          <LedgerOptionFields />
          <View style={styles.languageRow}>
            <AppText variant="footnote" weight="medium" color="textMuted">
              {t('profiles.language')}
            </AppText>
            <LanguageControl variant="surface" style={styles.language} />
          </View>
        </Card>
        <Card>
          <NewPasswordFields label={t('profiles.newPassword', { minimum: MIN_PASSWORD_LENGTH })} />
          <Controller
            control={form.control}
            name="hasBiometrics"
            render={({ field }) => (
              <BiometricSwitchRow
                value={field.value}
                onValueChange={field.onChange}
                style={styles.biometricRow}
              />
            )}
          />
        </Card>
      </FormProvider>
      <PasswordWarning />
      {guardSheet}
    </StackScreenLayout>
  );
}

const styles = StyleSheet.create({
  languageRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  language: { width: '66%', maxWidth: 260 },
  biometricRow: { marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
});
