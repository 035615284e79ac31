import { fireEvent, render, screen } from '@testing-library/react-native';
import { check, request } from 'react-native-permissions';
import { camera } from './camera';
import { CameraView } from './CameraView';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock')
);
jest.mock('react-native-camera-kit', () => ({
  Camera: 'Camera',
  CameraType: { Back: 'back' },
}));

test.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'blocked'],
  ['unavailable', 'unavailable'],
] as const)('the library’s result %s is %s', async (result, expected) => {
  jest.mocked(request).mockResolvedValueOnce(result);

  expect(await camera.requestPermission()).toBe(expected);
});

test('a permission that was never requested is not granted', async () => {
  jest.mocked(check).mockResolvedValueOnce('denied');

  expect(await camera.hasPermission()).toBe(false);
});

test('the view reports the text of a code', () => {
  const onReadCode = jest.fn();
  render(
    <CameraView isTorchOn={false} onReadCode={onReadCode} onError={jest.fn()} />
  );

  fireEvent(screen.root, 'readCode', {
    nativeEvent: { codeStringValue: '000201', codeFormat: 'qr' },
  });

  expect(onReadCode).toHaveBeenCalledWith('000201');
});
