import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useTheme } from '../../contexts/ThemeContext';
import type { BackupSummary, LedgerSummary } from '../../domain/backups';
import { useProfile } from '../../hooks/session/useProfiles';
import { radii, spacing } from '../../theme';
import { SUMMARY_FIELDS, useSummaryValues } from './useSummaryValues';

export function SummaryComparison({
  current,
  backup,
}: {
  current: LedgerSummary;
  backup: BackupSummary;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const currentValues = { ...useSummaryValues(current), name: useProfile().name };
  const backupValues = { ...useSummaryValues(backup), name: backup.profileName };
  const [currentTitle, backupTitle] = [t('backup.replace.current'), t('backup.replace.backup')];

  return (
    <View style={[styles.table, { backgroundColor: colors.surfaceMuted }]}>
      <View aria-hidden style={styles.row}>
        <View style={styles.cell} />
        {[currentTitle, backupTitle].map((title) => (
          <AppText
            key={title}
            variant="caption"
            weight="semibold"
            color="textMuted"
            align="right"
            style={styles.cell}
          >
            {title}
          </AppText>
        ))}
      </View>
      {(['name', ...SUMMARY_FIELDS] as const).map((field) => {
        const label = t(`backup.summary.${field}`);
        const values = [currentValues[field], backupValues[field]];
        return (
          <View
            key={field}
            accessible
            role="group"
            aria-label={`${label}, ${currentTitle} ${values[0]}, ${backupTitle} ${values[1]}`}
            style={styles.row}
          >
            <AppText variant="footnote" color="textMuted" style={styles.cell}>
              {label}
            </AppText>
            {values.map((value, index) => (
              <AppText
                key={index}
                variant="footnote"
                weight={values[0] === values[1] ? 'regular' : 'bold'}
                align="right"
                style={styles.cell}
              >
                {value}
              </AppText>
            ))}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: spacing.sm, padding: 14, borderRadius: radii.banner },
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1 },
});
