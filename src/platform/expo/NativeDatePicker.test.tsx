import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const CHANGE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };
const openDialog = jest.mocked(DateTimePickerAndroid.open);

beforeEach(() => jest.clearAllMocks());

function createPicker(onSelect = jest.fn(), onDismiss = jest.fn()) {
  return (
    <NativeDatePicker
      value="2026-06-15"
      accessibilityLabel="Date"
      language="en"
      onSelect={onSelect}
      onDismiss={onDismiss}
    />
  );
}

function chooseDate(date: Date) {
  if (Platform.OS === 'android') openDialog.mock.lastCall?.[0].onValueChange?.(CHANGE_EVENT, date);
  else fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', CHANGE_EVENT, date);
}

it('reports the chosen local date to the latest callback', () => {
  const onSelect = jest.fn();
  render(createPicker());
  screen.rerender(createPicker(onSelect));

  chooseDate(new Date(2026, 5, 30, 23, 30));

  expect(onSelect).toHaveBeenCalledWith('2026-06-30');
});

it('closes after a choice on Android only', () => {
  const onDismiss = jest.fn();
  render(createPicker(jest.fn(), onDismiss));

  chooseDate(new Date(2026, 5, 30));

  expect(onDismiss).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

it('does not open the Android dialog again when its callbacks change', () => {
  render(createPicker());
  openDialog.mockClear();

  screen.rerender(createPicker());

  expect(openDialog).not.toHaveBeenCalled();
});
