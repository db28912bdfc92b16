import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryIcon } from '../../components/CategoryIcon';
import { ListGroup } from '../../components/ListGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { SwitchRow } from '../../components/Switch';
import { useProfile } from '../../hooks/session/useProfiles';
import { useUpdatePreferences } from '../../hooks/session/useProfileSettings';

export function PrivacySection(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const updatePreferences = useUpdatePreferences();
  return (
    <>
      <SectionHeader title={t('settings.sections.privacy')} />
      <ListGroup>
        <SwitchRow
          title={t('settings.hideAmounts.title')}
          subtitle={t('settings.hideAmounts.subtitle')}
          leading={<CategoryIcon icon="eye-off" color="violet" />}
          value={profile.hideAmounts}
          onValueChange={(hideAmounts) => updatePreferences.run({ hideAmounts })}
        />
        <SwitchRow
          title={t('settings.screenCapture.title')}
          subtitle={t('settings.screenCapture.subtitle')}
          leading={<CategoryIcon icon="phone-portrait" color="slate" />}
          value={profile.blockScreenCapture}
          onValueChange={(blockScreenCapture) => updatePreferences.run({ blockScreenCapture })}
        />
      </ListGroup>
    </>
  );
}
