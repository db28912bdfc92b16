import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { toIsoDate, toLocalDate } from '../../domain/dates';
import type { DatePickerProps } from '../DatePickerProps';

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDateDialog : IosCalendar;

/** The library's component would reset the dialog to `value` whenever a callback changes. */
function AndroidDateDialog({ value, onSelect, onDismiss }: DatePickerProps): null {
  const handleDismiss = useEffectEvent(onDismiss);
  const handleSelect = useEffectEvent(onSelect);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalDate(value),
      onValueChange(_event, date) {
        handleDismiss();
        handleSelect(toIsoDate(date));
      },
      onDismiss: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [value]);

  return null;
}

/** It also reports each turn of its month and year wheels, so it stays open after `onSelect`. */
function IosCalendar(props: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={toLocalDate(props.value)}
      locale={props.language}
      accentColor={props.accentColor}
      accessibilityLabel={props.accessibilityLabel}
      onValueChange={(_event, date) => props.onSelect(toIsoDate(date))}
    />
  );
}
