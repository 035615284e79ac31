import { act, renderHook } from '@testing-library/react-native';
import { useCountdown } from './useCountdown';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [0, 60],
  [59_000, 1],
  [90_000, 0],
])('after %d ms of a minute, %d s remain', (elapsedMs, expected) => {
  const { result } = renderHook(useCountdown, {
    initialProps: Date.now() + 60_000,
  });

  act(() => jest.advanceTimersByTime(elapsedMs));

  expect(result.current).toBe(expected);
});
