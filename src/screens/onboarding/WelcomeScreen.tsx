import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CategoryIcon } from '../../components/CategoryIcon';
import { ListRow } from '../../components/ListRow';
import { ScreenLayout } from '../../components/ScreenLayout';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing, useLayout } from '../../theme';
import { BrandMark } from '../shared/BrandMark';
import { LanguageControl } from './LanguageControl';
import { WelcomeIllustration } from './WelcomeIllustration';

const BENEFITS = [
  { key: 'encrypted', icon: 'lock-closed', color: 'blue' },
  { key: 'anyBank', icon: 'download', color: 'teal' },
  { key: 'fullPicture', icon: 'stats-chart', color: 'violet' },
] as const;
const MAX_ILLUSTRATION_FONT_SCALE = 1.15;

export function WelcomeScreen({ navigation }: StackScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const { isNarrow, fontScale } = useLayout();
  // Without the room for both, the benefits matter more than the picture.
  const hasIllustration = !isNarrow && fontScale <= MAX_ILLUSTRATION_FONT_SCALE;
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
        <View style={styles.column}>
          {hasIllustration && <WelcomeIllustration />}
          <AppText role="heading" variant="title1" color="onHeader" style={styles.headline}>
            {t('profiles.welcome.headline')}
            {isNarrow ? ' ' : '\n'}
            <AppText variant="title1" color="onHeaderAccent">
              {t('profiles.welcome.headlineAccent')}
            </AppText>
          </AppText>
        </View>
      }
      footer={
        <View style={styles.column}>
          <Button
            label={t('profiles.create')}
            onPress={() => navigation.navigate('CreateProfile')}
          />
          <Button
            variant="secondary"
            label={t('backup.restore.title')}
            onPress={() => navigation.navigate('Restore')}
          />
        </View>
      }
    >
      <View style={styles.column}>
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
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  topBar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  language: { width: 104 },
  column: { width: '100%', maxWidth: 420, alignSelf: 'center', gap: spacing.sm },
  headline: { marginTop: spacing.lg, marginHorizontal: spacing.xs },
  benefits: { marginHorizontal: -spacing.md },
});
