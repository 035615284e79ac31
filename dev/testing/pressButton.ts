import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the topmost enabled button with this name, and awaits its handler. */
export async function pressButton(name: string | RegExp) {
  const buttons = await screen.findAllByRole('button', {
    name,
    disabled: false,
  });
  await act(async () => fireEvent.press(buttons.at(-1)!));
}
