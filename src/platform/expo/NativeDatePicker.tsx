import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { toIsoDate, toLocalDate } from '../../domain/dates';
import type { DatePickerProps } from '../DatePickerProps';

export function NativeDatePicker(props: DatePickerProps): ReactElement {
  function selectDate(date: Date): void {
    // iOS also reports each turn of its month and year wheels, so its calendar must stay open.
    if (Platform.OS === 'android') props.onDismiss();
    props.onSelect(toIsoDate(date));
  }

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={toLocalDate(props.value)}
      locale={props.language}
      accentColor={props.accentColor}
      accessibilityLabel={props.accessibilityLabel}
      onValueChange={(_event, date) => selectDate(date)}
      onDismiss={props.onDismiss}
    />
  );
}
