import { act, fireEvent, render, screen } from '@testing-library/react-native';
import '../../i18n';
import { PinPad } from './PinPad';

async function pressKeys(...names: string[]) {
  for (const name of names) {
    await act(async () =>
      fireEvent.press(screen.getByRole('button', { name }))
    );
  }
}

test('a deleted digit is not submitted', async () => {
  const onComplete = jest.fn();
  render(<PinPad onComplete={onComplete} />);

  await pressKeys(...'79', 'Delete last digit', ...'8901');

  expect(onComplete.mock.calls).toEqual([['78901']]);
});

test('keys are ignored while a PIN is being checked', async () => {
  const onComplete = jest.fn(() => new Promise(() => {}));
  render(<PinPad onComplete={onComplete} />);

  await pressKeys(...'78901', 'Delete last digit', '2');

  expect(onComplete).toHaveBeenCalledTimes(1);
});

test('the pad clears after an attempt', async () => {
  render(<PinPad onComplete={async () => {}} />);

  await pressKeys(...'78901');

  expect(screen.getByLabelText('0 of 5 digits entered')).toBeOnTheScreen();
});
