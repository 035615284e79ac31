import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for an enabled button, and presses the topmost one with this name. */
export async function pressButton(name: string | RegExp) {
  const buttons = await screen.findAllByRole('button', {
    name,
    disabled: false,
  });
  await act(async () => fireEvent.press(buttons.at(-1)!));
}
