import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, ScrollView, TextInput } from 'react-native';
import { FormScrollView } from './FormScrollView';

const VIEWPORT_HEIGHT = 300;

interface FocusedField {
  top: number;
  height: number;
  isInsideForm?: boolean;
}

/** Shrinks a form as the keyboard does, and returns its `scrollTo` mock. */
function openKeyboard({ top, height, isInsideForm = true }: FocusedField) {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_content, onSuccess) => onSuccess(0, top, 280, height),
  } as ReturnType<typeof TextInput.State.currentlyFocusedInput> & object);
  render(<FormScrollView />);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  // Jest's ScrollView has no content view.
  scrollView.props.innerViewRef.current = { contains: () => isInsideForm };

  fireEvent(scrollView, 'layout', {
    nativeEvent: { layout: { height: VIEWPORT_HEIGHT } },
  });
  return scrollView.instance.scrollTo;
}

beforeEach(() => jest.clearAllMocks());

test('scrolls a covered field and its error line above the keyboard', () => {
  const scrollTo = openKeyboard({ top: 400, height: 54 });

  expect(scrollTo).toHaveBeenCalledWith({ y: 194 });
});

test('keeps the first line of a field that is taller than the viewport', () => {
  const scrollTo = openKeyboard({ top: 400, height: 500 });

  expect(scrollTo).toHaveBeenCalledWith({ y: 400 });
});

test('does not scroll for a visible field', () => {
  const scrollTo = openKeyboard({ top: 100, height: 54 });

  expect(scrollTo).not.toHaveBeenCalled();
});

test('does not scroll for the field of a sheet above it', () => {
  const scrollTo = openKeyboard({ top: 400, height: 54, isInsideForm: false });

  expect(scrollTo).not.toHaveBeenCalled();
});
