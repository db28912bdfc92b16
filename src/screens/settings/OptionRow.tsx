import type { ReactElement, ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import { OptionSheet, type SheetOption } from '../../components/OptionSheet';
import { useLayout } from '../../theme';
import { useSheet } from '../shared/useSheet';

interface OptionRowProps<Value> {
  title: string;
  leading: ReactNode;
  options: readonly SheetOption<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
}

/** A setting that shows its value, and opens a sheet of choices. */
export function OptionRow<Value extends string | number>({
  leading,
  ...sheetProps
}: OptionRowProps<Value>): ReactElement {
  const sheet = useSheet();
  const { title, options, value } = sheetProps;
  const { isNarrow } = useLayout();
  const valueLabel = options.find((option) => option.value === value)?.label;
  return (
    <>
      <ListRow
        title={title}
        subtitle={isNarrow ? valueLabel : undefined}
        value={isNarrow ? undefined : valueLabel}
        leading={leading}
        onPress={sheet.open}
      />
      <OptionSheet {...sheetProps} isVisible={sheet.isVisible} onClose={sheet.close} />
    </>
  );
}
