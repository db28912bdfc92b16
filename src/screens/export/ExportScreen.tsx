import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CategoryIcon } from '../../components/CategoryIcon';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import type { IconName } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { runAfterSheetDismissal } from '../../components/sheetPresentation';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import { useFormatters } from '../../contexts/FormattersContext';
import { useFiscalYears } from '../../contexts/LedgerContext';
import type { AccountColor } from '../../domain/accounts';
import { EXPORT_KINDS, type ExportKind } from '../../domain/reports/exportKinds';
import { LANGUAGES } from '../../domain/text';
import {
  useExport,
  type ExportDestination,
  type ExportRequest,
} from '../../hooks/reports/useExport';
import type { StackParams } from '../../navigation/routes';
import { spacing } from '../../theme';
import { OptionField } from '../shared/OptionField';
import { useSheet } from '../shared/useSheet';

const KIND_ICONS: Record<ExportKind, { icon: IconName; color: AccountColor }> = {
  journal: { icon: 'receipt', color: 'blue' },
  balanceSheet: { icon: 'pie-chart', color: 'violet' },
  profitAndLoss: { icon: 'stats-chart', color: 'green' },
  trialBalance: { icon: 'scale', color: 'orange' },
  hledger: { icon: 'code-slash', color: 'slate' },
};

export function ExportScreen({
  navigation,
  route,
}: NativeStackScreenProps<StackParams, 'Export'>): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const { fiscalYears, selectedYear } = useFiscalYears();
  const [kind, setKind] = useState<ExportKind>(route.params?.kind ?? 'journal');
  // Null is every year for the journal, and the selected year for a report.
  const [fiscalYearId, setFiscalYearId] = useState<number | null>(null);
  const [dialect, setDialect] = useState(language);
  const actions = useExport();
  const confirmation = useSheet<ExportDestination>();
  const destination = confirmation.subject ?? 'save';
  const reportYearId = fiscalYearId ?? selectedYear.id;
  const yearOptions = fiscalYears.map(({ id, label }) => ({ value: id, label })).reverse();
  const allYearsOption = { value: null, label: t('dataExport.allYears') };

  function buildRequest(): ExportRequest {
    if (kind === 'hledger') return { kind, language };
    if (kind === 'journal') return { kind, language, dialect, fiscalYearId };
    return { kind, language, dialect, fiscalYearId: reportYearId };
  }

  function handleConfirm(): void {
    confirmation.close();
    runAfterSheetDismissal(() => actions[destination].run(buildRequest()));
  }

  const footer = (
    <View style={styles.buttons}>
      <Button
        variant="secondary"
        icon="share-outline"
        label={t('dataExport.share')}
        isLoading={actions.share.isPending}
        isDisabled={actions.save.isPending}
        onPress={() => confirmation.open('share')}
        style={styles.button}
      />
      <Button
        icon="download-outline"
        label={t('common.save')}
        isLoading={actions.save.isPending}
        isDisabled={actions.share.isPending}
        onPress={() => confirmation.open('save')}
        style={styles.button}
      />
    </View>
  );

  return (
    <StackScreenLayout title={t('dataExport.title')} onBack={navigation.goBack} footer={footer}>
      <SectionHeader title={t('dataExport.content')} />
      <View role="radiogroup" aria-label={t('dataExport.content')}>
        <ListGroup>
          {EXPORT_KINDS.map((option) => (
            <ListRow
              key={option}
              title={t(`dataExport.kinds.${option}`)}
              subtitle={t(`dataExport.kindDescriptions.${option}`)}
              leading={<CategoryIcon {...KIND_ICONS[option]} />}
              isSelected={option === kind}
              onPress={() => setKind(option)}
            />
          ))}
        </ListGroup>
      </View>
      {kind !== 'hledger' && (
        <Card>
          <OptionField<number | null>
            label={t('dataExport.fiscalYear')}
            options={kind === 'journal' ? [allYearsOption, ...yearOptions] : yearOptions}
            value={kind === 'journal' ? fiscalYearId : reportYearId}
            onChange={setFiscalYearId}
          />
          <OptionField
            label={t('dataExport.dialect')}
            hint={t(`dataExport.dialectDescriptions.${dialect}`)}
            options={LANGUAGES.map((value) => ({
              value,
              label: t(`dataExport.dialects.${value}`),
              description: t(`dataExport.dialectDescriptions.${value}`),
            }))}
            value={dialect}
            onChange={setDialect}
          />
        </Card>
      )}
      <ConfirmSheet
        isVisible={confirmation.isVisible}
        onClose={confirmation.close}
        title={t('dataExport.confirmation.title')}
        message={t('dataExport.confirmation.message')}
        confirmLabel={t(`dataExport.confirmation.${destination}`)}
        onConfirm={handleConfirm}
      />
    </StackScreenLayout>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
