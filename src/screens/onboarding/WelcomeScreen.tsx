import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CategoryIcon } from '../../components/CategoryIcon';
import { ListRow } from '../../components/ListRow';
import { ScreenLayout } from '../../components/ScreenLayout';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { BrandMark } from '../shared/BrandMark';
import { LanguageControl } from './LanguageControl';
import { WelcomeIllustration } from './WelcomeIllustration';

const BENEFITS = [
  { key: 'encrypted', icon: 'lock-closed', color: 'blue' },
  { key: 'anyBank', icon: 'download', color: 'teal' },
  { key: 'fullPicture', icon: 'stats-chart', color: 'violet' },
] as const;

export function WelcomeScreen({ navigation }: StackScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenLayout
      sheetColor="surface"
      topBar={
        <View style={styles.topBar}>
          <BrandMark />
          <LanguageControl variant="header" style={styles.language} />
        </View>
      }
      hero={
        <>
          <WelcomeIllustration />
          <AppText role="heading" variant="title1" color="onHeader" style={styles.headline}>
            {t('profiles.welcome.headline')}
            {'\n'}
            <AppText variant="title1" color="onHeaderAccent">
              {t('profiles.welcome.headlineAccent')}
            </AppText>
          </AppText>
        </>
      }
      footer={
        <>
          <Button
            label={t('profiles.create')}
            onPress={() => navigation.navigate('CreateProfile')}
          />
          <Button
            variant="secondary"
            label={t('backup.restore.title')}
            onPress={() => navigation.navigate('Restore')}
          />
        </>
      }
    >
      <View style={styles.benefits}>
        {BENEFITS.map(({ key, icon, color }) => (
          <ListRow
            key={key}
            title={t(`profiles.welcome.${key}.title`)}
            subtitle={t(`profiles.welcome.${key}.subtitle`)}
            leading={<CategoryIcon icon={icon} color={color} />}
          />
        ))}
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  topBar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  language: { width: 104 },
  headline: { marginTop: spacing.md, marginHorizontal: spacing.xs },
  benefits: { marginHorizontal: -spacing.md },
});
