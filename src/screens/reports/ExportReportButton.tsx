import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import type { ReportKind } from '../../domain/reports/exportKinds';

export function ExportReportButton({ kind }: { kind: ReportKind }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="text"
      icon="share-outline"
      label={t('reports.export')}
      onPress={() => navigation.navigate('Export', { kind })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center' },
});
