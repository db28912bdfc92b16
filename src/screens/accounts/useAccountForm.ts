import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { boolean, mixed, number, object, string } from 'yup';
import { useAccounts } from '../../contexts/LedgerContext';
import {
  findDefaultParentId,
  getAccountDefaults,
  type AccountPlacement,
} from '../../domain/accountDefaults';
import { MAX_ACCOUNT_CODE_LENGTH, MAX_ACCOUNT_NAME_LENGTH } from '../../domain/accountRules';
import type { AccountColor, AccountType, NamedAccount } from '../../domain/accounts';
import { useFieldSchemas } from '../shared/useFieldSchemas';

export interface AccountFormValues extends AccountPlacement {
  name: string;
  bankId: number | null;
}

export interface NewAccountSubject {
  type: AccountType;
  parentId?: number;
  name?: string;
}

interface AccountForm {
  form: UseFormReturn<AccountFormValues>;
  /** Moves a new account, and updates the defaults that the user has not changed. */
  moveNewAccount(type: AccountType, parentId?: number | null): void;
}

export function useAccountForm(subject: NamedAccount | NewAccountSubject): AccountForm {
  const { accounts } = useAccounts();
  const { requiredText } = useFieldSchemas();
  const schema = object({
    name: requiredText(MAX_ACCOUNT_NAME_LENGTH),
    code: requiredText(MAX_ACCOUNT_CODE_LENGTH),
    type: mixed<AccountType>().required(),
    parentId: number().nullable().defined(),
    bankId: number().nullable().defined(),
    isCash: boolean().required(),
    icon: string().required(),
    color: mixed<AccountColor>().required(),
  });

  const getDefaults = (
    type: AccountType,
    parentId = findDefaultParentId(accounts, type),
  ): AccountPlacement => getAccountDefaults(accounts, type, parentId);

  const form = useForm<AccountFormValues>({
    resolver: yupResolver(schema, { stripUnknown: true }),
    defaultValues:
      'id' in subject
        ? subject
        : {
            ...getDefaults(subject.type, subject.parentId),
            name: subject.name ?? '',
            bankId: null,
          },
  });

  function moveNewAccount(type: AccountType, parentId?: number | null): void {
    const values = form.getValues();
    const previousDefaults = getDefaults(values.type, values.parentId);
    const defaults = getDefaults(type, parentId);
    for (const name of ['code', 'icon', 'color'] as const) {
      if (values[name] === previousDefaults[name]) form.setValue(name, defaults[name]);
    }
    for (const name of ['type', 'parentId', 'isCash'] as const) form.setValue(name, defaults[name]);
  }

  return { form, moveNewAccount };
}
