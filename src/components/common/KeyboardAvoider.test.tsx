import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { KeyboardAvoider } from './KeyboardAvoider';

function emitKeyboardEvent(change: 'Show' | 'Hide') {
  act(() => {
    for (const phase of ['Will', 'Did']) {
      DeviceEventEmitter.emit(`keyboard${phase}${change}`, {
        endCoordinates: { screenY: 500 },
      });
    }
  });
}

function renderAvoider() {
  render(<KeyboardAvoider bottomInset={20} />);
  fireEvent(screen.root, 'layout', {
    nativeEvent: { layout: { height: 800 } },
  });
}

afterEach(() => emitKeyboardEvent('Hide'));

test('pads by the keyboard’s overlap, less the bottom inset', () => {
  renderAvoider();

  emitKeyboardEvent('Show');

  expect(screen.root).toHaveStyle({ paddingBottom: 280 });
});

test('pads for a keyboard that was open before it mounted', () => {
  emitKeyboardEvent('Show');

  renderAvoider();

  expect(screen.root).toHaveStyle({ paddingBottom: 280 });
});

test('removes the padding when the keyboard closes', () => {
  renderAvoider();
  emitKeyboardEvent('Show');

  emitKeyboardEvent('Hide');

  expect(screen.root).toHaveStyle({ paddingBottom: 0 });
});
