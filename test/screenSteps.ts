import { screen, userEvent } from '@testing-library/react-native';
import { DEMO_PASSWORD } from '../dev/demoLogin';

/** Presses the last matching control, which is the one in the topmost sheet. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const control = (await screen.findAllByRole(role, { name })).at(-1)!;
  await userEvent.press(control);
}

export async function fillField(label: string, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function submitPassword(
  buttonName = 'Unlock',
  password = DEMO_PASSWORD,
): Promise<void> {
  await fillField('Password', password);
  await pressControl(buttonName);
}
