import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CategoryIcon } from '../../components/CategoryIcon';
import { ListRow } from '../../components/ListRow';
import { useClassifiableCount } from '../../hooks/dashboard/useDashboard';
import { useLayout } from '../../theme';
import { useCellStyle } from './DashboardRow';

export function ClassifyPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isNarrow } = useLayout();
  const count = useClassifiableCount();
  const cellStyle = useCellStyle('side');
  if (count === 0) return null;

  return (
    <Card isPadded={false} style={[styles.card, cellStyle]}>
      <ListRow
        title={t('dashboard.classify.title', { count })}
        subtitle={t('dashboard.classify.subtitle', { count })}
        leading={!isNarrow && <CategoryIcon icon="pricetags" color="amber" />}
        action={
          <Button
            isCompact
            label={t('dashboard.classify.action')}
            onPress={() => navigation.navigate('Classify')}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'center' },
});
