import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { mixed, number, object, string } from 'yup';
import { useFormatters } from '../../contexts/FormattersContext';
import { useAccounts } from '../../contexts/LedgerContext';
import { MAX_ACCOUNT_NAME_LENGTH } from '../../domain/accountRules';
import type { IsoDate } from '../../domain/dates';
import { findKindOfIcon, type FixedAssetKind } from '../../domain/fixedAssets/fixedAssets';
import { findDefaultPaymentAccountId } from '../../domain/linkedAccounts/linkedAccounts';
import { parseRatePct, parseTermMonths, type Loan } from '../../domain/loans/loans';
import type { LoanTerms } from '../../domain/loans/loanSchedule';
import { useToday } from '../../hooks/useToday';
import { useFieldSchemas } from '../shared/useFieldSchemas';
import { useLoanFormatters } from './useLoanFormatters';
import { useRateSchema } from './useRateSchema';

export interface LoanFormValues {
  name: string;
  purpose: FixedAssetKind;
  principal: string;
  rate: string;
  term: string;
  startDate: IsoDate;
  insurance: string;
  payingAccountId: number | null;
  accountId: number | null;
}

interface LoanForm {
  form: UseFormReturn<LoanFormValues>;
  /** The terms as typed so far; null until they are all valid. */
  terms: LoanTerms | null;
  insuranceCents: number;
}

export function useLoanForm(loan: Loan | undefined): LoanForm {
  const { t } = useTranslation();
  const { requiredText, amount, toCents } = useFieldSchemas();
  const schema = object({
    name: requiredText(MAX_ACCOUNT_NAME_LENGTH),
    purpose: mixed<FixedAssetKind>().required(),
    principal: amount(),
    rate: useRateSchema(),
    term: string()
      .defined()
      .test('term', t('loans.editor.termError'), (text) => parseTermMonths(text) !== null),
    startDate: string().required(),
    insurance: amount({ isOptional: true, minimumCents: 0 }),
    payingAccountId: number()
      .nullable()
      .defined()
      .test('account', t('errors.paymentAccountInvalid'), (id) => id !== null),
    accountId: number().nullable().defined(),
  });
  const form = useForm<LoanFormValues>({
    resolver: yupResolver(schema),
    defaultValues: useDefaultValues(loan),
    mode: 'onTouched',
  });

  const [principal, rate, term, startDate, insurance] = useWatch({
    control: form.control,
    name: ['principal', 'rate', 'term', 'startDate', 'insurance'],
  });
  const principalCents = toCents(principal);
  const annualRatePct = parseRatePct(rate);
  const termMonths = parseTermMonths(term);
  const isComplete = principalCents > 0 && annualRatePct !== null && termMonths !== null;
  return {
    form,
    terms: isComplete ? { principalCents, annualRatePct, termMonths, startDate } : null,
    insuranceCents: Math.max(toCents(insurance), 0),
  };
}

function useDefaultValues(loan: Loan | undefined): LoanFormValues {
  const today = useToday();
  const { accounts, accountsById } = useAccounts();
  const { formatAmountInput } = useFormatters();
  const { formatRateInput } = useLoanFormatters();
  if (!loan) {
    return {
      name: '',
      purpose: 'housing',
      principal: '',
      rate: '',
      term: '',
      startDate: today,
      insurance: '',
      payingAccountId: findDefaultPaymentAccountId(accounts),
      accountId: null,
    };
  }
  return {
    name: loan.name,
    purpose: findKindOfIcon(accountsById.get(loan.accountId)?.icon),
    principal: formatAmountInput(loan.principalCents),
    rate: formatRateInput(loan.annualRatePct),
    term: String(loan.termMonths),
    startDate: loan.startDate,
    insurance: loan.insuranceCents === 0 ? '' : formatAmountInput(loan.insuranceCents),
    payingAccountId: loan.payingAccountId,
    accountId: loan.accountId,
  };
}
