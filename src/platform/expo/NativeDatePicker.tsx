import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { toIsoDate, toLocalDate } from '../../domain/dates';
import type { DatePickerProps } from '../DatePickerProps';

export function NativeDatePicker(props: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={toLocalDate(props.value)}
      locale={props.language}
      accentColor={props.accentColor}
      accessibilityLabel={props.accessibilityLabel}
      onValueChange={(_event, date) => props.onSelect(toIsoDate(date))}
      onDismiss={props.onDismiss}
    />
  );
}
