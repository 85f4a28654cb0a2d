import { fireEventAsync, screen } from '@testing-library/react-native';

/** Waits for an enabled button, and presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('button', { name, disabled: false }));
}

export function fillField(label: string, text: string): Promise<void> {
  return fireEventAsync.changeText(screen.getByLabelText(label), text);
}
