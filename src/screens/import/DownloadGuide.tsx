import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useTheme } from '../../contexts/ThemeContext';
import { radii, sizes } from '../../theme';

const GUIDE_STEPS = ['open', 'export', 'format'] as const;

export function DownloadGuide(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <>
      <SectionHeader title={t('imports.guide.title')} />
      <ListGroup>
        {GUIDE_STEPS.map((step, index) => (
          <ListRow
            key={step}
            title={t(`imports.guide.${step}`)}
            subtitle={t(`imports.guide.${step}Hint`)}
            leading={
              <View style={[styles.number, { backgroundColor: colors.primaryTint }]}>
                <AppText weight="semibold" color="primaryText">
                  {index + 1}
                </AppText>
              </View>
            }
          />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  number: {
    width: sizes.categoryIcon,
    height: sizes.categoryIcon,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
