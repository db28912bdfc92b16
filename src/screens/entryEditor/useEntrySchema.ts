import { useTranslation } from 'react-i18next';
import { array, boolean, mixed, number, object, string, type ObjectSchema } from 'yup';
import { SIMPLE_KINDS, type EntryFormValues } from '../../domain/journal/entryForm';
import { isBlankLine, type LineValues } from '../../domain/journal/lineValues';
import { useFieldSchemas } from '../shared/useFieldSchemas';

/** Validates the fields of the current mode. The editor checks the balance as the user types. */
export function useEntrySchema(): ObjectSchema<EntryFormValues> {
  const { t } = useTranslation();
  const fields = useFieldSchemas();
  const accountId = number().nullable().defined();
  const chooseAccount = t('entryEditor.chooseAccount');

  const simple = object({
    kind: string().oneOf(SIMPLE_KINDS).defined(),
    isInflow: boolean().defined(),
    amount: fields.amount(),
    accountId: accountId.required(chooseAccount),
    counterAccountId: accountId.test((id, { parent, createError }) => {
      if (id === null) {
        const isTransfer = parent.kind === 'transfer';
        return createError({
          message: isTransfer ? chooseAccount : t('entryEditor.chooseCategory'),
        });
      }
      return (
        id !== parent.accountId || createError({ message: t('entryEditor.validation.sameAccount') })
      );
    }),
  });

  // A blank line is left out of the entry.
  const line = object({
    accountId: accountId.test(
      'account',
      chooseAccount,
      (id, { parent }) => id !== null || isBlankLine(parent),
    ),
    debit: fields
      .amount({ isOptional: true })
      .test(
        'side',
        t('entryEditor.validation.lineAmount'),
        (debit, { parent }) => (debit + parent.credit).trim() !== '' || isBlankLine(parent),
      ),
    credit: fields.amount({ isOptional: true }),
  });
  const lines = array(line).test(
    'count',
    t('entryEditor.validation.lineCount'),
    (values: LineValues[] = []) => !values.every(isBlankLine),
  );

  return object({
    mode: string().oneOf(['simple', 'lines']).defined(),
    date: string().defined(),
    description: string().defined(),
    simple: simple.when('mode', { is: 'lines', then: () => mixed() }),
    lines: lines.defined().when('mode', { is: 'simple', then: () => mixed() }),
  });
}
