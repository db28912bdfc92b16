import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '../../components/Field';
import { SegmentedControl } from '../../components/SegmentedControl';
import { FIXED_ASSET_KINDS } from '../../domain/fixedAssets/fixedAssets';

interface KindFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
}

/** Housing, vehicle or other: the type of an asset, or what a loan is for. */
export function KindField<Values extends FieldValues>({
  label,
  ...controller
}: KindFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { field } = useController(controller);
  return (
    <Field label={label}>
      <SegmentedControl<string>
        accessibilityLabel={label}
        value={field.value}
        onChange={field.onChange}
        options={FIXED_ASSET_KINDS.map((value) => ({ value, label: t(`assets.kinds.${value}`) }))}
      />
    </Field>
  );
}
