import { act, renderHook } from '@testing-library/react-native';
import { useSheetMotion } from './useSheetMotion';

jest.useFakeTimers();

test('a sheet that closed during a drag opens at the bottom edge', async () => {
  const { result, rerender } = renderHook(useSheetMotion, {
    initialProps: true,
  });
  const { dragOffset } = result.current;
  dragOffset.setValue(60);
  rerender(false);
  await act(() => jest.runAllTimersAsync());

  rerender(true);

  const readOffset = jest.fn();
  dragOffset.stopAnimation(readOffset);
  expect(readOffset).toHaveBeenCalledWith(0);
});
