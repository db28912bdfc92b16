import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { useFiscalYears } from '../../contexts/LedgerContext';
import { useUndoHistory } from '../../hooks/ledger/useUndoHistory';
import { spacing, useLayout } from '../../theme';
import { useTourTarget } from '../tour/tourTargets';

export const JournalTitleBar = memo(function JournalTitleBar(): ReactElement {
  const { t } = useTranslation();
  const importRef = useTourTarget('import');
  const navigation = useNavigation();
  const { isNarrow } = useLayout();
  const { canUndo, canRedo, undo, redo } = useUndoHistory();
  const { isLocked } = useFiscalYears().selectedYear;

  return (
    <View style={styles.bar}>
      <AppText
        role="heading"
        variant={isNarrow ? 'title2' : 'title1'}
        color="onHeader"
        style={styles.title}
      >
        {t('journal.title')}
      </AppText>
      <IconButton
        variant="header"
        icon="arrow-undo"
        accessibilityLabel={t('undo.undo')}
        isDisabled={!canUndo}
        onPress={undo}
      />
      <IconButton
        variant="header"
        icon="arrow-redo"
        accessibilityLabel={t('undo.redo')}
        isDisabled={!canRedo}
        onPress={redo}
      />
      <Button
        ref={importRef}
        isCompact
        isOnHeader
        icon={isNarrow ? undefined : 'download-outline'}
        label={t('journal.import')}
        isDisabled={isLocked}
        onPress={() => navigation.navigate('Import')}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  title: { flexGrow: 1, paddingLeft: spacing.xs },
});
