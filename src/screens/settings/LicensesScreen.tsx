import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { BottomSheet } from '../../components/BottomSheet';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import type { StackScreenProps } from '../../navigation/routes';
import { useSheet } from '../shared/useSheet';
import notices from './licenses.json';

/** `npm run licenses` writes licenses.json. */
export function LicensesScreen({ navigation }: StackScreenProps<'Licenses'>): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet<(typeof notices)[number]>();
  return (
    <StackScreenLayout title={t('settings.licenses.title')} onBack={navigation.goBack}>
      <Banner
        icon="heart"
        title={t('settings.licenses.thanks')}
        message={t('settings.licenses.message')}
      />
      <ListGroup dividerInset="text">
        {notices.map((notice) => (
          <ListRow
            key={notice.name}
            title={notice.name}
            subtitle={notice.license}
            onPress={() => sheet.open(notice)}
          />
        ))}
      </ListGroup>
      <BottomSheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        title={sheet.subject?.name ?? ''}
      >
        {sheet.subject?.text.split('\n\n').map((paragraph, index) => (
          <AppText key={index} selectable variant="footnote" color="textMuted">
            {paragraph}
          </AppText>
        ))}
      </BottomSheet>
    </StackScreenLayout>
  );
}
