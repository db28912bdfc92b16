import { useTranslation } from 'react-i18next';
import { ref, string, type StringSchema } from 'yup';
import { MIN_PASSWORD_LENGTH } from '../../domain/profiles';

export interface NewPasswordValues {
  password: string;
  confirmation: string;
}

/** The rules of a new password, to spread into a form's schema. */
export function useNewPasswordSchemas(): Record<keyof NewPasswordValues, StringSchema<string>> {
  const { t } = useTranslation();
  const minimum = MIN_PASSWORD_LENGTH;
  return {
    password: string().defined().min(minimum, t('profiles.passwordTooShort', { minimum })),
    confirmation: string()
      .defined()
      .oneOf([ref('password')], t('profiles.passwordMismatch')),
  };
}
