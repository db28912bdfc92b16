import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';

export function PasswordWarning(): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      title={t('profiles.passwordWarning.title')}
      message={t('profiles.passwordWarning.message')}
    />
  );
}
