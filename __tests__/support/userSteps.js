// What a user does on any screen.

import { screen, userEvent } from '@testing-library/react-native';

/** Waits for an enabled control with `role` and `name`, and presses the first match. */
export async function pressControl(role, name) {
  const [control] = await screen.findAllByRole(role, { name, disabled: false });
  await userEvent.press(control);
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function pressText(text) {
  await userEvent.press(await screen.findByText(text));
}

export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
