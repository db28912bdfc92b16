import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import { useFormatters } from '../../contexts/FormattersContext';
import { useAccounts, useFiscalYears } from '../../contexts/LedgerContext';
import { isCategoryAccount } from '../../domain/accounts';
import { isImplausibleDate } from '../../domain/dates';
import { isDateLocked } from '../../domain/fiscalYears';
import { findAccount } from '../../domain/journal/categories';
import { getFormLines } from '../../domain/journal/entryForm';
import { findBalancingChange, parseLines, sumLineValues } from '../../domain/journal/lineValues';
import { collapseWhitespace } from '../../domain/text';
import { useSaveEntry } from '../../hooks/journal/useEntries';
import { useToday } from '../../hooks/useToday';
import { ErrorBanner } from '../shared/ErrorBanner';
import { useFormGuard } from '../shared/useFormGuard';
import { useSheet } from '../shared/useSheet';
import { CategoryCard } from './CategoryCard';
import { DeleteEntryButton } from './DeleteEntryButton';
import { DetailsCard } from './DetailsCard';
import { DuplicateButton } from './DuplicateButton';
import { LinesCard } from './LinesCard';
import { LineTotals } from './LineTotals';
import { SimpleHero } from './SimpleHero';
import { SimpleSides } from './SimpleSides';
import { UnbalancedBanner } from './UnbalancedBanner';
import { useEntryForm, type EntryFormSource } from './useEntryForm';

export function EntryForm(source: EntryFormSource): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currency, formatDate } = useFormatters();
  const { accountsById } = useAccounts();
  const { lockedThroughDate, selectYearOfDate } = useFiscalYears();
  const today = useToday();
  const { editedEntry, sourceEntry, defaults } = source;
  const controls = useEntryForm(source);
  const { form, values, switchMode } = controls;
  const { guardSheet, leave } = useFormGuard(form);
  const save = useSaveEntry(editedEntry?.id);
  const dateSheet = useSheet();

  const { date } = values;
  const isSimple = values.mode === 'simple';
  const lines = getFormLines(values);
  const balancingChange = findBalancingChange(lines, currency.exponent);
  const isLocked = isDateLocked(date, lockedThroughDate);
  const accounts = lines.flatMap(({ accountId }) => findAccount(accountsById, accountId) ?? []);
  const defaultDescription =
    accounts.find(isCategoryAccount)?.name ??
    (accounts.length > 1 ? t('entryEditor.kinds.transfer') : '');

  function saveEntry(): void {
    dateSheet.close();
    const description = collapseWhitespace(values.description) || defaultDescription;
    save.run({ date, description, lines: parseLines(lines, currency.exponent) }, () => {
      selectYearOfDate(date);
      leave();
    });
  }

  const needsDateConfirmation = date !== editedEntry?.date && isImplausibleDate(date, today);
  const submit = form.handleSubmit(() => (needsDateConfirmation ? dateSheet.open() : saveEntry()));

  return (
    <StackScreenLayout
      title={t(editedEntry ? 'entryEditor.editTitle' : 'entryEditor.newTitle')}
      backIcon="close"
      onBack={navigation.goBack}
      action={
        <>
          <Button
            variant="header"
            icon={isSimple ? 'list' : 'grid-outline'}
            label={t(isSimple ? 'entryEditor.linesMode' : 'entryEditor.simpleMode')}
            isDisabled={!switchMode}
            onPress={() => switchMode?.()}
          />
          {editedEntry && <DeleteEntryButton entryId={editedEntry.id} onDeleted={leave} />}
        </>
      }
      hero={
        isSimple ? (
          <SimpleHero controls={controls} hasAutoFocus={!sourceEntry} />
        ) : (
          <LineTotals {...sumLineValues(lines, currency.exponent)} />
        )
      }
      footer={
        <>
          <ErrorBanner message={save.errorMessage} />
          <Button
            label={t('entryEditor.save')}
            isDisabled={isLocked || balancingChange !== null}
            isLoading={save.isPending}
            onPress={() => void submit()}
          />
        </>
      }
    >
      <DetailsCard controls={controls} defaultDescription={defaultDescription} />
      {isLocked && lockedThroughDate && (
        <Banner
          tone="error"
          icon="lock-closed"
          title={t('entryEditor.lockedDate.title')}
          message={t('entryEditor.lockedDate.message', {
            date: formatDate(lockedThroughDate, 'long'),
          })}
        />
      )}
      {isSimple ? (
        <>
          <CategoryCard controls={controls} categoryIds={defaults.categoryIds} />
          <SimpleSides simple={values.simple} />
        </>
      ) : (
        <LinesCard controls={controls} />
      )}
      {balancingChange && (
        <UnbalancedBanner controls={controls} balancingChange={balancingChange} />
      )}
      {editedEntry && <DuplicateButton entryId={editedEntry.id} />}

      <ConfirmSheet
        isVisible={dateSheet.isVisible}
        onClose={dateSheet.close}
        title={t('entryEditor.implausibleDate.title')}
        message={t(`entryEditor.implausibleDate.${date < today ? 'past' : 'future'}`, {
          date: formatDate(date, 'long'),
        })}
        confirmLabel={t('entryEditor.implausibleDate.confirm')}
        cancelLabel={t('entryEditor.implausibleDate.cancel')}
        onConfirm={saveEntry}
      />
      {guardSheet}
    </StackScreenLayout>
  );
}
