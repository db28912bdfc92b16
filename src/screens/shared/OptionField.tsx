import { useState, type ReactElement, type ReactNode } from 'react';
import type { FieldProps } from '../../components/Field';
import { OptionSheet, type SheetOption } from '../../components/OptionSheet';
import { SelectField } from '../../components/SelectField';

interface OptionFieldProps<Value> extends FieldProps {
  options: readonly SheetOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  isSearchable?: boolean;
  isDisabled?: boolean;
  sheetFooter?: ReactNode;
}

/** A field that opens a sheet of choices. */
export function OptionField<Value extends string | number | null>({
  options,
  value,
  onChange,
  isSearchable,
  sheetFooter,
  ...fieldProps
}: OptionFieldProps<Value>): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <SelectField
        {...fieldProps}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={fieldProps.label}
        options={options}
        value={value}
        onSelect={onChange}
        isSearchable={isSearchable}
        footer={sheetFooter}
      />
    </>
  );
}
