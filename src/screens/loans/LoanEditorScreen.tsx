import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { FormAmountField } from '../../components/FormAmountField';
import { FormTextField } from '../../components/FormTextField';
import { useFormatters } from '../../contexts/FormattersContext';
import { addMonths } from '../../domain/dates';
import { KIND_APPEARANCES } from '../../domain/fixedAssets/fixedAssets';
import { parseTermMonths, type Loan } from '../../domain/loans/loans';
import { useSaveLoan } from '../../hooks/loans/useLoanMutations';
import { useLoanStatuses } from '../../hooks/loans/useLoanQueries';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing, useLayout } from '../../theme';
import { Footnote } from '../shared/Footnote';
import { FormDateField } from '../shared/FormDateField';
import { useFormGuard } from '../shared/useFormGuard';
import { useSheet } from '../shared/useSheet';
import { LinkedAccountField, PaymentAccountField } from '../wealth/AccountFields';
import { EditorLayout } from '../wealth/EditorLayout';
import { KindField } from '../wealth/KindField';
import { PendingScreen } from '../wealth/PendingScreen';
import { LoanDeletionSheet } from './LoanDeletionSheet';
import { LoanPreview } from './LoanPreview';
import { useLoanForm } from './useLoanForm';
import { useLoanFormatters } from './useLoanFormatters';

export function LoanEditorScreen({ route }: StackScreenProps<'LoanEditor'>): ReactElement {
  const { t } = useTranslation();
  const query = useLoanStatuses();
  const loanId = route.params?.loanId;
  const loan = query.data?.find((status) => status.loan.id === loanId)?.loan;
  if (loanId !== undefined && !loan) {
    return <PendingScreen query={query} notFoundMessage={t('errors.loanNotFound')} />;
  }
  return <LoanEditor loan={loan} />;
}

function LoanEditor({ loan }: { loan: Loan | undefined }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isNarrow } = useLayout();
  const { formatDate } = useFormatters();
  const { formatTerm } = useLoanFormatters();
  const { form, terms, insuranceCents } = useLoanForm(loan);
  const { guardSheet, leave } = useFormGuard(form);
  const saveLoan = useSaveLoan(loan?.id);
  const deletionSheet = useSheet();
  const { control, formState } = form;
  const isLocked = loan?.isLocked ?? false;
  const hasNewAppearance = !loan || formState.dirtyFields.purpose;
  const termMonths = parseTermMonths(form.watch('term'));

  const submitForm = form.handleSubmit(({ name, purpose, payingAccountId, accountId }) => {
    if (!terms || payingAccountId === null) return;
    const appearance = hasNewAppearance ? KIND_APPEARANCES[purpose] : undefined;
    const input = { ...terms, name, insuranceCents, payingAccountId, accountId, appearance };
    saveLoan.run(input, () => leave());
  });

  return (
    <EditorLayout
      title={t(loan ? 'loans.editor.editTitle' : 'loans.editor.newTitle')}
      hero={
        <LoanPreview
          schedule={terms && { ...terms, revisions: loan?.revisions }}
          insuranceCents={insuranceCents}
        />
      }
      saveAction={saveLoan}
      onSave={submitForm}
      deleteLabel={t('loans.editor.delete')}
      onDelete={loan && deletionSheet.open}
    >
      {isLocked && <Banner icon="lock-closed" message={t('loans.editor.lockedNote')} />}
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={t('common.name')}
          placeholder={t('loans.editor.namePlaceholder')}
        />
        <FormAmountField
          control={control}
          name="principal"
          label={t('loans.editor.principal')}
          isDisabled={isLocked}
        />
        <View style={[styles.pair, !isNarrow && styles.row]}>
          <FormTextField
            control={control}
            name="rate"
            label={t('loans.annualRate')}
            inputMode="decimal"
            suffix="%"
            isDisabled={isLocked}
            style={!isNarrow && styles.half}
          />
          <FormTextField
            control={control}
            name="term"
            label={t('loans.editor.term')}
            inputMode="numeric"
            hint={termMonths !== null && termMonths >= 12 ? formatTerm(termMonths) : undefined}
            isDisabled={isLocked}
            style={!isNarrow && styles.half}
          />
        </View>
        <FormDateField
          control={control}
          name="startDate"
          label={t('loans.editor.startDate')}
          hint={t('loans.editor.firstPayment', {
            date: formatDate(addMonths(form.watch('startDate'), 1), 'long'),
          })}
          isDisabled={isLocked}
        />
        <FormAmountField
          control={control}
          name="insurance"
          label={t('loans.editor.insurance')}
          hint={t('loans.editor.insuranceHint')}
        />
      </Card>
      <Card>
        <KindField control={control} name="purpose" label={t('loans.editor.purpose')} />
        <PaymentAccountField
          control={control}
          name="payingAccountId"
          label={t('loans.editor.payingAccount')}
        />
        <LinkedAccountField
          control={control}
          name="accountId"
          type="liability"
          isDisabled={loan !== undefined}
        />
      </Card>
      {!isLocked && <Footnote text={t(`loans.editor.${loan ? 'editNote' : 'creationNote'}`)} />}
      {guardSheet}
      {loan && (
        <LoanDeletionSheet
          loan={loan}
          isVisible={deletionSheet.isVisible}
          onClose={deletionSheet.close}
          onDeleted={() => leave(() => navigation.navigate('Tabs', undefined, { pop: true }))}
        />
      )}
    </EditorLayout>
  );
}

const styles = StyleSheet.create({
  pair: { gap: spacing.md },
  row: { flexDirection: 'row' },
  half: { flex: 1 },
});
