import { NavigationContext } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import type { ContextType } from 'react';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { IsCoveredContext, useAnnouncement } from './useAnnouncement';
import { useScreenBack } from './useHardwareBack';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
const setOptions = jest.fn();

function renderInScreen(
  useHook: () => void,
  { isFocused = true, isCovered = false } = {}
) {
  const navigation = {
    isFocused: () => isFocused,
    setOptions,
  } as unknown as ContextType<typeof NavigationContext>;

  return renderHook(useHook, {
    wrapper: ({ children }) => (
      <NavigationContext value={navigation}>
        <IsCoveredContext value={isCovered}>{children}</IsCoveredContext>
      </NavigationContext>
    ),
  });
}

beforeEach(() => jest.clearAllMocks());

test.each([
  [true, 1],
  [false, 0],
])(
  'with isFocused %s, Android Back calls onBack %i times',
  (isFocused, count) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const onBack = jest.fn();
    renderInScreen(() => useScreenBack(onBack), { isFocused });
    const [, pressBack] = addBackListener.mock.lastCall!;

    const isHandled = pressBack({ type: 'hardwareBackPress', timeStamp: 0 });

    expect(isHandled).toBe(isFocused);
    expect(onBack).toHaveBeenCalledTimes(count);
  }
);

test('the back swipe is off only while Back is replaced', () => {
  renderInScreen(() => useScreenBack(jest.fn())).unmount();

  expect(setOptions.mock.calls).toEqual([
    [{ gestureEnabled: false }],
    [{ gestureEnabled: true }],
  ]);
});

test('a visible screen announces its message', () => {
  renderInScreen(() => useAnnouncement('Paid'));

  expect(announce).toHaveBeenCalledWith('Paid');
});

test.each([{ isFocused: false }, { isCovered: true }])(
  'a screen with %j announces nothing',
  (state) => {
    renderInScreen(() => useAnnouncement('Paid'), state);

    expect(announce).not.toHaveBeenCalled();
  }
);
