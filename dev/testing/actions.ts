import { screen, userEvent } from '@testing-library/react-native';

/** Waits for the button named `name`, and presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** Waits for the input labelled `label`, and replaces its text. */
export async function fillInput(label: string, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
