import type { ComponentProps, ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { AccountField } from './AccountField';

interface FormAccountFieldProps<Values extends FieldValues> extends Omit<
  ComponentProps<typeof AccountField>,
  'value' | 'onChange' | 'error'
> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

export function FormAccountField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: FormAccountFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <AccountField
      {...fieldProps}
      value={field.value ?? null}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
