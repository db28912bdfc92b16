import type { ReactElement } from 'react';
import { isIsoDate } from '../../src/domain/dates';
import type { DatePickerProps } from '../../src/platform/DatePickerProps';

export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      autoFocus
      aria-label={props.accessibilityLabel}
      data-testid="date-picker"
      defaultValue={props.value}
      lang={props.language}
      onChange={({ target }) => isIsoDate(target.value) && props.onSelect(target.value)}
      onKeyDown={({ key }) => ['Enter', 'Escape'].includes(key) && props.onDismiss()}
      style={{ fontSize: 16, marginTop: 8, padding: 12 }}
    />
  );
}
