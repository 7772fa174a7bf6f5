// What a user does. Each action waits until its control is on the screen and enabled.
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

type Name = string | RegExp;

export async function pressControl(role: string, name: Name) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

/** Replaces the text of the field with this label, as pasting does. */
export async function typeText(label: Name, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** For a sheet's button that has the same name as the control that opened it. */
export async function pressSheetButton(name: Name) {
  const sheet = await waitFor(() => screen.UNSAFE_root.findByProps({ role: 'dialog' }));
  fireEvent.press(within(sheet).getByRole('button', { name, disabled: false }));
}
