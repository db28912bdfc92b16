import { fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo, Platform } from 'react-native';
import { renderComponent } from '../../test/renderComponent';
import { AmountText } from './AmountText';
import { AppList } from './AppList';
import { Banner } from './Banner';
import { Button } from './Button';
import { FormAmountField } from './FormAmountField';
import { ListRow } from './ListRow';
import { StackScreenLayout } from './StackScreenLayout';
import { SwitchRow } from './Switch';
import { TextField } from './TextField';

function AmountForm({ amount }: { amount: string }) {
  const { control } = useForm({ defaultValues: { amount } });
  return <FormAmountField control={control} name="amount" label="Balance" hasSignToggle />;
}

it.each([
  ['balance', -6850, '−€68.50'],
  ['expense', 6850, '−€68.50'],
  ['expense', -6850, '+€68.50'],
  ['expense', 0, '€0.00'],
  ['income', 6850, '+€68.50'],
  ['transfer', -6850, '€68.50'],
] as const)('shows a %s of %i cents as %s', (kind, cents, expectedText) => {
  renderComponent(<AmountText kind={kind} cents={cents} />);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('ignores a press on a loading button', () => {
  const onPress = jest.fn();
  renderComponent(<Button label="Save" isLoading onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).not.toHaveBeenCalled();
});

it('toggles a switch from its row', () => {
  const onValueChange = jest.fn();
  renderComponent(<SwitchRow title="Hide amounts" value onValueChange={onValueChange} />);

  fireEvent.press(screen.getByRole('switch', { name: 'Hide amounts', checked: true }));

  expect(onValueChange).toHaveBeenCalledWith(false);
});

it('reveals a password on request', () => {
  renderComponent(<TextField label="Password" isPassword />);

  fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

it('keeps the password keyboard of Android for a revealed password', () => {
  renderComponent(<TextField label="Password" isPassword />);

  fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password').props.keyboardType).toBe(
    Platform.OS === 'android' ? 'visible-password' : undefined,
  );
});

it.each([
  ['field', <TextField key="field" label="Name" error="Not saved" />],
  ['banner', <Banner key="banner" tone="error" message="Not saved" />],
])('announces the error of a %s on iOS, which has no live regions', (_name, element) => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mockClear();

  renderComponent(element);

  expect(announce.mock.calls.map(([message]) => message)).toEqual(
    Platform.OS === 'ios' ? ['Not saved'] : [],
  );
});

it.each([
  ['12.50', '-12.50'],
  ['-12.50', '12.50'],
  ['', '-'],
])('toggles the sign of "%s" to "%s"', (amount, expectedText) => {
  renderComponent(<AmountForm amount={amount} />);

  fireEvent.press(screen.getByRole('button', { name: 'Switch between positive and negative' }));

  expect(screen.getByLabelText('Balance')).toHaveDisplayValue(expectedText);
});

it('hosts a virtualised list in a screen layout', async () => {
  renderComponent(
    <StackScreenLayout title="Banks" isList>
      <AppList data={['Crédit Mutuel']} renderItem={({ item }) => <ListRow title={item} />} />
    </StackScreenLayout>,
  );
  expect(await screen.findByText('Crédit Mutuel')).toBeOnTheScreen();
});
