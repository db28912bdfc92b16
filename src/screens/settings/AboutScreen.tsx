import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CategoryIcon } from '../../components/CategoryIcon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Logo } from '../../components/Logo';
import { SectionHeader } from '../../components/SectionHeader';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import { usePlatform } from '../../contexts/SessionContext';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';

const PRIVACY_POINTS = [
  { key: 'offline', icon: 'cloud-offline', color: 'blue' },
  { key: 'encrypted', icon: 'lock-closed', color: 'green' },
  { key: 'noTracking', icon: 'eye-off', color: 'violet' },
  { key: 'exports', icon: 'share', color: 'orange' },
] as const;

export function AboutScreen({ navigation }: StackScreenProps<'About'>): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = usePlatform();
  const hero = (
    <View style={styles.hero}>
      <Logo size={72} />
      <AppText variant="title1" color="onHeader" style={styles.name}>
        Foyer
      </AppText>
      <AppText color="onHeaderMuted">{t('settings.about.version', { appVersion })}</AppText>
    </View>
  );

  return (
    <StackScreenLayout title={t('settings.about.title')} onBack={navigation.goBack} hero={hero}>
      <SectionHeader title={t('settings.about.privacy')} />
      <ListGroup>
        {PRIVACY_POINTS.map(({ key, icon, color }) => (
          <ListRow
            key={key}
            title={t(`settings.about.${key}.title`)}
            subtitle={t(`settings.about.${key}.message`)}
            leading={<CategoryIcon icon={icon} color={color} />}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <ListRow
          title={t('settings.licenses.title')}
          leading={<CategoryIcon icon="code-slash" color="slate" />}
          onPress={() => navigation.navigate('Licenses')}
        />
      </ListGroup>
    </StackScreenLayout>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.xs },
  name: { marginTop: spacing.sm },
});
