import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch, type FieldErrors, type UseFormReturn } from 'react-hook-form';
import { useFormatters } from '../../contexts/FormattersContext';
import { useAccounts } from '../../contexts/LedgerContext';
import type { Entry } from '../../domain/entries';
import { findAccount } from '../../domain/journal/categories';
import type { EntryDefaults } from '../../domain/journal/entryDefaults';
import {
  applyCategoryKind,
  buildFormValues,
  changeSimpleKind,
  clearTransitAccount,
  convertLinesToSimple,
  convertSimpleToLines,
  EMPTY_SIMPLE_VALUES,
  getFormLines,
  type EntryFormValues,
  type SimpleKind,
  type SimpleValues,
} from '../../domain/journal/entryForm';
import { useToday } from '../../hooks/useToday';
import { useEntrySchema } from './useEntrySchema';

export interface EntryFormSource {
  /** The entry that is edited or duplicated. */
  sourceEntry: Entry | null;
  editedEntry: Entry | null;
  defaults: EntryDefaults;
  initialMode: 'lines' | undefined;
}

export interface EntryFormControls {
  form: UseFormReturn<EntryFormValues>;
  values: EntryFormValues;
  errors: FieldErrors<EntryFormValues>;
  change(changes: Partial<EntryFormValues>): void;
  changeSimple(changes: Partial<SimpleValues>): void;
  changeKind(kind: SimpleKind): void;
  /** Undefined while the lines do not fit the simple mode. */
  switchMode: (() => void) | undefined;
  applySuggestion(entry: Entry): void;
}

export function useEntryForm({
  sourceEntry,
  editedEntry,
  defaults,
  initialMode,
}: EntryFormSource): EntryFormControls {
  const { accountsById } = useAccounts();
  const {
    currency: { exponent },
    formatAmountInput,
  } = useFormatters();
  const today = useToday();
  const convertEntry = (entry: Entry): EntryFormValues =>
    buildFormValues(entry, accountsById, { exponent, formatAmountInput });

  function buildInitialValues(): EntryFormValues {
    const date = editedEntry?.date ?? today;
    const simple = { ...EMPTY_SIMPLE_VALUES, accountId: defaults.accountIds.expense };
    const values: EntryFormValues = sourceEntry
      ? { ...convertEntry(sourceEntry), date }
      : { mode: 'simple', date, description: '', simple, lines: convertSimpleToLines(simple) };
    const startValues = editedEntry ? values : clearTransitAccount(values, accountsById);
    return { ...startValues, mode: initialMode ?? values.mode };
  }

  const form = useForm<EntryFormValues>({
    defaultValues: buildInitialValues(),
    resolver: yupResolver(useEntrySchema()),
  });
  const { errors, isDirty, isSubmitted } = form.formState;
  const storedValues = useWatch({ control: form.control }) as EntryFormValues;
  const values = { ...storedValues, simple: applyCategoryKind(storedValues.simple, accountsById) };
  const { simple } = values;

  function change(changes: Partial<EntryFormValues>): void {
    for (const name of Object.keys(changes) as (keyof EntryFormValues)[]) {
      form.setValue(name, changes[name] ?? values[name], { shouldDirty: true });
    }
    if (isSubmitted) void form.trigger();
  }

  /** For a change that is no reason to ask before leaving, while nothing is typed. */
  function changeView(changes: Partial<EntryFormValues>): void {
    if (isDirty) change(changes);
    else form.reset({ ...values, ...changes });
  }

  function changeSimple(changes: Partial<SimpleValues>): void {
    const nextSimple = { ...simple, ...changes };
    // A description that only named the old category would now be wrong.
    const isDescriptionStale =
      nextSimple.counterAccountId !== simple.counterAccountId &&
      values.description === findAccount(accountsById, simple.counterAccountId)?.name;
    change({ simple: nextSimple, description: isDescriptionStale ? '' : values.description });
  }

  function changeKind(kind: SimpleKind): void {
    const nextSimple = changeSimpleKind(simple, kind, accountsById);
    if (sourceEntry) return changeSimple(nextSimple);
    const hasDefaultAccount = simple.accountId === defaults.accountIds[simple.kind];
    const accountId = hasDefaultAccount ? defaults.accountIds[kind] : simple.accountId;
    const isInflow = kind === 'income';
    changeView({ simple: { ...nextSimple, accountId, isInflow } });
  }

  function getModeSwitch(): (() => void) | undefined {
    if (values.mode === 'simple') {
      return () => changeView({ mode: 'lines', lines: getFormLines(values) });
    }
    const nextSimple = convertLinesToSimple(values.lines, simple, accountsById, exponent);
    return nextSimple ? () => changeView({ mode: 'simple', simple: nextSimple }) : undefined;
  }

  /** A new entry without a category also takes the accounts of `entry`. */
  function applySuggestion(entry: Entry): void {
    const { mode, description, simple: suggested } = convertEntry(entry);
    const hasUsableAccounts = entry.lines.every(({ accountId }) => {
      const account = accountsById.get(accountId);
      return account?.isArchived === false && account.role === null;
    });
    const takesAccounts =
      !sourceEntry && simple.counterAccountId === null && mode === 'simple' && hasUsableAccounts;
    change({
      description,
      simple: takesAccounts ? { ...suggested, amount: simple.amount } : simple,
    });
  }

  return {
    form,
    values,
    errors,
    change,
    changeSimple,
    changeKind,
    switchMode: getModeSwitch(),
    applySuggestion,
  };
}
